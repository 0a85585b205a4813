import {type Level, LEVELS} from '@phrasetrail/corpus';

import type {Lexicon, LexiconEntry} from '../lexicon/types';
import {FAMILIAR_WORDS, UNFAMILIAR_LEMMAS} from './rankingLists';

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
const UNLISTED_LEVEL = LEVELS.length + 1;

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

/** Returns `lemma` and the words that it is a form or variant of. */
export function listRelatedLemmas(lexicon: Lexicon, lemma: string): string[] {
  if (UNFAMILIAR_LEMMAS.has(lemma)) {
    return [lemma];
  }
  const variants = TRANSPARENT_VARIANTS.map(([ending, text]) =>
    lemma.replace(ending, text),
  );
  return [...new Set([lemma, ...lexicon.findBaseForms(lemma), ...variants])];
}

function raiseIfUnfamiliar(lemma: string, levelNumber: number): number {
  return UNFAMILIAR_LEMMAS.has(lemma)
    ? Math.max(levelNumber, MAX_EVERYDAY_LEVEL + 1)
    : levelNumber;
}

function getWordLevel(entry: LexiconEntry): number {
  const {lemma, frequencyRank, examTags, level} = entry;
  if (FAMILIAR_WORDS.has(lemma)) {
    return 1;
  }
  const firstLevel = LEVELS.find(
    name =>
      (frequencyRank ?? Infinity) <= VOCABULARIES[name].maxFrequencyRank ||
      VOCABULARIES[name].examTags.some(tag => examTags.includes(tag)),
  );
  const levelNumber = Math.min(
    firstLevel ? getLevelNumber(firstLevel) : UNLISTED_LEVEL,
    // The exam lists predate everyday words such as "update" and "password".
    level !== null && level <= MAX_EVERYDAY_LEVEL ? level : UNLISTED_LEVEL,
  );
  return raiseIfUnfamiliar(lemma, levelNumber);
}

/** A word is as easy as the easiest word that it is a form or variant of. */
export function getWordDifficulty(
  lexicon: Lexicon,
  lemma: string,
): WordDifficulty {
  const entries = listRelatedLemmas(lexicon, lemma).flatMap(
    key => lexicon.findEntry(key) ?? [],
  );
  return {
    levelNumber: Math.min(UNLISTED_LEVEL, ...entries.map(getWordLevel)),
    frequencyRank: Math.min(
      ...entries.flatMap(entry => entry.frequencyRank ?? []),
    ),
  };
}

/** Returns null for an expression outside data/lexicon. */
export function getExpressionLevel({
  lemma,
  level,
}: LexiconEntry): number | null {
  return level === null ? null : raiseIfUnfamiliar(lemma, level);
}
