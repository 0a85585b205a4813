import {ApiError} from '@core/api';
import {ImportError} from '@core/formats';
import {openTestDatabase} from '@dev/testing/database';

import {
  collectReports,
  nativeModule,
  rejectUnhandled,
  Sentry,
  startReporter,
  throwUncaught,
} from './sentryFixture';

const WORD = 'serendipity';
const LOOKUP_URL = `https://api.invalid/lookup?word=${WORD}`;

let crashReporter;

beforeAll(() => {
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  crashReporter = startReporter('https://key@sentry.invalid/1');
});

afterEach(() => Sentry.getIsolationScope().clear());

/** Returns the one event that `action` sends, after checking that its whole envelope lacks `WORD`. */
async function captureCleanEvent(action) {
  const reports = await collectReports(action);
  expect(reports).toHaveLength(1);
  expect(reports[0].envelope).not.toMatch(new RegExp(WORD, 'i'));
  return reports[0].event;
}

async function captureCleanException(error) {
  const event = await captureCleanEvent(() =>
    crashReporter.captureError(error),
  );
  return event.exception.values[0];
}

describe('a report', () => {
  test('of an uncaught error has its type and its position in the bundle', async () => {
    const error = new TypeError(`Cannot read property '${WORD}' of undefined`);
    error.stack = `TypeError: ${error.message}\n    at findEntry (address at index.android.bundle:1:4711)`;

    const event = await captureCleanEvent(() => throwUncaught(error));

    expect(event.exception.values).toMatchObject([
      {
        type: 'TypeError',
        value: 'Cannot read property',
        mechanism: {handled: false},
        stacktrace: {
          frames: [
            {
              filename: 'app:///index.android.bundle',
              function: 'findEntry',
              colno: 4712,
            },
          ],
        },
      },
    ]);
  });

  test('keeps the frames of the iOS bundle', async () => {
    const error = new Error('iOS');
    error.stack =
      'Error: iOS\n    at findEntry (address at /private/var/containers/Bundle/Application/1A2B/Phrasetrail.app/main.jsbundle:1:9)';

    const {stacktrace} = await captureCleanException(error);

    expect(stacktrace.frames).toMatchObject([
      {filename: 'app:///main.jsbundle'},
    ]);
  });

  test.each([new Error(WORD), WORD, {[WORD]: WORD}])(
    'is sent for an unhandled rejection with %p',
    async reason => {
      const event = await captureCleanEvent(() => rejectUnhandled(reason));

      expect(event.exception.values[0].mechanism.type).toBe(
        'onunhandledrejection',
      );
    },
  );

  test('has the breadcrumbs of failed jobs', async () => {
    crashReporter.recordJobFailure('download', 'diskFull');

    const event = await captureCleanEvent(() =>
      throwUncaught(new Error('job')),
    );

    expect(event.breadcrumbs).toMatchObject([{message: 'download: diskFull'}]);
  });

  test('names the release and the model, and has no identifier', async () => {
    const event = await captureCleanEvent(() =>
      throwUncaught(new Error('device')),
    );

    expect(event).toMatchObject({
      release: 'app.phrasetrail@1.2.0+7',
      contexts: {device: {model: 'iPhone16,1'}, os: {version: '18.2'}},
    });
    expect(JSON.stringify(event)).not.toContain('installation-id');
  });
});

describe("the learner's text stays out of", () => {
  test('a failed lookup', async () => {
    const error = new ApiError(500, 'internal_error', `GET ${LOOKUP_URL}`);

    expect(await captureCleanException(error)).toMatchObject({
      type: 'ApiError',
      value: 'internal_error',
    });
  });

  test('an SQL error', async () => {
    const database = await openTestDatabase();
    const {message} = await database
      .selectAll(`SELECT ${WORD} FROM phrases`)
      .catch(error => error);
    await database.close();

    const {value} = await captureCleanException(new Error(message));

    expect([message, value]).toEqual([
      `no such column: ${WORD}`,
      'no such column',
    ]);
  });

  test('an error that names a file', async () => {
    const error = new ImportError('diskFull', `Cannot copy ${WORD}.epub`);
    error.cause = new Error(`ENOSPC: /Documents/${WORD}.epub`);

    expect((await captureCleanException(error)).value).toBe('diskFull');
  });

  test('a message whose lines look like stack frames', async () => {
    const error = new Error(
      `Invalid cue:\n at ${WORD} (${WORD}.srt:3:1)\n${LOOKUP_URL}`,
    );

    expect((await captureCleanException(error)).stacktrace.frames).toEqual([]);
  });

  test("an error's name", async () => {
    const error = Object.assign(new Error(), {name: WORD});

    expect((await captureCleanException(error)).type).toBe('Error');
  });

  test.each([
    ['a lookup URL', {type: 'http', category: 'xhr', data: {url: LOOKUP_URL}}],
    [
      'a touch label',
      {category: 'touch', message: `Touch event within element: ${WORD}`},
    ],
  ])(
    '%s, from JavaScript and from the native SDK',
    async (name, breadcrumb) => {
      Sentry.addBreadcrumb(breadcrumb);
      nativeModule.fetchNativeDeviceContexts.mockResolvedValueOnce({
        breadcrumbs: [breadcrumb],
      });

      const event = await captureCleanEvent(() =>
        throwUncaught(new Error(name)),
      );

      expect(event.breadcrumbs).toEqual([]);
      expect(
        JSON.stringify(nativeModule.addBreadcrumb.mock.calls),
      ).not.toContain(WORD);
    },
  );

  test('a console line', async () => {
    console.debug(WORD);

    const event = await captureCleanEvent(() =>
      throwUncaught(new Error('console')),
    );

    expect(event.breadcrumbs).toBeUndefined();
  });

  test('tags, extras and messages', async () => {
    const event = await captureCleanEvent(() =>
      Sentry.captureMessage(WORD, {tags: {word: WORD}, extra: {word: WORD}}),
    );

    expect(event.message).toBeUndefined();
  });
});

describe('while reports are switched off', () => {
  beforeEach(() => crashReporter.setEnabled(false));
  afterEach(() => crashReporter.setEnabled(true));

  test('an error sends nothing', async () => {
    const reports = await collectReports(() =>
      rejectUnhandled(new RangeError('Switched off')),
    );

    expect(reports).toEqual([]);
  });

  test('a failed job leaves no breadcrumb for later reports', async () => {
    crashReporter.recordJobFailure('download', 'diskFull');
    crashReporter.setEnabled(true);

    const event = await captureCleanEvent(() =>
      crashReporter.captureError(new Error('Switched on')),
    );

    expect(event.breadcrumbs).toBeUndefined();
  });
});

describe('the native SDK', () => {
  test('does not handle crashes, which repeat the message of a fatal JavaScript error', () => {
    expect(nativeModule.initNativeSdk.mock.calls[0][0]).toMatchObject({
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableTombstone: false,
    });
  });

  test('records no requests, touches or views', () => {
    expect(nativeModule.initNativeSdk.mock.calls[0][0]).toMatchObject({
      enableNetworkBreadcrumbs: false,
      enableCaptureFailedRequests: false,
      enableAutoBreadcrumbTracking: false,
      enableUserInteractionBreadcrumbs: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
    });
  });

  test('is not started if reports are switched off', () => {
    startReporter('https://key@sentry.invalid/1', false);

    expect(nativeModule.initNativeSdk).toHaveBeenCalledTimes(1);
  });

  test('is not started without a DSN', () => {
    startReporter('');

    expect(nativeModule.initNativeSdk).toHaveBeenCalledTimes(1);
  });
});
