import {
  createRecognizer,
  SAMPLE_RATE,
  type TimedText,
} from '@phrasetrail/speech';
import {joinCues} from '@phrasetrail/text';

import type {JobControls} from '../jobs/types';
import {decodeAudio, measureAudioDuration} from './decodeAudio';
import {openModel} from './openModel';

export interface Transcription {
  sentences: TimedText[];
  /** The length of the decoded audio. */
  durationMs: number;
}

/** Transcribes a local audio or video file. `modelDirectory` comes from `prepareSpeechModel`. */
export async function transcribeFile(
  path: string,
  {modelDirectory}: {modelDirectory: string},
  {signal, reportProgress}: JobControls,
): Promise<Transcription> {
  const durationMs = await measureAudioDuration(path, Infinity, signal);
  const model = await openModel(modelDirectory);
  try {
    const recognizer = createRecognizer({model, joinCues});
    const sentences: TimedText[] = [];
    let positionMs = 0;
    for await (const samples of decodeAudio(path, signal)) {
      sentences.push(...(await recognizer.push(samples)).sentences);
      positionMs += (samples.length * 1000) / SAMPLE_RATE;
      reportProgress(positionMs / durationMs);
    }
    sentences.push(...(await recognizer.finish()));
    return {sentences, durationMs};
  } finally {
    await model.release();
  }
}
