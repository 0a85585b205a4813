import {Console} from 'node:console';
import {Writable} from 'node:stream';
import {isMainThread, type MessagePort} from 'node:worker_threads';

import type {JobFunctions} from './types';

export interface WorkerTask {
  functionName: string;
  input: unknown;
  /** Carries progress to the API process, which closes it to abort the task. */
  port: MessagePort;
}

/** A worker shares the server's output, and parsers quote their input in warnings. */
function discardConsoleOutput(): void {
  globalThis.console = new Console(
    new Writable({write: (_chunk, _encoding, callback) => callback()}),
  );
}

/** Returns the function that a worker's entry point exports by default. */
export function createTaskHandler(functions: JobFunctions) {
  if (!isMainThread) {
    discardConsoleOutput();
  }
  return ({functionName, input, port}: WorkerTask): Promise<unknown> => {
    const jobFunction = functions[functionName];
    if (!jobFunction) {
      throw new Error(`The worker has no job function named ${functionName}`);
    }
    const controller = new AbortController();
    // A port without a message listener does not notice that its peer has closed.
    port.on('message', () => {});
    port.once('close', () => controller.abort());
    return jobFunction(input as never, {
      signal: controller.signal,
      reportProgress: progress => port.postMessage(progress),
    });
  };
}
