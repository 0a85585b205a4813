import {createRankScoreSql} from '../rankScore';

const COUNT_NEW_OCCURRENCE = `
  INSERT INTO source_phrases (source_id, phrase_rowid, occurrence_count)
  SELECT sources.id, phrases.rowid, 1 FROM sources, phrases
  WHERE sources.id = new.source_id AND sources.is_deleted = 0 AND phrases.id = new.phrase_id
  ON CONFLICT (source_id, phrase_rowid) DO UPDATE SET occurrence_count = occurrence_count + 1;`;

const UNCOUNT_OLD_OCCURRENCE = `
  UPDATE source_phrases SET occurrence_count = occurrence_count - 1
  WHERE source_id = old.source_id
    AND phrase_rowid = (SELECT rowid FROM phrases WHERE id = old.phrase_id);`;

/** Occurrences update `source_phrases`, which updates the totals of Phrases and Sources. */
const CREATE_COUNTS = [
  'ALTER TABLE phrases ADD COLUMN occurrence_count INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE sources ADD COLUMN phrase_count INTEGER NOT NULL DEFAULT 0',
  `CREATE TABLE source_phrases (
    source_id TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    phrase_rowid INTEGER NOT NULL,
    occurrence_count INTEGER NOT NULL,
    PRIMARY KEY (source_id, phrase_rowid)
  ) WITHOUT ROWID`,
  'CREATE INDEX source_phrases_by_phrase ON source_phrases (phrase_rowid)',
  `CREATE TRIGGER count_inserted_occurrence AFTER INSERT ON occurrences
  BEGIN ${COUNT_NEW_OCCURRENCE} END`,
  `CREATE TRIGGER count_deleted_occurrence AFTER DELETE ON occurrences
  BEGIN ${UNCOUNT_OLD_OCCURRENCE} END`,
  `CREATE TRIGGER count_moved_occurrence AFTER UPDATE OF phrase_id, source_id ON occurrences
  WHEN new.phrase_id <> old.phrase_id OR new.source_id <> old.source_id
  BEGIN ${UNCOUNT_OLD_OCCURRENCE} ${COUNT_NEW_OCCURRENCE} END`,
  `CREATE TRIGGER count_inserted_source_phrase AFTER INSERT ON source_phrases
  BEGIN
    UPDATE phrases SET occurrence_count = occurrence_count + new.occurrence_count
    WHERE rowid = new.phrase_rowid;
    UPDATE sources SET phrase_count = phrase_count + 1 WHERE id = new.source_id;
  END`,
  `CREATE TRIGGER count_updated_source_phrase AFTER UPDATE ON source_phrases
  BEGIN
    UPDATE phrases
    SET occurrence_count = occurrence_count + new.occurrence_count - old.occurrence_count
    WHERE rowid = new.phrase_rowid;
    DELETE FROM source_phrases
    WHERE new.occurrence_count = 0 AND source_id = new.source_id AND phrase_rowid = new.phrase_rowid;
  END`,
  `CREATE TRIGGER count_deleted_source_phrase AFTER DELETE ON source_phrases
  BEGIN
    UPDATE phrases SET occurrence_count = occurrence_count - old.occurrence_count
    WHERE rowid = old.phrase_rowid;
    UPDATE sources SET phrase_count = phrase_count - 1 WHERE id = old.source_id;
  END`,
  `CREATE TRIGGER count_deleted_phrase AFTER DELETE ON phrases
  BEGIN DELETE FROM source_phrases WHERE phrase_rowid = old.rowid; END`,
  // The Occurrences of a deleted Source stop counting before they are purged.
  `CREATE TRIGGER count_deleted_source AFTER UPDATE OF is_deleted ON sources
  WHEN new.is_deleted = 1
  BEGIN DELETE FROM source_phrases WHERE source_id = new.id; END`,
];

const CREATE_PHRASE_LIST = [
  // 1 while the learner can still undo the deletion.
  'ALTER TABLE phrases ADD COLUMN is_pending_deletion INTEGER NOT NULL DEFAULT 0',
  // An orphaned suggestion keeps its row until the server deletes it.
  `ALTER TABLE phrases ADD COLUMN is_visible INTEGER GENERATED ALWAYS AS (
    is_pending_deletion = 0 AND (occurrence_count > 0 OR origin <> 'auto' OR state <> 'suggested')
  ) VIRTUAL`,
  'CREATE INDEX phrases_pending_deletion ON phrases (is_pending_deletion) WHERE is_pending_deletion = 1',
  // Each sort index holds the filter columns, so a filtered page reads only its own table rows.
  `CREATE INDEX phrases_in_count_order
  ON phrases (occurrence_count, id, state, kind, is_favorite) WHERE is_visible = 1`,
  `ALTER TABLE phrases ADD COLUMN rank_score INTEGER
  GENERATED ALWAYS AS (${createRankScoreSql('occurrence_count')}) VIRTUAL`,
  `CREATE INDEX phrases_in_usefulness_order
  ON phrases (rank_score, id, state, kind, is_favorite) WHERE is_visible = 1`,
  'CREATE INDEX phrases_in_update_order ON phrases (updated_at, id, state, kind, is_favorite)',
  'CREATE INDEX phrases_in_lemma_order ON phrases (lemma, id, state, kind, is_favorite)',
];

