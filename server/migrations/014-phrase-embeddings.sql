-- The embeddings of the Phrases that the lexicon's index lacks, one row for each sense.
CREATE TABLE phrase_embeddings (
  user_id TEXT NOT NULL,
  -- The Phrase's revision when it was embedded.
  revision INTEGER NOT NULL,
  sense_index INTEGER NOT NULL,
  phrase_id TEXT NOT NULL,
  lemma TEXT NOT NULL,
  -- It differs from lemma if that is an inflection of an entry.
  base_lemma TEXT NOT NULL,
  -- Of everything that the embedding derives from.
  input_hash TEXT NOT NULL,
  vector BLOB NOT NULL,
  key_filter BLOB NOT NULL,
  features TEXT NOT NULL,
  PRIMARY KEY (user_id, revision, sense_index),
  FOREIGN KEY (user_id, phrase_id) REFERENCES phrases (user_id, id) ON DELETE CASCADE
);
CREATE INDEX phrase_embeddings_by_phrase ON phrase_embeddings (user_id, phrase_id);

-- phrase_embeddings is current up to `revision`, for one version of the lexicon.
CREATE TABLE embedded_revisions (
  user_id TEXT NOT NULL PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  version TEXT NOT NULL,
  revision INTEGER NOT NULL
);

DROP INDEX cards_by_source;
CREATE INDEX cards_by_context ON cards (user_id, context ->> 'sourceId', context ->> 'sentenceId');
