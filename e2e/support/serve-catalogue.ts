import type { Page } from "@playwright/test";

import type { Catalogue } from "@/model/catalogue";

/** Answers the page's catalogue requests with `catalogue`, in place of the server's. */
export async function serveCatalogue(page: Page, catalogue: Catalogue): Promise<void> {
  const { version, kind } = catalogue;
  await page.route("**/api/catalogue/version", (route) =>
    route.fulfill({ json: { version, kind } }),
  );
  await page.route("**/api/catalogue", (route) => route.fulfill({ json: catalogue }));
}
