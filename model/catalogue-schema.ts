import { z } from "zod";

const prefectureCodeSchema = z.int().min(1).max(47);

const bilingualNameSchema = z.object({ nameEn: z.string(), nameJa: z.string() });

const glossaryEntrySchema = bilingualNameSchema.extend({
  descriptionEn: z.string(),
  descriptionJa: z.string(),
});

export const catalogueVersionSchema = z.object({
  version: z.string().regex(/^\d{4}\.\d{2}(\.\d+)?$/),
  kind: z.enum(["featured", "national"]),
});

export const catalogueShrineSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  nameReading: z.string(),
  nameEn: z.string(),
  isReadingDerived: z.boolean().optional(),
  alternativeReadings: z.array(z.string()).optional(),
  aliases: z.array(z.string()).optional(),
  prefectureCode: prefectureCodeSchema,
  municipality: z.string(),
  municipalityEn: z.string(),
  address: z.string(),
  addressEn: z.string().optional(),
  isAddressApproximate: z.boolean().optional(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  deities: z.array(z.string()),
  description: z.string(),
  descriptionJa: z.string().optional(),
  traditionId: z.string().optional(),
  rank: z.string().optional(),
  foundingYear: z.int().optional(),
  website: z
    .string()
    .regex(/^https?:\/\//i)
    .optional(),
  phone: z.string().nullable(),
  prominence: z.int().min(1).max(100).optional(),
  updatedAt: z.string(),
});

/** Leaves the elements of `shrines` unchecked, so that they can be validated in batches. */
export const catalogueEnvelopeSchema = catalogueVersionSchema.extend({
  licence: z.string(),
  attribution: z.string(),
  shrines: z.array(z.unknown()).min(1),
  prefectures: z
    .array(
      bilingualNameSchema.extend({
        code: prefectureCodeSchema,
        regionId: z.string(),
        shrineTotal: z.int().min(0),
      }),
    )
    .min(1),
  regions: z.array(bilingualNameSchema.extend({ id: z.string(), order: z.int() })).min(1),
  deities: z.array(glossaryEntrySchema),
  ranks: z.array(bilingualNameSchema),
  traditions: z.array(glossaryEntrySchema.extend({ id: z.string() })),
  collections: z.array(
    glossaryEntrySchema.extend({ id: z.string(), shrineIds: z.array(z.string()) }),
  ),
  redirects: z.array(z.object({ fromId: z.string(), toId: z.string() })),
});
