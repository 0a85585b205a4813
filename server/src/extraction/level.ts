import type {Lexicon} from '../lexicon/types';
import {BASIC_EXPRESSIONS} from './wordLists';

/** What a learner already knows: the most frequent words and the word lists of some exams. */
export interface Level {
  maxFrequencyRank: number;
  examTags: string[];
}

export const DEFAULT_LEVEL: Level = {
  maxFrequencyRank: 3500,
  examTags: ['zk', 'gk', 'cet4'],
};

/** Endings and spellings that do not make a known word harder, each with its replacement. */
const TRANSPARENT_VARIANTS: [RegExp, string][] = [
  [/(ly|ness)$/, ''],
  [/i(ly|ness)$/, 'y'],
  [/bly$/, 'ble'],
  [/ically$/, 'ic'],
  [/(?<=.{3})our/, 'or'],
  [/is(e|ation)$/, 'iz$1'],
  [/wards$/, 'ward'],
  [/-/, ''],
];

interface Difficulty {
  frequencyRank: number;
  examTags: string[];
}

/** A word is as easy as the easiest word that it is a form or variant of. */
export function getDifficulty(lexicon: Lexicon, lemma: string): Difficulty {
  if (lemma.includes(' ')) {
    const frequencyRank = BASIC_EXPRESSIONS.has(lemma) ? 0 : Infinity;
    return {frequencyRank, examTags: []};
  }
  const relatedLemmas = new Set([
    lemma,
    ...lexicon.findBaseForms(lemma),
    ...TRANSPARENT_VARIANTS.map(([ending, text]) =>
      lemma.replace(ending, text),
    ),
  ]);
  const entries = [...relatedLemmas].flatMap(
    key => lexicon.findEntry(key) ?? [],
  );
  return {
    frequencyRank: Math.min(
      ...entries.flatMap(entry => entry.frequencyRank ?? []),
    ),
    examTags: entries.flatMap(entry => entry.examTags),
  };
}

export function isAboveLevel(
  {frequencyRank, examTags}: Difficulty,
  level: Level,
): boolean {
  return (
    frequencyRank > level.maxFrequencyRank &&
    !examTags.some(tag => level.examTags.includes(tag))
  );
}
