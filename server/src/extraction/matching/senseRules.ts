import type {Lexicon, PatternRecord} from '../../lexicon/types';
import {hasCue, isLiteralUse} from './cues';
import {isDirectionalUse} from './direction';
import {matchPattern} from './matchPattern';
import {parsePattern, type Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';

/** One form of one sense of an expression. */
export interface SenseRule {
  pattern: Pattern;
  record: PatternRecord;
}

export function listSenseRules(lexicon: Lexicon, lemma: string): SenseRule[] {
  return lexicon
    .findPatterns(lemma)
    .map(record => ({pattern: parsePattern(record.source), record}));
}

/** Matches like `matchPattern`, but rejects the same words in a literal use. */
export function matchSenseRule(
  {pattern, record}: SenseRule,
  words: Word[],
  startIndex: number,
): number[] | null {
  const wordIndexes = matchPattern(pattern, words, startIndex);
  if (
    !wordIndexes ||
    isLiteralUse(record, words, wordIndexes) ||
    (pattern.startsWithVerb &&
      isDirectionalUse(record.cues, words, wordIndexes))
  ) {
    return null;
  }
  return !pattern.needsCue || hasCue(record.cues, words, wordIndexes)
    ? wordIndexes
    : null;
}
