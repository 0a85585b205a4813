import {ApiError} from '@core/api';
import {throwIfAborted} from '@core/async';
import {createMemoryCrashReporter} from '@dev/shared/memoryCrashReporter';

import {reportJobError} from '..';

function reportExportError(error) {
  const crashReporter = createMemoryCrashReporter();
  reportJobError(crashReporter, 'export', error);
  return crashReporter;
}

test('an expected error leaves only a breadcrumb with its code', () => {
  expect(
    reportExportError(new ApiError(429, 'rate_limited', 'Wait')),
  ).toMatchObject({
    jobFailures: [{job: 'export', cause: 'rate_limited'}],
    errors: [],
  });
});

test('an unexpected error is reported, and its breadcrumb omits its message', () => {
  const error = new Error('No glyph in My Diary');

  expect(reportExportError(error)).toMatchObject({
    jobFailures: [{job: 'export', cause: 'unclassified'}],
    errors: [error],
  });
});

test('a cancelled job is no failure', async () => {
  const error = await Promise.resolve(AbortSignal.abort())
    .then(throwIfAborted)
    .catch(reason => reason);

  expect(reportExportError(error)).toMatchObject({jobFailures: [], errors: []});
});
