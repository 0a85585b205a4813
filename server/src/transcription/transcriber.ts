import type {TimedText} from '@phrasetrail/speech';
import type {Logger} from 'pino';

import type {Config} from '../config';
import {createWorkerPool, getEntryPointPath} from '../jobs/workerPool';
import type {
  RecognitionControls,
  RecognitionInput,
} from '../speech/recognizeFile';
import type {SpeechFunctions} from '../speechWorker';
import {MINUTE_MS} from '../time';

export const TRANSCRIPTION_THREAD_COUNT = 2;

export interface Transcriber {
  /** Resolves with the sentences that follow `input.checkpoint`. */
  transcribeFile(
    input: RecognitionInput,
    controls: RecognitionControls,
  ): Promise<TimedText[]>;
  close(): Promise<void>;
}

/** Runs the speech model in workers that are spawned on demand. */
export function createTranscriber(
  {speechModelDirectory}: Pick<Config, 'speechModelDirectory'>,
  logger: Logger,
): Transcriber {
  const pool = createWorkerPool<SpeechFunctions>({
    logger,
    entryPointPath: getEntryPointPath('speechWorker'),
    workerData: null,
    threadCount: TRANSCRIPTION_THREAD_COUNT,
    idleTimeoutMs: 5 * MINUTE_MS,
    progressTimeoutMs: 5 * MINUTE_MS,
  });
  return {
    transcribeFile: (input, {signal, onCheckpoint}) =>
      pool.run(
        'recognizeFile',
        {...input, speechModelDirectory},
        signal,
        onCheckpoint,
      ),
    close: pool.close,
  };
}
