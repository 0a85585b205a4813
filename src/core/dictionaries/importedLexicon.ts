import type {DictionaryEntry} from '@phrasetrail/corpus';
import {countHanCharacters} from '@phrasetrail/text';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {DictionaryProvider} from '@core/lexicon';

import type {DictionaryFile, SenseRow} from './dictionaryFile';

/** Keeps a card's definition short. */
const MAX_SENSE_COUNT = 8;

export interface ArticleSummary {
  dictionary: DictionaryFile;
  text: string;
}

/** The open account's enabled dictionaries, as one provider. */
export interface ImportedLexicon extends DictionaryProvider {
  /** `dictionaries` is in lookup order. The account's catalog sets it. */
  store: StoreApi<{dictionaries: DictionaryFile[]}>;
  /** Lists the dictionaries that have `word` as a headword or an alias. */
  listArticles(word: string): Promise<ArticleSummary[]>;
}

/** Combines the homographs of `lemma`. */
function createEntry(lemma: string, rows: SenseRow[]): DictionaryEntry {
  const lines = rows.flatMap(({sense}) => sense.split('\n')).filter(Boolean);
  // In a bilingual entry, the lines without Chinese are labels and cross-references.
  const chineseLines = lines.filter(line => countHanCharacters(line) > 0);
  const isChinese = chineseLines.length > 0;
  const senses = [...new Set(isChinese ? chineseLines : lines)]
    .slice(0, MAX_SENSE_COUNT)
    .map(line => ({partOfSpeech: null, glosses: [line]}));
  return {
    lemma,
    headword: rows[0]?.headword ?? lemma,
    kind: lemma.includes(' ') ? 'expression' : 'word',
    reading: rows.find(({reading}) => reading)?.reading ?? null,
    sensesZh: isChinese ? senses : [],
    sensesEn: isChinese ? [] : senses,
  };
}

export function createImportedLexicon(
  onError: (error: unknown) => void,
): ImportedLexicon {
  const store = createStore(() => ({dictionaries: [] as DictionaryFile[]}));

  /** A damaged file does not keep the other dictionaries from answering. */
  function queryEach<Item>(
    query: (dictionary: DictionaryFile) => Promise<Item[]>,
  ): Promise<Item[][]> {
    return Promise.all(
      store.getState().dictionaries.map(dictionary =>
        query(dictionary).catch(error => {
          onError(error);
          return [];
        }),
      ),
    );
  }

  return {
    source: 'imported',
    store,
    async findEntries(lemmas) {
      const results = await queryEach(({findSenses}) => findSenses(lemmas));
      return lemmas.flatMap(lemma => {
        const homographs = results
          .map(rows => rows.filter(({key}) => key === lemma))
          .find(rows => rows.length > 0);
        return homographs ? createEntry(lemma, homographs) : [];
      });
    },
    async findRedirects(form) {
      return (await queryEach(({findRedirects}) => findRedirects(form))).flat();
    },
    async listArticles(word) {
      const results = await queryEach(async dictionary => {
        const text = await dictionary.findSummary(word);
        return text === null ? [] : [{dictionary, text}];
      });
      return results.flat();
    },
  };
}
