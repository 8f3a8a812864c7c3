import { z } from "zod";

export const catalogueVersionSchema = z
  .object({
    version: z.string().regex(/^\d{4}\.\d{2}(\.\d+)?$/),
    kind: z.enum(["featured", "national"]),
  })
  .meta({ id: "CatalogueVersion" });

const prefectureCodeSchema = z.int().min(1).max(47);

const regionIdSchema = z.enum([
  "hokkaido",
  "tohoku",
  "kanto",
  "chubu",
  "kinki",
  "chugoku",
  "shikoku",
  "kyushu_okinawa",
]);

/** Optional fields are omitted when empty or false, to keep the download small. */
export const shrineSchema = z
  .object({
    id: z.string().min(1),
    name: z.string().min(1),
    nameReading: z.string().describe("Hiragana."),
    nameEn: z.string().describe('Romanized name without macrons, such as "Hachiman Jinja".'),
    isReadingDerived: z.boolean().optional(),
    alternativeReadings: z
      .array(z.string())
      .optional()
      .describe("Other plausible hiragana readings of `name`."),
    aliases: z
      .array(z.string())
      .optional()
      .describe("Other names, in kanji, kana or Latin script."),
    prefectureCode: prefectureCodeSchema,
    municipality: z.string().describe('Such as "京都市伏見区" or "亀岡市".'),
    municipalityEn: z.string().describe('Such as "Fushimi" or "Kameoka".'),
    address: z.string().describe("Japanese, starting with the prefecture."),
    addressEn: z.string().optional().describe('Such as "Shinocho Shino, Kameoka".'),
    isAddressApproximate: z
      .boolean()
      .optional()
      .describe("The address is that of the nearest town."),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    deities: z
      .array(z.string())
      .describe("Japanese names; see the catalogue's `deities` glossary."),
    description: z.string().describe("English; empty when there is none."),
    descriptionJa: z.string().optional(),
    traditionId: z.string().optional().describe("The tradition that the name suggests."),
    rank: z.string().optional().describe("Japanese name; see the catalogue's `ranks` glossary."),
    foundingYear: z.int().optional().describe("Negative before the common era."),
    website: z.url({ protocol: /^https?$/ }).optional(),
    phone: z.string().nullable().describe('National notation, such as "075-641-7331".'),
    prominence: z
      .int()
      .min(1)
      .max(100)
      .optional()
      .describe("How well known the shrine is; featured shrines have 50 or more."),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: "Shrine" });

const prefectureSchema = z
  .object({
    code: prefectureCodeSchema,
    nameEn: z.string(),
    nameJa: z.string(),
    regionId: regionIdSchema,
    shrineTotal: z.int().min(0),
  })
  .meta({ id: "Prefecture" });

const regionSchema = z
  .object({ id: regionIdSchema, nameEn: z.string(), nameJa: z.string(), order: z.int() })
  .meta({ id: "Region" });

const bilingualEntrySchema = z.object({
  nameEn: z.string(),
  nameJa: z.string(),
  descriptionEn: z.string(),
  descriptionJa: z.string(),
});

export const deitySchema = bilingualEntrySchema.extend({}).meta({ id: "Deity" });

export const rankSchema = z.object({ nameEn: z.string(), nameJa: z.string() }).meta({ id: "Rank" });

export const traditionSchema = bilingualEntrySchema
  .extend({ id: z.string() })
  .meta({ id: "Tradition" });

export const collectionSchema = bilingualEntrySchema
  .extend({ id: z.string(), shrineIds: z.array(z.string()).min(1) })
  .meta({ id: "Collection" });

const redirectSchema = z.object({ fromId: z.string(), toId: z.string() }).meta({ id: "Redirect" });

export const catalogueSchema = catalogueVersionSchema
  .extend({
    licence: z.url(),
    attribution: z.string(),
    shrines: z.array(shrineSchema).min(1),
    prefectures: z.array(prefectureSchema),
    regions: z.array(regionSchema),
    deities: z.array(deitySchema),
    ranks: z.array(rankSchema),
    traditions: z.array(traditionSchema),
    collections: z.array(collectionSchema),
    redirects: z.array(redirectSchema),
  })
  .meta({ id: "Catalogue" });

export type Catalogue = z.infer<typeof catalogueSchema>;
export type CatalogueVersion = z.infer<typeof catalogueVersionSchema>;
export type Shrine = z.infer<typeof shrineSchema>;
