import { convertToCalendarDate } from "@/model/calendar-date";
import type { DocumentService, DocumentWriter } from "@/platform/file-services";
import { assertFreeSpace } from "@/store/archive/free-space";
import type { JobControl } from "@/store/archive/job-control";
import type { Store } from "@/store/store";

export type ExportContext = JobControl & { store: Store; documents: DocumentService };

export type ExportedFile = { uri: string; fileName: string; mimeType: string };

export type FileType = { extension: string; mimeType: string };

/** Creates a file named for today. If writing it fails, no file is left. */
export async function writeDocument(
  { store, documents }: ExportContext,
  { extension, mimeType }: FileType,
  writeContent: (document: DocumentWriter) => Promise<void>,
): Promise<ExportedFile> {
  const fileName = `yashiro-${convertToCalendarDate(store.getTime())}.${extension}`;
  let document: DocumentWriter | undefined;
  try {
    document = await documents.createDocument(fileName);
    await writeContent(document);
    return { uri: await document.finish(), fileName, mimeType };
  } catch (error) {
    // The platforms report a full disk in different words, so the free space decides the cause.
    await assertFreeSpace(store, 0).finally(() => Promise.allSettled([document?.discard()]));
    throw error;
  }
}
