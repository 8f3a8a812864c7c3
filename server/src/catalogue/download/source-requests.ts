import { PREFECTURES } from "../prefectures.js";
import { parseOverpassReply } from "../sources/parse-overpass.js";
import { parseTowns } from "../sources/parse-towns.js";
import { parseWikidataShrines, parseWikidataValues } from "../sources/parse-wikidata.js";
import {
  formatIsoCode,
  getOverpassFile,
  TOWNS_FILE,
  WIKIDATA_FILES,
} from "../sources/source-layout.js";

export type ServiceUrls = { overpassUrl: string; wikidataUrl: string; townsUrl: string };

export const DEFAULT_SERVICE_URLS: ServiceUrls = {
  overpassUrl: "https://overpass-api.de/api/interpreter",
  wikidataUrl: "https://query.wikidata.org/sparql",
  townsUrl: "https://geolonia.github.io/japanese-addresses/latest.csv",
};

export type SourceRequest = {
  fileName: string;
  url: string;
  /** Sent as a form with POST when present. */
  form?: Record<string, string>;
  /** The importer's own parser, which throws on a reply that reports failure with HTTP 200. */
  parseText: (text: string) => Iterable<unknown>;
};

/** Large shrines are often mapped as a religious precinct, with no place of worship. */
function createOverpassQuery(prefectureCode: number): string {
  return `[out:json][timeout:180];
area["ISO3166-2"="${formatIsoCode(prefectureCode)}"]->.prefecture;
(
  nwr["amenity"="place_of_worship"]["religion"="shinto"](area.prefecture);
  nwr["landuse"="religious"]["religion"="shinto"](area.prefecture);
);
out center tags;`;
}

// A query may run for 60 s, so each multi-valued property has its own and none uses the label service.
const IS_SHRINE = "?item wdt:P31/wdt:P279* wd:Q845945 .";

const SHRINES_QUERY = `SELECT DISTINCT ?item ?itemLabel ?coordinate ?article ?website ?inception ?phone WHERE {
  ${IS_SHRINE}
  ?item wdt:P625 ?coordinate ; rdfs:label ?itemLabel .
  FILTER(LANG(?itemLabel) = "ja")
  OPTIONAL { ?article schema:about ?item ; schema:isPartOf <https://ja.wikipedia.org/> }
  OPTIONAL { ?item wdt:P856 ?website }
  OPTIONAL { ?item wdt:P571 ?inception }
  OPTIONAL { ?item wdt:P1329 ?phone }
}`;

const READINGS_QUERY = `SELECT DISTINCT ?item ?kana WHERE { ${IS_SHRINE} ?item wdt:P1814 ?kana }`;

function createLabelQuery(propertyId: string, variable: string): string {
  return `SELECT DISTINCT ?item ?${variable} WHERE {
  ${IS_SHRINE}
  ?item wdt:${propertyId}/rdfs:label ?${variable} .
  FILTER(LANG(?${variable}) = "ja")
}`;
}

export function listSourceRequests(urls: ServiceUrls): SourceRequest[] {
  function createValuesRequest(fileName: string, variable: string, query: string): SourceRequest {
    return {
      fileName,
      url: urls.wikidataUrl,
      form: { query },
      parseText: (text) => parseWikidataValues(text, variable),
    };
  }
  return [
    ...PREFECTURES.map(({ code }) => ({
      fileName: getOverpassFile(code),
      url: urls.overpassUrl,
      form: { data: createOverpassQuery(code) },
      parseText: (text: string) => parseOverpassReply(text, code),
    })),
    {
      fileName: WIKIDATA_FILES.shrines,
      url: urls.wikidataUrl,
      form: { query: SHRINES_QUERY },
      parseText: parseWikidataShrines,
    },
    createValuesRequest(WIKIDATA_FILES.readings, "kana", READINGS_QUERY),
    createValuesRequest(
      WIKIDATA_FILES.deities,
      "deityLabel",
      createLabelQuery("P825", "deityLabel"),
    ),
    createValuesRequest(WIKIDATA_FILES.ranks, "rankLabel", createLabelQuery("P13723", "rankLabel")),
    { fileName: TOWNS_FILE, url: urls.townsUrl, parseText: parseTowns },
  ];
}
