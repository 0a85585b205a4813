import {
  MAX_SECTIONS_PER_SOURCE,
  MAX_SENTENCE_LENGTH,
  MAX_SENTENCES_PER_SOURCE,
  MAX_TITLE_LENGTH,
} from '@phrasetrail/corpus';
import {
  type Block,
  buildDocument,
  type DocumentContent,
  normalizeText,
  truncateText,
} from '@phrasetrail/text';

import {DocumentError} from './documentError';

export interface ParsedDocument extends DocumentContent {
  title: string | null;
  author: string | null;
}

/** Returns a title or an author as it is stored, or null if `value` has no text. */
export function normalizeMetadata(value: unknown): string | null {
  const text = typeof value === 'string' ? normalizeText(value) : '';
  return text === '' ? null : truncateText(text, MAX_TITLE_LENGTH);
}

export async function buildContent(blocks: Block[]): Promise<DocumentContent> {
  const content = await buildDocument(blocks, {
    maxSentenceCount: MAX_SENTENCES_PER_SOURCE,
    maxSentenceLength: MAX_SENTENCE_LENGTH,
    maxSectionCount: MAX_SECTIONS_PER_SOURCE,
    maxTitleLength: MAX_TITLE_LENGTH,
    // A worker parses one document at a time, so nothing waits for it to yield.
    yieldIfDue: async () => {},
  });
  if (!content) {
    throw new DocumentError(
      'tooManySentences',
      `The document has more than ${MAX_SENTENCES_PER_SOURCE} sentences`,
    );
  }
  return content;
}
