import {once} from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerOptions,
} from 'node:http';
import {type AddressInfo, isIPv6} from 'node:net';

import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s after which common reverse proxies drop an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
// Node's default of 5 minutes would end a large upload, so inactivity is limited too.
const REQUEST_TIMEOUT_MS = 6 * HOUR_MS;
const INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;

export interface HttpServer {
  url: string;
  /** Stops accepting connections and gives active requests 10 s to finish. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  {host, port}: {host: string; port: number},
  options: ServerOptions = {},
): Promise<HttpServer> {
  const server = createServer(
    {
      ...options,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    listener,
  );
  server.setTimeout(INACTIVITY_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    async close() {
      // `server.close` alone keeps a connection open that becomes idle later.
      const idleCheck = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      const timeout = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(timeout);
    },
  };
}
