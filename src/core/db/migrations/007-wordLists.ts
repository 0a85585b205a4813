export const CREATE_WORD_LISTS = [
  'ALTER TABLE cards ADD COLUMN is_imported INTEGER NOT NULL DEFAULT 0',
  "CREATE INDEX new_cards_in_order ON cards (queue, is_imported, created_at, id) WHERE queue = 'new'",
  // 1 if the delete undid a word list.
  'ALTER TABLE deletions ADD COLUMN is_undo INTEGER NOT NULL DEFAULT 0',
  `CREATE TABLE word_lists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    state TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    -- NULL while the list is being imported or undone.
    result TEXT
  )`,
  `CREATE TABLE word_list_entries (
    list_id TEXT NOT NULL REFERENCES word_lists (id),
    lemma TEXT NOT NULL,
    -- The Phrase before the import, or NULL if the import created it.
    snapshot TEXT,
    -- The time of the import that took the snapshot or created the Phrase.
    imported_at INTEGER NOT NULL,
    -- The Phrase's updated_at after the import.
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (list_id, lemma)
  )`,
];
