export const CREATE_RECORDS = [
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sort_mode TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  `CREATE TABLE sources (
    id TEXT PRIMARY KEY,
    folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    status TEXT NOT NULL,
    error_code TEXT,
    sentence_count INTEGER NOT NULL,
    word_count INTEGER NOT NULL,
    sections TEXT NOT NULL,
    position TEXT,
    created_at INTEGER NOT NULL,
    last_opened_at INTEGER
  )`,
  `CREATE TABLE sentences (
    id TEXT PRIMARY KEY,
    source_id TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    sentence_index INTEGER NOT NULL,
    paragraph_index INTEGER NOT NULL,
    is_heading INTEGER NOT NULL,
    text TEXT NOT NULL,
    translation TEXT,
    start_ms INTEGER,
    end_ms INTEGER,
    audio_path TEXT,
    page INTEGER,
    locator TEXT
  )`,
  'CREATE INDEX sentences_by_source ON sentences (source_id, sentence_index)',
  `CREATE TABLE phrases (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    lemma TEXT NOT NULL,
    kind TEXT NOT NULL,
    reading TEXT,
    definition_zh TEXT NOT NULL,
    definition_en TEXT NOT NULL,
    state TEXT NOT NULL,
    origin TEXT NOT NULL,
    is_favorite INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  // Not unique: an unsent Phrase can share its lemma with a pulled one until the server merges them.
  'CREATE INDEX phrases_by_lemma ON phrases (lemma)',
  `CREATE TABLE occurrences (
    id TEXT PRIMARY KEY,
    phrase_id TEXT NOT NULL REFERENCES phrases (id) ON DELETE CASCADE,
    sentence_id TEXT NOT NULL REFERENCES sentences (id) ON DELETE CASCADE,
    source_id TEXT NOT NULL,
    char_start INTEGER NOT NULL,
    spans TEXT NOT NULL,
    meaning_zh TEXT,
    meaning_en TEXT,
    UNIQUE (sentence_id, phrase_id, char_start)
  )`,
  'CREATE INDEX occurrences_by_phrase ON occurrences (phrase_id, source_id)',
  `CREATE TABLE cards (
    id TEXT PRIMARY KEY,
    phrase_id TEXT NOT NULL REFERENCES phrases (id) ON DELETE CASCADE,
    mode TEXT NOT NULL,
    context TEXT,
    is_suspended INTEGER NOT NULL,
    prioritized_at INTEGER,
    created_at INTEGER NOT NULL
  )`,
  'CREATE INDEX cards_by_phrase ON cards (phrase_id)',
  `CREATE TABLE review_logs (
    id TEXT PRIMARY KEY,
    card_id TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
    grade INTEGER NOT NULL,
    reviewed_at INTEGER NOT NULL,
    study_day INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL
  )`,
  'CREATE INDEX review_logs_by_card ON review_logs (card_id, reviewed_at)',
];
