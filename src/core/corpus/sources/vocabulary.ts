import {decodeRow} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import type {ContextMeaning, PhraseContext} from '../phrases/context';
import {decodePhrase} from '../phrases/details';
import {listPhrases, type PhraseListItem} from '../phrases/list';
import type {SourceSummary} from './queries';

export interface SourcePhrase extends PhraseListItem {
  /** The Phrase's first Occurrence in the Source. */
  context: (PhraseContext & ContextMeaning) | null;
}

export interface SourceVocabulary {
  /** From 0 to 100, rounded down, so 100 means that no word is new. */
  knownPercent: number;
  /** The most useful first. */
  suggestions: SourcePhrase[];
  /** The Phrases that the learner saved elsewhere, the most frequent first. */
  recurringPhrases: SourcePhrase[];
  recurringCount: number;
}

const MAX_LIST_LENGTH = 40;

const SOURCE_PHRASES = `source_phrases CROSS JOIN phrases ON phrases.rowid = phrase_rowid
  WHERE source_id = ? AND kind <> 'snippet' AND is_pending_deletion = 0`;

const RECURRING_PHRASES = `${SOURCE_PHRASES} AND state = 'saved' AND phrases.id NOT IN (
  SELECT phrase_id FROM cards WHERE context ->> 'sourceId' = ?
)`;

async function addFirstContexts(
  queryable: Queryable,
  sourceId: string,
  phrases: PhraseListItem[],
): Promise<SourcePhrase[]> {
  // With min(), SQLite takes the other columns from the row that has the minimum.
  const rows = await queryable.selectAll(
    `SELECT occurrences.*, text, min(sentence_index) FROM occurrences
    CROSS JOIN sentences ON sentences.id = sentence_id
    WHERE phrase_id IN (SELECT value FROM json_each(?)) AND occurrences.source_id = ?
    GROUP BY phrase_id`,
    [JSON.stringify(phrases.map(({id}) => id)), sourceId],
  );
  return phrases.map(phrase => {
    const row = rows.find(candidate => candidate.phrase_id === phrase.id);
    const context = row
      ? {...decodeRow('occurrence', row), text: String(row.text)}
      : null;
    return {...phrase, context};
  });
}

/** Every word above the level has an Occurrence. An expression counts as one word. */
async function getKnownPercent(
  queryable: Queryable,
  {id, wordCount}: SourceSummary,
): Promise<number> {
  const row = await queryable.selectOne(
    `SELECT total(source_phrases.occurrence_count) AS unknown_count
    FROM ${SOURCE_PHRASES} AND state <> 'known'`,
    [id],
  );
  const knownCount = Math.max(wordCount - Number(row?.unknown_count), 0);
  return Math.floor((100 * knownCount) / Math.max(wordCount, 1));
}

export async function getSourceVocabulary(
  queryable: Queryable,
  source: SourceSummary,
): Promise<SourceVocabulary> {
  const {id: sourceId} = source;
  const {items} = await listPhrases(queryable, {
    sourceId,
    state: 'suggested',
    sortMode: 'usefulness',
  });
  // The subquery sorts keys only, so that whole rows are read just for the list.
  const recurringRows = await queryable.selectAll(
    `WITH recurring AS MATERIALIZED (
      SELECT phrase_rowid, lemma, source_phrases.occurrence_count AS filtered_count FROM ${RECURRING_PHRASES}
    )
    SELECT phrases.*, filtered_count, (SELECT count(*) FROM recurring) AS recurring_count
    FROM (SELECT * FROM recurring ORDER BY filtered_count DESC, lemma LIMIT ${MAX_LIST_LENGTH})
    CROSS JOIN phrases ON phrases.rowid = phrase_rowid
    ORDER BY filtered_count DESC, phrases.lemma`,
    [sourceId, sourceId],
  );
  const recurringPhrases = recurringRows.map(row => ({
    ...decodePhrase(row),
    filteredOccurrenceCount: Number(row.filtered_count),
  }));
  return {
    knownPercent: await getKnownPercent(queryable, source),
    suggestions: await addFirstContexts(
      queryable,
      sourceId,
      items.slice(0, MAX_LIST_LENGTH),
    ),
    recurringPhrases: await addFirstContexts(
      queryable,
      sourceId,
      recurringPhrases,
    ),
    recurringCount: Number(recurringRows[0]?.recurring_count ?? 0),
  };
}
