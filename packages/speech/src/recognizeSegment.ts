import {decodeTokens} from './decodeTokens';
import type {SpeechModel} from './model';
import type {Segment} from './segmenter';
import type {TimedText} from './sentences';
import {countFrames, type Frame, FRAME_LENGTH, FRAME_MS} from './voiceDetector';
import {locateWords, type SegmentWord} from './words';

/** Music passes the voice detector at times, but not with this much certain speech. */
const MIN_SPEECH_MS = 160;
const CERTAIN_SPEECH_PROBABILITY = 0.85;
/** Below this mean per token, the audio is singing, noise or another language. */
const MIN_LOG_PROBABILITY = -1.2;
const MIN_RETRY_MS = 3000;
/** A word that ends this near to a cut may be incomplete. */
const CUT_MARGIN_MS = 500;
/** The recognized speech that the next segment repeats as its context. */
const OVERLAP_MS = 1000;
const MIN_ADVANCE_MS = 2000;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

interface SegmentResult {
  words: TimedText[];
  /** The next segment starts after this many frames. */
  frameCount: number;
  /** The tokens with which the next segment starts. */
  prefixTokenIds: number[];
}

function joinSamples(frames: Frame[]): Float32Array {
  const samples = new Float32Array(frames.length * FRAME_LENGTH);
  frames.forEach((frame, index) =>
    samples.set(frame.samples, index * FRAME_LENGTH),
  );
  return samples;
}

/** Returns the index of the quietest frame in the middle third. */
function findSplitIndex(frames: Frame[]): number {
  const offset = Math.floor(frames.length / 3);
  const energies = frames
    .slice(offset, 2 * offset)
    .map(({samples}) => samples.reduce((sum, value) => sum + value * value, 0));
  return offset + energies.indexOf(Math.min(...energies));
}

/** Audio on which the decoder fails is retried in halves, and finally yields no words. */
async function recognizeWords(
  model: SpeechModel,
  frames: Frame[],
  prefixTokenIds: number[],
): Promise<SegmentWord[]> {
  const speechLength = frames.filter(
    ({speechProbability}) => speechProbability >= CERTAIN_SPEECH_PROBABILITY,
  ).length;
  if (speechLength < countFrames(MIN_SPEECH_MS)) {
    return [];
  }
  const decoding = await decodeTokens(
    model,
    joinSamples(frames),
    prefixTokenIds,
  );
  if (decoding && decoding.tokenIds.length > 0) {
    return decoding.meanLogProbability < MIN_LOG_PROBABILITY
      ? []
      : locateWords(decoding, frames, model.config.vocabulary);
  }
  if (frames.length < countFrames(MIN_RETRY_MS)) {
    return [];
  }
  const offset = findSplitIndex(frames);
  const firstHalf = await recognizeWords(model, frames.slice(0, offset), []);
  const secondHalf = await recognizeWords(model, frames.slice(offset), []);
  return [
    ...firstHalf,
    ...secondHalf.map(word => ({
      ...word,
      start: word.start + offset,
      end: word.end + offset,
    })),
  ];
}

function convertToMediaTime(words: SegmentWord[], frames: Frame[]) {
  return words.map(({text, start, end}) => ({
    text,
    startMs: frames[start]?.startMs ?? 0,
    endMs: (frames[end - 1]?.startMs ?? 0) + FRAME_MS,
  }));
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
 * Recognizes `segment`. Unless it is final, its last words are left to the next
 * segment, so that the model hears each word and each pause from both sides.
 */
export async function recognizeSegment(
  model: SpeechModel,
  {frames, isFinal}: Segment,
  prefixTokenIds: number[],
): Promise<SegmentResult> {
  const words = await recognizeWords(model, frames, prefixTokenIds);
  const completeWords = words.filter(
    ({end}) => end <= frames.length - countFrames(CUT_MARGIN_MS),
  );
  const maxStart = (completeWords.at(-1)?.end ?? 0) - countFrames(OVERLAP_MS);
  const overlapIndex =
    completeWords.filter(({start}) => start <= maxStart).length - 1;
  const overlapStart = completeWords[overlapIndex]?.start ?? 0;

  if (isFinal || overlapStart < countFrames(MIN_ADVANCE_MS)) {
    return {
      words: convertToMediaTime(words, frames),
      frameCount: frames.length,
      prefixTokenIds: [],
    };
  }
  return {
    words: convertToMediaTime(words.slice(0, overlapIndex), frames),
    frameCount: overlapStart,
    prefixTokenIds: createPrefix(
      completeWords.slice(overlapIndex),
      model.config.vocabulary,
    ),
  };
}
