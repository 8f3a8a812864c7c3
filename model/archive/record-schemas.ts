import { uniq } from "es-toolkit";
import { z } from "zod";

import { MAX_PHOTO_EDGE, MAX_PHOTOS_PER_VISIT } from "@/model/archive/archive-format";
import { MAX_CUSTOM_SHRINE_NAME_LENGTH } from "@/model/custom-shrine-form";
import { MAX_NOTES_LENGTH, MAX_RATING, MIN_VISIT_DATE, VISIT_TAGS } from "@/model/visit";
import { countCodePoints } from "@/model/visit-validation";

// These schemas accept nothing that the server refuses, so every imported row can be backed up.

const MAX_SNAPSHOT_NAME_LENGTH = 200;
const MAX_SNAPSHOT_NAME_EN_LENGTH = 400;
const MAX_SORT_INDEX = 999_999_999;
const MAX_TAG_COUNT = 100;
/** The server accepts the whole year 9999, which leaves room for later edits. */
const MAX_INSTANT = Date.UTC(9999, 0, 1);

/** Photo ids become file names. */
const uuidSchema = z.guid().toLowerCase();

export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  .pipe(z.int().min(0).max(MAX_INSTANT));

const shrineIdSchema = z.string().regex(/^[!-~]{1,200}$/);

const positionShape = {
  prefectureCode: z.int().min(1).max(47),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};

function createTextSchema(maxLength: number): z.ZodString {
  // A code point has up to two units. The first check spares splitting a huge text.
  return z
    .string()
    .refine((text) => text.length <= 2 * maxLength && countCodePoints(text) <= maxLength);
}

/** Checks the length first, because Zod collects an issue for every invalid item. */
function createListSchema<Item>(item: z.ZodType<Item>, maxLength: number): z.ZodType<Item[]> {
  return z.array(z.unknown()).max(maxLength).pipe(z.array(item));
}

const photoEdgeSchema = z.int().min(1).max(MAX_PHOTO_EDGE);

const photoSchema = z.object({
  id: uuidSchema,
  sortIndex: z.int().min(0).max(MAX_SORT_INDEX),
  width: photoEdgeSchema,
  height: photoEdgeSchema,
  takenAt: z.iso
    .datetime({ local: true, precision: 0 })
    .length("YYYY-MM-DDTHH:mm:ss".length)
    .nullable(),
  isGoshuin: z.boolean(),
  updatedAt: instantSchema,
});

export const visitSchema = z.object({
  id: uuidSchema,
  shrineId: shrineIdSchema,
  shrineSnapshot: z.object({
    name: createTextSchema(MAX_SNAPSHOT_NAME_LENGTH).min(1),
    nameEn: createTextSchema(MAX_SNAPSHOT_NAME_EN_LENGTH).optional(),
    ...positionShape,
  }),
  visitDate: z.iso.date().refine((date) => date >= MIN_VISIT_DATE),
  rating: z.int().min(1).max(MAX_RATING),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  tags: createListSchema(z.enum(VISIT_TAGS), MAX_TAG_COUNT).transform((tags) => uniq(tags)),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  photos: createListSchema(photoSchema, MAX_PHOTOS_PER_VISIT),
});

export const savedShrineSchema = z.object({ id: shrineIdSchema, updatedAt: instantSchema });

export const customShrineSchema = z.object({
  id: z.templateLiteral(["custom-", z.guid()]).transform((id) => id.toLowerCase()),
  name: createTextSchema(MAX_CUSTOM_SHRINE_NAME_LENGTH).regex(/\S/),
  ...positionShape,
  updatedAt: instantSchema,
});

export type ArchivedPhoto = z.output<typeof photoSchema>;
export type ArchivedVisit = z.output<typeof visitSchema>;
export type ArchivedSavedShrine = z.output<typeof savedShrineSchema>;
export type ArchivedCustomShrine = z.output<typeof customShrineSchema>;
