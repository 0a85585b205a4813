type Item = 'phrase' | 'card';

/** `condition` selects the rows of `source_phrases` or `source_cards` that join the Folder. */
function addToFolder(item: Item, folderIdSql: string, condition: string) {
  return `INSERT INTO folder_${item}s
    SELECT folders.rowid, ${item}_rowid, 1 FROM folders CROSS JOIN source_${item}s
    WHERE folders.id = ${folderIdSql} AND ${condition}
    ON CONFLICT (folder_rowid, ${item}_rowid) DO UPDATE SET source_count = source_count + 1;`;
}

/** `condition` selects the rows of `folder_phrases` or `folder_cards` that lose one Source. */
function removeFromFolder(item: Item, folderIdSql: string, condition: string) {
  return `UPDATE folder_${item}s SET source_count = source_count - 1
    WHERE folder_rowid = (SELECT rowid FROM folders WHERE id = ${folderIdSql}) AND ${condition};`;
}

/**
 * `folder_phrases` and `folder_cards` count the Sources of each Folder in which an item occurs.
 * Their keys are integers, so that a moved Source rewrites few pages.
 */
function createFolderTable(item: Item): string[] {
  const rowid = `${item}_rowid`;
  const selectFolderId = (row: 'old' | 'new') =>
    `(SELECT folder_id FROM sources WHERE id = ${row}.source_id)`;
  return [
    `CREATE TABLE folder_${item}s (
      folder_rowid INTEGER NOT NULL,
      ${rowid} INTEGER NOT NULL,
      source_count INTEGER NOT NULL,
      PRIMARY KEY (folder_rowid, ${rowid})
    ) WITHOUT ROWID`,
    `INSERT INTO folder_${item}s
    SELECT folders.rowid, ${rowid}, count(*) FROM sources
    JOIN folders ON folders.id = folder_id JOIN source_${item}s ON source_id = sources.id
    GROUP BY folders.rowid, ${rowid}`,
    `CREATE TRIGGER delete_empty_folder_${item} AFTER UPDATE ON folder_${item}s
    WHEN new.source_count = 0
    BEGIN
      DELETE FROM folder_${item}s WHERE folder_rowid = new.folder_rowid AND ${rowid} = new.${rowid};
    END`,
    `CREATE TRIGGER count_inserted_${item}_in_folder AFTER INSERT ON source_${item}s
    BEGIN
      ${addToFolder(item, selectFolderId('new'), `source_id = new.source_id AND ${rowid} = new.${rowid}`)}
    END`,
    `CREATE TRIGGER count_deleted_${item}_in_folder AFTER DELETE ON source_${item}s
    BEGIN ${removeFromFolder(item, selectFolderId('old'), `${rowid} = old.${rowid}`)} END`,
    `CREATE TRIGGER count_${item}s_of_moved_source AFTER UPDATE OF folder_id ON sources
    WHEN new.folder_id IS NOT old.folder_id
    BEGIN
      ${removeFromFolder(item, 'old.folder_id', `${rowid} IN (SELECT ${rowid} FROM source_${item}s WHERE source_id = new.id)`)}
      ${addToFolder(item, 'new.folder_id', 'source_id = new.id')}
    END`,
    // Its Sources leave it after its row is gone, when its rowid is no longer known.
    `CREATE TRIGGER count_${item}s_of_deleted_folder BEFORE DELETE ON folders
    BEGIN DELETE FROM folder_${item}s WHERE folder_rowid = old.rowid; END`,
  ];
}

const dropTriggers = (names: string[]) =>
  names.map(name => `DROP TRIGGER ${name}`);

const DROP_FOLDER_PHRASES = [
  ...dropTriggers([
    'count_inserted_phrase_in_folder',
    'count_deleted_phrase_in_folder',
    'count_moved_source_in_folder',
    'count_deleted_folder',
  ]),
  'DROP TABLE folder_phrases',
];

const INSERT_SOURCE_CARDS = `
  INSERT INTO source_cards SELECT source_id, cards.rowid FROM cards
  JOIN phrases ON phrases.id = cards.phrase_id
  JOIN source_phrases ON phrase_rowid = phrases.rowid`;

const INDEX_NEW_CARD = `${INSERT_SOURCE_CARDS} WHERE cards.rowid = new.rowid;`;

const DROP_FOLDER_OF_SOURCE_CARDS = [
  ...dropTriggers([
    'index_moved_source',
    'index_inserted_card',
    'index_moved_card',
    'index_inserted_source_phrase',
  ]),
  'DROP INDEX source_cards_by_folder',
  'ALTER TABLE source_cards DROP COLUMN folder_id',
  `CREATE TRIGGER index_inserted_card AFTER INSERT ON cards
  BEGIN ${INDEX_NEW_CARD} END`,
  `CREATE TRIGGER index_moved_card AFTER UPDATE OF phrase_id ON cards
  WHEN new.phrase_id <> old.phrase_id
  BEGIN DELETE FROM source_cards WHERE card_rowid = old.rowid; ${INDEX_NEW_CARD} END`,
  `CREATE TRIGGER index_inserted_source_phrase AFTER INSERT ON source_phrases
  BEGIN ${INSERT_SOURCE_CARDS} WHERE source_id = new.source_id AND phrase_rowid = new.phrase_rowid; END`,
];

export const CREATE_COMPACT_INDEXES = [
  ...DROP_FOLDER_PHRASES,
  ...DROP_FOLDER_OF_SOURCE_CARDS,
  ...createFolderTable('phrase'),
  ...createFolderTable('card'),
  // The condition always holds. It hides the index from each query that does not repeat it.
  "CREATE INDEX phrases_by_state ON phrases (state) WHERE state <> ''",
];
