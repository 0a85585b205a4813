import type {Span} from '@phrasetrail/corpus';

import type {Lexicon} from '../lexicon/types';
import {preventInlining} from '../preventInlining';
import {createExpressionMatcher, type WordMatch} from './expressionMatcher';
import {createLemmaMatcherFactory} from './lemmaMatcher';
import {isName} from './matching/grammar';
import {createSentenceAnalyzer, type Word} from './matching/sentenceAnalyzer';

export type Extractor = ReturnType<typeof createExtractor>;

interface PhraseMatch {
  lemma: string;
  spans: Span[];
}

const mergeSpans = preventInlining((words: Word[], wordIndexes: number[]) => {
  const spans: Span[] = [];
  for (let position = 0; position < wordIndexes.length; position++) {
    const index = wordIndexes[position] ?? 0;
    const {start, end} = words[index] as Word;
    if (position > 0 && wordIndexes[position - 1] === index - 1) {
      (spans[spans.length - 1] as Span)[1] = end;
    } else {
      spans.push([start, end]);
    }
  }
  return spans;
});

/** Returns one span for each run of consecutive words. `wordIndexes` must be ascending. */
export function getSpans(words: Word[], wordIndexes: number[]): Span[] {
  if (wordIndexes.length !== 1) {
    return mergeSpans(words, wordIndexes);
  }
  const {start, end} = words[wordIndexes[0] ?? 0] as Word;
  const span: Span = [start, end];
  return [span];
}

const isNameAt = preventInlining(isName);

/** Returns the lemma that `word`, at `index` in `words`, has as a phrase by itself. */
function findWordLemma(
  word: Word,
  index: number,
  words: Word[],
): string | null {
  const isContentWord =
    word.contentLemmas.includes(word.lemma) &&
    !(word.startsUppercase && isNameAt(words, index));
  return word.hyphenatedIdiom ?? (isContentWord ? word.lemma : null);
}

export function createExtractor(lexicon: Lexicon) {
  const analyzer = createSentenceAnalyzer(lexicon);
  const matchExpressions = createExpressionMatcher(lexicon);

  /** Finds the expressions, and the content words outside them, of every level. */
  const matchPhrases = preventInlining((words: Word[]): WordMatch[] => {
    const expressionsByWordIndex = matchExpressions(words);
    const matches: WordMatch[] = [];
    for (let index = 0; index < words.length; index++) {
      const expression = expressionsByWordIndex[index];
      const lemma = expression
        ? null
        : findWordLemma(words[index] as Word, index, words);
      if (lemma !== null) {
        matches.push({lemma, wordIndexes: [index]});
      } else if (expression?.wordIndexes[0] === index) {
        matches.push(expression);
      }
    }
    return matches;
  });

  const extractPhrases = preventInlining((text: string): PhraseMatch[] => {
    const words = analyzer.analyzeSentence(text);
    return matchPhrases(words).map(({lemma, wordIndexes}) => ({
      lemma,
      spans: getSpans(words, wordIndexes),
    }));
  });

  return {
    analyzeSentence: analyzer.analyzeSentence,
    createLemmaMatcher: createLemmaMatcherFactory(lexicon, analyzer),
    matchPhrases,
    extractPhrases,
  };
}
