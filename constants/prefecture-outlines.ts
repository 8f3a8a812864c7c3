import japan from "@svg-maps/japan";

/** The ids of `@svg-maps/japan` in the order of the prefecture codes, which start at 1. */
// prettier-ignore
const OUTLINE_IDS = [
  "hokkaido", "aomori", "iwate", "miyagi", "akita", "yamagata", "fukushima", "ibaraki", "tochigi",
  "gunma", "saitama", "chiba", "tokyo", "kanagawa", "niigata", "toyama", "ishikawa", "fukui",
  "yamanashi", "nagano", "gifu", "shizuoka", "aichi", "mie", "shiga", "kyoto", "osaka", "hyogo",
  "nara", "wakayama", "tottori", "shimane", "okayama", "hiroshima", "yamaguchi", "tokushima",
  "kagawa", "ehime", "kochi", "fukuoka", "saga", "nagasaki", "kumamoto", "oita", "miyazaki",
  "kagoshima", "okinawa",
];

export type PrefectureOutline = { code: number; path: string };

export const OKINAWA_CODE = 47;

export const PREFECTURE_OUTLINES: PrefectureOutline[] = japan.locations.map(
  ({ id, path }: { id: string; path: string }) => ({ code: OUTLINE_IDS.indexOf(id) + 1, path }),
);
