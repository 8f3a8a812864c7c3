import { union, uniq } from "es-toolkit";
import sql, { type Sql } from "sql-template-tag";

import { listLookupGrams, type GramField } from "@/model/search/gram-index";
import { getSearchIndex } from "@/store/catalogue/search-index";
import type { QueryBuilder } from "@/store/database";

/**
 * Builds a query for each pattern's rarest gram. A gram that is absent from
 * the index sorts first, so that its pattern selects no row.
 */
export async function buildGramQuery(
  reader: QueryBuilder,
  field: GramField,
  patterns: string[],
): Promise<Sql> {
  const { commonGrams } = await getSearchIndex(reader);
  const gramLists = patterns.map((pattern) => listLookupGrams(pattern, commonGrams[field]));
  return sql`select shrine_numbers, is_rare from search_grams where rowid in (
    select (
      select search_grams.rowid from json_each(gram_list.value) as lookup
      left join search_grams on field = ${field} and gram = lookup.value
      order by shrine_count limit 1)
    from json_each(${JSON.stringify(gramLists)}) as gram_list)`;
}

/** Returns the shrines whose name may hold one of `patterns`, or null when too many do to list. */
export async function findNameCandidates(
  reader: QueryBuilder,
  patterns: string[],
): Promise<number[] | null> {
  const rows = await reader.selectRows<[string]>(await buildGramQuery(reader, "name", patterns));
  const lists = rows.map(([json]): number[] => JSON.parse(json));
  if (lists.some((numbers) => numbers.length === 0)) return null;
  return lists.length > 1 ? uniq(lists.flat()) : (lists[0] ?? []);
}

/** As `findNameCandidates`, for the shrines whose name or alias may hold one of `patterns`. */
export async function findTermCandidates(
  reader: QueryBuilder,
  patterns: string[],
): Promise<number[] | null> {
  const nameNumbers = await findNameCandidates(reader, patterns);
  const rows = await reader.selectRows<[json: string, isRare: number]>(
    await buildGramQuery(reader, "highlight", patterns),
  );
  // A common gram of the aliases lists only the well-known shrines.
  if (!nameNumbers || rows.some(([, isRare]) => !isRare)) return null;
  return union(
    nameNumbers,
    rows.flatMap(([json]): number[] => JSON.parse(json)),
  );
}
