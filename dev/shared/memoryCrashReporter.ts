import type {JobKind} from '@core/platform';

export function createMemoryCrashReporter() {
  const errors: unknown[] = [];
  const jobFailures: {job: JobKind; cause: string}[] = [];
  return {
    errors,
    jobFailures,
    // It sends nothing in either state.
    setEnabled() {},
    captureError(error: unknown) {
      errors.push(error);
    },
    recordJobFailure(job: JobKind, cause: string) {
      jobFailures.push({job, cause});
    },
  };
}
