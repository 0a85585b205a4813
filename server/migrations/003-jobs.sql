-- A row is deleted when its job succeeds or has used all of its attempts.
CREATE TABLE jobs (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  -- The id of the Source, Sentence or Phrase that the job works on.
  subject_id TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX jobs_by_user ON jobs (user_id, id);

-- A job that has started may have read stale input, so it does not absorb a new request.
CREATE UNIQUE INDEX jobs_not_started ON jobs (user_id, kind, subject_id)
WHERE attempt_count = 0;
