import {setImmediate} from 'node:timers/promises';

let lastTurn: Promise<void> = Promise.resolve();

/**
 * Long work awaits this before each step. One caller resumes in each turn of the
 * event loop, so a request waits for one step however many jobs are running.
 */
export function yieldToRequests(): Promise<void> {
  lastTurn = lastTurn.then(() => setImmediate());
  return lastTurn;
}
