import {MAX_SENTENCES_PER_SOURCE} from '@phrasetrail/corpus';

import {ImportError} from './importError';

/** Applies to a file's bytes, and to the UTF-16 code units of pasted text. */
export const MAX_TEXT_BYTES = 10 * 1024 * 1024;

export function assertTextSize(size: number): void {
  if (size > MAX_TEXT_BYTES) {
    throw new ImportError(
      'tooLarge',
      `The input size ${size} exceeds the limit of ${MAX_TEXT_BYTES} bytes.`,
    );
  }
}

export function createSentenceLimitError(): ImportError {
  return new ImportError(
    'tooManySentences',
    `The text has more than ${MAX_SENTENCES_PER_SOURCE} sentences.`,
  );
}
