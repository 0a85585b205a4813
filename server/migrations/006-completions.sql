-- Cached results of the language model. They derive from private text, so each user has their own.
CREATE TABLE completions (
  id INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  prompt_sha256 TEXT NOT NULL,
  -- JSON.
  result TEXT NOT NULL,
  UNIQUE (user_id, prompt_sha256)
) STRICT;

CREATE INDEX cards_without_translation ON cards (user_id, created_at)
  WHERE context IS NOT NULL AND context ->> 'translation' IS NULL;

-- The Sentences whose translation is the language model's, not a subtitle's or the learner's.
CREATE TABLE generated_translations (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  sentence_id TEXT NOT NULL,
  PRIMARY KEY (user_id, sentence_id),
  FOREIGN KEY (user_id, sentence_id) REFERENCES sentences (user_id, id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
