import {ApiError, NetworkError, SignInRequiredError} from '@core/api';
import {createTestPlatform} from '@dev/testing/platform';

import {openAccount} from '..';

let platform;
let account;
let sentIds;
let errorsById;
const onError = jest.fn();

beforeEach(() => {
  // With fake timers, only `flush` sends.
  jest.useFakeTimers();
  platform = createTestPlatform();
  account = null;
  sentIds = [];
  errorsById = {};
});

afterEach(async () => {
  await account.close();
  jest.useRealTimers();
});

async function sendRequest({id}) {
  if (errorsById[id]) {
    throw errorsById[id];
  }
  sentIds.push(id);
}

async function openQueue(userId, ids = []) {
  await account?.close();
  account = await openAccount({
    platform,
    api: {forUser: () => ({})},
    userId,
    requestHandlers: {explain: sendRequest, updateUser: sendRequest},
    independentKinds: ['explain'],
    onUser: jest.fn(),
    onError,
  });
  for (const id of ids) {
    await account.requestQueue.enqueue('explain', {id});
  }
  return account.requestQueue;
}

test('requests are sent in order after a restart', async () => {
  await openQueue('mei', ['first', 'second']);

  await (await openQueue('mei')).flush();

  expect(sentIds).toEqual(['first', 'second']);
});

test('a sent request is not pending after a restart', async () => {
  await (await openQueue('mei', ['first'])).flush();

  expect((await openQueue('mei')).listPending('explain')).toEqual([]);
});

test('a repeated request is sent once, in its last position', async () => {
  const queue = await openQueue('mei', ['first', 'second', 'first']);

  await queue.flush();

  expect(sentIds).toEqual(['second', 'first']);
});

test.each([
  new NetworkError('Timeout'),
  new SignInRequiredError(),
  new ApiError(429, 'rate_limited', 'Rate limit exceeded'),
])('a request keeps its position after "$message"', async error => {
  const queue = await openQueue('mei', ['first', 'second']);
  errorsById = {first: error};
  await queue.flush();

  errorsById = {};
  await queue.flush();

  expect(sentIds).toEqual(['first', 'second']);
});

describe('a request that gets a 5xx', () => {
  beforeEach(() => {
    errorsById = {first: new ApiError(500, 'internal', 'Internal error')};
  });

  async function flushTwice(...requests) {
    const queue = await openQueue('mei');
    for (const [kind, id] of requests) {
      await queue.enqueue(kind, {id});
    }
    await queue.flush();
    await queue.flush();
    return queue;
  }

  test('does not block an independent request', async () => {
    await flushTwice(['explain', 'first'], ['explain', 'second']);
    expect(sentIds).toEqual(['second']);
  });

  test('does not block a request of another kind', async () => {
    await flushTwice(['updateUser', 'first'], ['explain', 'second']);
    expect(sentIds).toEqual(['second']);
  });

  test('stays before a later request that depends on it', async () => {
    const queue = await flushTwice(
      ['updateUser', 'first'],
      ['updateUser', 'second'],
    );
    errorsById = {};
    await queue.flush();
    expect(sentIds).toEqual(['first', 'second']);
  });
});

test('an invalid request is reported and blocks no other', async () => {
  const queue = await openQueue('mei', ['first', 'second']);
  errorsById = {first: new ApiError(400, 'invalid_request', 'Invalid id')};

  await queue.flush();

  expect(sentIds).toEqual(['second']);
  expect(onError).toHaveBeenCalledWith(errorsById.first);
});

test('requests are sent when the connection returns', async () => {
  errorsById = {first: new NetworkError('Timeout')};
  await (await openQueue('mei', ['first'])).flush();

  errorsById = {};
  platform.connectivity.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sentIds).toEqual(['first']);
});

test('an account does not send the requests of another', async () => {
  await openQueue('mei', ['first']);

  await (await openQueue('jun')).flush();

  expect(sentIds).toEqual([]);
});

test('the requests of a guest wait for sign-in', async () => {
  await (await openQueue(null, ['first'])).flush();
  expect(sentIds).toEqual([]);

  await (await openQueue('mei')).flush();

  expect(sentIds).toEqual(['first']);
});
