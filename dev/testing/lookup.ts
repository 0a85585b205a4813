import {type DictionaryEntry, listEntryMeanings} from '@phrasetrail/corpus';

import {ApiError, NetworkError} from '@core/api';
import type {DictionaryProvider} from '@core/lexicon';

/** Maps each lemma to its Chinese glosses. */
type Glossary = Record<string, string[]>;

function listEntries(
  glossary: Glossary,
  lemmas: readonly string[],
): DictionaryEntry[] {
  return Object.entries(glossary)
    .filter(([lemma]) => lemmas.includes(lemma))
    .map(([lemma, glosses]) => ({
      lemma,
      headword: lemma,
      kind: 'word',
      reading: null,
      sensesZh: [{partOfSpeech: 'n', glosses}],
      sensesEn: [{partOfSpeech: 'n', glosses: [`the sense of ${lemma}`]}],
    }));
}

export function createFakeDictionary(glossary: Glossary): DictionaryProvider {
  return {
    source: 'core',
    findEntries: async lemmas => listEntries(glossary, lemmas),
  };
}

/** Answers `/lexicon/{word}` and `/explain`, with the senses in the glossary's order. */
export function createFakeLexiconApi(glossary: Glossary) {
  const api = {
    isConnected: true,
    async request(
      _method: string,
      _path: string,
      {params, body}: {params?: {word: string}; body?: {lemma: string}},
    ) {
      if (!api.isConnected) {
        throw new NetworkError('isConnected is false');
      }
      const entries = listEntries(glossary, [
        params?.word ?? body?.lemma ?? '',
      ]);
      if (entries.length === 0) {
        throw new ApiError(404, 'word_not_found', 'The glossary has no entry');
      }
      return {entries, senses: entries.flatMap(listEntryMeanings)};
    },
  };
  return api;
}
