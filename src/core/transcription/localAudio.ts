import {SAMPLE_RATE} from '@phrasetrail/speech';

import type {AudioChunk, AudioDecoder} from '@core/platform';

import {attributeFailure, TranscriptionError} from './localError';

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
/** Containers round their timestamps, so a smaller deviation is not a gap. */
const MAX_DEVIATION_MS = 20;

/**
 * Opens a file's audio as contiguous samples from `startMs`. Gaps become silence
 * and earlier samples are dropped, so that the sample count follows the player's clock.
 */
export async function openContiguousAudio(
  audioDecoder: AudioDecoder,
  path: string,
  startMs: number,
) {
  const stream = await attributeFailure(
    'unreadableAudio',
    audioDecoder.open(path, startMs),
  );
  if (!stream) {
    throw new TranscriptionError('noAudio', `${path} has no audio track`);
  }
  const readChunk = () => attributeFailure('unreadableAudio', stream.read());
  let sampleCount = 0;
  let chunk: AudioChunk | null = null;
  const getPositionMs = () => startMs + sampleCount / SAMPLES_PER_MS;

  return {
    /** Resolves with null at the end. */
    async readSamples(): Promise<Float32Array | null> {
      chunk ??= await readChunk();
      if (!chunk) {
        return null;
      }
      const gapMs = chunk.startMs - getPositionMs();
      const gapLength =
        Math.abs(gapMs) > MAX_DEVIATION_MS
          ? Math.round(gapMs * SAMPLES_PER_MS)
          : 0;
      let samples: Float32Array;
      if (gapLength > 0) {
        samples = new Float32Array(Math.min(gapLength, SAMPLE_RATE));
      } else {
        samples = chunk.samples.subarray(-gapLength);
        chunk = null;
      }
      sampleCount += samples.length;
      return samples;
    },
    getProgress: () =>
      Math.min(getPositionMs() / (stream.durationMs || Infinity), 1),
    close: () => stream.close(),
  };
}

export type ContiguousAudio = Awaited<ReturnType<typeof openContiguousAudio>>;
