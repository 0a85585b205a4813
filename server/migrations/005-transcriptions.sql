-- One row for each file that a Source has sent to cloud transcription. It outlives
-- the Source, because the allowance is counted from these rows.
CREATE TABLE transcriptions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  source_id TEXT NOT NULL,
  file_sha256 TEXT NOT NULL,
  status TEXT NOT NULL,
  error_code TEXT,
  -- The length of the decoded audio, and of its transcribed part.
  duration_ms INTEGER NOT NULL,
  position_ms INTEGER NOT NULL DEFAULT 0,
  checkpoint TEXT,
  -- JSON. It is last, so that reading the other columns does not load it.
  sentences TEXT NOT NULL DEFAULT '[]',
  UNIQUE (user_id, source_id, file_sha256)
) STRICT;
