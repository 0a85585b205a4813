import type {Lexicon, PatternRecord} from '../../lexicon/types';
import {hasCue, isLiteralUse} from './cues';
import {isDirectionalUse, isGaze, precedesGoal} from './direction';
import {needsFollowingObject} from './frontedObject';
import {getNextWord} from './grammar';
import {precedesLocation} from './location';
import {matchPattern} from './matchPattern';
import {parsePattern, type Pattern} from './pattern';
import {
  endsWithInfinitiveMarker,
  isPassiveWithObject,
} from './prepositionalVerb';
import type {Word} from './sentenceAnalyzer';
import {hasInanimateSubject} from './subject';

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

const AMBIGUOUS_VERB_RULES: ((
  words: Word[],
  wordIndexes: number[],
  pattern: Pattern,
) => boolean)[] = [
  precedesGoal,
  precedesLocation,
  isGaze,
  isPassiveWithObject,
  endsWithInfinitiveMarker,
];

/** Tells whether the match is more likely literal, unless a cue supports it. */
function isAmbiguousMatch(
  pattern: Pattern,
  words: Word[],
  wordIndexes: number[],
): boolean {
  const endsClause = !getNextWord(words, wordIndexes.at(-1) ?? 0);
  return (
    pattern.needsCue ||
    (pattern.mustEndClause && !endsClause) ||
    (pattern.startsWithVerb &&
      AMBIGUOUS_VERB_RULES.some(rule => rule(words, wordIndexes, pattern)))
  );
}

/** Tells whether the pattern's match at `wordIndexes` can have this sense, and is no literal use. */
export function canHaveSense(
  {pattern, record}: SenseRule,
  words: Word[],
  wordIndexes: number[],
): boolean {
  if (isLiteralUse(record, words, wordIndexes)) {
    return false;
  }
  if (
    pattern.startsWithVerb &&
    isDirectionalUse(pattern, record.cues, words, wordIndexes)
  ) {
    return false;
  }
  return (
    !isAmbiguousMatch(pattern, words, wordIndexes) ||
    hasCue(record.cues, words, wordIndexes) ||
    (pattern.acceptsInanimateSubject &&
      hasInanimateSubject(words, wordIndexes[0] ?? 0)) ||
    (pattern.acceptsFollowingObject && needsFollowingObject(words, wordIndexes))
  );
}

/** Matches like `matchPattern`, but rejects the same words in a literal use. */
export function matchSenseRule(
  rule: SenseRule,
  words: Word[],
  startIndex: number,
): number[] | null {
  const wordIndexes = matchPattern(rule.pattern, words, startIndex);
  return wordIndexes && canHaveSense(rule, words, wordIndexes)
    ? wordIndexes
    : null;
}
