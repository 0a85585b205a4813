import {fork} from 'node:child_process';

import type {Checkpoint, TimedText} from '@phrasetrail/speech';

import {getEntryPointPath, getExecArgv} from '../jobs/entryPoints';
import {startWatchdog} from '../jobs/workerLimits';
import type {
  RecognitionControls,
  RecognitionInput,
} from '../speech/recognizeFile';
import {MINUTE_MS} from '../time';

const PROGRESS_TIMEOUT_MS = 5 * MINUTE_MS;

export interface TranscriptionControls extends RecognitionControls {
  /** Called when recognition starts or resumes, which may follow a wait for a worker. */
  onStart(): void;
}

export interface Transcriber {
  maxConcurrentJobs: number;
  /** Resolves with the sentences that follow `input.checkpoint`. */
  transcribeFile(
    input: RecognitionInput,
    controls: TranscriptionControls,
  ): Promise<TimedText[]>;
  close?(): Promise<void>;
}

export interface SpeechTask {
  input: RecognitionInput;
  speechModelDirectory: string | undefined;
}

export interface SpeechMessage {
  sentences: TimedText[];
  /** Absent in the last message. */
  checkpoint?: Checkpoint;
}

/**
 * Runs each file in a process of its own. A worker thread does not suffice,
 * because onnxruntime-node cannot be loaded again once its threads have exited.
 */
export function createTranscriber(speechModelDirectory?: string): Transcriber {
  return {
    maxConcurrentJobs: 2,
    transcribeFile(input, {signal, onStart, onCheckpoint}) {
      onStart();
      const path = getEntryPointPath('speechProcess');
      const watchdog = startWatchdog('transcribeFile', {
        progressTimeoutMs: PROGRESS_TIMEOUT_MS,
      });
      const child = fork(path, {
        execArgv: getExecArgv(path),
        env: {PATH: process.env.PATH},
        // The process logs its own failure to stdout. Its libraries write to stderr.
        stdio: ['ignore', 'inherit', 'ignore', 'ipc'],
        signal: AbortSignal.any([signal, watchdog.signal]),
        killSignal: 'SIGKILL',
      });
      return new Promise<TimedText[]>((resolve, reject) => {
        child.on('error', reject);
        child.on('close', (code, signalName) =>
          reject(new Error(`speechProcess ended with ${code ?? signalName}`)),
        );
        child.on('message', ({sentences, checkpoint}: SpeechMessage) => {
          if (!checkpoint) {
            return resolve(sentences);
          }
          watchdog.resetTimeout();
          try {
            onCheckpoint({sentences, checkpoint});
          } catch (error) {
            reject(error);
          }
        });
        child.send({input, speechModelDirectory} satisfies SpeechTask);
      }).finally(() => {
        watchdog.stop();
        child.removeAllListeners('message').kill('SIGKILL');
      });
    },
  };
}
