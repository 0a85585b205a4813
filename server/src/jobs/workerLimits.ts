const MEMORY_POLL_INTERVAL_MS = 100;

export interface WorkerLimits {
  /** The longest interval without a progress report, time in the pool's queue included. */
  progressTimeoutMs: number;
  /**
   * How much the process's resident memory may grow during a task. Unlike a heap
   * limit, it covers buffers, such as those of a decompressed stream.
   */
  maxMemoryGrowthBytes?: number;
}

/** The worker was terminated because its task exceeded one of its WorkerLimits. */
export class WorkerLimitError extends Error {}

/** Returns a signal that aborts with a WorkerLimitError. The caller must call `stop`. */
export function startWatchdog(
  functionName: string,
  {progressTimeoutMs, maxMemoryGrowthBytes = Infinity}: WorkerLimits,
) {
  const controller = new AbortController();
  const abortTask = (cause: string) =>
    controller.abort(new WorkerLimitError(`${functionName} ${cause}`));
  const timeout = setTimeout(
    () => abortTask(`reported no progress for ${progressTimeoutMs} ms`),
    progressTimeoutMs,
  );
  const initialBytes = process.memoryUsage.rss();
  const memoryPoll = setInterval(() => {
    if (process.memoryUsage.rss() - initialBytes > maxMemoryGrowthBytes) {
      abortTask(`allocated more than ${maxMemoryGrowthBytes} bytes`);
    }
  }, MEMORY_POLL_INTERVAL_MS);

  return {
    signal: controller.signal,
    resetTimeout: () => timeout.refresh(),
    stop() {
      clearTimeout(timeout);
      clearInterval(memoryPoll);
    },
  };
}
