import type { Catalogue, Shrine } from "./catalogue-schema.js";
import type { CuratedData, FeaturedShrine } from "./curated/curated-schema.js";
import { createTraditionMatcher } from "./names/match-tradition.js";
import { PREFECTURES, REGIONS } from "./prefectures.js";

export type ShrineDraft = Omit<Shrine, "updatedAt">;

/** A catalogue before it has a version and its shrines have an `updatedAt`. */
export type CatalogueDraft = Omit<Catalogue, "version" | "shrines"> & { shrines: ShrineDraft[] };

const LICENCE_URL = "https://opendatacommons.org/licenses/odbl/1-0/";

const ATTRIBUTIONS = {
  featured: "Featured shrines: Yashiro (model-written).",
  national:
    "© OpenStreetMap contributors (ODbL); Wikidata (CC0); Geolonia japanese-addresses (CC BY 4.0); readings derived with KANJIDIC (EDRDG, CC BY-SA). Featured shrines: Yashiro (model-written).",
};

export function convertFeaturedShrine({
  sourceIds,
  isFoundingYearUnknown,
  ...shrine
}: FeaturedShrine): ShrineDraft {
  const aliases = shrine.aliases.length > 0 ? shrine.aliases : undefined;
  return { ...shrine, aliases, phone: shrine.phone ?? null };
}

/** Neighbours share most of an address, which makes the download smaller. */
function getSortKey({ prefectureCode, address, id }: ShrineDraft): string {
  return `${String(prefectureCode).padStart(2, "0")} ${address} ${id}`;
}

/** Links shrines to the glossaries and adds everything else that a catalogue carries. */
export function assembleCatalogue(
  { kind, shrines, redirects }: Pick<CatalogueDraft, "kind" | "shrines" | "redirects">,
  curated: CuratedData,
): CatalogueDraft {
  const deityNames = new Map(
    curated.deities.flatMap(({ nameJa, variants }) => variants.map((name) => [name, nameJa])),
  );
  const findTraditionId = createTraditionMatcher(curated.traditions);

  function linkGlossaries(shrine: ShrineDraft): ShrineDraft {
    return {
      ...shrine,
      deities: [...new Set(shrine.deities.map((deity) => deityNames.get(deity) ?? deity))],
      traditionId: findTraditionId(shrine.name),
    };
  }

  return {
    kind,
    licence: LICENCE_URL,
    attribution: ATTRIBUTIONS[kind],
    shrines: shrines
      .map(linkGlossaries)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1)),
    prefectures: PREFECTURES.map((prefecture) => ({
      ...prefecture,
      shrineTotal: shrines.filter((shrine) => shrine.prefectureCode === prefecture.code).length,
    })),
    regions: REGIONS,
    deities: curated.deities.map(({ variants, ...deity }) => deity),
    ranks: curated.ranks,
    traditions: curated.traditions.map(({ namePatterns, ...tradition }) => tradition),
    collections: curated.collections,
    redirects,
  };
}
