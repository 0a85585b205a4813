import type {CardContext, Span} from '@phrasetrail/corpus';

import {getDisplayText, type Phrase, truncateStart} from '@core/corpus';

const MAX_ADJACENT_LENGTH = 64;
const MAX_QUOTED_LENGTH = 32;

type SentenceContext = Pick<
  CardContext,
  'previousText' | 'text' | 'nextText' | 'spans'
>;

/** Keeps the first `maxLength` code points of `text`, without a partial English word. */
export function truncateEnd(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) {
    return text;
  }
  const head = characters.slice(0, maxLength).join('');
  return `${head.replace(/[,;:.]?\s+[!-~‘’“”]*$/, '')}…`;
}

/** Joins a sentence with the nearest words of the sentences around it. */
export function createExcerpt({
  previousText,
  text,
  nextText,
  spans,
}: SentenceContext) {
  const prefix = previousText
    ? `${truncateStart(previousText, MAX_ADJACENT_LENGTH)} `
    : '';
  const suffix = nextText
    ? ` ${truncateEnd(nextText, MAX_ADJACENT_LENGTH)}`
    : '';
  const shiftSpan = ([start, end]: Span): Span => [
    prefix.length + start,
    prefix.length + end,
  ];
  return {
    text: prefix + text + suffix,
    focusSpan: shiftSpan([0, text.length]),
    highlightedSpans: spans.map(shiftSpan),
  };
}

/** Returns the text by which a message quotes `phrase`. */
export function getShortText(phrase: Phrase): string {
  return truncateEnd(getDisplayText(phrase), MAX_QUOTED_LENGTH);
}
