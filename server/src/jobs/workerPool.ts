import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {MessageChannel} from 'node:worker_threads';

import type {Logger} from 'pino';
import {Piscina} from 'piscina';

import {SERVER_DIRECTORY} from '../paths';
import type {JobFunctions, RunInWorker} from './types';
import type {WorkerTask} from './workerTask';

const TYPESCRIPT_EXEC_ARGV = [
  '--import=tsx',
  `--import=${pathToFileURL(join(SERVER_DIRECTORY, 'scripts/registerTsxHooks.js'))}`,
];

export interface WorkerPoolOptions {
  logger: Logger;
  entryPointPath: string;
  workerData: unknown;
  threadCount: number;
  /** The longest interval without a progress report, time in the pool's queue included. */
  progressTimeoutMs: number;
}

export interface WorkerPool<Functions extends JobFunctions> {
  /** Spawns the workers, so that they are initialized before the first task. */
  start(): void;
  run: RunInWorker<Functions>;
  close(): Promise<void>;
}

export function createWorkerPool<Functions extends JobFunctions>({
  logger,
  entryPointPath,
  workerData,
  threadCount,
  progressTimeoutMs,
}: WorkerPoolOptions): WorkerPool<Functions> {
  let piscina: Piscina | null = null;

  function handleError(error: Error): void {
    logger.error({err: error}, 'Worker failed');
    // Piscina neither replaces workers that failed to initialize nor rejects its queue.
    if (piscina?.threads.length === 0) {
      void piscina.destroy();
      piscina = null;
    }
  }

  function ensureStarted(): Piscina {
    if (piscina === null) {
      piscina = new Piscina({
        filename: entryPointPath,
        execArgv: entryPointPath.endsWith('.ts') ? TYPESCRIPT_EXEC_ARGV : [],
        workerData,
        minThreads: threadCount,
        maxThreads: threadCount,
      });
      piscina.on('error', handleError);
    }
    return piscina;
  }

  return {
    start: ensureStarted,

    async run(functionName, input, signal) {
      signal.throwIfAborted();
      const {port1: localPort, port2: port} = new MessageChannel();
      const closePort = () => localPort.close();
      const termination = new AbortController();
      const timeout = setTimeout(
        () =>
          termination.abort(
            `${functionName} reported no progress for ${progressTimeoutMs} ms`,
          ),
        progressTimeoutMs,
      );
      localPort.on('message', (progress: number) => {
        logger.trace({functionName, progress}, 'Job progress');
        timeout.refresh();
      });
      signal.addEventListener('abort', closePort);
      try {
        const task: WorkerTask = {functionName, input, port};
        return await ensureStarted().run(task, {
          transferList: [port],
          signal: termination.signal,
        });
      } finally {
        signal.removeEventListener('abort', closePort);
        clearTimeout(timeout);
        closePort();
      }
    },

    async close() {
      await piscina?.destroy();
    },
  };
}
