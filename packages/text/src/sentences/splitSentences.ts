import {isSentenceBoundary} from './boundaryRules';
import {findListItemStarts} from './listItems';

/** The half-open range [start, end) in UTF-16 code units. */
export interface TextRange {
  start: number;
  end: number;
}

const TERMINATOR = '[.!?…。！？]+(?: \\.(?!\\w)){0,9}';
/** Books set a thin space between nested closing quotation marks. */
const CLOSERS = '["\'”’»)\\]」』）]*(?: [”’](?= |$)){0,3}';
const FOOTNOTE = '\\[\\d{1,3}\\]';
const EMOJI =
  ' ?(?:[\\uD83C-\\uD83E][\\uDC00-\\uDFFF]|[\\u2600-\\u27BF\\uFE0F\\u200D]|[:;]-?[()DP](?!\\w))';
const SEPARATOR = '(?:—|--)? *';
const SENTENCE_ENDING = new RegExp(
  `(${TERMINATOR})(${CLOSERS})(?:${FOOTNOTE}|${EMOJI}){0,30}(${SEPARATOR})`,
  'g',
);

const OTHER_WHITESPACE = /[^\S ]/g;
/** A period followed by an ellipsis, which belongs to the next sentence. */
const PERIOD_AND_ELLIPSIS = '. . . .';
/** Rules read this many code units on each side, which keeps the time linear. */
const CONTEXT_LENGTH = 120;

function findSentenceStarts(text: string): number[] {
  let sentenceStart = text.length - text.trimStart().length;
  const starts = [sentenceStart];
  let match: RegExpExecArray | null;
  while ((match = SENTENCE_ENDING.exec(text)) !== null) {
    const end = SENTENCE_ENDING.lastIndex;
    if (end === text.length) {
      continue;
    }
    const contextStart = Math.max(sentenceStart, match.index - CONTEXT_LENGTH);
    const candidate = {
      opening: text.slice(sentenceStart, sentenceStart + CONTEXT_LENGTH),
      before: text.slice(contextStart, match.index),
      terminator: match[1] ?? '',
      closers: match[2] ?? '',
      separator: match[3] ?? '',
      after: text.slice(end, end + CONTEXT_LENGTH),
    };
    if (isSentenceBoundary(candidate)) {
      const hasLeadingEllipsis =
        match[0].trimEnd() === PERIOD_AND_ELLIPSIS &&
        !candidate.before.endsWith(' ');
      sentenceStart = hasLeadingEllipsis ? match.index + '. '.length : end;
      starts.push(sentenceStart);
    }
  }
  return starts;
}

/**
 * Returns the sentences of one paragraph, in order and without surrounding
 * whitespace. Every other character is in exactly one range.
 */
export function splitSentences(paragraph: string): TextRange[] {
  const text = paragraph.replace(OTHER_WHITESPACE, ' ');
  const itemStarts = [0].concat(findListItemStarts(text));
  const ranges: TextRange[] = [];
  itemStarts.forEach((itemStart, itemIndex) => {
    const item = text.slice(itemStart, itemStarts[itemIndex + 1]);
    findSentenceStarts(item).forEach((offset, index, offsets) => {
      const {length} = item.slice(offset, offsets[index + 1]).trimEnd();
      if (length > 0) {
        const start = itemStart + offset;
        ranges.push({start, end: start + length});
      }
    });
  });
  return ranges;
}
