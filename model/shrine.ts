import type { Coordinates } from "@/model/geo";

/** "custom" shrines were added by the user; "unlisted" ones survive only in a visit's snapshot. */
export type ShrineOrigin = "catalogue" | "custom" | "unlisted";

export type VisitedFilter = "all" | "visited" | "unvisited";

export type ShrineSortOrder = "distance" | "name";

/** What a row or card needs to name a shrine. Unknown text fields are empty strings. */
export type ShrineIdentity = Coordinates & {
  id: string;
  origin: ShrineOrigin;
  name: string;
  nameEn: string;
  prefectureCode: number;
  municipality: string;
  municipalityEn: string;
};

export type ShrineSummary = ShrineIdentity & { isVisited: boolean; isSaved: boolean };

export type GlossaryEntry = {
  nameEn: string;
  nameJa: string;
  descriptionEn: string;
  descriptionJa: string;
};

/** Everything that the detail page shows. Unknown text fields are empty strings. */
export type ShrineDetail = ShrineSummary & {
  nameReading: string;
  isReadingDerived: boolean;
  aliases: string[];
  address: string;
  addressEn: string;
  isAddressApproximate: boolean;
  /** A deity that the glossary lacks has only its `nameJa`. */
  deities: GlossaryEntry[];
  descriptionEn: string;
  descriptionJa: string;
  tradition: GlossaryEntry | null;
  rank: { nameEn: string; nameJa: string } | null;
  foundingYear: number | null;
  website: string | null;
  phone: string | null;
};

export type ShrineCollection = GlossaryEntry & { id: string; shrineIds: string[] };
