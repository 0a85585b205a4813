import type {ExpressionRule, Lexicon} from '../lexicon/types';
import {preventInlining} from '../preventInlining';
import {createCandidateFinder} from './matching/candidates';
import {getPreviousWord, hasObject, isName} from './matching/grammar';
import {matchPattern} from './matching/matchPattern';
import {canHaveSense} from './matching/senseRules';
import type {Word} from './matching/sentenceAnalyzer';
import {DETERMINERS} from './matching/wordClasses';
import {FUNCTION_WORDS} from './wordLists';

export interface WordMatch {
  lemma: string;
  wordIndexes: number[];
}

interface RankedMatch extends WordMatch {
  priority: number;
  /** The number of words in the match's gaps. */
  gapLength: number;
  isSeparable: boolean;
}

const acceptsSense = preventInlining(canHaveSense);

function endsWithName(words: Word[], lastIndex: number): boolean {
  return (
    !FUNCTION_WORDS.has(words[lastIndex]?.key ?? '') && isName(words, lastIndex)
  );
}

/** True for "this kind of" and "a different sort of", unlike the adverb in "it is kind of cold". */
function isNounWithOf(
  words: Word[],
  startIndex: number,
  lastIndex: number,
): boolean {
  if (lastIndex !== startIndex + 1 || words[lastIndex]?.key !== 'of') {
    return false;
  }
  const previousWord = getPreviousWord(words, startIndex);
  return (
    previousWord?.tag === 'ADJ' ||
    previousWord?.tag === 'DET' ||
    DETERMINERS.has(previousWord?.key ?? '')
  );
}

function matchRule(
  {pattern, records}: ExpressionRule,
  words: Word[],
  startIndex: number,
): RankedMatch | null {
  const wordIndexes = matchPattern(pattern, words, startIndex);
  const matchedRecord =
    wordIndexes &&
    records.find(record => acceptsSense({pattern, record}, words, wordIndexes));
  if (!matchedRecord) {
    return null;
  }
  const lastIndex = wordIndexes.at(-1) ?? startIndex;
  const {lemma, priority, senseIndex} = matchedRecord;
  if (
    senseIndex === null &&
    (endsWithName(words, lastIndex) ||
      isNounWithOf(words, startIndex, lastIndex))
  ) {
    return null;
  }
  return {
    lemma,
    wordIndexes,
    priority,
    gapLength: lastIndex + 1 - startIndex - wordIndexes.length,
    isSeparable: pattern.isSeparable,
  };
}

/** Tells whether a transitive verb has no object: "she lay down" as "lay down". */
function lacksObject(
  words: Word[],
  {isSeparable, wordIndexes}: RankedMatch,
): boolean {
  return (
    isSeparable &&
    !hasObject(words, wordIndexes[0] ?? 0, wordIndexes.at(-1) ?? 0)
  );
}

/** The longer match wins, then the one from the better source, then the more compact one, then the one that lacks no object. */
function compareMatches(
  words: Word[],
  left: RankedMatch,
  right: RankedMatch,
): number {
  return (
    right.wordIndexes.length - left.wordIndexes.length ||
    right.priority - left.priority ||
    left.gapLength - right.gapLength ||
    Number(lacksObject(words, left)) - Number(lacksObject(words, right))
  );
}

/** Resolves overlaps, and returns the match that each word is in. */
const selectMatches = preventInlining(
  (words: Word[], matches: RankedMatch[]) => {
    const matchesByWordIndex = new Array<WordMatch | undefined>(words.length);
    matches.sort((left, right) => compareMatches(words, left, right));
    matches.forEach(match => {
      if (!match.wordIndexes.some(index => matchesByWordIndex[index])) {
        match.wordIndexes.forEach(index => {
          matchesByWordIndex[index] = match;
        });
      }
    });
    return matchesByWordIndex;
  },
);

/** Returns a function that maps the index of each word in an expression to that expression. */
export function createExpressionMatcher(lexicon: Lexicon) {
  const {index, readRule} = lexicon.getRuleTable();
  const findCandidates = createCandidateFinder(index);

  return preventInlining((words: Word[]) => {
    const matches: RankedMatch[] = [];
    findCandidates(words).forEach(({patternId, startIndex}) => {
      const match = matchRule(readRule(patternId), words, startIndex);
      if (match) {
        matches.push(match);
      }
    });
    return selectMatches(words, matches);
  });
}
