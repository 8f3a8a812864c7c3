import { z } from "zod";

const CODE_LENGTH = 6;

/** Removes what differs between keyboards: full-width forms, spaces and zero-width characters. */
function normalizeInput(text: string): string {
  return text.normalize("NFKC").replace(/[\s\p{Cf}]/gu, "");
}

export function normalizeEmail(text: string): string {
  return normalizeInput(text).toLowerCase();
}

export function normalizeCode(text: string): string {
  return normalizeInput(text).replaceAll("-", "");
}

/** Uses the lenient HTML rule, because old Japanese carrier addresses have consecutive dots. */
export function isValidEmail(normalizedEmail: string): boolean {
  return z.regexes.html5Email.test(normalizedEmail);
}

export function isValidCode(normalizedCode: string): boolean {
  return normalizedCode.length === CODE_LENGTH && /^\d+$/.test(normalizedCode);
}
