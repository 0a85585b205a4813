import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';

import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
import {z} from 'zod';

import {PROXY_PATH, REMOTE_RESPONSE_HEADER} from './protocol.mts';

const LOOPBACK_ADDRESS = /^(127\.0\.0\.1|::1)$/;
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost|\[::1\]):\d+$/;

const requestSchema = z.object({
  url: z.url({protocol: /^https?$/}),
  headers: z.record(z.string(), z.string()),
});

/** Neither another machine nor another site in the developer's browser may use the proxy. */
function isFromPreview({socket, headers}: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

async function handleProxyRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (!isFromPreview(request)) {
    response.writeHead(403).end();
    return;
  }
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  try {
    const {url, headers} = requestSchema.parse(await json(request));
    const remote = await fetch(url, {headers, signal: controller.signal});
    response.writeHead(200, {
      'Content-Type': 'application/octet-stream',
      [REMOTE_RESPONSE_HEADER]: encodeURIComponent(
        JSON.stringify({
          statusCode: remote.status,
          finalUrl: remote.url,
          headers: Object.fromEntries(remote.headers),
        }),
      ),
    });
    response.flushHeaders();
    await pipeline(remote.body ?? [], response);
  } catch {
    // The page sees a network error, as a phone would.
    response.destroy();
  }
}

function addMiddleware({middlewares}: ViteDevServer | PreviewServer): void {
  middlewares.use(PROXY_PATH, handleProxyRequest);
}

/** Fetches a learner's links for the preview, which CORS forbids a page to do itself. */
export function createPublicUrlProxyPlugin(): Plugin {
  return {
    name: 'public-url-proxy',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
