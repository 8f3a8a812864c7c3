import { z } from "zod";

const CODE_LENGTH = 6;

/** A Japanese keyboard types full-width forms, 。 for a dot and ー for a hyphen. */
export function normalizeEmail(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\s\p{Cf}]/gu, "")
    .replaceAll("。", ".")
    .replace(/[ー−\p{Pd}]/gu, "-")
    .toLowerCase();
}

/** Keeps only the digits, so that a code can be pasted with the text around it. */
export function normalizeCode(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "");
}

/** Uses the lenient HTML rule, because old Japanese carrier addresses have consecutive dots. */
export function isValidEmail(normalizedEmail: string): boolean {
  return z.regexes.html5Email.test(normalizedEmail);
}

export function isValidCode(normalizedCode: string): boolean {
  return normalizedCode.length === CODE_LENGTH;
}
