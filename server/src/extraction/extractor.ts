import type {Span} from '@phrasetrail/corpus';

import type {Lexicon} from '../lexicon/types';
import {createExpressionMatcher, type WordMatch} from './expressionMatcher';
import {createLemmaMatcherFactory} from './lemmaMatcher';
import {isName} from './matching/grammar';
import {createSentenceAnalyzer, type Word} from './matching/sentenceAnalyzer';

export type Extractor = ReturnType<typeof createExtractor>;

interface PhraseMatch {
  lemma: string;
  spans: Span[];
}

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

export function createExtractor(lexicon: Lexicon) {
  const analyzer = createSentenceAnalyzer(lexicon);
  const matchExpressions = createExpressionMatcher(lexicon);

  /** Finds the expressions, and the content words outside them, of every level. */
  function matchPhrases(words: Word[]): WordMatch[] {
    const expressionsByWordIndex = matchExpressions(words);
    const matches: WordMatch[] = [];
    words.forEach(({lemma, contentLemmas}, index) => {
      const expression = expressionsByWordIndex.get(index);
      if (expression?.wordIndexes[0] === index) {
        matches.push(expression);
      } else if (
        !expression &&
        contentLemmas.includes(lemma) &&
        !isName(words, index)
      ) {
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
