import type { Position } from "../import/spatial-index.js";

/** One OpenStreetMap element or Wikidata item, in a shape common to both. */
export type SourceRecord = Position & {
  /** Such as "osm-n123", "osm-w123" or "wd-Q123". */
  sourceId: string;
  origin: "osm" | "wikidata";
  /** The name as the source spells it, with any extras; empty when there is none. */
  label: string;
  /** The source id of the Wikidata item that the record is, or is tagged with. */
  itemId?: string;
  /** Known only for OpenStreetMap elements, which are queried by prefecture. */
  prefectureCode?: number;
  /** The title of the Japanese Wikipedia article. */
  articleTitle?: string;
  /** Unvalidated kana. */
  readings: string[];
  /** Other names in any script. */
  otherLabels: string[];
  deities: string[];
  ranks: string[];
  /** Japanese, possibly without the prefecture or the municipality. */
  address?: string;
  foundingYear?: number;
  website?: string;
  phone?: string;
};
