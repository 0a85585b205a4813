import type {Span} from '@phrasetrail/corpus';

import {memoize} from '../lexicon/memoize';
import type {Lexicon} from '../lexicon/types';
import {createExpressionMatcher, type WordMatch} from './expressionMatcher';
import {createLemmaMatcherFactory} from './lemmaMatcher';
import {isName} from './matching/grammar';
import {createSentenceAnalyzer, type Word} from './matching/sentenceAnalyzer';
import {EXCLUDED_LEMMAS, FUNCTION_WORDS} from './wordLists';

export type Extractor = ReturnType<typeof createExtractor>;

interface PhraseMatch {
  lemma: string;
  spans: Span[];
}

/** A number, an ordinal, a fraction or a compound with one: "eighty-seven", "two-thirds", "five-year". */
const NUMERAL = new RegExp(
  '^(?:(?:twen|thir|for|fif|six|seven|eigh|nine)t(?:y|ie(?:th|s))|(?:thir|four|fif|six|seven|eigh|nine)teen(?:th)?|eleven(?:th)?|twel(?:ve|fth))(?:-|$)' +
    '|^(?:one|two|three|four|five|six|seven|eight|nine|ten)-(?:half|third|quarter|\\w+th|year|month|week|day|hour|minute|hundred|thousand)',
);

/** Returns one span for each run of consecutive words. */
export function getSpans(words: Word[], wordIndexes: number[]): Span[] {
  const spans: Span[] = [];
  for (const index of wordIndexes) {
    const {start = 0, end = 0} = words[index] ?? {};
    const previousSpan = wordIndexes.includes(index - 1) ? spans.pop() : null;
    spans.push([previousSpan?.[0] ?? start, end]);
  }
  return spans;
}

/** ECDICT also lists misspellings, abbreviations and foreign words, without a rank or tag. */
function isContentWord(lexicon: Lexicon, lemma: string): boolean {
  if (
    !/^\p{L}[\p{L}-]{2,}$/u.test(lemma) ||
    FUNCTION_WORDS.has(lemma) ||
    EXCLUDED_LEMMAS.has(lemma) ||
    NUMERAL.test(lemma)
  ) {
    return false;
  }
  const entry = lexicon.findEntry(lemma);
  return (
    entry !== null &&
    !entry.isProperName &&
    (entry.isInWordNet || entry.examTags.length > 0 || entry.collinsStars > 0)
  );
}

export function createExtractor(lexicon: Lexicon) {
  const analyzer = createSentenceAnalyzer(lexicon);
  const matchExpressions = createExpressionMatcher(lexicon);
  const isListable = memoize(lemma => isContentWord(lexicon, lemma));

  /** Finds the expressions, and the content words outside them, of every level. */
  function matchPhrases(words: Word[]): WordMatch[] {
    const expressionMatches = matchExpressions(words);
    const matches: WordMatch[] = [];
    words.forEach(({lemma}, index) => {
      const expression = expressionMatches.find(({wordIndexes}) =>
        wordIndexes.includes(index),
      );
      if (expression?.wordIndexes[0] === index) {
        matches.push(expression);
      } else if (!expression && isListable(lemma) && !isName(words, index)) {
        matches.push({lemma, wordIndexes: [index]});
      }
    });
    return matches;
  }

  function extractPhrases(text: string): PhraseMatch[] {
    const words = analyzer.analyzeSentence(text);
    return matchPhrases(words).map(({lemma, wordIndexes}) => ({
      lemma,
      spans: getSpans(words, wordIndexes),
    }));
  }

  return {
    analyzeSentence: analyzer.analyzeSentence,
    createLemmaMatcher: createLemmaMatcherFactory(lexicon, analyzer),
    matchPhrases,
    extractPhrases,
  };
}
