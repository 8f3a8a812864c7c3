import { DEMO_SEED } from "@/dev/demo/demo-seed";
import { installBundledCatalogue } from "@/store/catalogue/install-catalogue";
import { countUserData } from "@/store/user-data";
import { seedStore } from "@/tests/support/seed-store";
import { createTestStore } from "@/tests/support/test-store";

async function createStoreWithCatalogue() {
  const store = await createTestStore();
  await installBundledCatalogue(store.database);
  return store;
}

test("the demo data names only shrines of the bundled catalogue", async () => {
  const store = await createStoreWithCatalogue();
  const visits = DEMO_SEED.visits?.map((visit) => ({ ...visit, pictures: [] }));

  await seedStore(store, { ...DEMO_SEED, visits });

  expect(await countUserData(store.database.reader)).toMatchObject({
    visitCount: DEMO_SEED.visits?.length,
    savedShrineCount: DEMO_SEED.savedShrines?.length,
  });
});

test("writing a seed twice adds no visit and no photo", async () => {
  const store = await createStoreWithCatalogue();
  const seed = { visits: [{ shrine: "八坂神社", pictures: ["day" as const] }] };

  await seedStore(store, seed);
  await seedStore(store, seed);

  expect(await countUserData(store.database.reader)).toMatchObject({
    visitCount: 1,
    photoCount: 1,
  });
});

test("a seed with an unknown shrine is refused by name", async () => {
  const store = await createStoreWithCatalogue();

  await expect(seedStore(store, { savedShrines: ["No Such Jinja"] })).rejects.toThrow(
    "No Such Jinja",
  );
});
