import {MessageChannel} from 'node:worker_threads';

import type {Logger} from 'pino';
import {Piscina} from 'piscina';

import {getExecArgv} from './entryPoints';
import type {JobFunctions, RunInWorker} from './types';
import {startWatchdog, type WorkerLimits} from './workerLimits';
import type {WorkerTask} from './workerTask';

export interface WorkerPoolOptions extends WorkerLimits {
  logger: Logger;
  entryPointPath: string;
  workerData: unknown;
  threadCount: number;
  /** If set, workers are spawned on demand and exit after this long without a task. */
  idleTimeoutMs?: number;
  /** The number of workers that `idleTimeoutMs` does not apply to. */
  minThreadCount?: number;
  /** Lowers the workers' CPU priority on Linux. */
  niceIncrement?: number;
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
  idleTimeoutMs,
  minThreadCount = 0,
  niceIncrement = 0,
  ...limits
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
        execArgv: getExecArgv(entryPointPath),
        workerData,
        minThreads: idleTimeoutMs ? minThreadCount : threadCount,
        maxThreads: threadCount,
        idleTimeout: idleTimeoutMs ?? 0,
        niceIncrement,
      });
      piscina.on('error', handleError);
    }
    return piscina;
  }

  return {
    start: ensureStarted,

    async run(functionName, input, signal, onProgress) {
      signal?.throwIfAborted();
      const {port1: localPort, port2: port} = new MessageChannel();
      const closePort = () => localPort.close();
      const watchdog = startWatchdog(functionName, limits);
      localPort.on('message', (progress: number) => {
        logger.trace({functionName, progress}, 'Job progress');
        watchdog.resetTimeout();
        try {
          onProgress?.(progress);
        } catch (error) {
          // An exception in an event listener would end the process.
          logger.error({err: error, functionName}, 'onProgress failed');
        }
      });
      signal?.addEventListener('abort', closePort);
      try {
        const task: WorkerTask = {functionName, input, port};
        return await ensureStarted().run(task, {
          transferList: [port],
          signal: watchdog.signal,
        });
      } catch (error) {
        throw watchdog.signal.reason ?? error;
      } finally {
        signal?.removeEventListener('abort', closePort);
        watchdog.stop();
        closePort();
      }
    },

    async close() {
      await piscina?.destroy();
    },
  };
}
