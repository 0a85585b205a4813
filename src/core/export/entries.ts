import {
  type CardContext,
  decodeRow,
  type ExplanationLanguage,
  type PhraseRecord,
} from '@phrasetrail/corpus';

import {
  getDisplayText,
  listPhrasesById,
  type PhraseFilter,
  selectDefinition,
  selectMeaning,
} from '@core/corpus';
import type {Queryable} from '@core/db';

import type {ExportEntry} from './types';

type Context = Omit<CardContext, 'sentenceIndex' | 'previousText' | 'nextText'>;

const SELECT_SOURCE_IDS = `SELECT id FROM sources
  WHERE is_deleted = 0 AND id = coalesce(?, id) AND folder_id IS coalesce(?, folder_id)`;

/** Resolves with the contexts by Phrase id. It omits those outside the Source or Folder of `filter`. */
async function findCardContexts(
  queryable: Queryable,
  phraseIds: string[],
  {sourceId = null, folderId = null}: PhraseFilter,
): Promise<Map<string, Context | null>> {
  const rows = await queryable.selectAll(
    `SELECT * FROM cards WHERE phrase_id IN (SELECT value FROM json_each(?))
      AND (? IS NULL OR context ->> 'sourceId' IN (${SELECT_SOURCE_IDS}))`,
    [JSON.stringify(phraseIds), sourceId ?? folderId, sourceId, folderId],
  );
  const cards = rows.map(row => decodeRow('card', row));
  return new Map(cards.map(card => [card.phraseId, card.context]));
}

async function findFirstOccurrences(
  queryable: Queryable,
  phraseIds: string[],
  {sourceId = null, folderId = null}: PhraseFilter,
): Promise<Map<string, Context>> {
  const rows = await queryable.selectAll<{
    text: string;
    translation: string | null;
    title: string;
  }>(
    `SELECT occurrences.*, text, translation, title FROM json_each(?) AS phrase_ids
    CROSS JOIN occurrences ON occurrences.id = (
      SELECT candidate.id FROM occurrences AS candidate
      JOIN sentences ON sentences.id = candidate.sentence_id
      WHERE candidate.phrase_id = phrase_ids.value AND +candidate.source_id IN (${SELECT_SOURCE_IDS})
      ORDER BY candidate.source_id, sentence_index, candidate.char_start LIMIT 1
    )
    JOIN sentences ON sentences.id = occurrences.sentence_id
    JOIN sources ON sources.id = occurrences.source_id`,
    [JSON.stringify(phraseIds), sourceId, folderId],
  );
  return new Map(
    rows.map(row => {
      const occurrence = decodeRow('occurrence', row);
      const {text, translation, title: sourceTitle} = row;
      return [
        occurrence.phraseId,
        {...occurrence, text, translation, sourceTitle},
      ];
    }),
  );
}

function createEntry(
  phrase: PhraseRecord,
  context: Context | undefined,
  language: ExplanationLanguage,
): ExportEntry {
  const isSnippet = phrase.kind === 'snippet';
  const definition = selectDefinition(phrase, language);
  const meaning = (context && selectMeaning(context, language)) ?? '';
  // A snippet is its own sentence.
  const sentence = isSnippet ? undefined : context;
  return {
    headword: getDisplayText(phrase),
    isSnippet,
    pronunciation: phrase.reading ? `/${phrase.reading}/` : '',
    definition,
    sentence: sentence?.text ?? '',
    spans: sentence?.spans ?? [],
    contextMeaning: meaning,
    translation: context?.translation ?? '',
    sourceTitle: context?.sourceTitle ?? '',
  };
}

/**
 * Lists the entries of `phraseIds` in that order. Each has its Card's sentence or
 * else its first Occurrence, from the Source or Folder of `filter` if it names one.
 */
export async function listEntries(
  queryable: Queryable,
  phraseIds: string[],
  filter: PhraseFilter,
  language: ExplanationLanguage,
): Promise<ExportEntry[]> {
  const phrases = await listPhrasesById(queryable, phraseIds);
  const cardContexts = await findCardContexts(queryable, phraseIds, filter);
  const occurrences = await findFirstOccurrences(
    queryable,
    phraseIds.filter(id => !cardContexts.get(id)),
    filter,
  );
  return phrases.map(phrase =>
    createEntry(
      phrase,
      cardContexts.get(phrase.id) ?? occurrences.get(phrase.id),
      language,
    ),
  );
}
