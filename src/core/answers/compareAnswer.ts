import type {Span} from '@phrasetrail/corpus';

import {listNumberSpellings} from './numberSpellings';
import {diffTokens, listWords, type Token} from './tokens';

export interface AnswerComparison {
  isCorrect: boolean;
  wordCount: number;
  correctWordCount: number;
  /** The words of the expected text that the answer lacks. */
  missedSpans: Span[];
  /** The words of the answer that the expected text lacks. */
  extraSpans: Span[];
}

/** Replaces each run of `words` that spells a numeral of `allWords` by that numeral. */
function mergeSpelledNumbers(words: Token[], allWords: Token[]): Token[] {
  const spellings = [...new Set(allWords.map(({key}) => key))]
    .flatMap(numeral =>
      listNumberSpellings(numeral).map(text => ({
        numeral,
        keys: text.split(' '),
      })),
    )
    .sort((left, right) => right.keys.length - left.keys.length);
  let nextIndex = 0;
  return words.flatMap((word, index): Token[] => {
    if (index < nextIndex) {
      return [];
    }
    const spelling = spellings.find(({keys}) =>
      keys.every((key, offset) => key === words[index + offset]?.key),
    );
    if (!spelling) {
      return [word];
    }
    nextIndex = index + spelling.keys.length;
    const lastWord = words[nextIndex - 1] ?? word;
    return [{key: spelling.numeral, span: [word.span[0], lastWord.span[1]]}];
  });
}

/**
 * Compares word by word. Case, punctuation, accents, full-width forms and
 * whether a number is written in digits do not count.
 */
export function compareAnswer(
  expectedText: string,
  answer: string,
): AnswerComparison {
  const allWords = listWords(`${expectedText} ${answer}`);
  const expectedWords = mergeSpelledNumbers(listWords(expectedText), allWords);
  const answerWords = mergeSpelledNumbers(listWords(answer), allWords);
  const {missedSpans, extraSpans} = diffTokens(expectedWords, answerWords);
  return {
    isCorrect: missedSpans.length === 0 && extraSpans.length === 0,
    wordCount: expectedWords.length,
    correctWordCount: expectedWords.length - missedSpans.length,
    missedSpans,
    extraSpans,
  };
}
