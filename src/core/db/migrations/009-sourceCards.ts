const INSERT_SOURCE_CARDS = `
  INSERT INTO source_cards SELECT source_id, cards.rowid, folder_id FROM cards
  JOIN phrases ON phrases.id = cards.phrase_id
  JOIN source_phrases ON phrase_rowid = phrases.rowid
  JOIN sources ON sources.id = source_id`;

const INDEX_NEW_CARD = `${INSERT_SOURCE_CARDS} WHERE cards.rowid = new.rowid;`;

const UNINDEX_OLD_CARD =
  'DELETE FROM source_cards WHERE card_rowid = old.rowid;';

/** `source_cards` pairs each Card with the Sources in which its Phrase occurs. It is never synced. */
export const CREATE_SOURCE_CARDS = [
  `CREATE TABLE source_cards (
    source_id TEXT NOT NULL,
    card_rowid INTEGER NOT NULL,
    folder_id TEXT,
    PRIMARY KEY (source_id, card_rowid)
  ) WITHOUT ROWID`,
  INSERT_SOURCE_CARDS,
  'CREATE INDEX source_cards_by_card ON source_cards (card_rowid)',
  'CREATE INDEX source_cards_by_folder ON source_cards (folder_id, card_rowid) WHERE folder_id IS NOT NULL',
  `CREATE TRIGGER index_inserted_card AFTER INSERT ON cards
  BEGIN ${INDEX_NEW_CARD} END`,
  `CREATE TRIGGER index_deleted_card AFTER DELETE ON cards
  BEGIN ${UNINDEX_OLD_CARD} END`,
  `CREATE TRIGGER index_moved_card AFTER UPDATE OF phrase_id ON cards
  WHEN new.phrase_id <> old.phrase_id
  BEGIN ${UNINDEX_OLD_CARD} ${INDEX_NEW_CARD} END`,
  `CREATE TRIGGER index_moved_source AFTER UPDATE OF folder_id ON sources
  WHEN new.folder_id IS NOT old.folder_id
  BEGIN UPDATE source_cards SET folder_id = new.folder_id WHERE source_id = new.id; END`,
  `CREATE TRIGGER index_inserted_source_phrase AFTER INSERT ON source_phrases
  BEGIN ${INSERT_SOURCE_CARDS} WHERE source_id = new.source_id AND phrase_rowid = new.phrase_rowid; END`,
  `CREATE TRIGGER index_deleted_source_phrase AFTER DELETE ON source_phrases
  BEGIN
    DELETE FROM source_cards WHERE source_id = old.source_id AND card_rowid IN (
      SELECT rowid FROM cards WHERE phrase_id = (SELECT id FROM phrases WHERE rowid = old.phrase_rowid)
    );
  END`,
  'CREATE INDEX suspended_cards ON cards (phrase_id) WHERE is_suspended = 1',
];
