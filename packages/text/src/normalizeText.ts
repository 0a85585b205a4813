/** Control characters, soft hyphens, zero-width spaces and direction marks. */
const INVISIBLE_CHARACTERS =
  /[^\s -~\u00A0-\uFFFF]|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
/**
 * Decomposed accents, ligatures and full-width forms. Only these are passed to
 * `normalize`, which is slow on Hermes and would alter Chinese punctuation.
 */
const VARIANT_FORMS =
  /[A-Za-z][\u0300-\u036F]{1,3}|[\uFB00-\uFB06０-９Ａ-Ｚａ-ｚ＇]+/g;
const WHITESPACE = /\s+/g;
/** Most English text has no match, and skips the slower replacements. */
const IRREGULAR_TEXT = /[^ -~‘’“”–—…]| {2}/;

/** Returns `text` as it is stored: on one line, with ordinary, visible characters. */
export function normalizeText(text: string): string {
  if (!IRREGULAR_TEXT.test(text)) {
    return text.trim();
  }
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(VARIANT_FORMS, forms => forms.normalize('NFKC'))
    .replace(WHITESPACE, ' ')
    .trim();
}
