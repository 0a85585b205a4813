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

/** Returns the words in Latin script. "3rd" and "MP3" are words; "1999" is not. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    if (LETTER.test(match[0])) {
      tokens.push({text: match[0], start: match.index, end: WORD.lastIndex});
    }
  }
  return tokens;
}

/** Equals `tokenize(text).length`, without allocating the tokens. */
export function countWords(text: string): number {
  return text.match(WORD_FROM_FIRST_LETTER)?.length ?? 0;
}
