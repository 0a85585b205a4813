import {hasHyphenatedEnd, tokenize} from '@phrasetrail/text';

import {type Line, LINES_PER_BATCH} from './lines';

const MIN_COMPOUND_COUNT = 3;

/**
 * Returns the word test for `joinLines`, from the text's own words. If the
 * text's lines break in compounds rather than between syllables, every
 * hyphenated word passes.
 */
export async function createWordPredicate(
  lines: Line[],
  yieldIfDue: () => Promise<void>,
): Promise<(word: string) => boolean> {
  const words = new Set<string>();
  const splitWords: [left: string, right: string][] = [];
  let leftPart: string | undefined;
  for (const [index, {text}] of lines.entries()) {
    const lineWords = tokenize(text.toLowerCase()).map(token => token.text);
    if (leftPart) {
      splitWords.push([leftPart, lineWords.shift() ?? '']);
    }
    leftPart = hasHyphenatedEnd(text) ? lineWords.pop() : undefined;
    lineWords.forEach(word => words.add(word));
    if (index % LINES_PER_BATCH === 0) {
      await yieldIfDue();
    }
  }

  function countKnownWords(separator: string): number {
    return splitWords.filter(parts => words.has(parts.join(separator))).length;
  }
  const breaksInCompounds =
    countKnownWords('-') >= Math.max(MIN_COMPOUND_COUNT, countKnownWords(''));
  return word => words.has(word) || (breaksInCompounds && word.includes('-'));
}
