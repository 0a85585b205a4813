import type {Span} from '@phrasetrail/corpus';
import {normalizeText} from '@phrasetrail/text';

export interface WordReplacement {
  /** One or more whole words. */
  searchText: string;
  /** Empty to delete the words. */
  replacementText: string;
  isCaseSensitive: boolean;
}

export interface WordMatch {
  span: Span;
  replacementText: string;
}

const WORD_CHARACTER = '[A-Za-z\\d\\u00C0-\\u024F]';

function capitalizeText(text: string): string {
  return text.replace(/^[a-z]/, letter => letter.toUpperCase());
}

/** "Al" matches in "Al's" and "Al-approved", but "don" and "t" do not match in "don't". */
function createPattern(searchText: string, isCaseSensitive: boolean): RegExp {
  const literal = searchText
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]');
  const wordCharacter = new RegExp(WORD_CHARACTER);
  const start = wordCharacter.test(searchText.charAt(0))
    ? `(?<!${WORD_CHARACTER}['’]?)`
    : '';
  const end = wordCharacter.test(searchText.slice(-1))
    ? `(?!${WORD_CHARACTER}|['’](?!(?:s|d|ll|re|ve|m)\\b)${WORD_CHARACTER})`
    : '';
  return new RegExp(start + literal + end, isCaseSensitive ? 'g' : 'gi');
}

/** Returns a function that lists the matches in a text that `replacement` changes. */
export function createWordMatcher(
  replacement: WordReplacement,
): (text: string) => WordMatch[] {
  const searchText = normalizeText(replacement.searchText);
  const typedText = normalizeText(replacement.replacementText);
  if (searchText === '') {
    return () => [];
  }
  const pattern = createPattern(searchText, replacement.isCaseSensitive);
  // "gonna" to "going to" keeps the capital of "Gonna", unless the change is one of case.
  const keepsCapital =
    /^[a-z]/.test(searchText) &&
    typedText === typedText.toLowerCase() &&
    typedText !== searchText.toLowerCase();
  return text =>
    [...text.matchAll(pattern)].flatMap(({0: words, index}): WordMatch[] => {
      const replacementText =
        keepsCapital && /^[A-Z]/.test(words)
          ? capitalizeText(typedText)
          : typedText;
      return replacementText === words
        ? []
        : [{span: [index, index + words.length], replacementText}];
    });
}

/** Joins the text on both sides of deleted words, without their comma and space. */
function closeGap(left: string, right: string): string {
  if (/^[.!?;:]/.test(right)) {
    return left.replace(/,? ?$/, '') + right;
  }
  if (right.startsWith(',')) {
    return /(?:^|[,.!?] )$/.test(left)
      ? left + right.slice(1)
      : left.trimEnd() + right;
  }
  return left + right;
}

export function applyMatches(text: string, matches: WordMatch[]): string {
  const newText = matches.reduceRight((result, {span, replacementText}) => {
    const [left, right] = [result.slice(0, span[0]), result.slice(span[1])];
    return replacementText === ''
      ? closeGap(left, right)
      : left + replacementText + right;
  }, text);
  const normalizedText = normalizeText(newText);
  const isFirstWordDeleted =
    matches[0]?.span[0] === 0 && matches[0].replacementText === '';
  return isFirstWordDeleted && /^[A-Z]/.test(text)
    ? capitalizeText(normalizedText)
    : normalizedText;
}
