import {
  createLemmaKey,
  decodeRow,
  type PhraseRecord,
  type SqlRow,
} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import {type Card, findCardOfPhrase} from '../review/cards';

export interface Phrase extends PhraseRecord {
  /** The number of Occurrences in all Sources. */
  occurrenceCount: number;
}

export interface PhraseDetail extends Phrase {
  sourceCount: number;
  card: Card | null;
}

export function decodePhrase(row: SqlRow): Phrase {
  return {
    ...decodeRow('phrase', row),
    occurrenceCount: Number(row.occurrence_count),
  };
}

async function selectPhraseDetail(
  queryable: Queryable,
  column: 'id' | 'lemma',
  value: string,
): Promise<PhraseDetail | null> {
  // Until the server merges them, a saved Phrase can share its lemma with a pulled suggestion.
  const row = await queryable.selectOne(
    `SELECT *, (SELECT count(*) FROM source_phrases WHERE phrase_rowid = phrases.rowid) AS source_count
    FROM phrases WHERE ${column} = ? AND is_visible = 1
    ORDER BY state = 'saved' DESC LIMIT 1`,
    [value],
  );
  return (
    row && {
      ...decodePhrase(row),
      sourceCount: Number(row.source_count),
      card: await findCardOfPhrase(queryable, String(row.id)),
    }
  );
}

export function getPhrase(
  queryable: Queryable,
  phraseId: string,
): Promise<PhraseDetail | null> {
  return selectPhraseDetail(queryable, 'id', phraseId);
}

export function findPhraseByLemma(
  queryable: Queryable,
  lemma: string,
): Promise<PhraseDetail | null> {
  return selectPhraseDetail(queryable, 'lemma', createLemmaKey(lemma));
}

/** Lists the Phrases in the order of `phraseIds`, without those that are deleted. */
export async function listPhrasesById(
  queryable: Queryable,
  phraseIds: readonly string[],
): Promise<Phrase[]> {
  const rows = await queryable.selectAll(
    `SELECT phrases.* FROM json_each(?) AS ids CROSS JOIN phrases ON phrases.id = ids.value
    WHERE is_visible = 1 ORDER BY ids.key`,
    [JSON.stringify(phraseIds)],
  );
  return rows.map(decodePhrase);
}
