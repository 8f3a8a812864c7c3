import { sql } from "drizzle-orm";
import { mapValues } from "es-toolkit";

import { VECTOR_SCALE, type CandidateKeys } from "@/model/search/candidate-order";
import type { GramField } from "@/model/search/gram-index";
import { searchGrams, searchIndex, shrines } from "@/store/catalogue/catalogue-tables";
import { getStagingName } from "@/store/catalogue/staging-tables";
import type { Database, QueryBuilder } from "@/store/database";
import { cacheUntilCommit } from "@/store/read-cache";

type SearchIndex = CandidateKeys & { commonGrams: Record<GramField, Set<string>> };

/** Derives the table's one row from the staged shrines and grams. */
export function stageSearchIndex(database: Database): Promise<unknown> {
  return database.write("internal", (transaction) =>
    transaction.run(sql`insert into ${getStagingName(searchIndex)} select
      (select json_object(
        'name', json_group_array(gram) filter (where field = 'name'),
        'highlight', json_group_array(gram) filter (where field = 'highlight'))
        from ${getStagingName(searchGrams)} where not is_rare),
      json_object(
        'ja', json_group_array(rank_ja order by number),
        'en', json_group_array(rank_en order by number)),
      json_object(
        'x', json_group_array(cast(x * ${VECTOR_SCALE} as integer) order by number),
        'y', json_group_array(cast(y * ${VECTOR_SCALE} as integer) order by number),
        'z', json_group_array(cast(z * ${VECTOR_SCALE} as integer) order by number))
      from (select number, x, y, z,
        row_number() over (order by sort_key_ja, id) as rank_ja,
        row_number() over (order by sort_key_en, id) as rank_en from ${getStagingName(shrines)})`),
  );
}

async function readSearchIndex(reader: QueryBuilder): Promise<SearchIndex> {
  const row = await reader.select().from(searchIndex).get();
  if (!row) throw new Error("The search_index table has no row.");
  return { ...row, commonGrams: mapValues(row.commonGrams, (grams) => new Set(grams)) };
}

/** Loads on first use, so that a launch does not wait for it. */
export const getSearchIndex = cacheUntilCommit(readSearchIndex, "catalogue");
