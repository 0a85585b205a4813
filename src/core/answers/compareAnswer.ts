import type {Span} from '@phrasetrail/corpus';
import {diffArrays} from 'diff';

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

function listWords(text: string): {key: string; span: Span}[] {
  return [...text.matchAll(WORD)].map(({0: word, index}) => ({
    key: word
      .normalize('NFKD')
      .replace(/[\p{M},]/gu, '')
      .replace(/[‘’]/g, "'")
      .toLowerCase(),
    span: [index, index + word.length],
  }));
}

/** Compares word by word. Case, punctuation, accents and full-width forms do not count. */
export function compareAnswer(
  expectedText: string,
  answer: string,
): AnswerComparison {
  const expectedWords = listWords(expectedText);
  const changes = diffArrays(expectedWords, listWords(answer), {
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
