import { z } from "zod";
import { createTextSchema, instantSchema, uuidSchema } from "../http/field-schemas.js";
import { photoRecordSchema } from "../photos/photo-schemas.js";

const MIN_VISIT_DATE = "1900-01-01";
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

function getMaxVisitDate(): string {
  return new Date(Date.now() + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

const visitDateSchema = z.iso
  .date()
  .refine(
    (date) => date >= MIN_VISIT_DATE && date <= getMaxVisitDate(),
    `Expected a date from ${MIN_VISIT_DATE} to today in UTC+14`,
  );

export const shrineIdSchema = z
  .string()
  .regex(/^[!-~]{1,200}$/, "Expected 1 to 200 printable ASCII characters")
  .describe("A catalogue id, listed or not, or a custom shrine's id.");

export const customShrineIdSchema = z
  .string()
  .regex(/^custom-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Expected custom-<uuid>");

const shrinePositionShape = {
  prefectureCode: z.int().min(1).max(47),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};

const shrineSnapshotSchema = z
  .object({
    name: createTextSchema(1, 200),
    nameEn: createTextSchema(0, 400).optional(),
    ...shrinePositionShape,
  })
  .meta({ id: "ShrineSnapshot" });

const visitTagSchema = z
  .enum(["goshuin", "omikuji", "festival", "new_year"])
  .meta({ id: "VisitTag" });

export const stampSchema = z.object({ updatedAt: instantSchema });

export const visitInputSchema = z
  .object({
    shrineId: shrineIdSchema,
    shrineSnapshot: shrineSnapshotSchema,
    visitDate: visitDateSchema,
    rating: z.int().min(1).max(5),
    notes: createTextSchema(0, 2000),
    tags: z.array(visitTagSchema).overwrite((tags) => [...new Set(tags)]),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: "VisitInput" });

export const customShrineInputSchema = z
  .object({
    name: createTextSchema(1, 100),
    ...shrinePositionShape,
    updatedAt: instantSchema,
  })
  .meta({ id: "CustomShrineInput" });

export const visitRecordSchema = z
  .union([
    z
      .object({
        id: uuidSchema,
        deleted: z.literal(false),
        ...visitInputSchema.shape,
        photos: z.array(photoRecordSchema),
      })
      .meta({ id: "Visit" }),
    z
      .object({
        id: uuidSchema,
        deleted: z.literal(true),
        updatedAt: instantSchema,
        photos: z.array(photoRecordSchema).describe("Only the tombstones of its photos."),
      })
      .meta({ id: "VisitTombstone" }),
  ])
  .meta({ id: "VisitRecord" });

export const savedShrineRecordSchema = z
  .object({ shrineId: shrineIdSchema, deleted: z.boolean(), updatedAt: instantSchema })
  .meta({ id: "SavedShrineRecord" });

export const customShrineRecordSchema = z
  .union([
    z
      .object({
        id: customShrineIdSchema,
        deleted: z.literal(false),
        ...customShrineInputSchema.shape,
      })
      .meta({ id: "CustomShrine" }),
    z
      .object({ id: customShrineIdSchema, deleted: z.literal(true), updatedAt: instantSchema })
      .meta({ id: "CustomShrineTombstone" }),
  ])
  .meta({ id: "CustomShrineRecord" });

export const changePageSchema = z
  .object({
    visits: z.array(visitRecordSchema),
    savedShrines: z.array(savedShrineRecordSchema),
    customShrines: z.array(customShrineRecordSchema),
    cursor: z.string().describe("Opaque. Pass it as `since` in the next request."),
    hasMore: z.boolean(),
  })
  .meta({ id: "ChangePage" });

export type VisitContent = Omit<z.output<typeof visitInputSchema>, "updatedAt">;
export type CustomShrineContent = Omit<z.output<typeof customShrineInputSchema>, "updatedAt">;
export type SavedShrineContent = Record<string, never>;
export type VisitRecord = z.output<typeof visitRecordSchema>;
export type SavedShrineRecord = z.output<typeof savedShrineRecordSchema>;
export type CustomShrineRecord = z.output<typeof customShrineRecordSchema>;
export type ChangePage = z.output<typeof changePageSchema>;
