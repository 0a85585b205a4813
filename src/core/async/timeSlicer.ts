import {throwIfAborted} from './throwIfAborted';

const TIME_SLICE_MS = 24;

/**
 * Returns a function for long work to await between steps. It yields to the
 * event loop once per time slice, so that touches and rendering are not delayed.
 * It rejects once `signal` has aborted.
 */
export function createTimeSlicer(signal?: AbortSignal): () => Promise<void> {
  let sliceStartedAt = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartedAt >= TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartedAt = Date.now();
    }
    throwIfAborted(signal);
  };
}
