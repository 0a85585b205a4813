import {type Level, LEVELS} from '@phrasetrail/corpus';

import type {Lexicon} from '../lexicon/types';

/** The words that each level adds to those before it: the most frequent ones and its exam lists. */
const VOCABULARIES: Record<
  Level,
  {maxFrequencyRank: number; examTags: string[]}
> = {
  gaokao: {maxFrequencyRank: 2500, examTags: ['zk', 'gk']},
  cet4: {maxFrequencyRank: 3500, examTags: ['cet4']},
  cet6: {maxFrequencyRank: 5000, examTags: ['cet6']},
  kaoyan: {maxFrequencyRank: 5500, examTags: ['ky']},
  ielts: {maxFrequencyRank: 7500, examTags: ['ielts', 'toefl']},
  gre: {maxFrequencyRank: 11_000, examTags: ['gre']},
};

/** Endings and spellings that do not make a known word harder, each with its replacement. */
const TRANSPARENT_VARIANTS: [RegExp, string][] = [
  [/(ly|ness)$/, ''],
  [/i(ly|ness)$/, 'y'],
  [/bly$/, 'ble'],
  [/ical(ly)?$/, 'ic'],
  [/(?<=.{3})our/, 'or'],
  [/is(e|ation)$/, 'iz$1'],
  [/wards$/, 'ward'],
  [/-/, ''],
];

/** Up to this level, a word's level in the data files overrides a higher one from the lists. */
const MAX_EVERYDAY_LEVEL = 2;

interface WordDifficulty {
  /** The number of the first level that includes the word, or one more than the last. */
  levelNumber: number;
  /** Infinity for an unranked word. */
  frequencyRank: number;
}

/** Counts from 1, like the levels in the lexicon. */
export function getLevelNumber(level: Level): number {
  return LEVELS.indexOf(level) + 1;
}

/** A word is as easy as the easiest word that it is a form or variant of. */
export function getWordDifficulty(
  lexicon: Lexicon,
  lemma: string,
): WordDifficulty {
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
  const frequencyRank = Math.min(
    ...entries.flatMap(entry => entry.frequencyRank ?? []),
  );
  const examTags = entries.flatMap(entry => entry.examTags);
  const firstLevel = LEVELS.find(
    level =>
      frequencyRank <= VOCABULARIES[level].maxFrequencyRank ||
      VOCABULARIES[level].examTags.some(tag => examTags.includes(tag)),
  );
  return {
    // The exam lists predate everyday words such as "update" and "password".
    levelNumber: Math.min(
      firstLevel ? getLevelNumber(firstLevel) : LEVELS.length + 1,
      ...entries.flatMap(({level}) =>
        level !== null && level <= MAX_EVERYDAY_LEVEL ? level : [],
      ),
    ),
    frequencyRank,
  };
}
