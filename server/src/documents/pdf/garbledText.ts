import type {TextBox} from './textBox';

const MIN_SAMPLE_LENGTH = 20;
const MAX_SYMBOL_RATIO = 0.2;
/** A font without a Unicode mapping yields its glyph numbers, which start at "!". */
const SYMBOLS = /[!-'*<>?@]/g;
const LOWERCASE_OR_NON_ASCII = /[a-z\P{ASCII}]/gu;

function isGarbled(text: string): boolean {
  const countMatches = (pattern: RegExp) =>
    text.length - text.replace(pattern, '').length;
  const symbolCount = countMatches(SYMBOLS);
  return (
    text.length >= MIN_SAMPLE_LENGTH &&
    symbolCount > MAX_SYMBOL_RATIO * text.length &&
    symbolCount > countMatches(LOWERCASE_OR_NON_ASCII)
  );
}

/** Removes the fragments of a page whose font does not decode to readable text. */
export function removeGarbledText(fragments: TextBox[]): TextBox[] {
  const textsByFont = new Map<string, string>();
  for (const {fontName, text} of fragments) {
    textsByFont.set(fontName, (textsByFont.get(fontName) ?? '') + text);
  }
  const garbledFonts = new Map(
    [...textsByFont].filter(([, text]) => isGarbled(text)),
  );
  return fragments.filter(({fontName}) => !garbledFonts.has(fontName));
}
