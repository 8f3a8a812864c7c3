export async function readAllPages<Cursor, Page extends { nextCursor: Cursor | null }>(
  readPage: (cursor: Cursor | null) => Promise<Page>,
) {
  const pages: Page[] = [];
  let cursor: Cursor | null = null;
  do {
    const page = await readPage(cursor);
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}
