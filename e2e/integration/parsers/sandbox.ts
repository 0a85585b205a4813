import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {Worker} from 'node:worker_threads';

import {getExecArgv} from '../../../server/src/jobs/entryPoints';
import {startWatchdog} from '../../../server/src/jobs/workerLimits';
import type {ParseRequest} from './serveParsers';

/** A run takes milliseconds, so only a hang or a superlinear step reaches these. */
const LIMITS = {progressTimeoutMs: 30_000, maxMemoryGrowthBytes: 1024 ** 3};
const MAX_HEAP_MB = 512;
/** That of Node's main thread. A worker's default of 4 MB would hide recursion. */
const MAX_STACK_MB = 1;

export type InputFiles = Record<string, string | Uint8Array>;

/** Runs the parsers of the module `workerName` in a thread with limits on time and memory. */
export function createSandbox(workerName: string, limits = LIMITS) {
  const workerPath = fileURLToPath(new URL(workerName, import.meta.url));
  let worker: Worker | undefined;

  async function stopWorker() {
    await worker?.terminate();
    worker = undefined;
  }

  async function sendRequest(request: ParseRequest): Promise<string | null> {
    worker ??= new Worker(workerPath, {
      execArgv: getExecArgv(workerPath),
      resourceLimits: {
        maxOldGenerationSizeMb: MAX_HEAP_MB,
        stackSizeMb: MAX_STACK_MB,
      },
    });
    const {signal, stop} = startWatchdog(request.parserName, limits);
    worker.postMessage(request);
    const [{errorCode, failure}] = await once(worker, 'message', {signal})
      .catch(async error => {
        await stopWorker();
        throw signal.reason ?? error;
      })
      .finally(stop);
    if (failure) {
      throw new Error(failure);
    }
    return errorCode;
  }

  /** Resolves with null for a valid result, or with the code of a product error. Rejects for anything else. */
  async function parseFiles(parserName: string, contents: InputFiles) {
    const directory = mkdtempSync(join(tmpdir(), 'phrasetrail-parser-'));
    const files = Object.entries(contents).map(([name, content]) => {
      writeFileSync(join(directory, name), content);
      return {
        name,
        path: join(directory, name),
        size: Buffer.byteLength(content),
      };
    });
    try {
      return await sendRequest({parserName, directory, files});
    } finally {
      rmSync(directory, {recursive: true, maxRetries: 3});
    }
  }

  return {parseFiles, stopWorker};
}
