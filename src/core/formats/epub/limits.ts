import {MAX_SECTIONS_PER_SOURCE} from '@phrasetrail/corpus';

import {ImportError} from '../importError';

export const MAX_ENTRY_COUNT = 20_000;
export const MAX_UNPACKED_BYTES = 3 * 1024 ** 3;
/** Applies to the sum of the documents, style sheets and overlays that are parsed. */
export const MAX_TOTAL_MARKUP_BYTES = 100 * 1024 ** 2;
/** The remaining Sections are enough for the continuations of long chapters. */
export const MAX_CHAPTER_COUNT = MAX_SECTIONS_PER_SOURCE - 1000;
/** The pairs of a narration clip and a Sentence that is spoken in it. */
export const MAX_CLIP_OVERLAP_COUNT = 2_000_000;

export function assertBookLimit(
  subject: string,
  value: number,
  limit: number,
): void {
  if (value > limit) {
    throw new ImportError(
      'archiveTooLarge',
      `${subject}, ${value}, exceeds the limit of ${limit}.`,
    );
  }
}
