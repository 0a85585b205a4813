-- source_id is not a foreign key, because study time outlives its Source.
CREATE TABLE activities (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  source_id TEXT NOT NULL,
  study_day INTEGER NOT NULL,
  reading_ms INTEGER NOT NULL,
  listening_ms INTEGER NOT NULL,
  seen_ranges TEXT NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX activities_by_revision ON activities (user_id, revision);

-- The grades of deleted Cards.
CREATE TABLE archived_review_logs (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  card_id TEXT NOT NULL,
  grade INTEGER NOT NULL,
  reviewed_at INTEGER NOT NULL,
  study_day INTEGER NOT NULL,
  duration_ms INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX archived_review_logs_by_revision ON archived_review_logs (user_id, revision);

ALTER TABLE cards ADD COLUMN saved_day INTEGER;
