import type {Span} from '@phrasetrail/corpus';

import {getSentence} from '@core/corpus';
import type {Queryable} from '@core/db';

export interface SentencePart {
  sentenceId: string;
  /** The whole Sentence. */
  text: string;
  span: Span;
}

interface Gloss {
  lemma: string;
  meaning: string;
}

/** Lists the Chinese meaning of each Phrase that overlaps `parts` and is not marked as known. */
export async function listGlosses(
  queryable: Queryable,
  parts: SentencePart[],
): Promise<Gloss[]> {
  const meanings = new Map<string, string>();
  for (const {sentenceId, span} of parts) {
    const sentence = await getSentence(queryable, sentenceId);
    for (const {phrase, spans, meaningZh} of sentence?.occurrences ?? []) {
      const meaning = meaningZh || phrase.definitionZh.split('\n')[0];
      if (
        meaning &&
        phrase.state !== 'known' &&
        !meanings.has(phrase.lemma) &&
        spans.some(([start, end]) => start < span[1] && end > span[0])
      ) {
        meanings.set(phrase.lemma, meaning);
      }
    }
  }
  return [...meanings].map(([lemma, meaning]) => ({lemma, meaning}));
}
