import { and, eq } from "drizzle-orm";
import type { AppContext } from "../context.js";
import { photos } from "../database/sync-tables.js";
import { iterateAccountIds } from "./iterate-account-ids.js";

/**
 * Deletes the rows of photos whose file is missing, and returns their number. No tombstone is left,
 * so devices upload those photos again once the epoch is rotated.
 */
export async function pruneMissingPhotos({
  database,
  photoDirectory,
}: AppContext): Promise<number> {
  let photoCount = 0;
  for await (const accountId of iterateAccountIds(database)) {
    const isOwnPhoto = eq(photos.accountId, accountId);
    const rows = await database
      .select({ fileName: photos.fileName })
      .from(photos)
      .where(isOwnPhoto);
    const existingFileNames = new Set(await photoDirectory.listFileNames(accountId));
    for (const { fileName } of rows) {
      if (fileName === null || existingFileNames.has(fileName)) continue;
      await database.delete(photos).where(and(isOwnPhoto, eq(photos.fileName, fileName)));
      photoCount += 1;
    }
  }
  return photoCount;
}
