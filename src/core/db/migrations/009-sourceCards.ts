const INDEX_NEW_CARD = `
  INSERT INTO source_cards SELECT source_id, new.rowid FROM source_phrases
  WHERE phrase_rowid = (SELECT rowid FROM phrases WHERE id = new.phrase_id);`;

const UNINDEX_OLD_CARD =
  'DELETE FROM source_cards WHERE card_rowid = old.rowid;';

const PHRASE_CARDS = 'phrases JOIN cards ON cards.phrase_id = phrases.id';

/** `source_cards` pairs each Card with the Sources in which its Phrase occurs. It is never synced. */
export const CREATE_SOURCE_CARDS = [
  `CREATE TABLE source_cards (
    source_id TEXT NOT NULL,
    card_rowid INTEGER NOT NULL,
    PRIMARY KEY (source_id, card_rowid)
  ) WITHOUT ROWID`,
  `INSERT INTO source_cards SELECT source_id, cards.rowid
  FROM ${PHRASE_CARDS} JOIN source_phrases ON phrase_rowid = phrases.rowid`,
  'CREATE INDEX source_cards_by_card ON source_cards (card_rowid)',
  `CREATE TRIGGER index_inserted_card AFTER INSERT ON cards
  BEGIN ${INDEX_NEW_CARD} END`,
  `CREATE TRIGGER index_deleted_card AFTER DELETE ON cards
  BEGIN ${UNINDEX_OLD_CARD} END`,
  `CREATE TRIGGER index_moved_card AFTER UPDATE OF phrase_id ON cards
  WHEN new.phrase_id <> old.phrase_id
  BEGIN ${UNINDEX_OLD_CARD} ${INDEX_NEW_CARD} END`,
  `CREATE TRIGGER index_inserted_source_phrase AFTER INSERT ON source_phrases
  BEGIN
    INSERT INTO source_cards SELECT new.source_id, cards.rowid
    FROM ${PHRASE_CARDS} WHERE phrases.rowid = new.phrase_rowid;
  END`,
  `CREATE TRIGGER index_deleted_source_phrase AFTER DELETE ON source_phrases
  BEGIN
    DELETE FROM source_cards WHERE source_id = old.source_id AND card_rowid IN (
      SELECT cards.rowid FROM ${PHRASE_CARDS} WHERE phrases.rowid = old.phrase_rowid
    );
  END`,
  'CREATE INDEX suspended_cards ON cards (phrase_id) WHERE is_suspended = 1',
];
