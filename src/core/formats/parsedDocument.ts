import {
  MAX_SECTIONS_PER_SOURCE,
  MAX_SENTENCE_LENGTH,
  MAX_SENTENCES_PER_SOURCE,
  MAX_TITLE_LENGTH,
  type Section,
  type SentenceRecord,
} from '@phrasetrail/corpus';
import {
  type Block,
  buildDocument,
  type DocumentContent,
  type DocumentOptions,
  truncateText,
} from '@phrasetrail/text';

import {ImportError} from './importError';
import {createSentenceLimitError} from './limits';

export type ParsedSentence = Omit<
  SentenceRecord,
  'id' | 'sourceId' | 'sentenceIndex'
>;

export interface ParsedDocument {
  title: string;
  /** Never empty. The first starts at sentence 0. */
  sections: Section[];
  sentences: ParsedSentence[];
  wordCount: number;
}

/** English has about 6. A Chinese book with a few Latin words has far more. */
const MAX_CHARACTERS_PER_WORD = 200;

/** Applies a Source's limits to what `buildContent` makes of `parts`. */
export async function buildWithinLimits(
  title: string,
  parts: {text: string}[],
  yieldIfDue: () => Promise<void>,
  buildContent: (options: DocumentOptions) => Promise<DocumentContent | null>,
): Promise<ParsedDocument> {
  const characterCount = parts.reduce((sum, {text}) => sum + text.length, 0);
  if (characterCount === 0) {
    throw new ImportError('empty', 'The input has no text.');
  }
  const content = await buildContent({
    maxSentenceCount: MAX_SENTENCES_PER_SOURCE,
    maxSentenceLength: MAX_SENTENCE_LENGTH,
    maxSectionCount: MAX_SECTIONS_PER_SOURCE,
    maxTitleLength: MAX_TITLE_LENGTH,
    yieldIfDue,
  });
  if (!content) {
    throw createSentenceLimitError();
  }
  if (characterCount > content.wordCount * MAX_CHARACTERS_PER_WORD) {
    throw new ImportError(
      'noEnglish',
      `The text has ${content.wordCount} English words in ${characterCount} characters.`,
    );
  }
  return {title: truncateText(title, MAX_TITLE_LENGTH), ...content};
}

export function createParsedDocument(
  title: string,
  blocks: Block[],
  yieldIfDue: () => Promise<void>,
): Promise<ParsedDocument> {
  return buildWithinLimits(title, blocks, yieldIfDue, options =>
    buildDocument(blocks, options),
  );
}
