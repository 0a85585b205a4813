import {HAN_CHARACTERS, LATIN_LETTERS} from './characters';
import {countWords} from './tokenize';

export type Language = 'english' | 'chinese' | 'other';

const HAN_CHARACTER = new RegExp(`[${HAN_CHARACTERS}]`, 'g');
const LATIN_LETTER = new RegExp(`[${LATIN_LETTERS}]`);

export function countHanCharacters(text: string): number {
  return text.match(HAN_CHARACTER)?.length ?? 0;
}

/**
 * Classifies `text` by script. Chinese may contain a few Latin words. English
 * that quotes Chinese, and text without letters, are `other`.
 */
export function detectLanguage(text: string): Language {
  const hanCount = countHanCharacters(text);
  if (hanCount === 0) {
    return LATIN_LETTER.test(text) ? 'english' : 'other';
  }
  return hanCount > countWords(text) ? 'chinese' : 'other';
}
