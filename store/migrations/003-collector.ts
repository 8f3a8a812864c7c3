export const COLLECTOR_MIGRATION = `
  ALTER TABLE photos ADD COLUMN is_goshuin INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX goshuin_photos_by_visit ON photos (visit_id, sort_index, id)
    WHERE deleted = 0 AND is_goshuin = 1;

  CREATE TABLE saved_shrines (
    shrine_id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    failure_cause TEXT
  );

  CREATE TABLE custom_shrines (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    prefecture_code INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    failure_cause TEXT
  )
`;
