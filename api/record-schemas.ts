import { z } from "zod";

import type { components } from "@/api/schema";
import type {
  RemoteChanges,
  RemoteCustomShrine,
  RemotePhoto,
  RemoteVisit,
  SavedShrineRecord,
} from "@/model/sync-records";
import { VISIT_TAGS } from "@/model/visit";

// Each schema validates a reply and converts it to the model. `satisfies` ties its input
// to the generated types, so a change on the server fails the type check.

type Schemas = components["schemas"];

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const tombstoneSchema = z.object({
  id: z.string(),
  deleted: z.literal(true),
  updatedAt: instantSchema,
});

const liveRecordSchema = tombstoneSchema.extend({ deleted: z.literal(false) });

const shrineShape = {
  name: z.string(),
  prefectureCode: z.int(),
  lat: z.number(),
  lng: z.number(),
};

export const photoSchema = z.union([
  liveRecordSchema
    .extend({
      // The id becomes a file name.
      id: z.guid(),
      visitId: z.string(),
      remoteKey: z.string(),
      width: z.int(),
      height: z.int(),
      takenAt: z.string().nullable(),
      sortOrder: z.int(),
      isGoshuin: z.boolean(),
    })
    .transform(({ sortOrder, ...photo }) => ({ ...photo, sortIndex: sortOrder })),
  z.object({ id: z.guid(), visitId: z.string(), deleted: z.literal(true) }),
]) satisfies z.ZodType<RemotePhoto, Schemas["PhotoRecord"]>;

export const visitSchema = z.discriminatedUnion("deleted", [
  liveRecordSchema.extend({
    shrineId: z.string(),
    shrineSnapshot: z.object({ ...shrineShape, nameEn: z.string().optional() }),
    visitDate: z.iso.date(),
    rating: z.int(),
    notes: z.string(),
    tags: z.array(z.enum(VISIT_TAGS)),
    createdAt: instantSchema,
    photos: z.array(photoSchema),
  }),
  tombstoneSchema.extend({ photos: z.array(photoSchema) }),
]) satisfies z.ZodType<RemoteVisit, Schemas["VisitRecord"]>;

export const savedShrineSchema = z
  .object({ shrineId: z.string(), deleted: z.boolean(), updatedAt: instantSchema })
  .transform(({ shrineId, ...record }) => ({
    ...record,
    id: shrineId,
  })) satisfies z.ZodType<SavedShrineRecord, Schemas["SavedShrineRecord"]>;

export const customShrineSchema = z.discriminatedUnion("deleted", [
  liveRecordSchema.extend(shrineShape),
  tombstoneSchema,
]) satisfies z.ZodType<RemoteCustomShrine, Schemas["CustomShrineRecord"]>;

export const changePageSchema = z.object({
  visits: z.array(visitSchema),
  savedShrines: z.array(savedShrineSchema),
  customShrines: z.array(customShrineSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
}) satisfies z.ZodType<RemoteChanges, Schemas["ChangePage"]>;

export function formatInstant(time: number): string {
  return new Date(time).toISOString();
}
