import {setTimeout} from 'node:timers/promises';

import type {Logger} from 'pino';

import {MINUTE_MS} from '../time';

const FIRST_DELAY_MS = 100;
const MAX_DELAY_MS = MINUTE_MS;
/** SQLite reports a quota or a file size limit as an I/O error. */
const DISK_ERROR = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR)/;

function isDiskError(error: unknown): boolean {
  // An error from a worker thread has lost its `code`, with which its message starts.
  const {code, message} = Object(error);
  return DISK_ERROR.test(code ?? message);
}

/** Repeats `work` with exponential backoff until it ends in anything but a disk error. */
export async function retryWhileDiskIsFull(
  work: () => unknown,
  {logger, signal}: {logger: Logger; signal: AbortSignal},
): Promise<void> {
  let delayMs = FIRST_DELAY_MS;
  while (true) {
    try {
      await work();
      return;
    } catch (error) {
      if (!isDiskError(error)) {
        throw error;
      }
      logger.error({err: error, delayMs}, 'Job waits for disk space');
    }
    await setTimeout(delayMs, undefined, {signal});
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
  }
}
