export const VISITS_MIGRATION = `
  CREATE TABLE visits (
    id TEXT PRIMARY KEY NOT NULL,
    shrine_id TEXT NOT NULL,
    shrine_snapshot TEXT NOT NULL,
    visit_date TEXT NOT NULL,
    rating INTEGER NOT NULL,
    notes TEXT NOT NULL,
    tags TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    failure_cause TEXT
  );
  CREATE INDEX visits_by_date ON visits (visit_date, created_at, id) WHERE deleted = 0;
  CREATE INDEX visits_by_shrine ON visits (shrine_id, visit_date, created_at, id) WHERE deleted = 0;
  CREATE INDEX visits_by_sync_state ON visits (sync_state);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    visit_id TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    taken_at TEXT,
    has_local_file INTEGER NOT NULL,
    remote_key TEXT,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    failure_cause TEXT
  );
  CREATE INDEX photos_by_visit ON photos (visit_id, sort_index, id);
  CREATE INDEX photos_by_sync_state ON photos (sync_state);
  CREATE INDEX photos_without_file ON photos (visit_id) WHERE deleted = 0 AND has_local_file = 0;

  CREATE TABLE accounts (
    id INTEGER PRIMARY KEY NOT NULL CHECK (id = 1),
    subject TEXT NOT NULL,
    email TEXT NOT NULL,
    signed_in_at INTEGER NOT NULL,
    session_state TEXT NOT NULL,
    cursor TEXT,
    last_backup_at INTEGER
  );

  CREATE TABLE visit_drafts (
    id INTEGER PRIMARY KEY NOT NULL CHECK (id = 1),
    draft TEXT NOT NULL,
    photo_ids TEXT NOT NULL
  )
`;
