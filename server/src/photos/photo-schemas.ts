import { z } from "zod";
import { instantSchema, uuidSchema } from "../http/field-schemas.js";

export const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_PHOTO_EDGE = 4096;
/** The app allows 20, but each of several devices can add 20 while offline. */
export const MAX_PHOTOS_PER_VISIT = 200;

const sortOrderSchema = z.int32().min(0);

const TAKEN_AT_DESCRIPTION = "Local time as YYYY-MM-DDTHH:mm:ss, with no zone.";

const takenAtSchema = z
  .string()
  .length(19)
  .pipe(z.iso.datetime({ local: true, precision: 0 }));

export const photoKeySchema = z.object({ key: uuidSchema.describe("The photo's `remoteKey`.") });

export const photoArrangementSchema = z
  .object({ sortOrder: sortOrderSchema, isGoshuin: z.boolean(), updatedAt: instantSchema })
  .meta({ id: "PhotoArrangement" });

/** Multipart fields are text. With no `updatedAt`, any later arrangement wins. */
export const photoFieldsSchema = z.object({
  id: uuidSchema,
  visitId: uuidSchema,
  takenAt: takenAtSchema.optional().describe(TAKEN_AT_DESCRIPTION),
  sortOrder: z
    .string()
    .regex(/^\d{1,9}$/)
    .default("0")
    .transform(Number),
  isGoshuin: z
    .enum(["true", "false"])
    .default("false")
    .transform((value) => value === "true"),
  updatedAt: instantSchema.default(new Date(0).toISOString()),
});

export const photoUploadSchema = photoFieldsSchema
  .extend({
    file: z.string().meta({
      format: "binary",
      description: `A JPEG of at most ${MAX_PHOTO_BYTES} bytes and ${MAX_PHOTO_EDGE} px per edge.`,
    }),
  })
  .meta({ id: "PhotoUpload" });

const livePhotoSchema = z
  .object({
    id: uuidSchema,
    visitId: uuidSchema,
    deleted: z.literal(false),
    remoteKey: z.string(),
    width: z.int(),
    height: z.int(),
    takenAt: z.string().nullable().describe(TAKEN_AT_DESCRIPTION),
    ...photoArrangementSchema.shape,
  })
  .meta({ id: "Photo" });

const photoTombstoneSchema = z
  .object({ id: uuidSchema, visitId: uuidSchema, deleted: z.literal(true) })
  .meta({ id: "PhotoTombstone", description: "Final: no upload or edit revives the photo." });

export const photoRecordSchema = z
  .union([livePhotoSchema, photoTombstoneSchema])
  .meta({ id: "PhotoRecord" });

export type PhotoArrangement = z.output<typeof photoArrangementSchema>;
export type PhotoFields = z.output<typeof photoFieldsSchema>;
export type PhotoRecord = z.output<typeof photoRecordSchema>;
