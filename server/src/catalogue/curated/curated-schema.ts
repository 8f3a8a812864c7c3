import { z } from "zod";
import {
  collectionSchema,
  deitySchema,
  rankSchema,
  shrineSchema,
  traditionSchema,
} from "../catalogue-schema.js";

const featuredShrineSchema = z.strictObject({
  ...shrineSchema
    .pick({
      name: true,
      nameReading: true,
      nameEn: true,
      aliases: true,
      prefectureCode: true,
      municipality: true,
      municipalityEn: true,
      address: true,
      addressEn: true,
      lat: true,
      lng: true,
      deities: true,
      description: true,
      descriptionJa: true,
    })
    .required().shape,
  /** Visits refer to this slug, so it never changes. */
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  prominence: z.int().min(50).max(100),
  phone: z.string().optional(),
  /** A `nameJa` of the ranks, for a shrine whose rank the sources lack or misstate. */
  rank: z.string().optional(),
  /** Discards the sources' year, which is that of a rebuilding or a move. */
  isFoundingYearUnknown: z.literal(true).optional(),
  /** Source records of this shrine that a match by name and distance would miss. */
  sourceIds: z.array(z.string()).optional(),
});

const curatedDeitySchema = deitySchema.extend({
  /** Other spellings and names, which the importer maps onto `nameJa`. */
  variants: z.array(z.string().min(1)),
});

const curatedTraditionSchema = traditionSchema.extend({
  /** Substrings of shrine names; see `createTraditionMatcher`. */
  namePatterns: z.array(z.string().min(1)).min(1),
});

export const curatedDataSchema = z.object({
  featuredShrines: z.array(featuredShrineSchema),
  collections: z.array(collectionSchema),
  deities: z.array(curatedDeitySchema),
  traditions: z.array(curatedTraditionSchema),
  /** Ordered from the highest rank to the lowest. */
  ranks: z.array(rankSchema),
});

export type CuratedData = z.infer<typeof curatedDataSchema>;
export type FeaturedShrine = z.infer<typeof featuredShrineSchema>;
export type CuratedDeity = z.infer<typeof curatedDeitySchema>;
export type CuratedTradition = z.infer<typeof curatedTraditionSchema>;
