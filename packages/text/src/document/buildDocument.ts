import {createSections} from './sections';
import {splitIntoSegments} from './segments';
import {attachTranslations} from './translations';
import type {
  Block,
  DocumentContent,
  DocumentOptions,
  DocumentSentence,
} from './types';

/**
 * Turns the blocks of any format into sentences and sections. Returns null if
 * there are more than `options.maxSentenceCount` sentences.
 */
export async function buildDocument(
  blocks: Block[],
  options: DocumentOptions,
): Promise<DocumentContent | null> {
  const untranslatedSegments = await splitIntoSegments(blocks, options);
  if (!untranslatedSegments) {
    return null;
  }
  const segments = await attachTranslations(untranslatedSegments, options);

  const sentences: DocumentSentence[] = [];
  let wordCount = 0;
  let paragraphIndex = -1;
  let previousBlock: Block | undefined;
  for (const segment of segments) {
    if (segment.block !== previousBlock) {
      paragraphIndex++;
      previousBlock = segment.block;
    }
    wordCount += segment.wordCount;
    for (const [index, text] of segment.sentences.entries()) {
      sentences.push({
        paragraphIndex,
        isHeading: segment.block.kind !== 'paragraph',
        text,
        translation: segment.translations?.[index] ?? null,
        startMs: null,
        endMs: null,
        page: null,
      });
    }
    await options.yieldIfDue();
  }
  const sections = createSections(segments, sentences, options);
  return {sections, sentences, wordCount};
}
