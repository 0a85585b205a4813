import type {IncomingMessage, ServerResponse} from 'node:http';

import {createSession} from '@core/session';
import {createTestPlatform} from '@dev/testing/platform';

import {startTestServer} from '../../server/dev/testing/startTestServer';
import {createApp} from '../../server/src/app';
import {startHttpServer} from '../../server/src/http/httpServer';
import {HOUR_MS} from '../../server/src/time';

export const EMAIL = 'mei@example.com';

type Interceptor = (
  response: ServerResponse,
  forwardRequest: () => void,
) => void;

export const dropConnection: Interceptor = response => response.destroy();

/** Lets the server process the request, and then drops the connection. */
export const dropResponse: Interceptor = (response, forwardRequest) => {
  response.end = () => response.destroy();
  forwardRequest();
};

export function respondWithHtml(statusCode: number): Interceptor {
  return response => response.writeHead(statusCode).end('<html></html>');
}

/** Starts the real server behind interceptors, with one device that is signed in as `EMAIL`. */
export async function startSessionFixture() {
  let now = Date.now();
  const server = await startTestServer({startJobs: false, getTime: () => now});
  const app = createApp(server.dependencies);
  const requests: Pick<IncomingMessage, 'url' | 'headers'>[] = [];
  const interceptors: {path: string; intercept: Interceptor}[] = [];

  const gateway = await startHttpServer(
    (request, response) => {
      requests.push({url: request.url, headers: request.headers});
      const forwardRequest = () => app(request, response);
      const index = interceptors.findIndex(({path}) => path === request.url);
      if (index === -1) {
        forwardRequest();
      } else {
        interceptors.splice(index, 1)[0]?.intercept(response, forwardRequest);
      }
    },
    {host: '127.0.0.1', port: 0},
  );
  const platform = createTestPlatform({apiBaseUrl: gateway.url});

  function interceptOnce(path: string, intercept: Interceptor): void {
    interceptors.push({path, intercept});
  }

  async function launchApp() {
    const {api, session} = createSession(platform);
    await session.restore();
    async function signIn(email: string): Promise<void> {
      await session.requestCode(email, 'en');
      await session.verifyCode(email, server.readCode(email));
    }
    return {api, session, signIn};
  }

  const firstLaunch = await launchApp();
  await firstLaunch.signIn(EMAIL);
  requests.length = 0;

  return {
    ...firstLaunch,
    platform,
    requests,
    launchApp,
    interceptOnce,
    /** Resolves when the next request to `path` arrives, with a function that forwards it. */
    suspendRequest: (path: string) =>
      new Promise<() => void>(resolve =>
        interceptOnce(path, (_response, forwardRequest) =>
          resolve(forwardRequest),
        ),
      ),
    countRequests: (path: string) =>
      requests.filter(({url}) => url === path).length,
    countSessions: () =>
      server.dependencies.database.selectAll('SELECT id FROM sessions').length,
    revokeSessions: () =>
      server.dependencies.database.modify('DELETE FROM sessions'),
    expireAccessTokens() {
      now += HOUR_MS;
    },
    async close() {
      await gateway.close();
      await server.close();
    },
  };
}
