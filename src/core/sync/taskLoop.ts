import {ApiError} from '@core/api';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface TaskLoop {
  /** Resolves after a run that began after this call. It never rejects. */
  runNow(): Promise<void>;
  /** Requests a run within `delayMs`. It has no effect while a retry is waiting. */
  scheduleRun(delayMs: number): void;
  /** Requests a run without delay and resets the backoff, because a new connection's first request often fails. */
  resume(): void;
  /** Enables timers. Before this call, only `runNow` runs the task. */
  start(): void;
  /** Aborts the current run and resolves when it has ended. */
  stop(): Promise<void>;
}

function getRetryDelayMs(error: unknown, failureCount: number): number {
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  const retryAfterMs =
    error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
  // Jitter keeps devices from retrying at the same moment after an outage.
  return Math.max(retryAfterMs, backoffMs * (0.5 + Math.random() / 2));
}

/** Runs `task` one call at a time, and retries it with exponential backoff when it rejects. */
export function createTaskLoop(
  task: (signal: AbortSignal) => Promise<void>,
): TaskLoop {
  const controller = new AbortController();
  let isStarted = false;
  let failureCount = 0;
  let timer: {id: ReturnType<typeof setTimeout>; dueAt: number} | null = null;
  let lastRun = Promise.resolve();
  let isRunWaiting = false;

  function clearTimer(): void {
    if (timer) {
      clearTimeout(timer.id);
      timer = null;
    }
  }

  function setTimer(delayMs: number): void {
    clearTimer();
    if (isStarted && !controller.signal.aborted) {
      timer = {id: setTimeout(runNow, delayMs), dueAt: Date.now() + delayMs};
    }
  }

  async function runTask(): Promise<void> {
    isRunWaiting = false;
    clearTimer();
    if (controller.signal.aborted) {
      return;
    }
    const previousFailureCount = failureCount;
    failureCount = 0;
    try {
      await task(controller.signal);
    } catch (error) {
      failureCount = previousFailureCount + 1;
      setTimer(getRetryDelayMs(error, failureCount));
    }
  }

  function runNow(): Promise<void> {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(runTask);
    }
    return lastRun;
  }

  return {
    runNow,
    scheduleRun(delayMs) {
      if (
        failureCount === 0 &&
        Date.now() + delayMs < (timer?.dueAt ?? Infinity)
      ) {
        setTimer(delayMs);
      }
    },
    resume() {
      failureCount = 0;
      setTimer(0);
    },
    start() {
      isStarted = true;
    },
    stop() {
      controller.abort();
      clearTimer();
      return lastRun;
    },
  };
}
