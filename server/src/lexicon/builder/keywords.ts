import {memoize} from '../memoize';
import type {EntryAttributes} from '../types';
import type {Sources} from './entries';
import type {SourceSynset} from './wordNet';

/** More frequent words occur beside every sense. */
const MIN_KEYWORD_RANK = 110;
const MAX_LINKED_SYNSETS = 12;
const DEFINITION_FILLERS = new Set(
  'especially usually something someone somebody etc often such'.split(' '),
);

export function listLinkedSynsets(
  ids: number[],
  {wordNet}: Sources,
): SourceSynset[] {
  return ids
    .slice(0, MAX_LINKED_SYNSETS)
    .flatMap(id => wordNet.synsets.get(id) ?? []);
}

export type KeywordExtractor = (text: string) => string[];

interface Vocabulary {
  findBaseForms(form: string): string[];
  findEntry(
    lemma: string,
  ): Pick<EntryAttributes, 'frequencyRank' | 'isInWordNet'> | null;
}

/** Returns a function that lists the base forms of a text's content words. */
export function createKeywordExtractor({
  findBaseForms,
  findEntry,
}: Vocabulary): KeywordExtractor {
  const getWordKeywords = memoize(listWordKeywords);

  function listWordKeywords(word: string): string[] {
    const lemmas = [word, ...findBaseForms(word).slice(0, 1)];
    const isStopWord = lemmas.some(
      lemma =>
        DEFINITION_FILLERS.has(lemma) ||
        (findEntry(lemma)?.frequencyRank ?? Infinity) < MIN_KEYWORD_RANK,
    );
    return isStopWord
      ? []
      : lemmas.filter(lemma => findEntry(lemma)?.isInWordNet);
  }

  return text => {
    const keywords = new Set<string>();
    for (const word of text.toLowerCase().match(/[a-z]{3,}/g) ?? []) {
      for (const keyword of getWordKeywords(word)) {
        keywords.add(keyword);
      }
    }
    return [...keywords];
  };
}
