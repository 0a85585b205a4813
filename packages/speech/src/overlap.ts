import {countFrames} from './voiceDetector';
import type {SegmentWord} from './words';

/** A word that ends this near to a cut may be incomplete. */
const CUT_MARGIN_MS = 500;
/** The recognized speech that the next segment repeats as its context. */
const OVERLAP_MS = 1000;
const MIN_ADVANCE_MS = 2000;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

export interface Continuation {
  /** The next segment starts after this many frames. */
  frameCount: number;
  /** The tokens with which the next segment starts. */
  prefixTokenIds: number[];
}

/** Omits the final punctuation, which the model decides again once it hears what follows. */
function createPrefix(words: SegmentWord[], vocabulary: string[]): number[] {
  const tokenIds = words.flatMap(word => word.tokenIds);
  const lastIndex = tokenIds
    .map(tokenId => WORD_CHARACTER.test(vocabulary[tokenId] ?? ''))
    .lastIndexOf(true);
  return tokenIds.slice(0, lastIndex + 1);
}

/**
 * Leaves all but the first `wordCount` words of a cut segment to the next one,
 * so that the model hears each word and each pause from both sides.
 */
export function planOverlap(
  words: SegmentWord[],
  segmentLength: number,
  vocabulary: string[],
): Continuation & {wordCount: number} {
  const overlapLength = countFrames(OVERLAP_MS);
  const minAdvance = countFrames(MIN_ADVANCE_MS);
  const completeWords = words.filter(
    ({end}) => end <= segmentLength - countFrames(CUT_MARGIN_MS),
  );
  const end = completeWords.at(-1)?.end ?? segmentLength - overlapLength;
  const wordCount = Math.max(
    0,
    completeWords.filter(({start}) => start <= end - overlapLength).length - 1,
  );
  const start = completeWords[wordCount]?.start ?? 0;
  if (start < minAdvance) {
    // The decoder stopped early, and the rest of the audio gets a new attempt.
    return {
      wordCount: completeWords.length,
      frameCount: Math.max(end, minAdvance),
      prefixTokenIds: [],
    };
  }
  return {
    wordCount,
    frameCount: start,
    prefixTokenIds: createPrefix(completeWords.slice(wordCount), vocabulary),
  };
}
