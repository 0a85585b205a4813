const DELETE_LINKS_OF_OLD_LEMMA = `BEGIN
  DELETE FROM link_centers WHERE lemma = OLD.lemma;
  DELETE FROM links WHERE lemma = OLD.lemma;
END`;

/** Links name lemmas, because either end can be an entry of the lexicon that has no Phrase. */
export const CREATE_LINKS = [
  `CREATE TABLE link_centers (
    lemma TEXT PRIMARY KEY,
    definition_zh TEXT NOT NULL,
    definition_en TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  )`,
  `CREATE TABLE links (
    center_lemma TEXT NOT NULL REFERENCES link_centers (lemma) ON DELETE CASCADE,
    link_index INTEGER NOT NULL,
    lemma TEXT NOT NULL,
    score REAL NOT NULL,
    is_opposite INTEGER NOT NULL,
    definition_zh TEXT NOT NULL,
    definition_en TEXT NOT NULL,
    PRIMARY KEY (center_lemma, link_index)
  )`,
  'CREATE INDEX links_by_lemma ON links (lemma)',
  `CREATE TRIGGER links_after_phrase_delete AFTER DELETE ON phrases
    WHEN NOT EXISTS (SELECT 1 FROM phrases WHERE lemma = OLD.lemma)
    ${DELETE_LINKS_OF_OLD_LEMMA}`,
  `CREATE TRIGGER links_after_lemma_update AFTER UPDATE OF lemma ON phrases
    WHEN OLD.lemma != NEW.lemma
    ${DELETE_LINKS_OF_OLD_LEMMA}`,
];
