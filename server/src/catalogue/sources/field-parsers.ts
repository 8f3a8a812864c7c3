import { findPhoneNumbersInText } from "libphonenumber-js/max";
import { shrineSchema } from "../catalogue-schema.js";

/** Splits an OpenStreetMap multi-value tag. */
export function parseValueList(text: string | undefined): string[] {
  return (text ?? "")
    .split(/[;；]/)
    .map((value) => value.trim())
    .filter((value) => value !== "");
}

/** Returns the first valid Japanese number in `text` in national notation, such as "075-641-7331". */
export function parsePhone(text: string | undefined): string | undefined {
  // Some mappers write the long vowel mark for a hyphen, and ";" would introduce an extension.
  return parseValueList(text?.normalize("NFKC").replaceAll("ー", "-"))
    .flatMap((value) => findPhoneNumbersInText(value, "JP"))
    .find(({ number }) => number.country === "JP")
    ?.number.formatNational();
}

/** Returns the first HTTP or HTTPS URL in `text`; a bare host name gets "https://". */
export function parseWebsite(text: string | undefined): string | undefined {
  const [value] = parseValueList(text);
  if (value === undefined) return undefined;
  const url = /^[\w-]+(\.[\w-]+)+(\/|$)/.test(value) ? `https://${value}` : value;
  return shrineSchema.shape.website.safeParse(url).data;
}

/**
 * Returns the year of "1064", "1874-05-12" or "0949-01-01T00:00:00Z", negative before the common
 * era. Centuries ("C9"), estimates ("~1600") and Wikidata's unknown-value URIs have no year.
 */
export function parseYear(text: string | undefined): number | undefined {
  const digits = /^(?:\d\d?[-/.]\d\d?[-/.])?(-?\d{3,4})(?:[-/.]\d\d?(?!\d)|年|$)/.exec(
    text?.normalize("NFKC") ?? "",
  )?.[1];
  if (digits === undefined) return undefined;
  const year = Number(digits);
  // ISO 8601 has a year 0, which is 1 BCE.
  return year > 0 ? year : year - 1;
}
