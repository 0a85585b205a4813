import {
  createLemmaKey,
  createPhraseFields,
  type ExplanationLanguage,
  MAX_DEFINITION_LENGTH,
  MAX_LEMMA_LENGTH,
  type PhraseFields,
} from '@phrasetrail/corpus';

import {hasChinese, type WordListEntry} from '@core/formats';
import type {DictionaryProvider} from '@core/lexicon';

import {recordOutcome} from './result';
import type {WordListResult} from './types';

type DistinctEntry = WordListEntry & {lemma: string};

export type PhraseContent = PhraseFields & {text: string};

/** Returns one entry for each lemma, with the definitions of all its rows. */
export function mergeRepeatedEntries(
  entries: WordListEntry[],
  result: WordListResult,
): DistinctEntry[] {
  const entriesByLemma = new Map<string, DistinctEntry>();
  for (const {word, reading, definition} of entries) {
    const lemma = createLemmaKey(word);
    const first = entriesByLemma.get(lemma);
    if (first) {
      const lines = `${first.definition}\n${definition}`.trim().split('\n');
      first.definition = [...new Set(lines)]
        .join('\n')
        .slice(0, MAX_DEFINITION_LENGTH);
      recordOutcome(result, 'repeated', word);
    } else {
      entriesByLemma.set(lemma, {lemma, word, reading, definition});
    }
  }
  return [...entriesByLemma.values()];
}

/**
 * Completes `entries` from `lexicon`. A definition without Chinese is stored as
 * that of `language`, so that the learner sees their own text.
 */
export async function createPhraseContents(
  entries: DistinctEntry[],
  lexicon: Pick<DictionaryProvider, 'findEntries'>,
  language: ExplanationLanguage,
): Promise<PhraseContent[]> {
  const found = await lexicon.findEntries(entries.map(({lemma}) => lemma));
  const fieldsByLemma = new Map(
    found.map(entry => [entry.lemma, createPhraseFields(entry)]),
  );
  return entries.map(({lemma, word, reading, definition}) => {
    const fields = fieldsByLemma.get(lemma);
    const content: PhraseContent = {
      lemma,
      text: word,
      kind: fields?.kind ?? (lemma.includes(' ') ? 'expression' : 'word'),
      reading: fields?.reading ?? (reading.slice(0, MAX_LEMMA_LENGTH) || null),
      definitionZh: fields?.definitionZh ?? '',
      definitionEn: fields?.definitionEn ?? '',
    };
    if (definition) {
      const isChinese = language === 'zh' || hasChinese(definition);
      content[isChinese ? 'definitionZh' : 'definitionEn'] = definition.slice(
        0,
        MAX_DEFINITION_LENGTH,
      );
    }
    return content;
  });
}
