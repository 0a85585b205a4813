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

const WORD = new RegExp(`[${LATIN_LETTERS}0-9]${WORD_REST}`, 'g');
const WORD_FROM_FIRST_LETTER = new RegExp(
  `[${LATIN_LETTERS}]${WORD_REST}`,
  'g',
);
const LETTER = new RegExp(`[${LATIN_LETTERS}]`);
const MAX_DIGIT_CODE = '9'.charCodeAt(0);

/** Returns the words in Latin script. "3rd" and "MP3" are words; "1999" is not. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let end = 0;
  // Unlike `exec`, `match` allocates no result object for each word.
  text.match(WORD)?.forEach(word => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    if (word.charCodeAt(0) > MAX_DIGIT_CODE || LETTER.test(word)) {
      tokens.push({text: word, start, end});
    }
  });
  return tokens;
}

/** Equals `tokenize(text).length`, without allocating the tokens. */
export function countWords(text: string): number {
  return text.match(WORD_FROM_FIRST_LETTER)?.length ?? 0;
}
