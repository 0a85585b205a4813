/** Control characters other than a line feed, lone surrogates and U+FFFD. */
const INVALID_CHARACTER = /(?!\n)[\p{Cc}\p{Cs}\uFFFD]/u;
const SCRIPTS = {zh: /\p{Script=Han}/u, en: /\p{Script=Latin}/u};

/**
 * Returns the trimmed `text`, or null unless it is well-formed text in `language`.
 * Constrained decoding truncates a string at the schema's `maxLength`, so that length is invalid.
 */
export function parseGeneratedText(
  text: string,
  language: keyof typeof SCRIPTS,
  maxLength: number,
): string | null {
  const isValid =
    text.length < maxLength &&
    SCRIPTS[language].test(text) &&
    !INVALID_CHARACTER.test(text);
  return isValid ? text.trim() : null;
}
