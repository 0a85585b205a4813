import {
  type Checkpoint,
  createRecognizer,
  SAMPLE_RATE,
  type TimedText,
} from '@phrasetrail/speech';
import {joinCues} from '@phrasetrail/text';

import {isHttpUrl} from '../startFfmpeg';
import {decodeAudio} from './decodeAudio';
import {openModel} from './openModel';

/** In audio time. */
const CHECKPOINT_INTERVAL_MS = 10_000;
/** Versions of ffmpeg differ in how much encoder padding they remove. */
const DURATION_TOLERANCE_MS = 250;

export interface RecognitionInput {
  /** A local path, or an HTTP URL. */
  path: string;
  /** Audio after this position is ignored. A URL must deliver this much. */
  durationMs: number;
  checkpoint?: Checkpoint;
}

export interface RecognitionControls {
  signal: AbortSignal;
  /** `sentences` are all that this run has recognized before `checkpoint`. */
  onCheckpoint(state: {checkpoint: Checkpoint; sentences: TimedText[]}): void;
}

function getSampleIndex(positionMs: number): number {
  return Math.round((positionMs * SAMPLE_RATE) / 1000);
}

/** Returns the sentences that follow `checkpoint`. `modelDirectory` comes from `prepareSpeechModel`. */
export async function recognizeFile(
  {path, durationMs, checkpoint}: RecognitionInput,
  modelDirectory: string,
  {signal, onCheckpoint}: RecognitionControls,
): Promise<TimedText[]> {
  const model = await openModel(modelDirectory);
  try {
    const recognizer = createRecognizer({model, joinCues, checkpoint});
    const sentences: TimedText[] = [];
    let reportedMs = checkpoint?.positionMs ?? 0;
    const startIndex = getSampleIndex(reportedMs);
    const endIndex = getSampleIndex(durationMs);
    let offset = 0;
    // Decoding starts at 0, because seeking is inexact in files with a variable bit rate.
    for await (const samples of decodeAudio(path, signal)) {
      const result = await recognizer.push(
        samples.subarray(Math.max(startIndex - offset, 0), endIndex - offset),
      );
      sentences.push(...result.sentences);
      if (result.checkpoint.positionMs >= reportedMs + CHECKPOINT_INTERVAL_MS) {
        reportedMs = result.checkpoint.positionMs;
        onCheckpoint({checkpoint: result.checkpoint, sentences});
      }
      offset += samples.length;
      if (offset >= endIndex) {
        break;
      }
    }
    // ffmpeg takes a lost connection for the end of the file, and exits with 0.
    const minSampleCount = getSampleIndex(durationMs - DURATION_TOLERANCE_MS);
    if (isHttpUrl(path) && offset < minSampleCount) {
      throw new Error(`Stream ended at sample ${offset} of ${endIndex}`);
    }
    return [...sentences, ...(await recognizer.finish())];
  } finally {
    await model.release();
  }
}
