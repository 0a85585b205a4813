import {once} from 'node:events';
import {readFile} from 'node:fs/promises';

import type {TimedText} from '@phrasetrail/speech';

import {isHttpUrl} from '../../src/startFfmpeg';
import type {Transcriber} from '../../src/transcription/transcriber';

const SENTENCE_DURATION_MS = 10_000;

async function readInput(path: string): Promise<Buffer> {
  return isHttpUrl(path)
    ? Buffer.from(await (await fetch(path)).arrayBuffer())
    : readFile(path);
}

/** Recognizes "Ferry N set off at dawn." in the Nth 10 s of any file. */
export function createFakeTranscriber() {
  let pause: {positionMs: number; onPause(resume: () => void): void} | null =
    null;

  function waitIfPaused(positionMs: number, signal: AbortSignal) {
    return new Promise<unknown>(resolve => {
      if (signal.aborted || pause?.positionMs !== positionMs) {
        return resolve(null);
      }
      pause.onPause(() => resolve(null));
      pause = null;
      void once(signal, 'abort').then(resolve);
    });
  }

  const transcribeFile: Transcriber['transcribeFile'] = async (
    {path, durationMs, checkpoint},
    {signal, onStart, onCheckpoint},
  ) => {
    onStart();
    const sentences: TimedText[] = [];
    let positionMs = checkpoint?.positionMs ?? 0;
    transcriber.runs.push({startMs: positionMs, bytes: await readInput(path)});
    while (positionMs + SENTENCE_DURATION_MS <= durationMs) {
      await waitIfPaused(positionMs, signal);
      signal.throwIfAborted();
      if (positionMs === transcriber.failurePositionMs) {
        throw new Error(`Simulated failure at ${positionMs} ms`);
      }
      sentences.push({
        text: `Ferry ${positionMs / SENTENCE_DURATION_MS} set off at dawn.`,
        startMs: positionMs,
        endMs: positionMs + SENTENCE_DURATION_MS,
      });
      positionMs += SENTENCE_DURATION_MS;
      onCheckpoint({
        checkpoint: {positionMs, pendingWords: [], prefixTokenIds: []},
        sentences,
      });
    }
    return sentences;
  };

  const transcriber = {
    maxConcurrentJobs: 2,
    runs: [] as {startMs: number; bytes: Buffer}[],
    failurePositionMs: null as number | null,
    /** Resolves, with a function that resumes it, when a run has reached `positionMs`. */
    pauseAt: (positionMs: number) =>
      new Promise<() => void>(onPause => {
        pause = {positionMs, onPause};
      }),
    transcribeFile,
  };
  return transcriber;
}
