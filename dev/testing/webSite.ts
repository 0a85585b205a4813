import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

/** Serves `routes`, by path, on loopback. Any other path has status 404. */
export async function startWebSite(routes: Record<string, RequestListener>) {
  const server = createServer((request, response) => {
    const handleRequest = routes[request.url?.split('?')[0] ?? '/'];
    return handleRequest
      ? handleRequest(request, response)
      : response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  server.unref();
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export function serveContent(
  body: string | Uint8Array,
  contentType = 'text/html',
  headers = {},
): RequestListener {
  return (_request, response) =>
    response
      .writeHead(200, {'Content-Type': contentType, ...headers})
      .end(body);
}
