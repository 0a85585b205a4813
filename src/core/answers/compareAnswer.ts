import type {Span} from '@phrasetrail/corpus';
import {diffArrays} from 'diff';

import {listNumberSpellings} from './numberSpellings';

/** A number with separators, or letters and digits with inner apostrophes. */
const WORD = /\d+(?:[.,]\d+)+|[\p{L}\p{M}\p{N}]+(?:['‘’][\p{L}\p{M}]+)*/gu;

export interface AnswerComparison {
  isCorrect: boolean;
  wordCount: number;
  correctWordCount: number;
  /** The words of the expected text that the answer lacks. */
  missedSpans: Span[];
  /** The words of the answer that the expected text lacks. */
  extraSpans: Span[];
}

interface Word {
  key: string;
  span: Span;
}

function listWords(text: string): Word[] {
  return [...text.matchAll(WORD)].map(({0: word, index}) => ({
    key: word
      .normalize('NFKD')
      .replace(/[\p{M},]/gu, '')
      .replace(/[‘’]/g, "'")
      .toLowerCase(),
    span: [index, index + word.length],
  }));
}

/** Replaces each run of `words` that spells a numeral of `allWords` by that numeral. */
function mergeSpelledNumbers(words: Word[], allWords: Word[]): Word[] {
  const spellings = [...new Set(allWords.map(({key}) => key))]
    .flatMap(numeral =>
      listNumberSpellings(numeral).map(text => ({
        numeral,
        keys: text.split(' '),
      })),
    )
    .sort((left, right) => right.keys.length - left.keys.length);
  let nextIndex = 0;
  return words.flatMap((word, index): Word[] => {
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
  const changes = diffArrays(expectedWords, answerWords, {
    comparator: (left, right) => left.key === right.key,
  });
  const listSpans = (kind: 'added' | 'removed') =>
    changes.flatMap(change =>
      change[kind] ? change.value.map(word => word.span) : [],
    );
  const missedSpans = listSpans('removed');
  const extraSpans = listSpans('added');
  return {
    isCorrect: missedSpans.length === 0 && extraSpans.length === 0,
    wordCount: expectedWords.length,
    correctWordCount: expectedWords.length - missedSpans.length,
    missedSpans,
    extraSpans,
  };
}
