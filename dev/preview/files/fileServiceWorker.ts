// Serves the FileStore by URL, online and offline, as `file://` does on a phone.

import {createFileResponse, createWebViewPageResponse} from './fileResponses';
import {parseFileUrl} from './fileUrls';
import {getFile, ignoreMissingEntry} from './opfs';

// TypeScript's WebWorker library cannot be loaded together with its DOM library.
declare const self: {
  clients: {claim(): Promise<void>};
  skipWaiting(): Promise<void>;
  oninstall(): void;
  onactivate(event: {waitUntil(task: Promise<void>): void}): void;
  onfetch(event: {
    request: Request;
    respondWith(response: Promise<Response>): void;
  }): void;
};

async function serveFile(
  request: Request,
  path: string,
  isWebViewPage: boolean,
) {
  const file = await ignoreMissingEntry(getFile(path));
  if (!file) {
    return new Response(`No file at ${path}`, {status: 404});
  }
  return isWebViewPage
    ? createWebViewPageResponse(file)
    : createFileResponse(file, request.headers.get('Range'));
}

self.oninstall = () => self.skipWaiting();
self.onactivate = event => event.waitUntil(self.clients.claim());
self.onfetch = event => {
  const target = parseFileUrl(new URL(event.request.url));
  if (target) {
    event.respondWith(
      serveFile(event.request, target.path, target.isWebViewPage),
    );
  }
};
