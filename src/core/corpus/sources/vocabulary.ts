import {decodeRow, type SqlRow} from '@phrasetrail/corpus';

import {createRankScoreSql, type Queryable} from '@core/db';

import type {ContextMeaning, PhraseContext} from '../phrases/context';
import {decodePhrase} from '../phrases/details';
import type {PhraseListItem} from '../phrases/list';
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
const LEADING_SENTENCE_COUNT = 500;

/** Reads each of a Source's Phrases once. The lists are JSON arrays of rowids. */
const SELECT_SUMMARY = `
  WITH listed AS MATERIALIZED (
    SELECT phrase_rowid, id, lemma, kind, state, usefulness, source_phrases.occurrence_count AS source_count
    FROM source_phrases CROSS JOIN phrases ON phrases.rowid = phrase_rowid
    WHERE source_id = ? AND state <> 'known' AND is_pending_deletion = 0
  ), recurring AS MATERIALIZED (
    SELECT phrase_rowid, lemma, source_count FROM listed
    WHERE state = 'saved' AND kind <> 'snippet'
      AND id NOT IN (SELECT phrase_id FROM cards WHERE context ->> 'sourceId' = ?)
  )
  SELECT
    (SELECT total(source_count) FROM listed WHERE kind <> 'snippet') AS unknown_count,
    (SELECT count(*) FROM recurring) AS recurring_count,
    (SELECT json_group_array(phrase_rowid ORDER BY source_count DESC, lemma) FROM (
      SELECT * FROM recurring ORDER BY source_count DESC, lemma LIMIT ${MAX_LIST_LENGTH}
    )) AS recurring_rowids,
    (SELECT json_group_array(phrase_rowid ORDER BY score DESC, id DESC) FROM (
      SELECT phrase_rowid, id, ${createRankScoreSql('source_count')} AS score FROM listed
      WHERE state = 'suggested' ORDER BY score DESC, id DESC LIMIT ${MAX_LIST_LENGTH}
    )) AS suggestion_rowids`;

/** With min(), SQLite takes the other columns from the row that has the minimum. */
const SELECT_FIRST_OCCURRENCE =
  'SELECT occurrences.*, text, min(sentence_index)';

/** A frequent Phrase is found in the leading Sentences, which spares reading all of its Occurrences. */
async function listFirstOccurrences(
  queryable: Queryable,
  sourceId: string,
  phraseIds: unknown[],
): Promise<SqlRow[]> {
  const leadingRows = await queryable.selectAll(
    `${SELECT_FIRST_OCCURRENCE} FROM sentences CROSS JOIN occurrences ON sentence_id = sentences.id
    WHERE +phrase_id IN (SELECT value FROM json_each(?))
      AND sentences.source_id = ? AND sentence_index < ${LEADING_SENTENCE_COUNT}
    GROUP BY phrase_id`,
    [JSON.stringify(phraseIds), sourceId],
  );
  const foundIds = new Set<unknown>(leadingRows.map(row => row.phrase_id));
  const laterRows = await queryable.selectAll(
    `${SELECT_FIRST_OCCURRENCE} FROM occurrences CROSS JOIN sentences ON sentences.id = sentence_id
    WHERE phrase_id IN (SELECT value FROM json_each(?)) AND occurrences.source_id = ?
    GROUP BY phrase_id`,
    [JSON.stringify(phraseIds.filter(id => !foundIds.has(id))), sourceId],
  );
  return [...leadingRows, ...laterRows];
}

export async function getSourceVocabulary(
  queryable: Queryable,
  {id: sourceId, wordCount}: SourceSummary,
): Promise<SourceVocabulary> {
  const selectPhrases = (rowidsJson: unknown) =>
    queryable.selectAll(
      `SELECT phrases.*, source_phrases.occurrence_count AS source_count FROM json_each(?)
      CROSS JOIN source_phrases ON source_id = ? AND phrase_rowid = value
      CROSS JOIN phrases ON phrases.rowid = phrase_rowid ORDER BY key`,
      [String(rowidsJson), sourceId],
    );
  const summary = await queryable.selectOne(SELECT_SUMMARY, [
    sourceId,
    sourceId,
  ]);
  const suggestionRows = await selectPhrases(summary?.suggestion_rowids);
  const recurringRows = await selectPhrases(summary?.recurring_rowids);
  const occurrenceRows = await listFirstOccurrences(
    queryable,
    sourceId,
    [...suggestionRows, ...recurringRows].map(row => row.id),
  );

  function decodeSourcePhrase(row: SqlRow): SourcePhrase {
    const occurrence = occurrenceRows.find(
      ({phrase_id}) => phrase_id === row.id,
    );
    return {
      ...decodePhrase(row),
      filteredOccurrenceCount: Number(row.source_count),
      context: occurrence
        ? {
            ...decodeRow('occurrence', occurrence),
            text: String(occurrence.text),
          }
        : null,
    };
  }

  // Every word above the level has an Occurrence. An expression counts as one word.
  const knownCount = Math.max(wordCount - Number(summary?.unknown_count), 0);
  return {
    knownPercent: Math.floor((100 * knownCount) / Math.max(wordCount, 1)),
    suggestions: suggestionRows.map(decodeSourcePhrase),
    recurringPhrases: recurringRows.map(decodeSourcePhrase),
    recurringCount: Number(summary?.recurring_count),
  };
}
