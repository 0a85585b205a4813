import {createLemmaKey} from '../lemmaKey';
import {MAX_LEMMA_LENGTH} from '../limits';
import type {Span} from '../records';

export interface LookupForm {
  /** A result of `createLemmaKey`. */
  form: string;
  /** The range in the text that the form comes from. */
  span: Span;
}

export interface LookupForms {
  /** The text without the punctuation around it, and then without a possessive or contraction. */
  wholeForms: LookupForm[];
  /** The parts of a hyphenated word, the tapped one first. */
  partForms: LookupForm[];
}

const LETTERS =
  'A-Za-z0-9\\u00c0-\\u024f\\ufb00-\\ufb06\\uff21-\\uff3a\\uff41-\\uff5a';
const TRIMMED_TEXT = new RegExp(
  `[${LETTERS}](?:[^]*[${LETTERS}])?[\\u0300-\\u036f]*`,
);
const HYPHENATED_PART = /[^-\u2010\u2011]+/g;
const MAX_PART_COUNT = 6;
const CLITICS = /(?:n't|'(?:s|d|m|ll|re|ve))+$/;
const IRREGULAR_CONTRACTIONS = new Map([
  ["ain't", 'be'],
  ["can't", 'can'],
  ["shan't", 'shall'],
  ["won't", 'will'],
]);

function removeClitics(form: string): string {
  return (
    IRREGULAR_CONTRACTIONS.get(form) ?? (form.replace(CLITICS, '') || form)
  );
}

function listParts(
  word: string,
  wordStart: number,
  offset: number,
): LookupForm[] {
  const isTapped = ({span: [start, end]}: LookupForm) =>
    start <= offset && offset <= end;
  return [...word.matchAll(HYPHENATED_PART)]
    .map(({0: part, index}): LookupForm => ({
      form: removeClitics(createLemmaKey(part)),
      span: [wordStart + index, wordStart + index + part.length],
    }))
    .filter(({form}) => /[a-z]/.test(form))
    .sort(
      (left, right) =>
        Number(isTapped(right)) - Number(isTapped(left)) ||
        left.span[0] - right.span[0],
    )
    .slice(0, MAX_PART_COUNT);
}

/**
 * Lists the forms to look up for a token, a selection or typed words, where
 * `offset` is the tapped position in `text`. There are none if `text` has no
 * Latin letter or digit, or is longer than a lemma can be.
 */
export function listLookupForms(text: string, offset = 0): LookupForms {
  const match = TRIMMED_TEXT.exec(text);
  const key = createLemmaKey(match?.[0] ?? '');
  if (!match || key.length > MAX_LEMMA_LENGTH) {
    return {wholeForms: [], partForms: []};
  }
  const span: Span = [match.index, match.index + match[0].length];
  const isHyphenated = key.includes('-') && !key.includes(' ');
  return {
    wholeForms: [...new Set([key, removeClitics(key)])].map(form => ({
      form,
      span,
    })),
    partForms: isHyphenated ? listParts(match[0], match.index, offset) : [],
  };
}
