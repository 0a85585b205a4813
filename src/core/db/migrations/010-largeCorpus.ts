import {separateHanCharacters} from './003-derivedData';

/** `rowsSql` selects a Folder's id and the rowid of a Phrase that gains one Source in it. */
function addToFolder(rowsSql: string): string {
  return `INSERT INTO folder_phrases (folder_id, phrase_rowid) ${rowsSql}
    ON CONFLICT (folder_id, phrase_rowid) DO UPDATE SET source_count = source_count + 1;`;
}

/** `folder_phrases` counts the Sources of each Folder in which a Phrase occurs. */
const CREATE_FOLDER_PHRASES = [
  `CREATE TABLE folder_phrases (
    folder_id TEXT NOT NULL,
    phrase_rowid INTEGER NOT NULL,
    source_count INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (folder_id, phrase_rowid)
  ) WITHOUT ROWID`,
  `INSERT INTO folder_phrases
  SELECT folder_id, phrase_rowid, count(*) FROM sources JOIN source_phrases ON source_id = sources.id
  WHERE folder_id IS NOT NULL GROUP BY folder_id, phrase_rowid`,
  `CREATE TRIGGER delete_empty_folder_phrase AFTER UPDATE ON folder_phrases
  WHEN new.source_count = 0
  BEGIN
    DELETE FROM folder_phrases WHERE folder_id = new.folder_id AND phrase_rowid = new.phrase_rowid;
  END`,
  `CREATE TRIGGER count_inserted_phrase_in_folder AFTER INSERT ON source_phrases
  BEGIN
    ${addToFolder('SELECT folder_id, new.phrase_rowid FROM sources WHERE id = new.source_id AND folder_id IS NOT NULL')}
  END`,
  `CREATE TRIGGER count_deleted_phrase_in_folder AFTER DELETE ON source_phrases
  BEGIN
    UPDATE folder_phrases SET source_count = source_count - 1
    WHERE folder_id = (SELECT folder_id FROM sources WHERE id = old.source_id)
      AND phrase_rowid = old.phrase_rowid;
  END`,
  `CREATE TRIGGER count_moved_source_in_folder AFTER UPDATE OF folder_id ON sources
  WHEN new.folder_id IS NOT old.folder_id
  BEGIN
    UPDATE folder_phrases SET source_count = source_count - 1
    WHERE folder_id = old.folder_id
      AND phrase_rowid IN (SELECT phrase_rowid FROM source_phrases WHERE source_id = new.id);
    ${addToFolder('SELECT new.folder_id, phrase_rowid FROM source_phrases WHERE source_id = new.id AND new.folder_id IS NOT NULL')}
  END`,
  // The cascade runs after the Source's row is gone, when its Folder is no longer known.
  `CREATE TRIGGER count_purged_source BEFORE DELETE ON sources
  BEGIN DELETE FROM source_phrases WHERE source_id = old.id; END`,
  // One range delete is faster than a decrement for each of the Folder's Sources.
  `CREATE TRIGGER count_deleted_folder BEFORE DELETE ON folders
  BEGIN DELETE FROM folder_phrases WHERE folder_id = old.id; END`,
];

const INSERT_ACTIVITY_RANGES = `
  INSERT INTO activity_ranges
  SELECT DISTINCT source_id, seen.value ->> 1, seen.value ->> 0, activities.rowid
  FROM activities, json_each(seen_ranges) AS seen`;

const INDEX_NEW_ACTIVITY = `${INSERT_ACTIVITY_RANGES} WHERE activities.rowid = new.rowid;`;
const UNINDEX_OLD_ACTIVITY =
  'DELETE FROM activity_ranges WHERE source_id = old.source_id AND activity_rowid = old.rowid;';

/** `activity_ranges` has one row for each range in `activities.seen_ranges`. */
const CREATE_ACTIVITY_RANGES = [
  `CREATE TABLE activity_ranges (
    source_id TEXT NOT NULL,
    range_end INTEGER NOT NULL,
    range_start INTEGER NOT NULL,
    activity_rowid INTEGER NOT NULL,
    PRIMARY KEY (source_id, range_end, range_start, activity_rowid)
  ) WITHOUT ROWID`,
  INSERT_ACTIVITY_RANGES,
  `CREATE TRIGGER index_inserted_activity AFTER INSERT ON activities
  BEGIN ${INDEX_NEW_ACTIVITY} END`,
  `CREATE TRIGGER index_deleted_activity AFTER DELETE ON activities
  BEGIN ${UNINDEX_OLD_ACTIVITY} END`,
  `CREATE TRIGGER index_updated_activity AFTER UPDATE OF source_id, seen_ranges ON activities
  BEGIN ${UNINDEX_OLD_ACTIVITY} ${INDEX_NEW_ACTIVITY} END`,
];

const INSERT_HEADWORDS = `
  INSERT INTO headword_search (rowid, lemma, text)
  SELECT rowid, ${separateHanCharacters('lemma')}, ${separateHanCharacters('text')} FROM phrases`;

const INDEX_NEW_HEADWORD = `${INSERT_HEADWORDS} WHERE rowid = new.rowid;`;
const UNINDEX_OLD_HEADWORD =
  'DELETE FROM headword_search WHERE rowid = old.rowid;';

/** `headword_search` is `phrase_search` without the definitions, whose matches a column filter still reads. */
const CREATE_HEADWORD_SEARCH = [
  `CREATE VIRTUAL TABLE headword_search USING fts5 (
    lemma, text,
    content = '', contentless_delete = 1, prefix = '1 2', tokenize = 'unicode61 remove_diacritics 2'
  )`,
  INSERT_HEADWORDS,
  `CREATE TRIGGER index_inserted_headword AFTER INSERT ON phrases
  BEGIN ${INDEX_NEW_HEADWORD} END`,
  `CREATE TRIGGER index_deleted_headword AFTER DELETE ON phrases
  BEGIN ${UNINDEX_OLD_HEADWORD} END`,
  `CREATE TRIGGER index_updated_headword AFTER UPDATE OF lemma, text ON phrases
  WHEN (new.lemma, new.text) <> (old.lemma, old.text)
  BEGIN ${UNINDEX_OLD_HEADWORD} ${INDEX_NEW_HEADWORD} END`,
];

/** Tables and indexes that keep queries from scanning the whole corpus. They are never synced. */
export const CREATE_LARGE_CORPUS_INDEXES = [
  ...CREATE_FOLDER_PHRASES,
  ...CREATE_ACTIVITY_RANGES,
  ...CREATE_HEADWORD_SEARCH,
  'CREATE INDEX sources_in_added_order ON sources (created_at, id)',
  'CREATE INDEX sources_in_opened_order ON sources (last_opened_at, created_at, id)',
  'CREATE INDEX hidden_phrases ON phrases (is_visible) WHERE is_visible = 0',
  'CREATE INDEX favorite_phrases ON phrases (is_favorite) WHERE is_favorite = 1',
  "CREATE INDEX snippet_phrases ON phrases (kind) WHERE kind = 'snippet'",
  "CREATE INDEX cards_by_context_source ON cards (context ->> 'sourceId', phrase_id)",
];
