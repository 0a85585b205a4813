import {decodeTokens} from './decodeTokens';
import type {SpeechModel} from './model';
import {type Continuation, planOverlap} from './overlap';
import type {Segment} from './segmenter';
import type {TimedText} from './sentences';
import {countFrames, type Frame, FRAME_LENGTH, FRAME_MS} from './voiceDetector';
import {locateWords, type SegmentWord} from './words';

/** Music passes the voice detector at times, but not with this much certain speech. */
const MIN_SPEECH_MS = 160;
const CERTAIN_SPEECH_PROBABILITY = 0.85;
/** Below this mean per token, the decoder is guessing. */
const MIN_LOG_PROBABILITY = -0.7;
const MIN_RETRY_MS = 3000;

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

function containsSpeech(frames: Frame[]): boolean {
  const certainFrames = frames.filter(
    ({speechProbability}) => speechProbability >= CERTAIN_SPEECH_PROBABILITY,
  );
  return certainFrames.length >= countFrames(MIN_SPEECH_MS);
}

/** Audio on which the decoder fails is retried in halves, and finally yields no words. */
async function recognizeWords(
  model: SpeechModel,
  frames: Frame[],
  prefixTokenIds: number[],
): Promise<SegmentWord[]> {
  const hasPrefix = prefixTokenIds.length > 0;
  if (!hasPrefix && !containsSpeech(frames)) {
    return [];
  }
  const decoding = await decodeTokens(
    model,
    joinSamples(frames),
    prefixTokenIds,
  );
  if (decoding && decoding.tokenIds.length > 0) {
    const isReliable = decoding.meanLogProbability >= MIN_LOG_PROBABILITY;
    const tokenIds = isReliable ? decoding.tokenIds : prefixTokenIds;
    return locateWords(
      {...decoding, tokenIds},
      frames,
      model.config.vocabulary,
    );
  }
  if (!hasPrefix && frames.length < countFrames(MIN_RETRY_MS)) {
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

/** Returns the words of a segment that are final, and where the next segment starts. */
export async function recognizeSegment(
  model: SpeechModel,
  {frames, isFinal}: Segment,
  prefixTokenIds: number[],
): Promise<Continuation & {words: TimedText[]}> {
  const words = await recognizeWords(model, frames, prefixTokenIds);
  const {wordCount, ...continuation} = isFinal
    ? {wordCount: words.length, frameCount: frames.length, prefixTokenIds: []}
    : planOverlap(words, frames.length, model.config.vocabulary);
  return {
    words: convertToMediaTime(words.slice(0, wordCount), frames),
    ...continuation,
  };
}
