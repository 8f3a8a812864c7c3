/**
 * An update fills copies of these tables and renames them. The indexes of `shrines` and
 * `search_grams` are built on those copies; see `createStagingIndexes`.
 */
export const CATALOGUE_MIGRATION = `
CREATE TABLE catalogue_meta (
  version TEXT NOT NULL,
  kind TEXT NOT NULL,
  downloaded_at INTEGER,
  shrine_count INTEGER NOT NULL,
  licence TEXT NOT NULL,
  attribution TEXT NOT NULL
);

CREATE TABLE regions (
  id TEXT PRIMARY KEY,
  name_en TEXT NOT NULL,
  name_ja TEXT NOT NULL,
  sort_order INTEGER NOT NULL
);

CREATE TABLE prefectures (
  code INTEGER PRIMARY KEY,
  name_en TEXT NOT NULL,
  name_ja TEXT NOT NULL,
  region_id TEXT NOT NULL,
  shrine_total INTEGER NOT NULL
);

CREATE TABLE collections (
  id TEXT PRIMARY KEY,
  name_en TEXT NOT NULL,
  name_ja TEXT NOT NULL,
  description_en TEXT NOT NULL,
  description_ja TEXT NOT NULL,
  shrine_ids TEXT NOT NULL,
  sort_order INTEGER NOT NULL
);

CREATE TABLE glossary_entries (
  kind TEXT NOT NULL,
  key TEXT NOT NULL,
  name_en TEXT NOT NULL,
  name_ja TEXT NOT NULL,
  description_en TEXT NOT NULL,
  description_ja TEXT NOT NULL,
  PRIMARY KEY (kind, key)
);

CREATE TABLE shrine_redirects (
  from_id TEXT PRIMARY KEY,
  to_id TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE shrines (
  number INTEGER PRIMARY KEY,
  name_terms TEXT NOT NULL,
  alias_terms TEXT NOT NULL,
  id TEXT NOT NULL,
  prefecture_code INTEGER NOT NULL,
  prominence INTEGER NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  z REAL NOT NULL,
  sort_key_ja TEXT NOT NULL,
  sort_key_en TEXT NOT NULL,
  map_x INTEGER NOT NULL,
  map_y INTEGER NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  name TEXT NOT NULL,
  name_en TEXT NOT NULL,
  municipality TEXT NOT NULL,
  municipality_en TEXT NOT NULL
);

CREATE TABLE shrine_details (
  number INTEGER PRIMARY KEY,
  area_terms TEXT NOT NULL,
  aliases TEXT NOT NULL,
  details TEXT NOT NULL
);

CREATE TABLE search_grams (
  field TEXT NOT NULL,
  gram TEXT NOT NULL,
  shrine_count INTEGER NOT NULL,
  is_rare INTEGER NOT NULL,
  shrine_numbers TEXT NOT NULL
);

CREATE TABLE shrine_blocks (
  first_number INTEGER PRIMARY KEY,
  last_number INTEGER NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  z REAL NOT NULL,
  half_x REAL NOT NULL,
  half_y REAL NOT NULL,
  half_z REAL NOT NULL,
  min_map_x INTEGER NOT NULL,
  max_map_x INTEGER NOT NULL,
  min_map_y INTEGER NOT NULL,
  max_map_y INTEGER NOT NULL
);

CREATE TABLE map_cells (
  zoom INTEGER NOT NULL,
  cell_x INTEGER NOT NULL,
  cell_y INTEGER NOT NULL,
  shrine_count INTEGER NOT NULL,
  map_x_sum INTEGER NOT NULL,
  map_y_sum INTEGER NOT NULL,
  number_sum INTEGER NOT NULL,
  PRIMARY KEY (zoom, cell_x, cell_y)
) WITHOUT ROWID`;
