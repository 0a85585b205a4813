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

/** `new` is a Card's first grade, `recall` its first on a later study day, and `repeat` any other. */
const REVIEW_KIND = `coalesce((
  SELECT iif(previous.study_day < review_logs.study_day, 'recall', 'repeat')
  FROM review_logs AS previous
  WHERE previous.card_id = review_logs.card_id
    AND (previous.reviewed_at, previous.id) < (review_logs.reviewed_at, review_logs.id)
  ORDER BY previous.reviewed_at DESC LIMIT 1
), 'new')`;

/** Sync can deliver a Card's ReviewLogs in any order, so a write can change the kind of later ones. */
function classifyFrom(row: 'old' | 'new'): string {
  return `UPDATE review_logs SET kind = ${REVIEW_KIND}
    WHERE card_id = ${row}.card_id AND reviewed_at >= ${row}.reviewed_at AND kind <> ${REVIEW_KIND};`;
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

const CREATE_REVIEW_TOTALS = [
  "ALTER TABLE review_logs ADD COLUMN kind TEXT NOT NULL DEFAULT 'recall'",
  `UPDATE review_logs SET kind = ${REVIEW_KIND} WHERE kind <> ${REVIEW_KIND}`,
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
  `CREATE TRIGGER count_inserted_review AFTER INSERT ON review_logs
  BEGIN ${addToTotals('new', 1)} ${classifyFrom('new')} END`,
  `CREATE TRIGGER count_deleted_review AFTER DELETE ON review_logs
  BEGIN ${addToTotals('old', -1)} ${classifyFrom('old')} END`,
  `CREATE TRIGGER count_updated_review AFTER UPDATE OF kind, grade, study_day ON review_logs
  BEGIN ${addToTotals('old', -1)} ${addToTotals('new', 1)} END`,
  `CREATE TRIGGER classify_moved_review AFTER UPDATE OF card_id ON review_logs
  BEGIN ${classifyFrom('old')} ${classifyFrom('new')} END`,
];

export const CREATE_STATS = [
  ...CREATE_ACTIVITIES,
  ...CREATE_REVIEW_TOTALS,
  'CREATE INDEX cards_by_creation ON cards (is_imported, created_at)',
];
