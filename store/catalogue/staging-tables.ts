import { getTableColumns, getTableName, sql, type Name } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { yieldIfDue } from "@/model/catalogue-batches";
import * as catalogueTables from "@/store/catalogue/catalogue-tables";
import type { Database, QueryBuilder } from "@/store/database";

const TABLE_NAMES = Object.values(catalogueTables).map((table) => getTableName(table));
const STAGING_PREFIX = "staging_";
const RETIRED_PREFIX = "retired_";

const { searchGrams, shrines } = catalogueTables;

/** The sort keys' indexes cover `nameTerms`, so that a scan in name order reads no table row. */
const UNIQUE_INDEXES: [SQLiteTable, SQLiteColumn[]][] = [
  [shrines, [shrines.id]],
  [shrines, [shrines.sortKeyJa, shrines.id, shrines.nameTerms]],
  [shrines, [shrines.sortKeyEn, shrines.id, shrines.nameTerms]],
  [shrines, [shrines.prefectureCode, shrines.number]],
  [searchGrams, [searchGrams.field, searchGrams.gram, searchGrams.shrineCount]],
];

export function getStagingName(table: SQLiteTable): Name {
  return sql.identifier(STAGING_PREFIX + getTableName(table));
}

/** Drops what an installation leaves behind, whether it finished, failed or was killed. */
export async function dropInactiveTables(database: Database): Promise<void> {
  const rows = await database.reader.values<[string]>(sql`
    select name from sqlite_master
    where type = 'table' and (name glob ${`${STAGING_PREFIX}*`} or name glob ${`${RETIRED_PREFIX}*`})`);
  for (const [name] of rows) {
    await database.write("internal", (transaction) =>
      transaction.run(sql`drop table ${sql.identifier(name)}`),
    );
  }
}

/** Creates an empty copy of each catalogue table from its definition in the database. */
export function createStagingTables(database: Database): Promise<void> {
  return database.write("internal", async (transaction) => {
    const rows = await transaction.values<[string, string]>(
      sql`select name, sql from sqlite_master where type = 'table' and name in ${TABLE_NAMES}`,
    );
    for (const [name, definition] of rows) {
      const body = sql.raw(definition.slice(definition.indexOf("(")));
      await transaction.run(sql`create table ${sql.identifier(STAGING_PREFIX + name)} ${body}`);
    }
  });
}

/** Inserts `rows` into the staging copy of `table` with one statement and one JSON parameter. */
export async function insertStagingRows<Table extends SQLiteTable>(
  transaction: QueryBuilder,
  table: Table,
  rows: Table["$inferSelect"][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => sql.identifier(column.name));
  const values = columns.map((_, index) => sql.raw(`json_extract(value, '$[${index}]')`));
  const tuples = rows.map((row) => columns.map(([key]) => row[key]));
  await transaction.run(sql`
    insert into ${getStagingName(table)} (${sql.join(names, sql`, `)})
    select ${sql.join(values, sql`, `)} from json_each(${JSON.stringify(tuples)})`);
}

/** Runs after the last insert: an existing index would be rewritten in large part by every commit. */
export async function createStagingIndexes(database: Database): Promise<void> {
  // An index keeps its name when its table is renamed, so the name has to differ in each update.
  const [schemaVersion] = await database.reader.get<[number]>(sql`pragma schema_version`);
  for (const [table, columns] of UNIQUE_INDEXES) {
    const columnNames = columns.map((column) => column.name);
    const indexName = [getTableName(table), "by", columnNames[0], schemaVersion].join("_");
    await yieldIfDue();
    await database.write("internal", (transaction) =>
      transaction.run(sql`create unique index ${sql.identifier(indexName)}
        on ${getStagingName(table)} (${sql.raw(columnNames.join())})`),
    );
  }
}

/** Only renames, so the transaction is short at any catalogue size. */
export async function swapStagingTables(transaction: QueryBuilder): Promise<void> {
  const renameTable = (from: string, to: string): Promise<unknown> =>
    transaction.run(sql`alter table ${sql.identifier(from)} rename to ${sql.identifier(to)}`);
  for (const name of TABLE_NAMES) {
    await renameTable(name, RETIRED_PREFIX + name);
    await renameTable(STAGING_PREFIX + name, name);
  }
}