/** U+3400 to U+9FFF: the CJK Unified Ideographs and their Extension A. */
const HAN_CHARACTER_GLOB = '[\u3400-\u9fff]';

/** Returns SQL that puts spaces around each Chinese character of `text`, which makes it a token. */
export function separateHanCharacters(text: string): string {
  return `CASE WHEN ${text} GLOB '*${HAN_CHARACTER_GLOB}*' THEN (
    WITH RECURSIVE characters (position, value) AS (
      SELECT 1, substr(${text}, 1, 1)
      UNION ALL
      SELECT position + 1, substr(${text}, position + 1, 1) FROM characters WHERE value <> ''
    )
    SELECT group_concat(iif(value GLOB '${HAN_CHARACTER_GLOB}', ' ' || value || ' ', value), '')
    FROM characters
  ) ELSE ${text} END`;
}

const INDEX_NEW_PHRASE = `
  INSERT INTO phrase_search (rowid, lemma, text, definition_zh, definition_en) VALUES (
    new.rowid,
    ${separateHanCharacters('new.lemma')},
    ${separateHanCharacters('new.text')},
    ${separateHanCharacters('new.definition_zh')},
    ${separateHanCharacters('new.definition_en')}
  );`;

const UNINDEX_OLD_PHRASE = 'DELETE FROM phrase_search WHERE rowid = old.rowid;';

const CREATE_SEARCH_INDEX = [
  `CREATE VIRTUAL TABLE phrase_search USING fts5 (
    lemma, text, definition_zh, definition_en,
    content = '', contentless_delete = 1, prefix = '1 2', tokenize = 'unicode61 remove_diacritics 2'
  )`,
  `CREATE TRIGGER index_inserted_phrase AFTER INSERT ON phrases
  BEGIN ${INDEX_NEW_PHRASE} END`,
  `CREATE TRIGGER index_deleted_phrase AFTER DELETE ON phrases
  BEGIN ${UNINDEX_OLD_PHRASE} END`,
  `CREATE TRIGGER index_updated_phrase AFTER UPDATE OF lemma, text, definition_zh, definition_en ON phrases
  WHEN (new.lemma, new.text, new.definition_zh, new.definition_en)
    <> (old.lemma, old.text, old.definition_zh, old.definition_en)
  BEGIN ${UNINDEX_OLD_PHRASE} ${INDEX_NEW_PHRASE} END`,
];

const COPY_KNOWN_STATE = `
  UPDATE cards SET is_known = NOT is_known WHERE rowid = new.rowid
    AND is_known <> EXISTS (SELECT 1 FROM phrases WHERE id = new.phrase_id AND state = 'known');`;

/** A Card follows its Phrase's state, so no sync conflict can leave a known Phrase in the queue. */
const CREATE_KNOWN_FLAG = [
  'ALTER TABLE cards ADD COLUMN is_known INTEGER NOT NULL DEFAULT 0',
  `CREATE TRIGGER flag_cards_of_known_phrase AFTER UPDATE OF state ON phrases
  WHEN new.state <> old.state
  BEGIN UPDATE cards SET is_known = new.state = 'known' WHERE phrase_id = new.id; END`,
  `CREATE TRIGGER flag_inserted_card AFTER INSERT ON cards
  BEGIN ${COPY_KNOWN_STATE} END`,
  `CREATE TRIGGER flag_moved_card AFTER UPDATE OF phrase_id ON cards
  BEGIN ${COPY_KNOWN_STATE} END`,
];

/** `refreshSchedules` writes these columns. The defaults are the schedule of a new Card. */
const CREATE_SCHEDULES = [
  "ALTER TABLE cards ADD COLUMN state TEXT NOT NULL DEFAULT 'new'",
  'ALTER TABLE cards ADD COLUMN interval_days REAL NOT NULL DEFAULT 0',
  'ALTER TABLE cards ADD COLUMN ease REAL NOT NULL DEFAULT 2.5',
  'ALTER TABLE cards ADD COLUMN reps INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE cards ADD COLUMN lapses INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE cards ADD COLUMN due_day INTEGER',
  'ALTER TABLE cards ADD COLUMN relearn_at INTEGER',
  'ALTER TABLE cards ADD COLUMN first_study_day INTEGER',
  'ALTER TABLE cards ADD COLUMN last_study_day INTEGER',
  'ALTER TABLE cards ADD COLUMN last_reviewed_at INTEGER',
  ...CREATE_KNOWN_FLAG,
  `ALTER TABLE cards ADD COLUMN queue TEXT GENERATED ALWAYS AS (
    CASE
      WHEN is_suspended = 1 OR is_known = 1 THEN 'suspended'
      WHEN prioritized_at > coalesce(last_reviewed_at, -1) THEN 'prioritized'
      ELSE state
    END
  ) VIRTUAL`,
  'CREATE INDEX cards_by_queue ON cards (queue, due_day, created_at, id)',
  'CREATE INDEX cards_by_first_study_day ON cards (first_study_day)',
  'CREATE INDEX review_logs_by_study_day ON review_logs (study_day)',
];

/** Counts, schedules and the search index: stored for speed and never synced. */
export const CREATE_DERIVED_DATA = [
  ...CREATE_COUNTS,
  ...CREATE_PHRASE_LIST,
  ...CREATE_SEARCH_INDEX,
  ...CREATE_SCHEDULES,
];
