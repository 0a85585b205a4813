import {openAccount} from '@core/account';
import {NetworkError} from '@core/api';
import {createSession} from '@core/session';
import {createTestPlatform} from '@dev/testing/platform';

export const EMAIL = 'mei@example.com';

/** Creates a phone that runs the app's own session, database and sync engine. It starts as a guest. */
export async function createDevice(server, platformOverrides = {}) {
  const platform = createTestPlatform({
    apiBaseUrl: server.url,
    ...platformOverrides,
  });
  const {api, session} = createSession(platform);
  const interceptors = [];
  const exchanges = [];
  const errors = [];
  let account;

  function createUserApi(userId) {
    const userApi = api.forUser(userId);
    function request(method, path, options) {
      async function sendRequest() {
        const response = await userApi.request(method, path, options);
        exchanges.push({request: options.body, response});
        return response;
      }
      const intercept = interceptors.shift();
      return intercept ? intercept(sendRequest) : sendRequest();
    }
    return {...userApi, request};
  }

  const device = {
    platform,
    session,
    /** Each request that reached the server, with its response. */
    exchanges,
    receivedUsers: [],
    get database() {
      return account.database;
    },
    get syncEngine() {
      return account.syncEngine;
    },
    getStatus: () => account.syncEngine.store.getState(),
    /** `intercept` replaces one request, and receives a function that sends it. */
    interceptOnce: intercept => interceptors.push(intercept),

    /** Closes the account, awaits `whileClosed` and opens the session's current account. */
    async restart(whileClosed?) {
      await account?.close();
      await whileClosed?.();
      account = await openAccount({
        platform,
        api: {...api, forUser: createUserApi},
        userId: session.store.getState().user?.id ?? null,
        requestHandlers: {},
        onUser: user => device.receivedUsers.push(user),
        onError: error => errors.push(error),
      });
    },
    async signIn(email = EMAIL) {
      await session.requestCode(email, 'en');
      await session.verifyCode(email, await server.readCode(email));
      await device.restart();
    },
    /** Makes one attempt, which the network or the server may fail. */
    async trySync() {
      await account.syncEngine.syncNow();
      interceptors.length = 0;
      if (errors.length > 0) {
        throw errors.shift();
      }
    },
    async sync() {
      await device.trySync();
      const {phase} = device.getStatus();
      if (phase !== 'idle') {
        throw new Error(`Sync ended in phase ${phase}`);
      }
    },
    close: () => account.close(),
  };
  await session.restore();
  await device.restart();
  return device;
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

export function forwardRequest(sendRequest) {
  return sendRequest();
}

export async function dropRequest() {
  throw new NetworkError('Request dropped');
}

export async function dropResponse(sendRequest) {
  await sendRequest();
  throw new NetworkError('Response dropped');
}

/** Returns an interceptor that awaits `work` between the server's response and its arrival. */
export function runInFlight(work) {
  return async sendRequest => {
    const response = await sendRequest();
    await work();
    return response;
  };
}
