import {
  MAX_SENTENCES_PER_SOURCE,
  type SentenceRecord,
} from '@phrasetrail/corpus';

import type {Queryable} from '@core/db';

import {listSentences} from '../reading/sentences';
import {selectCount} from '../selectCount';
import {getSource} from '../sources/queries';
import {listSourceCards} from './sourceCards';

export interface TranscriptSummary {
  title: string;
  sentenceCount: number;
  translatedCount: number;
  cardCount: number;
  firstSentences: SentenceRecord[];
}

const EXCERPT_SENTENCE_COUNT = 3;

export function listTranscript(
  queryable: Queryable,
  sourceId: string,
): Promise<SentenceRecord[]> {
  return listSentences(queryable, sourceId, [0, MAX_SENTENCES_PER_SOURCE]);
}

/** Resolves with null if the Source is deleted. */
export async function getTranscriptSummary(
  queryable: Queryable,
  sourceId: string,
): Promise<TranscriptSummary | null> {
  const source = await getSource(queryable, sourceId);
  return (
    source && {
      title: source.title,
      sentenceCount: source.sentenceCount,
      translatedCount: await selectCount(
        queryable,
        'sentences WHERE source_id = ? AND translation IS NOT NULL',
        [sourceId],
      ),
      cardCount: (await listSourceCards(queryable, sourceId)).length,
      firstSentences: await listSentences(queryable, sourceId, [
        0,
        EXCERPT_SENTENCE_COUNT,
      ]),
    }
  );
}
