import { z } from "zod";

const MAX_INSTANT = Date.UTC(10_000, 0, 1) - 1;

export const uuidSchema = z.guid().toLowerCase();

/** Any year up to 9999 is accepted, because a device with a wrong clock must still sync. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (instant) => Date.parse(instant) >= 0 && Date.parse(instant) <= MAX_INSTANT,
    "Expected an instant from 1970 to 9999",
  );

/** Counts Unicode code points, as JSON Schema's `maxLength` does. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .min(minLength)
    .refine((text) => [...text].length <= maxLength, `Expected at most ${maxLength} characters`)
    .meta({ maxLength });
}
