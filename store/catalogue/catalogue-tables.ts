import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { CatalogueKind, ShrineDetailFields } from "@/model/catalogue";
import type { CandidateKeys } from "@/model/search/candidate-order";
import type { GramField } from "@/model/search/gram-index";

export const catalogueMeta = sqliteTable("catalogue_meta", {
  version: text("version").notNull(),
  kind: text("kind").$type<CatalogueKind>().notNull(),
  downloadedAt: integer("downloaded_at"),
  shrineCount: integer("shrine_count").notNull(),
  licence: text("licence").notNull(),
  attribution: text("attribution").notNull(),
});

export const regions = sqliteTable("regions", {
  id: text("id").primaryKey(),
  nameEn: text("name_en").notNull(),
  nameJa: text("name_ja").notNull(),
  order: integer("sort_order").notNull(),
});

export const prefectures = sqliteTable("prefectures", {
  code: integer("code").primaryKey(),
  nameEn: text("name_en").notNull(),
  nameJa: text("name_ja").notNull(),
  regionId: text("region_id").notNull(),
  shrineTotal: integer("shrine_total").notNull(),
});

export const collections = sqliteTable("collections", {
  id: text("id").primaryKey(),
  nameEn: text("name_en").notNull(),
  nameJa: text("name_ja").notNull(),
  descriptionEn: text("description_en").notNull(),
  descriptionJa: text("description_ja").notNull(),
  shrineIds: text("shrine_ids", { mode: "json" }).$type<string[]>().notNull(),
  order: integer("sort_order").notNull(),
});

export const glossaryEntries = sqliteTable("glossary_entries", {
  kind: text("kind", { enum: ["deity", "rank", "tradition"] }).notNull(),
  /** A tradition's id, or the Japanese name of a deity or rank. */
  key: text("key").notNull(),
  nameEn: text("name_en").notNull(),
  nameJa: text("name_ja").notNull(),
  descriptionEn: text("description_en").notNull(),
  descriptionJa: text("description_ja").notNull(),
});

/** `toId` is always a listed shrine, never another redirect. */
export const shrineRedirects = sqliteTable("shrine_redirects", {
  fromId: text("from_id").primaryKey(),
  toId: text("to_id").notNull(),
});

export const shrines = sqliteTable("shrines", {
  /** The row number in spatial order. It changes with each catalogue version, unlike `id`. */
  number: integer("number").primaryKey(),
  /** The normalized name, reading and romanized name; see `joinSearchTerms`. */
  nameTerms: text("name_terms").notNull(),
  aliasTerms: text("alias_terms").notNull(),
  id: text("id").notNull(),
  prefectureCode: integer("prefecture_code").notNull(),
  prominence: integer("prominence").notNull(),
  /** `x`, `y` and `z` are the position on the unit sphere. */
  x: real("x").notNull(),
  y: real("y").notNull(),
  z: real("z").notNull(),
  sortKeyJa: text("sort_key_ja").notNull(),
  sortKeyEn: text("sort_key_en").notNull(),
  mapX: integer("map_x").notNull(),
  mapY: integer("map_y").notNull(),
  lat: real("lat").notNull(),
  lng: real("lng").notNull(),
  name: text("name").notNull(),
  nameEn: text("name_en").notNull(),
  municipality: text("municipality").notNull(),
  municipalityEn: text("municipality_en").notNull(),
});

/** The columns that lists rarely read, kept apart so that scans of `shrines` stay short. */
export const shrineDetails = sqliteTable("shrine_details", {
  number: integer("number").primaryKey(),
  areaTerms: text("area_terms").notNull(),
  /** The aliases followed by the alternative readings. */
  aliases: text("aliases", { mode: "json" }).$type<string[]>().notNull(),
  details: text("details", { mode: "json" }).$type<ShrineDetailFields>().notNull(),
});

export const searchGrams = sqliteTable("search_grams", {
  field: text("field").$type<GramField>().notNull(),
  gram: text("gram").notNull(),
  shrineCount: integer("shrine_count").notNull(),
  isRare: integer("is_rare", { mode: "boolean" }).notNull(),
  shrineNumbers: text("shrine_numbers", { mode: "json" }).$type<number[]>().notNull(),
});

/** One row, which a search keeps in memory. */
export const searchIndex = sqliteTable("search_index", {
  commonGrams: text("common_grams", { mode: "json" })
    .$type<Record<GramField, string[]>>()
    .notNull(),
  nameRanks: text("name_ranks", { mode: "json" }).$type<CandidateKeys["nameRanks"]>().notNull(),
  scaledVectors: text("scaled_vectors", { mode: "json" })
    .$type<CandidateKeys["scaledVectors"]>()
    .notNull(),
});

/** A run of neighbouring shrines, with its bounding box as a centre and half extents. */
export const shrineBlocks = sqliteTable("shrine_blocks", {
  firstNumber: integer("first_number").primaryKey(),
  lastNumber: integer("last_number").notNull(),
  x: real("x").notNull(),
  y: real("y").notNull(),
  z: real("z").notNull(),
  halfX: real("half_x").notNull(),
  halfY: real("half_y").notNull(),
  halfZ: real("half_z").notNull(),
  minMapX: integer("min_map_x").notNull(),
  maxMapX: integer("max_map_x").notNull(),
  minMapY: integer("min_map_y").notNull(),
  maxMapY: integer("max_map_y").notNull(),
});

/** Sums, not means, so that visited and saved shrines can be subtracted from a cell. */
export const mapCells = sqliteTable("map_cells", {
  zoom: integer("zoom").notNull(),
  cellX: integer("cell_x").notNull(),
  cellY: integer("cell_y").notNull(),
  shrineCount: integer("shrine_count").notNull(),
  mapXSum: integer("map_x_sum").notNull(),
  mapYSum: integer("map_y_sum").notNull(),
  numberSum: integer("number_sum").notNull(),
});
