import {RequestAbortedError} from '@core/api';
import type {CrashReporter, JobKind} from '@core/platform';

import {describeError, getExpectedErrorCode} from './describeError';

function isCancellation(error: unknown): boolean {
  return (
    error instanceof RequestAbortedError ||
    (error instanceof Error && error.name === 'AbortError')
  );
}

/** Records a breadcrumb, and also sends a report if `error` is unexpected. */
export function reportJobError(
  crashReporter: CrashReporter,
  job: JobKind,
  error: unknown,
): void {
  if (isCancellation(error)) {
    return;
  }
  crashReporter.recordJobFailure(job, describeError(error));
  if (getExpectedErrorCode(error) === null) {
    crashReporter.captureError(error);
  }
}

/** Returns the `onError` of a background job. */
export function createErrorLogger(crashReporter: CrashReporter, job: JobKind) {
  return function logError(error: unknown): void {
    console.error(error);
    reportJobError(crashReporter, job, error);
  };
}
