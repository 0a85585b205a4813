-- Times are Unix milliseconds.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  explanation_lang TEXT NOT NULL,
  auto_pronounce INTEGER NOT NULL,
  voice TEXT NOT NULL,
  daily_new_limit INTEGER NOT NULL,
  transcription_model TEXT NOT NULL DEFAULT 'local',
  -- NULL until the learner answers or skips the level question.
  level TEXT,
  member_until INTEGER,
  created_at INTEGER NOT NULL
) STRICT;

-- Only the newest code of an address is valid. Older rows count toward its request limit.
CREATE TABLE sign_in_codes (
  id INTEGER PRIMARY KEY,
  email TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  failed_attempt_count INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email);
CREATE INDEX sign_in_codes_by_created_at ON sign_in_codes (created_at);

-- One row for each signed-in device. Deleting it revokes all of its tokens.
CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  last_used_token_hash TEXT,
  refreshed_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_refreshed_at ON sessions (refreshed_at);

CREATE TABLE refresh_tokens (
  token_hash TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  -- The token that was exchanged for this one, or NULL for a session's first.
  parent_token_hash TEXT,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id, created_at);
