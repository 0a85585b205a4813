const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200d\u2060\ufeff]/g;
const APOSTROPHES = /[\u2018\u2019\u02bc]/g;
const HYPHENS = /[\u2010\u2011]/g;
/** Most text matches, and skips `normalize`, which is slow on Hermes. */
const ASCII_WORD = /^[!-~]+$/;

/**
 * Returns the form by which Phrases are deduplicated and words are looked up:
 * lowercase, single-spaced, with ASCII apostrophes and hyphens, and without
 * ligatures or invisible characters.
 */
export function createLemmaKey(text: string): string {
  if (ASCII_WORD.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(APOSTROPHES, "'")
    .replace(HYPHENS, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
