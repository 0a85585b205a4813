import type {TimedText} from '@phrasetrail/speech';

import type {JobControls} from '../jobs/types';
import {measureAudioDuration} from './decodeAudio';
import {recognizeFile} from './recognizeFile';

/** Transcribes a whole audio or video file. `modelDirectory` comes from `prepareSpeechModel`. */
export async function transcribeFile(
  path: string,
  {modelDirectory}: {modelDirectory: string},
  {signal, reportProgress}: JobControls,
): Promise<{sentences: TimedText[]; durationMs: number}> {
  const durationMs = await measureAudioDuration(path, Infinity, signal);
  const sentences = await recognizeFile({path, durationMs}, modelDirectory, {
    signal,
    onCheckpoint: ({checkpoint}) =>
      reportProgress(checkpoint.positionMs / durationMs),
  });
  return {sentences, durationMs};
}
