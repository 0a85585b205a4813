import {
  decodeRow,
  type OccurrenceRecord,
  type SentenceRecord,
  type Span,
} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import {decodePhrase, type Phrase} from '../phrases/details';
import {getSource} from '../sources/queries';
import {getSectionRange} from '../sources/sections';

export interface Mark {
  phraseId: string;
  state: 'suggested' | 'saved';
  spans: Span[];
}

export interface MarkedSentence extends SentenceRecord {
  /** Ordered by start offset. Marks can overlap. */
  marks: Mark[];
}

export interface SentenceOccurrence extends OccurrenceRecord {
  phrase: Phrase;
}

export interface SentenceDetail extends SentenceRecord {
  /** Includes known Phrases, and no snippets. */
  occurrences: SentenceOccurrence[];
}

interface MarkRow {
  sentence_id: string;
  phrase_id: string;
  state: Mark['state'];
  spans: string;
}

/** Resolves with null if the Sentence or its Source is deleted. */
export async function findSentence(
  queryable: Queryable,
  sentenceId: string,
): Promise<SentenceRecord | null> {
  const row = await queryable.selectOne(
    `SELECT sentences.* FROM sentences JOIN sources ON sources.id = source_id
    WHERE sentences.id = ? AND is_deleted = 0`,
    [sentenceId],
  );
  return row && decodeRow('sentence', row);
}

/** Lists a Source's Sentences in the half-open `indexRange`. */
export async function listSentences(
  queryable: Queryable,
  sourceId: string,
  indexRange: [start: number, end: number],
): Promise<SentenceRecord[]> {
  const rows = await queryable.selectAll(
    `SELECT * FROM sentences WHERE source_id = ? AND sentence_index >= ? AND sentence_index < ?
    ORDER BY sentence_index`,
    [sourceId, ...indexRange],
  );
  return rows.map(row => decodeRow('sentence', row));
}

export async function listSectionSentences(
  queryable: Queryable,
  sourceId: string,
  sectionIndex: number,
): Promise<MarkedSentence[]> {
  const source = await getSource(queryable, sourceId);
  return source
    ? listMarkedSentences(
        queryable,
        sourceId,
        getSectionRange(source, sectionIndex),
      )
    : [];
}

/** Lists the Sentences in the half-open `indexRange`. Known Phrases and snippets have no marks. */
export async function listMarkedSentences(
  queryable: Queryable,
  sourceId: string,
  indexRange: [start: number, end: number],
): Promise<MarkedSentence[]> {
  const sentences = await listSentences(queryable, sourceId, indexRange);
  const markRows = await queryable.selectAll<MarkRow>(
    `SELECT sentence_id, phrase_id, state, spans FROM sentences
    JOIN occurrences ON sentence_id = sentences.id
    JOIN phrases ON phrases.id = phrase_id
    WHERE sentences.source_id = ? AND sentence_index >= ? AND sentence_index < ?
      AND state <> 'known' AND kind <> 'snippet' AND is_pending_deletion = 0
    ORDER BY sentence_index, char_start`,
    [sourceId, ...indexRange],
  );
  const sentencesById = new Map<string, MarkedSentence>(
    sentences.map(sentence => [sentence.id, {...sentence, marks: []}]),
  );
  for (const row of markRows) {
    sentencesById.get(row.sentence_id)?.marks.push({
      phraseId: row.phrase_id,
      state: row.state,
      spans: JSON.parse(row.spans),
    });
  }
  return [...sentencesById.values()];
}

export async function getSentence(
  queryable: Queryable,
  sentenceId: string,
): Promise<SentenceDetail | null> {
  const sentence = await findSentence(queryable, sentenceId);
  if (!sentence) {
    return null;
  }
  const occurrenceRows = await queryable.selectAll(
    'SELECT * FROM occurrences WHERE sentence_id = ? ORDER BY char_start',
    [sentenceId],
  );
  const phraseRows = await queryable.selectAll(
    `SELECT * FROM phrases WHERE kind <> 'snippet' AND is_pending_deletion = 0
      AND id IN (SELECT phrase_id FROM occurrences WHERE sentence_id = ?)`,
    [sentenceId],
  );
  const phrases = phraseRows.map(decodePhrase);
  const occurrences = occurrenceRows.flatMap(row => {
    const phrase = phrases.find(({id}) => id === row.phrase_id);
    return phrase ? [{...decodeRow('occurrence', row), phrase}] : [];
  });
  return {...sentence, occurrences};
}
