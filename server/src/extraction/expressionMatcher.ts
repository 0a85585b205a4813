import {createStringMap, memoize} from '../lexicon/memoize';
import type {Lexicon} from '../lexicon/types';
import {hasObject, isName} from './matching/grammar';
import {listSenseRules, matchSenseRule} from './matching/senseRules';
import type {Word} from './matching/sentenceAnalyzer';
import {FUNCTION_WORDS} from './wordLists';

const MAX_ANCHOR_DISTANCE = 10;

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

function groupLemmasByAnchor(lexicon: Lexicon, firstWord: string) {
  const candidates = lexicon.findExpressionCandidates(firstWord);
  const lemmasByAnchor = createStringMap<string[]>();
  for (const {anchor, lemma} of candidates) {
    (lemmasByAnchor[anchor] ??= []).push(lemma);
  }
  return candidates.length > 0 ? lemmasByAnchor : null;
}

function endsWithName(words: Word[], lastIndex: number): boolean {
  return (
    !FUNCTION_WORDS.has(words[lastIndex]?.key ?? '') && isName(words, lastIndex)
  );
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
function removeOverlaps(matches: RankedMatch[]): WordMatch[] {
  const usedIndexes = new Set<number>();
  return matches
    .sort(
      (left, right) =>
        right.wordIndexes.length - left.wordIndexes.length ||
        right.priority - left.priority ||
        left.gapLength - right.gapLength ||
        Number(left.lacksObject) - Number(right.lacksObject),
    )
    .filter(({wordIndexes}) => {
      if (wordIndexes.some(index => usedIndexes.has(index))) {
        return false;
      }
      wordIndexes.forEach(index => usedIndexes.add(index));
      return true;
    });
}

/** Returns a function that finds the expressions of a sentence. No two share a word. */
export function createExpressionMatcher(lexicon: Lexicon) {
  const getLemmasByAnchor = memoize(word => groupLemmasByAnchor(lexicon, word));
  const getHyphenatedIdiom = memoize(key => findHyphenatedIdiom(lexicon, key));
  const getRules = memoize(lemma =>
    listSenseRules(lexicon, lemma).filter(({pattern}) => !pattern.isFree),
  );

  function collectMatches(
    lemmas: string[] | undefined,
    words: Word[],
    startIndex: number,
    matches: RankedMatch[],
  ) {
    if (!lemmas) {
      return;
    }
    for (const lemma of lemmas) {
      for (const rule of getRules(lemma)) {
        const wordIndexes = matchSenseRule(rule, words, startIndex);
        const lastIndex = wordIndexes?.at(-1) ?? startIndex;
        const {priority, senseIndex} = rule.record;
        if (
          wordIndexes &&
          (senseIndex !== null || !endsWithName(words, lastIndex))
        ) {
          const gapLength = lastIndex + 1 - startIndex - wordIndexes.length;
          matches.push({
            lemma,
            wordIndexes,
            priority,
            gapLength,
            lacksObject:
              rule.pattern.isSeparable &&
              !hasObject(words, startIndex, lastIndex),
          });
        }
      }
    }
  }

  return function matchExpressions(words: Word[]): WordMatch[] {
    const matches: RankedMatch[] = [];
    words.forEach(({key, forms}, startIndex) => {
      const idiom = key.includes('-') && getHyphenatedIdiom(key);
      if (idiom) {
        matches.push({
          lemma: idiom,
          wordIndexes: [startIndex],
          priority: 0,
          gapLength: 0,
          lacksObject: false,
        });
      }
      for (const form of forms) {
        const lemmasByAnchor = getLemmasByAnchor(form);
        if (!lemmasByAnchor) {
          continue;
        }
        const maxIndex = startIndex + MAX_ANCHOR_DISTANCE;
        for (
          let index = startIndex + 1;
          index <= maxIndex && index < words.length;
          index++
        ) {
          for (const anchor of words[index]?.forms ?? []) {
            collectMatches(lemmasByAnchor[anchor], words, startIndex, matches);
          }
        }
      }
    });
    return removeOverlaps(matches);
  };
}
