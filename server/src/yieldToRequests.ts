import {setImmediate} from 'node:timers/promises';

const TIME_SLICE_MS = 2;

let lastTurn: Promise<void> = Promise.resolve();

/**
 * Long work awaits this before each step. One caller resumes in each turn of the
 * event loop, so a request waits for one step however many jobs are running.
 */
export function yieldToRequests(): Promise<void> {
  lastTurn = lastTurn.then(() => setImmediate());
  return lastTurn;
}

/** Returns a function for a loop of short steps to await. It yields once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartedAt = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStartedAt >= TIME_SLICE_MS) {
      await yieldToRequests();
      sliceStartedAt = performance.now();
    }
  };
}
