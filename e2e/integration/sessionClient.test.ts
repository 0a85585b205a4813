import {ApiError, NetworkError, RequestAbortedError} from '@core/api';

import {
  dropConnection,
  EMAIL,
  respondWithHtml,
  startSessionFixture,
} from './sessionFixture';

let fixture;

beforeEach(async () => {
  fixture = await startSessionFixture();
});
afterEach(() => fixture.close());

const getUser = (options = {}) => fixture.api.request('get', '/me', options);

test('a compressed body reaches the server', async () => {
  const user = await fixture.api.request('patch', '/me', {
    body: {dailyNewLimit: 5},
    compressBody: true,
  });
  expect(fixture.requests[0].headers['content-encoding']).toBe('gzip');
  expect(user.dailyNewLimit).toBe(5);
});

test('a path parameter stays one path segment', async () => {
  await Promise.allSettled([
    fixture.api.request('get', '/lexicon/{word}', {
      params: {word: '../me?$&#%'},
    }),
  ]);
  expect(fixture.requests[0].url).toBe('/lexicon/..%2Fme%3F%24%26%23%25');
});

test('an ApiError has the status, the code and the retry wait', async () => {
  await fixture.session.requestCode(EMAIL, 'en');
  await expect(fixture.session.requestCode(EMAIL, 'en')).rejects.toMatchObject({
    statusCode: 429,
    code: 'resend_too_soon',
    retryAfterSeconds: 60,
  });
});

test('the error page of a proxy is an ApiError', async () => {
  fixture.interceptOnce('/me', respondWithHtml(502));
  await expect(getUser()).rejects.toThrow(ApiError);
});

test('the page of a captive portal is a NetworkError', async () => {
  fixture.interceptOnce('/me', respondWithHtml(200));
  await expect(getUser()).rejects.toThrow(NetworkError);
});

test('a dropped connection is a NetworkError', async () => {
  fixture.interceptOnce('/me', dropConnection);
  await expect(getUser()).rejects.toThrow(NetworkError);
});

test('a timeout is a NetworkError', async () => {
  fixture.suspendRequest('/me');
  await expect(getUser({timeoutMs: 20})).rejects.toThrow(NetworkError);
});

test('a signal aborts a request', async () => {
  const controller = new AbortController();
  fixture.interceptOnce('/me', () => controller.abort());
  await expect(getUser({signal: controller.signal})).rejects.toThrow(
    RequestAbortedError,
  );
});
