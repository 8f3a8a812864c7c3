import { eq } from "drizzle-orm";

import type { SeedVisit } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { listRecentShrines } from "@/store/recent-shrines";
import { visits } from "@/store/user-tables";
import { createJournalStore, UNLISTED_SHRINE } from "@/tests/support/journal-store";

/** Enters `seedVisits` in order and returns the ids of the recent shrines. */
async function listRecentIds(seedVisits: (SeedVisit & { deleted?: boolean })[], limit = 5) {
  const { database } = await createJournalStore({ visits: seedVisits });
  await database.write("internal", async (transaction) => {
    for (const [index, { deleted = false }] of seedVisits.entries()) {
      await transaction
        .update(visits)
        .set({ createdAt: index, deleted })
        .where(eq(visits.id, getSeedVisitId(index)));
    }
  });
  return (await listRecentShrines(database.reader, limit)).map((shrine) => shrine.id);
}

test("the shrine entered last comes first, whatever the date of its visit", async () => {
  const ids = await listRecentIds([
    { shrine: "fushimi", visitDate: "2026-05-16" },
    { shrine: "yasaka", visitDate: "2001-01-01" },
  ]);

  expect(ids).toEqual(["yasaka", "fushimi"]);
});

test("the limit counts shrines, not visits", async () => {
  const shrineIds = ["kameoka", "fushimi", "yasaka", "yasaka"];

  const ids = await listRecentIds(
    shrineIds.map((shrine) => ({ shrine })),
    2,
  );

  expect(ids).toEqual(["yasaka", "fushimi"]);
});

test("the shrine of a deleted visit is left out", async () => {
  const ids = await listRecentIds([{ shrine: "fushimi" }, { shrine: "yasaka", deleted: true }]);

  expect(ids).toEqual(["fushimi"]);
});

test("an unlisted shrine is left out", async () => {
  const ids = await listRecentIds([{ shrine: "fushimi" }, { shrine: UNLISTED_SHRINE }]);

  expect(ids).toEqual(["fushimi"]);
});
