const CREATE_ACTIVITIES = [
  // source_id is not a foreign key, because study time outlives its Source.
  `CREATE TABLE activities (
    id TEXT PRIMARY KEY,
    source_id TEXT NOT NULL,
    study_day INTEGER NOT NULL,
    reading_ms INTEGER NOT NULL,
    listening_ms INTEGER NOT NULL,
    seen_ranges TEXT NOT NULL
  )`,
  'CREATE INDEX activities_by_source ON activities (source_id)',
  'CREATE INDEX activities_by_study_day ON activities (study_day, reading_ms, listening_ms)',
];

type LogTable = 'review_logs' | 'archived_review_logs';

/** `new` is a Card's first grade, `recall` its first on a later study day, and `repeat` any other. */
function selectKind(table: LogTable): string {
  return `coalesce((
    SELECT iif(previous.study_day < ${table}.study_day, 'recall', 'repeat')
    FROM ${table} AS previous
    WHERE previous.card_id = ${table}.card_id
      AND (previous.reviewed_at, previous.id) < (${table}.reviewed_at, ${table}.id)
    ORDER BY previous.reviewed_at DESC LIMIT 1
  ), 'new')`;
}

/** Sync can deliver a Card's ReviewLogs in any order, so a write can change the kind of later ones. */
function classifyFrom(table: LogTable, row: 'old' | 'new'): string {
  return `UPDATE ${table} SET kind = ${selectKind(table)}
    WHERE card_id = ${row}.card_id AND reviewed_at >= ${row}.reviewed_at AND kind <> ${selectKind(table)};`;
}

function addToTotals(row: 'old' | 'new', sign: 1 | -1): string {
  return `INSERT INTO review_totals VALUES (
      ${row}.study_day,
      ${sign},
      ${sign} * (${row}.kind = 'new'),
      ${sign} * (${row}.kind = 'recall'),
      ${sign} * (${row}.kind = 'recall' AND ${row}.grade > 1)
    ) ON CONFLICT (study_day) DO UPDATE SET
      review_count = review_count + excluded.review_count,
      new_count = new_count + excluded.new_count,
      recall_count = recall_count + excluded.recall_count,
      passed_recall_count = passed_recall_count + excluded.passed_recall_count;`;
}

function createTotalsTriggers(table: LogTable): string[] {
  return [
    `CREATE TRIGGER count_inserted_${table} AFTER INSERT ON ${table}
    BEGIN ${addToTotals('new', 1)} ${classifyFrom(table, 'new')} END`,
    `CREATE TRIGGER count_deleted_${table} AFTER DELETE ON ${table}
    BEGIN ${addToTotals('old', -1)} ${classifyFrom(table, 'old')} END`,
    `CREATE TRIGGER count_updated_${table} AFTER UPDATE OF kind, grade, study_day ON ${table}
    BEGIN ${addToTotals('old', -1)} ${addToTotals('new', 1)} END`,
    `CREATE TRIGGER classify_moved_${table} AFTER UPDATE OF card_id ON ${table}
    BEGIN ${classifyFrom(table, 'old')} ${classifyFrom(table, 'new')} END`,
  ];
}

const CREATE_REVIEW_TOTALS = [
  "ALTER TABLE review_logs ADD COLUMN kind TEXT NOT NULL DEFAULT 'recall'",
  `UPDATE review_logs SET kind = ${selectKind('review_logs')} WHERE kind <> ${selectKind('review_logs')}`,
  `CREATE TABLE review_totals (
    study_day INTEGER PRIMARY KEY,
    review_count INTEGER NOT NULL,
    new_count INTEGER NOT NULL,
    recall_count INTEGER NOT NULL,
    passed_recall_count INTEGER NOT NULL
  )`,
  `INSERT INTO review_totals
  SELECT study_day, count(*), sum(kind = 'new'), sum(kind = 'recall'), sum(kind = 'recall' AND grade > 1)
  FROM review_logs GROUP BY study_day`,
  ...createTotalsTriggers('review_logs'),
];

const CREATE_ARCHIVED_REVIEW_LOGS = [
  `CREATE TABLE archived_review_logs (
    id TEXT PRIMARY KEY,
    card_id TEXT NOT NULL,
    grade INTEGER NOT NULL,
    reviewed_at INTEGER NOT NULL,
    study_day INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL,
    kind TEXT NOT NULL DEFAULT 'recall'
  )`,
  'CREATE INDEX archived_review_logs_by_card ON archived_review_logs (card_id, reviewed_at)',
  ...createTotalsTriggers('archived_review_logs'),
  // The server sends a ReviewLog back if it drops the delete of its Phrase.
  `CREATE TRIGGER unarchive_review_log AFTER INSERT ON review_logs
  BEGIN DELETE FROM archived_review_logs WHERE id = new.id; END`,
];

export const CREATE_STATS = [
  ...CREATE_ACTIVITIES,
  ...CREATE_REVIEW_TOTALS,
  ...CREATE_ARCHIVED_REVIEW_LOGS,
  'ALTER TABLE cards ADD COLUMN saved_day INTEGER',
  'CREATE INDEX cards_by_saved_day ON cards (is_imported, saved_day, created_at)',
];
