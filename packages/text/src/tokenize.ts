import {LATIN_LETTERS} from './characters';

/** A word and its half-open range [start, end) in UTF-16 code units. */
export interface Token {
  text: string;
  start: number;
  end: number;
}

const COMBINING_MARKS = '\\u0300-\\u036F';
const WORD_CHARACTER = `[${COMBINING_MARKS}${LATIN_LETTERS}0-9]`;
/** An apostrophe, a hyphen or a soft hyphen. */
const CONNECTOR = "['\\u2019\\-\\u2010\\u2011\\u00AD]";
const WORD_REST = `${WORD_CHARACTER}*(?:${CONNECTOR}${WORD_CHARACTER}+)*`;

const WORD_OR_NUMBER = new RegExp(`([${LATIN_LETTERS}0-9]${WORD_REST})`);
const WORD_FROM_FIRST_LETTER = new RegExp(
  `[${LATIN_LETTERS}]${WORD_REST}`,
  'g',
);
const LETTER = new RegExp(`[${LATIN_LETTERS}]`);
const DIGIT = /[0-9]/;

/** Makes each number in the result of splitting at `WORD_OR_NUMBER` part of a gap. */
function joinNumbersToGaps(parts: string[]): string[] {
  const joinedParts = parts.slice(0, 1);
  for (let index = 1; index < parts.length; index += 2) {
    const word = parts[index] ?? '';
    const gap = parts[index + 1] ?? '';
    if (LETTER.test(word)) {
      joinedParts.push(word, gap);
    } else {
      joinedParts[joinedParts.length - 1] += word + gap;
    }
  }
  return joinedParts;
}

/**
 * Splits `text` into the words of `tokenize`, at the odd indexes, and the gaps
 * around them: `['', 'Go', ' ', 'on', '!']`.
 */
export function splitAtWords(text: string): string[] {
  const parts = text.split(WORD_OR_NUMBER);
  return DIGIT.test(text) ? joinNumbersToGaps(parts) : parts;
}

/** Returns the words in Latin script. "3rd" and "MP3" are words; "1999" is not. */
export function tokenize(text: string): Token[] {
  const parts = splitAtWords(text);
  const tokens: Token[] = [];
  let end = 0;
  for (let index = 1; index < parts.length; index += 2) {
    const word = parts[index] ?? '';
    const start = end + (parts[index - 1]?.length ?? 0);
    end = start + word.length;
    tokens.push({text: word, start, end});
  }
  return tokens;
}

/** Equals `tokenize(text).length`, without allocating the tokens. */
export function countWords(text: string): number {
  return text.match(WORD_FROM_FIRST_LETTER)?.length ?? 0;
}
