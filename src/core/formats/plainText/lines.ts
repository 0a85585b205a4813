import {MAX_SENTENCES_PER_SOURCE} from '@phrasetrail/corpus';
import {detectLanguage, normalizeText} from '@phrasetrail/text';

import {createSentenceLimitError} from '../limits';

/** A line that is not blank. */
export interface Line {
  /** A result of `normalizeText`. */
  text: string;
  /** In columns. */
  indent: number;
  precedingBlankCount: number;
  isChinese: boolean;
  /** Whether the wording shows that the previous line's sentence goes on. */
  continuesSentence: boolean;
}

/** An `await` costs more than a line does, so lines are processed in batches. */
export const LINES_PER_BATCH = 100;
/** More lines than this cannot fit the sentence limit within `MAX_TEXT_BYTES`. */
const MAX_LINE_COUNT = 3 * MAX_SENTENCES_PER_SOURCE;

const LINE_WITH_LEADING_WHITESPACE =
  /(\s*)([^\n\r\v\f\u0085\u2028\u2029]*)\u0085?/g;
const LINE_BREAK = /\r{0,2}\n|[\r\v\f\u2028\u2029]/;
/** Longer runs of whitespace say nothing more about the layout. */
const MAX_WHITESPACE_LENGTH = 500;
const FINAL_SOFT_HYPHEN = /\u00AD$/;
const WIDE_SPACE = /[\t\u3000]/g;

const LIST_ITEM =
  /^(?:[•‣⁃◦▪●]|(?:[-*+·]|#{1,6}|\(?(?:\d{1,3}|[a-hA-D])[.)])\s)/;
const LOWERCASE_START = /^["'“‘(_]?[a-z]/;
const OPEN_END = /[\wÀ-ɏ%,;\-\u2010—]$/;
const FUNCTION_WORD_END =
  /\s(?:an?|the|and|at|by|for|from|in|of|to|with|Mrs?\.|Dr\.)$/;
const FUNCTION_WORD_LENGTH = 5;

export function isListItem(text: string): boolean {
  return LIST_ITEM.test(text);
}

function isSentenceContinued(previousText: string, text: string): boolean {
  const ending = previousText.slice(-FUNCTION_WORD_LENGTH);
  return (
    ((LOWERCASE_START.test(text) && OPEN_END.test(ending)) ||
      FUNCTION_WORD_END.test(ending)) &&
    !isListItem(text)
  );
}

export async function readLines(
  content: string,
  yieldIfDue: () => Promise<void>,
): Promise<Line[]> {
  const lines: Line[] = [];
  let previousText = '';
  for (const match of content.matchAll(LINE_WITH_LEADING_WHITESPACE)) {
    const text = normalizeText(
      (match[2] ?? '').replace(FINAL_SOFT_HYPHEN, '-'),
    );
    if (text === '') {
      continue;
    }
    const whitespace = (match[1] ?? '').slice(-MAX_WHITESPACE_LENGTH);
    const whitespaceLines = whitespace.split(LINE_BREAK);
    const indentation = whitespaceLines.pop() ?? '';
    lines.push({
      text,
      indent: indentation.replace(WIDE_SPACE, '  ').length,
      precedingBlankCount: Math.max(0, whitespaceLines.length - 1),
      isChinese: detectLanguage(text) === 'chinese',
      continuesSentence: isSentenceContinued(previousText, text),
    });
    previousText = text;
    if (lines.length > MAX_LINE_COUNT) {
      throw createSentenceLimitError();
    }
    if (lines.length % LINES_PER_BATCH === 0) {
      await yieldIfDue();
    }
  }
  return lines;
}
