export const CREATE_SYNC_STATE = [
  `CREATE TABLE changes (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    change_id TEXT NOT NULL UNIQUE,
    -- 1 for a delete or a lemma edit, either of which can remove local rows.
    is_destructive INTEGER NOT NULL,
    -- The record that an update names.
    updated_id TEXT,
    payload_length INTEGER NOT NULL,
    payload TEXT NOT NULL
  )`,
  'CREATE INDEX destructive_changes ON changes (sequence) WHERE is_destructive',
  'CREATE INDEX changes_by_updated_id ON changes (updated_id)',
  // Changes that the server found invalid. They are kept, but not sent again.
  'CREATE TABLE rejected_changes (change_id TEXT PRIMARY KEY, payload TEXT NOT NULL)',
  // This device's deletes, sent again after the server is restored from a backup.
  `CREATE TABLE deletions (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (entity, id)
  ) WITHOUT ROWID`,
  'CREATE TABLE sync_state (cursor TEXT, last_synced_at INTEGER)',
  'INSERT INTO sync_state DEFAULT VALUES',
  // 1 while the server refuses the Source because the account is at its limit.
  'ALTER TABLE sources ADD COLUMN is_refused INTEGER NOT NULL DEFAULT 0',
  // 1 from the deletion of the Source until its Sentences have been purged in batches.
  'ALTER TABLE sources ADD COLUMN is_deleted INTEGER NOT NULL DEFAULT 0',
  // 1 while Sentences or Occurrences of a pulled Source may still be on their way.
  'ALTER TABLE sources ADD COLUMN is_downloading INTEGER NOT NULL DEFAULT 0',
  // The state of the Source's file and cover on this device.
  "ALTER TABLE sources ADD COLUMN cache_state TEXT NOT NULL DEFAULT 'none'",
  'ALTER TABLE sources ADD COLUMN transfer_error TEXT',
  'ALTER TABLE sources ADD COLUMN downloaded_file TEXT',
  'ALTER TABLE sources ADD COLUMN is_conversion_requester INTEGER NOT NULL DEFAULT 0',
  // A conversion on the server replaces the file that this device has.
  `CREATE TRIGGER source_file_converted AFTER UPDATE OF file ON sources
  WHEN new.media_link IS NULL AND new.file ->> 'sha256' <> old.file ->> 'sha256'
  BEGIN
    UPDATE sources SET cache_state = 'none', transfer_error = NULL WHERE id = new.id;
  END`,
  'ALTER TABLE sources ADD COLUMN is_cover_cached INTEGER NOT NULL DEFAULT 0',
];
