import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import type {JobControls} from '../jobs/types';
import type {ConversionContext} from './types';

const REPORT_INTERVAL_MS = 100;

export interface Stage {
  /** The stage's share of the progress, relative to the other stages. */
  weight: number;
  run(context: ConversionContext): Promise<void>;
}

/** The readers are synchronous, so a cancellation arrives only while this function yields. */
export function createProgressReporter({signal, reportProgress}: JobControls) {
  let reportedAt = -Infinity;
  let reportedProgress = 0;
  return async (progress: number): Promise<void> => {
    const time = performance.now();
    if (
      time - reportedAt >= REPORT_INTERVAL_MS ||
      progress - reportedProgress >= 0.01
    ) {
      reportedAt = time;
      reportedProgress = progress;
      reportProgress(progress);
      await yieldToEventLoop(undefined, {signal});
    }
  };
}

/** Returns a context whose progress from 0 to 1 is that from `start` to `end` of `context`. */
export function scaleProgress(
  context: ConversionContext,
  start: number,
  end: number,
): ConversionContext {
  return {
    ...context,
    reportProgress: fraction =>
      context.reportProgress(start + fraction * (end - start)),
  };
}

export async function runStages(
  context: ConversionContext,
  stages: Stage[],
): Promise<void> {
  const totalWeight = stages.reduce((sum, {weight}) => sum + weight, 0) || 1;
  let completedWeight = 0;
  for (const {weight, run} of stages) {
    const start = completedWeight / totalWeight;
    completedWeight += weight;
    const end = completedWeight / totalWeight;
    await run(scaleProgress(context, start, end));
    await context.reportProgress(end);
  }
}
