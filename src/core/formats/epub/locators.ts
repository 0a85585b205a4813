import type {Span} from '@phrasetrail/corpus';
import {searchBinary} from '@phrasetrail/text';

import type {ParsedSentence} from '../parsedDocument';

/** Returns the range of body text from a Sentence's first character to its last. */
export function getBodySpan({locator}: ParsedSentence): Span {
  return [locator?.ranges[0]?.[0] ?? 0, locator?.ranges.at(-1)?.[1] ?? 0];
}

/** Returns the index of the first Sentence that ends after `offset` in a spine item, or follows that item. */
export function findSentenceIndex(
  sentences: ParsedSentence[],
  spineIndex: number,
  offset: number,
): number {
  function isBefore(sentence: ParsedSentence): boolean {
    const sentenceSpineIndex = sentence.locator?.spineIndex ?? 0;
    return sentenceSpineIndex === spineIndex
      ? getBodySpan(sentence)[1] <= offset
      : sentenceSpineIndex < spineIndex;
  }

  return searchBinary(sentences.length, index => {
    const sentence = sentences[index];
    return !sentence || !isBefore(sentence);
  });
}
