import {createLemmaKey} from '../lemmaKey';
import {MAX_LEMMA_LENGTH} from '../limits';

export interface LookupForms {
  /** The text as a lemma key, without the punctuation around it. */
  form: string;
  /** `form`, and then the word before a possessive or a contraction. */
  wholeForms: string[];
  /** The parts of a hyphenated word, the tapped one first. */
  partForms: string[];
}

const LETTERS = 'a-z0-9\\u00df-\\u00f6\\u00f8-\\u024f';
const TRIMMED_TEXT = new RegExp(`[${LETTERS}](?:.*[${LETTERS}])?`);
const CLITICS = /(?:n't|'(?:s|d|m|ll|re|ve))+$/;
const IRREGULAR_CONTRACTIONS = new Map([
  ["ain't", 'be'],
  ["can't", 'can'],
  ["shan't", 'shall'],
  ["won't", 'will'],
]);

function removeClitics(form: string): string {
  return IRREGULAR_CONTRACTIONS.get(form) ?? form.replace(CLITICS, '');
}

function listParts(form: string, offset: number): string[] {
  if (!form.includes('-') || form.includes(' ')) {
    return [];
  }
  const parts = form.split('-').map(removeClitics);
  const tappedIndex = form.slice(0, offset).split('-').length - 1;
  return [...new Set([...parts.splice(tappedIndex, 1), ...parts])].filter(
    part => /[a-z]/.test(part),
  );
}

/**
 * Lists the forms to look up for a token, a selection or typed words, where
 * `offset` is the tapped position in `text`. Returns null if `text` has no
 * Latin letter or digit, or is longer than a lemma can be.
 */
export function listLookupForms(text: string, offset = 0): LookupForms | null {
  const match = TRIMMED_TEXT.exec(createLemmaKey(text));
  if (!match || match[0].length > MAX_LEMMA_LENGTH) {
    return null;
  }
  const form = match[0];
  const formOffset = createLemmaKey(text.slice(0, offset)).length - match.index;
  return {
    form,
    wholeForms: [...new Set([form, removeClitics(form)])].filter(Boolean),
    partForms: listParts(form, Math.max(formOffset, 0)),
  };
}
