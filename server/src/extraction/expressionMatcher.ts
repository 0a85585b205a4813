import {memoize} from '../lexicon/memoize';
import type {Lexicon} from '../lexicon/types';
import {createCandidateFinder} from './matching/candidates';
import {getPreviousWord, hasObject, isName} from './matching/grammar';
import {parsePattern} from './matching/pattern';
import {matchSenseRule, type SenseRule} from './matching/senseRules';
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
  /** Whether a transitive verb has no object: "she lay down" as "lay down". */
  lacksObject: boolean;
}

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
  rule: SenseRule,
  words: Word[],
  startIndex: number,
): RankedMatch | null {
  const wordIndexes = matchSenseRule(rule, words, startIndex);
  if (!wordIndexes) {
    return null;
  }
  const lastIndex = wordIndexes.at(-1) ?? startIndex;
  const {lemma, priority, senseIndex} = rule.record;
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
    lacksObject:
      rule.pattern.isSeparable && !hasObject(words, startIndex, lastIndex),
  };
}

/** Returns the idiom that `key` spells with hyphens: "off-the-cuff", "jack-of-all-trades". */
function findHyphenatedIdiom(lexicon: Lexicon, key: string): string | null {
  const phrase = key.replaceAll('-', ' ');
  return (
    [phrase, `a ${phrase}`].find(lemma => {
      const entry = lexicon.findEntry(lemma);
      return entry?.kind === 'idiom' && entry.level !== null;
    }) ?? null
  );
}

/** The longer match wins, then the one from the better source, then the more compact one, then the one that lacks no object. */
function removeOverlaps(matches: RankedMatch[]): Map<number, WordMatch> {
  const matchesByWordIndex = new Map<number, WordMatch>();
  matches.sort(
    (left, right) =>
      right.wordIndexes.length - left.wordIndexes.length ||
      right.priority - left.priority ||
      left.gapLength - right.gapLength ||
      Number(left.lacksObject) - Number(right.lacksObject),
  );
  for (const match of matches) {
    if (!match.wordIndexes.some(index => matchesByWordIndex.has(index))) {
      match.wordIndexes.forEach(index => matchesByWordIndex.set(index, match));
    }
  }
  return matchesByWordIndex;
}

/** Returns a function that maps the index of each word in an expression to that expression. */
export function createExpressionMatcher(lexicon: Lexicon) {
  const getHyphenatedIdiom = memoize(key => findHyphenatedIdiom(lexicon, key));
  const findCandidates = createCandidateFinder(lexicon.readExpressionIndex());
  const rulesByPatternId = new Map<number, SenseRule>();

  function loadRule(patternId: number): SenseRule {
    const record = lexicon.findPatternById(patternId);
    if (!record) {
      throw new Error(`The lexicon has no pattern with patternId ${patternId}`);
    }
    const rule = {pattern: parsePattern(record.source), record};
    rulesByPatternId.set(patternId, rule);
    return rule;
  }

  return function matchExpressions(words: Word[]): Map<number, WordMatch> {
    const matches: RankedMatch[] = [];
    words.forEach(({key}, index) => {
      const idiom = key.includes('-') && getHyphenatedIdiom(key);
      if (idiom) {
        matches.push({
          lemma: idiom,
          wordIndexes: [index],
          priority: 0,
          gapLength: 0,
          lacksObject: false,
        });
      }
    });
    findCandidates(words).forEach(({patternId, startIndex}) => {
      const rule = rulesByPatternId.get(patternId) ?? loadRule(patternId);
      const match = matchRule(rule, words, startIndex);
      if (match) {
        matches.push(match);
      }
    });
    return removeOverlaps(matches);
  };
}
