import {createSections} from './sections';
import {splitIntoSegments} from './segments';
import {attachTranslations} from './translations';
import type {
  Block,
  DocumentContent,
  DocumentOptions,
  DocumentSentence,
} from './types';

function findPage({page, pageBreaks}: Block, offset: number): number | null {
  const earlierBreaks = pageBreaks?.filter(
    pageBreak => pageBreak.offset <= offset,
  );
  return earlierBreaks?.pop()?.page ?? page ?? null;
}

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
      const offset = segment.offsets[index] ?? 0;
      sentences.push({
        paragraphIndex,
        isHeading: segment.block.kind !== 'paragraph',
        text,
        translation: segment.translations?.[index] ?? null,
        startMs: null,
        endMs: null,
        audioPath: null,
        page: findPage(segment.block, offset),
        locator:
          segment.block.getLocator?.([offset, offset + text.length]) ?? null,
      });
    }
    await options.yieldIfDue();
  }
  const sections = createSections(segments, sentences, options);
  return {sections, sentences, wordCount};
}
