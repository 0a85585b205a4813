CREATE TABLE dictionaries (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('uploading', 'converting', 'ready', 'failed')),
  progress REAL NOT NULL,
  error_code TEXT,
  name TEXT NOT NULL,
  entry_count INTEGER NOT NULL,
  skipped_row_count INTEGER NOT NULL DEFAULT 0,
  -- These three columns hold JSON.
  missing_file_names TEXT NOT NULL,
  file TEXT NOT NULL,
  input_files TEXT NOT NULL,
  fingerprint TEXT NOT NULL,
  -- What counts against the user's storage limit.
  stored_bytes INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT;
