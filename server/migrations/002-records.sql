-- Ids come from phones, so every key includes user_id. Each write gives its row
-- the user's next revision.

CREATE TABLE sync_epoch (epoch TEXT NOT NULL);
INSERT INTO sync_epoch VALUES (lower(hex(randomblob(8))));

CREATE TABLE revisions (
  user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  -- The newest revision of the previous epoch whose edits the server holds.
  epoch_revision INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;

CREATE TABLE folders (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  sort_mode TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX folders_by_revision ON folders (user_id, revision);

CREATE TABLE sources (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  folder_id TEXT,
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  status TEXT NOT NULL,
  error_code TEXT,
  sentence_count INTEGER NOT NULL,
  word_count INTEGER NOT NULL,
  sections TEXT NOT NULL,
  position TEXT,
  created_at INTEGER NOT NULL,
  last_opened_at INTEGER,
  author TEXT,
  uri TEXT,
  page_count INTEGER,
  duration_sec INTEGER,
  subtitle_offset_ms INTEGER NOT NULL DEFAULT 0,
  is_transcript_outdated INTEGER NOT NULL DEFAULT 0,
  media_link TEXT,
  conversion TEXT,
  file TEXT,
  cover TEXT,
  is_file_uploaded INTEGER NOT NULL,
  is_cover_uploaded INTEGER NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, folder_id) REFERENCES folders (user_id, id)
);
CREATE INDEX sources_by_revision ON sources (user_id, revision);
CREATE INDEX sources_by_status ON sources (user_id, status);
CREATE INDEX sources_in_conversion ON sources (user_id) WHERE conversion IS NOT NULL;

-- source_id is not a foreign key: the Sentences of a deleted Source stay until
-- they have been purged in batches (see source_purges).
CREATE TABLE sentences (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  source_id TEXT NOT NULL,
  sentence_index INTEGER NOT NULL,
  paragraph_index INTEGER NOT NULL,
  is_heading INTEGER NOT NULL,
  text TEXT NOT NULL,
  translation TEXT,
  start_ms INTEGER,
  end_ms INTEGER,
  audio_path TEXT,
  page INTEGER,
  locator TEXT,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX sentences_by_revision ON sentences (user_id, revision);
CREATE INDEX sentences_by_source ON sentences (user_id, source_id, sentence_index);

CREATE TABLE phrases (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  text TEXT NOT NULL,
  lemma TEXT NOT NULL,
  kind TEXT NOT NULL,
  reading TEXT,
  definition_zh TEXT NOT NULL,
  definition_en TEXT NOT NULL,
  state TEXT NOT NULL,
  origin TEXT NOT NULL,
  is_favorite INTEGER NOT NULL,
  usefulness INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, lemma)
);
CREATE INDEX phrases_by_revision ON phrases (user_id, revision);

CREATE TABLE occurrences (
  user_id TEXT NOT NULL,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  phrase_id TEXT NOT NULL,
  sentence_id TEXT NOT NULL,
  source_id TEXT NOT NULL,
  char_start INTEGER NOT NULL,
  spans TEXT NOT NULL,
  meaning_zh TEXT,
  meaning_en TEXT,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, sentence_id, phrase_id, char_start),
  FOREIGN KEY (user_id, phrase_id) REFERENCES phrases (user_id, id) ON DELETE CASCADE,
  FOREIGN KEY (user_id, sentence_id) REFERENCES sentences (user_id, id) ON DELETE CASCADE
);
CREATE INDEX occurrences_by_revision ON occurrences (user_id, revision);
CREATE INDEX occurrences_by_phrase ON occurrences (user_id, phrase_id);

CREATE TABLE cards (
  user_id TEXT NOT NULL,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  phrase_id TEXT NOT NULL,
  mode TEXT NOT NULL,
  context TEXT,
  is_suspended INTEGER NOT NULL,
  prioritized_at INTEGER,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, phrase_id),
  FOREIGN KEY (user_id, phrase_id) REFERENCES phrases (user_id, id) ON DELETE CASCADE
);
CREATE INDEX cards_by_revision ON cards (user_id, revision);
CREATE INDEX cards_by_source ON cards (user_id, context ->> 'sourceId');

CREATE TABLE review_logs (
  user_id TEXT NOT NULL,
  revision INTEGER NOT NULL,
  id TEXT NOT NULL,
  card_id TEXT NOT NULL,
  grade INTEGER NOT NULL,
  reviewed_at INTEGER NOT NULL,
  study_day INTEGER NOT NULL,
  duration_ms INTEGER NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, card_id) REFERENCES cards (user_id, id) ON DELETE CASCADE
);
CREATE INDEX review_logs_by_revision ON review_logs (user_id, revision);
CREATE INDEX review_logs_by_card ON review_logs (user_id, card_id);

CREATE TABLE tombstones (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  cause TEXT NOT NULL CHECK (cause IN ('deleted', 'pruned', 'merged')),
  -- For cause 'merged', the record that replaces this one.
  target_id TEXT,
  PRIMARY KEY (user_id, entity, id)
) WITHOUT ROWID;
CREATE INDEX tombstones_by_revision ON tombstones (user_id, revision);

-- Lemmas that a Phrase had before an edit. phrase_id is NULL once the learner
-- has deleted that Phrase.
CREATE TABLE former_lemmas (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  lemma TEXT NOT NULL,
  phrase_id TEXT,
  PRIMARY KEY (user_id, lemma)
) WITHOUT ROWID;
CREATE INDEX former_lemmas_by_phrase ON former_lemmas (user_id, phrase_id);

-- Inserts and deletes are idempotent. Other changes are recorded here, so that
-- a replay does not overwrite a later edit.
CREATE TABLE applied_changes (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  change_id TEXT NOT NULL,
  PRIMARY KEY (user_id, change_id)
) WITHOUT ROWID;

-- The fields that a learner has edited in the current epoch.
CREATE TABLE edited_fields (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  record_id TEXT NOT NULL,
  field TEXT NOT NULL,
  PRIMARY KEY (user_id, record_id, field)
) WITHOUT ROWID;

-- Deleted Sources that still have Sentences.
CREATE TABLE source_purges (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  source_id TEXT NOT NULL,
  PRIMARY KEY (user_id, source_id)
) WITHOUT ROWID;
