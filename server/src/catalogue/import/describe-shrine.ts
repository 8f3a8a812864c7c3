import { convertFeaturedShrine, type ShrineDraft } from "../assemble-catalogue.js";
import type { CuratedData, FeaturedShrine } from "../curated/curated-schema.js";
import { getNameKey } from "../names/fold-name.js";
import { hasJapaneseScript } from "../names/parse-label.js";
import { getLatinKey } from "../readings/romanize-name.js";
import type { ShrineAddress } from "./gazetteer.js";
import type { RecordGroup } from "./group-records.js";
import { listRecordNames, type NamedRecord } from "./name-records.js";
import { calculateProminence } from "./prominence.js";
import type { ShrineReading } from "./read-name.js";
import type { Position } from "./spatial-index.js";

/** A shrine before it has an id. */
export type ShrineDescription = Omit<ShrineDraft, "id"> & {
  sourceIds: string[];
  featuredId?: string;
};

type SourcedFacts = Pick<ShrineDraft, "deities" | "rank" | "foundingYear" | "website" | "phone">;

/** About one metre. */
const COORDINATE_DECIMALS = 5;

/** Wikidata's deity values include titles, organizations, provinces and head shrines. */
const NON_DEITY_LABEL = /^.$|(?:[社宮国]|[一二三四五]位|大臣|家老|戦没|法人|新聞|書紀)$/;

/** OpenStreetMap is traced from imagery; Wikidata's coordinates are often rounded. */
export function getGroupPosition(group: RecordGroup): Position {
  const { lat, lng } =
    group.find((record) => record.origin === "osm" && record.kind === "shrine") ?? group[0];
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

function collectFacts(records: NamedRecord[], curated: CuratedData): SourcedFacts {
  const removeNote = (label: string): string => label.replace(/ \(社格\)$/, "");
  const ranks = records.flatMap((record) => record.ranks).map(removeNote);
  return {
    deities: records
      .flatMap((record) => record.deities)
      .filter(hasJapaneseScript)
      .map((deity) => deity.replace(/\s*[(（].*/, ""))
      .filter((deity) => !NON_DEITY_LABEL.test(deity)),
    rank: curated.ranks.find(({ nameJa }) => ranks.includes(nameJa))?.nameJa,
    foundingYear: records.find((record) => record.foundingYear)?.foundingYear,
    website: records.find((record) => record.website)?.website,
    phone: records.find((record) => record.phone)?.phone ?? null,
  };
}

/** Returns the other names that a search would not find through the shrine's own names. */
function collectAliases(
  { name, nameEn }: Pick<ShrineDraft, "name" | "nameEn">,
  candidates: string[],
): string[] | undefined {
  const knownKeys = [getNameKey(name), getLatinKey(nameEn)];
  const aliases: string[] = [];
  for (const alias of candidates) {
    const key = hasJapaneseScript(alias) ? getNameKey(alias) : getLatinKey(alias);
    if (knownKeys.some((knownKey) => knownKey.includes(key))) continue;
    knownKeys.push(key);
    aliases.push(alias);
  }
  return aliases.length > 0 ? aliases : undefined;
}

export function describeShrine(
  group: RecordGroup,
  address: ShrineAddress,
  reading: ShrineReading,
  curated: CuratedData,
): ShrineDescription {
  const { name } = group[0];
  return {
    name,
    ...reading,
    aliases: collectAliases({ name, nameEn: reading.nameEn }, listRecordNames(group)),
    ...address,
    ...getGroupPosition(group),
    ...collectFacts(group, curated),
    description: "",
    prominence: calculateProminence(group),
    sourceIds: group.map((record) => record.sourceId),
  };
}

/** The featured entry wins wherever it has a value; its records add the rest. */
export function describeFeaturedShrine(
  featuredShrine: FeaturedShrine,
  records: NamedRecord[],
  curated: CuratedData,
): ShrineDescription {
  const { id, ...shrine } = convertFeaturedShrine(featuredShrine);
  const facts = collectFacts(records, curated);
  const aliases = [
    ...featuredShrine.aliases,
    ...(collectAliases(shrine, [...featuredShrine.aliases, ...listRecordNames(records)]) ?? []),
  ];
  return {
    ...facts,
    ...shrine,
    aliases: aliases.length > 0 ? [...new Set(aliases)] : undefined,
    foundingYear: featuredShrine.isFoundingYearUnknown ? undefined : facts.foundingYear,
    phone: shrine.phone ?? facts.phone,
    sourceIds: records.map((record) => record.sourceId),
    featuredId: id,
  };
}
