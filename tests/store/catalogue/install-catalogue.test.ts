import { sql } from "drizzle-orm";
import { range } from "es-toolkit";

import { parseCatalogue } from "@/api/catalogue-api";
import {
  createCatalogue,
  createCatalogueShrine,
  FEATURED_CATALOGUE,
} from "@/bench/catalogue-factory";
import { getCatalogueMeta, listCollections, listRegions } from "@/store/catalogue/catalogue-info";
import { installBundledCatalogue, installCatalogue } from "@/store/catalogue/install-catalogue";
import { applyShrineRedirects } from "@/store/catalogue/shrine-redirects";
import { setShrineSaved } from "@/store/saved-shrines";
import type { Store } from "@/store/store";
import {
  createCatalogueStore,
  installShrines,
  listShrineIds,
  visitShrine,
} from "@/tests/support/catalogue-store";
import { createFailingConnection } from "@/tests/support/failing-sqlite";
import { openNodeSqlite } from "@/tests/support/node-sqlite";
import { createTemporaryDirectory } from "@/tests/support/temporary-files";
import { createTestStore } from "@/tests/support/test-store";
import { getExistingVisit } from "@/tests/support/visit-edits";

const MERGE = { redirects: [{ fromId: "old", toId: "new" }] };

function listTableNames(store: Store) {
  return store.database.reader.values(
    sql`select name from sqlite_master where type = 'table' order by 1`,
  );
}

describe("installBundledCatalogue", () => {
  it("ships a valid catalogue", async () => {
    expect(await parseCatalogue(FEATURED_CATALOGUE)).toEqual(FEATURED_CATALOGUE);
  });

  it("installs the bundle at the first launch", async () => {
    const { database } = await createTestStore();
    await installBundledCatalogue(database);
    expect(await getCatalogueMeta(database.reader)).toMatchObject({
      version: FEATURED_CATALOGUE.version,
      downloadedAt: null,
      shrineCount: FEATURED_CATALOGUE.shrines.length,
    });
    expect(await listRegions(database.reader)).toEqual(FEATURED_CATALOGUE.regions);
    expect(await listCollections(database.reader)).toEqual(FEATURED_CATALOGUE.collections);
  });

  it("writes nothing at a later launch", async () => {
    const { database } = await createTestStore();
    await installBundledCatalogue(database);
    const listener = jest.fn();
    database.subscribe(listener);
    await installBundledCatalogue(database);
    expect(listener).not.toHaveBeenCalled();
  });

  it("keeps a downloaded national catalogue", async () => {
    const store = await createCatalogueStore([{ id: "national" }], { version: "2999.01" });
    await installBundledCatalogue(store.database);
    expect(await listShrineIds(store, {})).toEqual(["national"]);
  });
});

describe("installCatalogue", () => {
  it("keeps one set of indexes after installing the same version again", async () => {
    const store = await createCatalogueStore([{ id: "old" }]);
    const countIndexes = () =>
      store.database.reader.get(sql`select count(*) from pragma_index_list('shrines')`);
    expect(await countIndexes()).toEqual([4]);
    const shrines = [createCatalogueShrine({ id: "new" })];
    await installCatalogue(store.database, createCatalogue({ shrines }), { downloadedAt: 0 });
    expect(await countIndexes()).toEqual([4]);
  });

  function installLargeCatalogue(store: Store, onProgress: (fraction: number) => void) {
    const shrines = range(600).map((index) =>
      createCatalogueShrine({ id: `${index}`, lat: 30 + index / 99 }),
    );
    const options = { downloadedAt: 0, onProgress };
    return installCatalogue(store.database, createCatalogue({ shrines }), options);
  }

  it("serves the old catalogue until the swap", async () => {
    const store = await createCatalogueStore([{ id: "old" }]);
    const reads: Promise<string[]>[] = [];

    await installLargeCatalogue(store, (fraction) => {
      if (fraction < 1) reads.push(listShrineIds(store, {}));
    });

    expect(new Set((await Promise.all(reads)).flat())).toEqual(new Set(["old"]));
    expect(await listShrineIds(store, {})).toHaveLength(600);
  });

  it("reports progress that rises to 1", async () => {
    const fractions: number[] = [];

    await installLargeCatalogue(await createTestStore(), (fraction) => fractions.push(fraction));

    expect(fractions[0]).toBeLessThan(1);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  it("reopens with the old or the new catalogue and no leftovers after a kill at any point", async () => {
    const outcomes = new Set<string>();
    const expectedTableNames = await listTableNames(await createTestStore());
    for (let callCount = 0; !outcomes.has("2027.03 new"); callCount += 7) {
      const filePath = `${createTemporaryDirectory()}/yashiro.db`;
      const connection = createFailingConnection(openNodeSqlite(filePath));
      const killedStore = await createTestStore({ connection });
      await installShrines(killedStore, [{ id: "old" }]);
      connection.failAfter(callCount);
      await installShrines(killedStore, [{ id: "new" }], { version: "2027.03" }).catch(
        () => undefined,
      );
      await connection.close();

      const store = await createTestStore({ connection: openNodeSqlite(filePath) });
      await installBundledCatalogue(store.database);
      const meta = await getCatalogueMeta(store.database.reader);
      outcomes.add(`${meta?.version} ${await listShrineIds(store, { text: "八幡" })}`);
      expect(await listTableNames(store)).toEqual(expectedTableNames);
      await store.database.close();
    }
    expect(outcomes).toEqual(new Set(["2027.02 old", "2027.03 new"]));
  });
});

describe("redirects", () => {
  it("move a visit to the merged shrine without stamping it", async () => {
    const store = await createCatalogueStore([{ id: "old" }, { id: "new" }]);
    const visit = await getExistingVisit(store, await visitShrine(store, "old"));
    await installShrines(store, [{ id: "new" }], MERGE);
    expect(await getExistingVisit(store, visit.id)).toEqual({ ...visit, shrineId: "new" });
  });

  it("move a saved shrine", async () => {
    const store = await createCatalogueStore([{ id: "old" }, { id: "new" }]);
    await setShrineSaved(store, "old", true);
    await installShrines(store, [{ id: "new" }], MERGE);
    expect(await listShrineIds(store, { isSavedOnly: true })).toEqual(["new"]);
  });

  it("keep the later change when both ids were saved", async () => {
    let time = 0;
    const store = await createTestStore({ getTime: () => (time += 10) });
    await installShrines(store, [{ id: "new" }], MERGE);
    await setShrineSaved(store, "old", true);
    await setShrineSaved(store, "new", true);
    await setShrineSaved(store, "new", false);
    await store.database.write("sync", applyShrineRedirects);
    expect(await listShrineIds(store, { isSavedOnly: true })).toEqual([]);
  });
});
