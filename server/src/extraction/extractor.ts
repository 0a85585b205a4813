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

/** Returns one span for each run of consecutive words. `wordIndexes` must be ascending. */
export function getSpans(words: Word[], wordIndexes: number[]): Span[] {
  const firstIndex = wordIndexes[0] ?? 0;
  let runLength = 1;
  while (wordIndexes[runLength] === firstIndex + runLength) {
    runLength++;
  }
  const span: Span = [
    words[firstIndex]?.start ?? 0,
    words[firstIndex + runLength - 1]?.end ?? 0,
  ];
  return runLength < wordIndexes.length
    ? [span].concat(getSpans(words, wordIndexes.slice(runLength)))
    : [span];
}

/** Returns the lemma that `word`, at `index` in `words`, has as a phrase by itself. */
function findWordLemma(
  word: Word,
  index: number,
  words: Word[],
): string | null {
  const isContentWord =
    word.contentLemmas.includes(word.lemma) &&
    !(word.startsUppercase && isName(words, index));
  return word.hyphenatedIdiom ?? (isContentWord ? word.lemma : null);
}

export function createExtractor(lexicon: Lexicon) {
  const analyzer = createSentenceAnalyzer(lexicon);
  const matchExpressions = createExpressionMatcher(lexicon);

  /** Finds the expressions, and the content words outside them, of every level. */
  function matchPhrases(words: Word[]): WordMatch[] {
    const expressionsByWordIndex = matchExpressions(words);
    const matches: WordMatch[] = [];
    words.forEach((word, index) => {
      const expression = expressionsByWordIndex.get(index);
      const lemma = expression ? null : findWordLemma(word, index, words);
      if (lemma !== null) {
        matches.push({lemma, wordIndexes: [index]});
      } else if (expression?.wordIndexes[0] === index) {
        matches.push(expression);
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
