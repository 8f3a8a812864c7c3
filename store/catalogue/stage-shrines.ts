import { sql } from "drizzle-orm";

import type { Catalogue, CatalogueShrine } from "@/model/catalogue";
import { forEachBatch, yieldIfDue } from "@/model/catalogue-batches";
import { convertToUnitVector, partitionIntoBlocks } from "@/model/catalogue-blocks";
import { calculateCellSize, MAX_PRECOMPUTED_ZOOM } from "@/model/map-grid";
import { projectToMap } from "@/model/map-projection";
import { createAreaTerms } from "@/model/search/loose-search";
import { createSearchTerms, joinSearchTerms } from "@/model/search/search-terms";
import { createSortKey } from "@/model/search/sort-keys";
import { mapCells, shrineBlocks, shrineDetails, shrines } from "@/store/catalogue/catalogue-tables";
import { addShrineTerms, createTermIndex, stageGrams } from "@/store/catalogue/stage-grams";
import { getStagingName, insertStagingRows } from "@/store/catalogue/staging-tables";
import type { Database } from "@/store/database";

type ShrineRow = typeof shrines.$inferSelect;
type ShrineRows = { shrine: ShrineRow; details: typeof shrineDetails.$inferSelect };

/** About 600 shrines. A larger transaction keeps the screens' reads waiting. */
const BLOCKS_PER_TRANSACTION = 8;
/** About 6 mm, so that rounding never leaves a shrine outside its block's box. */
const BOX_TOLERANCE = 1e-9;
/** The shares of the whole installation that have passed after the rows and after the grams. */
const ROWS_FRACTION = 0.6;
const GRAMS_FRACTION = 0.95;

function createShrineRows(
  source: CatalogueShrine,
  number: number,
  catalogue: Catalogue,
): ShrineRows {
  const { id, name, nameEn, prefectureCode, municipality, municipalityEn, ...rest } = source;
  const { lat, lng, prominence = 0, alternativeReadings = [], ...details } = rest;
  const aliases = [...(source.aliases ?? []), ...alternativeReadings];
  const prefecture = catalogue.prefectures.find(({ code }) => code === prefectureCode);
  const areaTerms = createAreaTerms(source, prefecture);
  return {
    shrine: {
      number,
      id,
      name,
      nameEn,
      prefectureCode,
      municipality,
      municipalityEn,
      lat,
      lng,
      prominence,
      nameTerms: joinSearchTerms([name, source.nameReading, nameEn].flatMap(createSearchTerms)),
      aliasTerms: joinSearchTerms(aliases.flatMap(createSearchTerms)),
      sortKeyJa: createSortKey(source, "ja"),
      sortKeyEn: createSortKey(source, "en"),
      ...convertToUnitVector(source),
      ...projectToMap(source),
    },
    details: { number, aliases, details, areaTerms },
  };
}

function createBlockRow(rows: ShrineRow[]): typeof shrineBlocks.$inferSelect {
  const findMin = (key: "number" | "x" | "y" | "z" | "mapX" | "mapY"): number =>
    rows.reduce((min, row) => Math.min(min, row[key]), Infinity);
  const findMax: typeof findMin = (key) =>
    rows.reduce((max, row) => Math.max(max, row[key]), -Infinity);
  const findCentre: typeof findMin = (key) => (findMin(key) + findMax(key)) / 2;
  const findHalf: typeof findMin = (key) => (findMax(key) - findMin(key)) / 2 + BOX_TOLERANCE;
  return {
    firstNumber: findMin("number"),
    lastNumber: findMax("number"),
    x: findCentre("x"),
    y: findCentre("y"),
    z: findCentre("z"),
    halfX: findHalf("x"),
    halfY: findHalf("y"),
    halfZ: findHalf("z"),
    minMapX: findMin("mapX"),
    maxMapX: findMax("mapX"),
    minMapY: findMin("mapY"),
    maxMapY: findMax("mapY"),
  };
}

function stageBlocks(database: Database, rowsByBlock: ShrineRows[][]): Promise<void> {
  const shrinesByBlock = rowsByBlock.map((rows) => rows.map((row) => row.shrine));
  const detailRows = rowsByBlock.flat().map((row) => row.details);
  return database.write("internal", async (transaction) => {
    await insertStagingRows(transaction, shrines, shrinesByBlock.flat());
    await insertStagingRows(transaction, shrineDetails, detailRows);
    await insertStagingRows(transaction, shrineBlocks, shrinesByBlock.map(createBlockRow));
  });
}

/** Sums the finest level from the shrines, and each coarser level from the one below it. */
async function stageMapCells(database: Database): Promise<void> {
  const cells = getStagingName(mapCells);
  const cellSize = sql`cast(${calculateCellSize(MAX_PRECOMPUTED_ZOOM)} as integer)`;
  await database.write("internal", (transaction) =>
    transaction.run(sql`insert into ${cells}
      select ${MAX_PRECOMPUTED_ZOOM}, map_x / ${cellSize}, map_y / ${cellSize},
        count(*), sum(map_x), sum(map_y), sum(number)
      from ${getStagingName(shrines)} group by 2, 3`),
  );
  for (let zoom = MAX_PRECOMPUTED_ZOOM; zoom > 0; zoom -= 1) {
    await database.write("internal", (transaction) =>
      transaction.run(sql`insert into ${cells}
        select zoom - 1, cell_x / 2, cell_y / 2,
          sum(shrine_count), sum(map_x_sum), sum(map_y_sum), sum(number_sum)
        from ${cells} where zoom = ${zoom} group by 2, 3`),
    );
  }
}

/** Fills the staging tables of the shrines and of their search, distance and map indexes. */
export async function stageShrines(
  database: Database,
  catalogue: Catalogue,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const shrineCount = catalogue.shrines.length;
  const termIndex = createTermIndex();
  let stagedCount = 0;

  const blocks = await partitionIntoBlocks(catalogue.shrines);
  await forEachBatch(blocks, BLOCKS_PER_TRANSACTION, async (batch) => {
    const rowsByBlock: ShrineRows[][] = [];
    for (const block of batch) {
      const rows = block.map((source) => createShrineRows(source, (stagedCount += 1), catalogue));
      rows.forEach((row) => addShrineTerms(termIndex, row.shrine));
      rowsByBlock.push(rows);
      await yieldIfDue();
    }
    await stageBlocks(database, rowsByBlock);
    onProgress((ROWS_FRACTION * stagedCount) / shrineCount);
  });

  await stageGrams(database, termIndex, shrineCount, (fraction) =>
    onProgress(ROWS_FRACTION + (GRAMS_FRACTION - ROWS_FRACTION) * fraction),
  );
  await stageMapCells(database);
}
