import { z } from "zod";
import { OperatorError } from "../../operator-error.js";
import { parsePhone, parseValueList, parseWebsite, parseYear } from "./field-parsers.js";
import { parseJson } from "./parse-json.js";
import type { SourceRecord } from "./source-record.js";

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const elementSchema = positionSchema.partial().extend({
  type: z.enum(["node", "way", "relation"]),
  id: z.int().positive(),
  center: positionSchema.optional(),
  tags: z.record(z.string(), z.string()).default({}),
});

const replySchema = z.object({ elements: z.array(elementSchema), remark: z.string().optional() });

type Element = z.infer<typeof elementSchema>;
type Tags = Element["tags"];

const OTHER_LABEL_KEYS = [
  "name:ja",
  "official_name",
  "alt_name",
  "loc_name",
  "old_name",
  "name:ja-Latn",
  "name:ja_rm",
  "name:en",
];
const AREA_KEYS = ["addr:county", "addr:city", "addr:suburb", "addr:quarter"];
const LOT_KEYS = ["addr:neighbourhood", "addr:block_number", "addr:housenumber"];

function getFirstValues(tags: Tags, keys: string[]): string[] {
  return keys.flatMap((key) => parseValueList(tags[key]?.normalize("NFKC")).slice(0, 1));
}

function parseAddress(tags: Tags): string | undefined {
  const [fullAddress] = getFirstValues(tags, ["addr:full"]);
  if (fullAddress) return fullAddress;
  const area = getFirstValues(tags, AREA_KEYS).join("");
  // Two adjacent numbers need a hyphen; "2丁目" and "11" do not.
  const lot = getFirstValues(tags, LOT_KEYS)
    .join(" ")
    .replace(/(?<=\d) (?=\d)/g, "-");
  return area + lot || undefined;
}

function parseElement(element: Element, prefectureCode: number): SourceRecord[] {
  const { lat, lon } = element.center ?? element;
  // Overpass omits the centre of a relation whose members are all missing.
  if (lat === undefined || lon === undefined) return [];
  const { tags } = element;
  return [
    {
      sourceId: `osm-${element.type.charAt(0)}${element.id}`,
      origin: "osm",
      lat,
      lng: lon,
      prefectureCode,
      label: tags.name ?? tags["name:ja"] ?? tags["name:en"] ?? "",
      itemId: /^Q\d+$/.test(tags.wikidata ?? "") ? `wd-${tags.wikidata}` : undefined,
      articleTitle: /^ja:([^#]+)$/.exec(tags.wikipedia ?? "")?.[1],
      readings: parseValueList(tags["name:ja-Hira"] ?? tags["name:ja_kana"]),
      otherLabels: OTHER_LABEL_KEYS.flatMap((key) => parseValueList(tags[key])),
      deities: parseValueList(tags.enshrine),
      ranks: [],
      address: parseAddress(tags),
      foundingYear: parseYear(tags.start_date),
      website: parseWebsite(tags.website ?? tags["contact:website"]),
      phone: parsePhone(tags.phone ?? tags["contact:phone"]),
    },
  ];
}

export function parseOverpassReply(text: string, prefectureCode: number): SourceRecord[] {
  const { elements, remark } = parseJson(text, replySchema);
  // Overpass reports a timeout as HTTP 200 with a remark and some of the elements.
  if (remark !== undefined) throw new OperatorError(`incomplete Overpass reply (${remark})`);
  return elements.flatMap((element) => parseElement(element, prefectureCode));
}
