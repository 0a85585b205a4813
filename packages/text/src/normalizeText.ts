/** Control characters, soft hyphens, zero-width spaces and direction marks. */
const INVISIBLE_CHARACTERS =
  /[^\s -~\u00A0-\uFFFF]|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
/** Latin ligatures, and full-width letters, digits and apostrophes. */
const COMPATIBILITY_FORMS = /[\uFB00-\uFB06０-９Ａ-Ｚａ-ｚ＇]+/g;
const WHITESPACE = /\s+/g;
/** Most English text has no match, and skips the slower replacements. */
const IRREGULAR_TEXT = /[^ -~‘’“”–—…]| {2}/;

/** Returns `text` as it is stored: on one line, in NFC, with visible characters only. */
export function normalizeText(text: string): string {
  if (!IRREGULAR_TEXT.test(text)) {
    return text.trim();
  }
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(COMPATIBILITY_FORMS, forms => forms.normalize('NFKC'))
    .replace(WHITESPACE, ' ')
    .normalize('NFC')
    .trim();
}
