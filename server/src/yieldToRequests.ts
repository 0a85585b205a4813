import {setImmediate} from 'node:timers/promises';

const TIME_SLICE_MS = 2;
/** A turn of the event loop that is shorter than this has served no request. */
const IDLE_TURN_MS = 0.2;
/** Long work still advances on a server that is never idle. */
const MAX_WAIT_MS = 50;

let lastWait: Promise<void> = Promise.resolve();

async function waitForIdleTurn(): Promise<void> {
  const deadline = performance.now() + MAX_WAIT_MS;
  while (true) {
    const turnStart = performance.now();
    await setImmediate();
    const turnEnd = performance.now();
    if (turnEnd - turnStart < IDLE_TURN_MS || turnEnd > deadline) {
      return;
    }
  }
}

/**
 * Long work awaits this before each step. Callers resume one at a time, when no
 * request is waiting, so a request waits for one step however many jobs are running.
 */
export function yieldToRequests(): Promise<void> {
  lastWait = lastWait.then(waitForIdleTurn);
  return lastWait;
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
