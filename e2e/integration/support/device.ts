import {type Account, openAccount} from '@core/account';
import {type ApiClient, NetworkError} from '@core/api';
import {createSession, type Session, type User} from '@core/session';
import {createTestPlatform} from '@dev/testing/platform';

export const EMAIL = 'mei@example.com';

export interface Server {
  url: string;
  readCode(email: string): string | Promise<string>;
}

type SendRequest = () => Promise<unknown>;
type Interceptor = (sendRequest: SendRequest) => Promise<unknown>;

export function getUser(session: Session) {
  const state = session.store.getState();
  return state.status === 'signedIn' ? state.user : null;
}

/** Creates a phone that runs the app's own session, database and sync engine. It starts as a guest. */
export async function createDevice(server: Server, platformOverrides = {}) {
  const platform = createTestPlatform({
    apiBaseUrl: server.url,
    ...platformOverrides,
  });
  const {api, session} = createSession(platform);
  const interceptors: Interceptor[] = [];
  const exchanges: {request: unknown; response: unknown}[] = [];
  const errors: unknown[] = [];
  let account: Account<{}>;

  function createUserApi(userId: string) {
    const userApi = api.forUser(userId);
    function request(...parameters: Parameters<ApiClient['request']>) {
      const options = parameters.at(-1) as unknown as {body: unknown};
      async function sendRequest() {
        const response = await userApi.request(...parameters);
        exchanges.push({request: options.body, response});
        return response;
      }
      const intercept = interceptors.shift();
      return intercept ? intercept(sendRequest) : sendRequest();
    }
    return {...userApi, request} as ApiClient;
  }

  const device = {
    platform,
    session,
    /** Each request that reached the server, with its response. */
    exchanges,
    receivedUsers: [] as User[],
    get database() {
      return account.database;
    },
    get syncEngine() {
      return account.syncEngine;
    },
    getStatus: () => account.syncEngine.store.getState(),
    /** `intercept` replaces one request, and receives a function that sends it. */
    interceptOnce: (intercept: Interceptor) => interceptors.push(intercept),

    /** Closes the account, awaits `whileClosed` and opens the session's current account. */
    async restart(whileClosed?: () => unknown) {
      await account?.close();
      await whileClosed?.();
      account = await openAccount({
        platform,
        api: {...api, forUser: createUserApi},
        userId: getUser(session)?.id ?? null,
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

export async function syncInOrder(...devices: {sync(): Promise<unknown>}[]) {
  for (const device of devices) {
    await device.sync();
  }
}

export function forwardRequest(sendRequest: SendRequest) {
  return sendRequest();
}

export async function dropRequest() {
  throw new NetworkError('Request dropped');
}

export async function dropResponse(sendRequest: SendRequest) {
  await sendRequest();
  throw new NetworkError('Response dropped');
}

/** Returns an interceptor that awaits `work` between the server's response and its arrival. */
export function runInFlight(work: () => unknown): Interceptor {
  return async sendRequest => {
    const response = await sendRequest();
    await work();
    return response;
  };
}
