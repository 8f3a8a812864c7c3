import { countUserData } from "@/store/user-data";
import { deleteVisit } from "@/store/visits";
import { addCollection, exportBytes, importBytes } from "@/tests/support/archive-files";
import { createTestStore } from "@/tests/support/test-store";
import { listPhotoIds } from "@/tests/support/visit-edits";

import { setUpSyncFixture } from "./support/sync-fixture";

const fixture = setUpSyncFixture();

test("an archive that is imported while signed in reaches a second device", async () => {
  const source = await createTestStore();
  await addCollection(source);
  const deviceA = await fixture.signInDevice();

  await importBytes(deviceA.store, await exportBytes(source));
  await deviceA.sync();

  const deviceB = await fixture.signInDevice();
  expect(await countUserData(deviceB.store.database.reader)).toEqual({
    visitCount: 1,
    photoCount: 2,
    savedShrineCount: 1,
    customShrineCount: 1,
    notBackedUpCount: 0,
  });
});

test("a deleted visit that an import restores comes back on every device", async () => {
  const { deviceA, deviceB, id, photos } = await fixture.shareVisit(1);
  const bytes = await exportBytes(deviceA.store);
  await deleteVisit(deviceB.store, id);
  await deviceB.sync();
  await deviceA.sync();

  await importBytes(deviceA.store, bytes, { restoresDeleted: true });
  await deviceA.sync();
  await deviceB.sync();

  expect(await listPhotoIds(deviceB.store, id)).toEqual([photos[0].id]);
});
