import { and, eq, inArray, max } from "drizzle-orm";
import sql from "sql-template-tag";

import type { ShrineDetailFields } from "@/model/catalogue";
import { calculateDistance, type Coordinates } from "@/model/geo";
import { UNFILTERED_QUERY, type ShrineQuery } from "@/model/search/shrine-query";
import type { GlossaryEntry, ShrineDetail, ShrineSummary } from "@/model/shrine";
import { selectCataloguePage } from "@/store/catalogue/catalogue-page";
import { glossaryEntries, shrineDetails, shrines } from "@/store/catalogue/catalogue-tables";
import { buildList, buildSavedCondition } from "@/store/catalogue/shrine-conditions";
import { listShrines } from "@/store/catalogue/shrine-list";
import { listCustomSummaries, selectSummaries } from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";
import { convertToDrizzle } from "@/store/drizzle-fragment";
import { isLiveVisit, visits } from "@/store/user-tables";

const MAX_PREFECTURE_DISTANCE_METRES = 50_000;

const EMPTY_DETAILS: ShrineDetailFields = {
  nameReading: "",
  address: "",
  deities: [],
  description: "",
  phone: null,
  updatedAt: "",
};

async function listUnlistedSummaries(
  reader: QueryBuilder,
  ids: string[],
): Promise<ShrineSummary[]> {
  const rows = await reader
    .select({
      id: visits.shrineId,
      // With max(), SQLite takes the other columns from the latest visit.
      updatedAt: max(visits.updatedAt),
      snapshot: visits.shrineSnapshot,
      isSaved: convertToDrizzle(buildSavedCondition("visits.shrine_id")).mapWith(Boolean),
    })
    .from(visits)
    .where(and(isLiveVisit, inArray(visits.shrineId, convertToDrizzle(buildList(ids)))))
    .groupBy(visits.shrineId);
  return rows.map(({ id, snapshot, isSaved }) => ({
    ...snapshot,
    id,
    origin: "unlisted",
    nameEn: snapshot.nameEn ?? "",
    municipality: "",
    municipalityEn: "",
    isVisited: true,
    isSaved,
  }));
}

/**
 * Returns the summaries keyed by the requested id. An id resolves to a catalogue shrine (through a
 * redirect if needed), then to a custom shrine, then to a visit's snapshot; else it is absent.
 */
export async function getShrineSummaries(
  reader: QueryBuilder,
  ids: string[],
): Promise<Map<string, ShrineSummary>> {
  const uniqueIds = [...new Set(ids)];
  const rows = await selectSummaries<string>(
    reader,
    sql`requested.value`,
    sql`from json_each(${JSON.stringify(uniqueIds)}) as requested
      left join shrine_redirects on from_id = requested.value
      cross join shrines on shrines.id = coalesce(to_id, requested.value)`,
  );
  const summaries = new Map(rows.map(({ value, shrine }) => [value, shrine]));
  const missingIds = uniqueIds.filter((id) => !summaries.has(id));
  if (missingIds.length === 0) return summaries;

  const unlisted = await listUnlistedSummaries(reader, missingIds);
  const custom = await listCustomSummaries(reader, sql`id in ${buildList(missingIds)}`);
  for (const shrine of [...unlisted, ...custom]) summaries.set(shrine.id, shrine);
  return summaries;
}

async function readGlossaryFields(
  reader: QueryBuilder,
  { deities, rank, traditionId }: ShrineDetailFields,
): Promise<Pick<ShrineDetail, "deities" | "rank" | "tradition">> {
  const { kind, key, nameEn, nameJa, descriptionEn, descriptionJa } = glossaryEntries;
  const rows = await reader
    .select({ kind, key, entry: { nameEn, nameJa, descriptionEn, descriptionJa } })
    .from(glossaryEntries)
    .where(inArray(key, [...deities, rank ?? "", traditionId ?? ""]));
  const findEntry = (entryKind: string, entryKey?: string): GlossaryEntry | undefined =>
    rows.find((row) => row.kind === entryKind && row.key === entryKey)?.entry;

  return {
    deities: deities.map(
      (name) =>
        findEntry("deity", name) ?? {
          nameJa: name,
          nameEn: "",
          descriptionEn: "",
          descriptionJa: "",
        },
    ),
    rank: rank ? { nameJa: rank, nameEn: findEntry("rank", rank)?.nameEn ?? "" } : null,
    tradition: findEntry("tradition", traditionId) ?? null,
  };
}

/** Resolves `id` as `getShrineSummaries` does. After a redirect, the result has the new id. */
export async function getShrineDetail(
  reader: QueryBuilder,
  id: string,
): Promise<ShrineDetail | null> {
  const summary = (await getShrineSummaries(reader, [id])).get(id);
  if (!summary) return null;
  const [row] = await reader
    .select({ details: shrineDetails.details })
    .from(shrines)
    .innerJoin(shrineDetails, eq(shrineDetails.number, shrines.number))
    .where(eq(shrines.id, summary.id));
  const details = row?.details ?? EMPTY_DETAILS;

  return {
    ...summary,
    ...(await readGlossaryFields(reader, details)),
    nameReading: details.nameReading,
    isReadingDerived: details.isReadingDerived ?? false,
    aliases: details.aliases ?? [],
    address: details.address,
    addressEn: details.addressEn ?? "",
    isAddressApproximate: details.isAddressApproximate ?? false,
    descriptionEn: details.description,
    descriptionJa: details.descriptionJa ?? "",
    foundingYear: details.foundingYear ?? null,
    website: details.website ?? null,
    phone: details.phone,
  };
}

function createNearestQuery(origin: Coordinates): ShrineQuery {
  return { ...UNFILTERED_QUERY, sortOrder: "distance", origin };
}

/** Returns the catalogue's and the user's shrines, nearest first. */
export async function findNearestShrines(
  reader: QueryBuilder,
  origin: Coordinates,
  limit: number,
): Promise<ShrineSummary[]> {
  return (await listShrines(reader, createNearestQuery(origin), null, limit)).shrines;
}

/** Returns the prefecture of the nearest catalogue shrine, or null when that is far away. */
export async function findNearestPrefectureCode(
  reader: QueryBuilder,
  position: Coordinates,
): Promise<number | null> {
  const query = createNearestQuery(position);
  const [nearest] = await selectCataloguePage(reader, {
    query,
    patterns: [],
    cursor: null,
    limit: 1,
  });
  if (!nearest) return null;
  const isNear = calculateDistance(position, nearest.shrine) <= MAX_PREFECTURE_DISTANCE_METRES;
  return isNear ? nearest.shrine.prefectureCode : null;
}
