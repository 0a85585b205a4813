export const CREATE_TRANSCRIPTION = [
  `CREATE TABLE local_transcriptions (
    source_id TEXT PRIMARY KEY REFERENCES sources (id) ON DELETE CASCADE,
    queue_index INTEGER,
    last_sentence_id TEXT,
    file_sha256 TEXT,
    is_replacement INTEGER NOT NULL DEFAULT 0,
    checkpoint TEXT,
    attempt_count INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE staged_sentences (
    id TEXT PRIMARY KEY,
    source_id TEXT NOT NULL REFERENCES local_transcriptions (source_id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL
  )`,
  `CREATE TABLE cloud_transcriptions (
    source_id TEXT PRIMARY KEY REFERENCES sources (id) ON DELETE CASCADE,
    upload_sha256 TEXT,
    job_id TEXT,
    progress REAL,
    has_failed INTEGER NOT NULL DEFAULT 0
  )`,
];
