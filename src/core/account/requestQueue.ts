import {
  type ApiClient,
  ApiError,
  NetworkError,
  SignInRequiredError,
} from '@core/api';
import {createSerialQueue} from '@core/async';
import type {Database} from '@core/db';
import type {Platform} from '@core/platform';
import {createTaskLoop} from '@core/sync';

import {
  appendRequest,
  loadRequests,
  type QueuedRequest,
  saveRequests,
} from './requestStorage';

const RETRYABLE_CLIENT_STATUS_CODES = [401, 408, 429];

interface RequestContext {
  api: ApiClient;
  database: Database;
  signal: AbortSignal;
}

/**
 * `Requests` maps each kind of request to its parameters: ids and small JSON
 * values. A handler may run more than once for one request.
 */
export type RequestHandlers<Requests> = {
  [Kind in keyof Requests]: (
    parameters: Requests[Kind],
    context: RequestContext,
  ) => Promise<void>;
};

/** Requests that wait for a connection. They survive a restart, and run in order until one gets a 5xx. */
export interface RequestQueue<Requests> {
  /** Resolves when the request is stored. */
  enqueue<Kind extends keyof Requests & string>(
    kind: Kind,
    parameters: Requests[Kind],
  ): Promise<void>;
  /** Returns the parameters of the unfinished requests of `kind`, oldest first. */
  listPending<Kind extends keyof Requests>(kind: Kind): Requests[Kind][];
  /** Resolves after one attempt to send all requests. It never rejects. */
  flush(): Promise<void>;
  stop(): Promise<void>;
}

interface RequestQueueOptions<Requests> {
  platform: Pick<Platform, 'storage' | 'connectivity'>;
  userId: string | null;
  /** Null for a guest, whose requests stay queued. */
  api: ApiClient | null;
  database: Database;
  handlers: RequestHandlers<Requests>;
  /** The kinds whose requests may be sent in any order. */
  independentKinds?: (keyof Requests)[];
  /** Receives the error of each request that is dropped. */
  onError(error: unknown): void;
}

function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode >= 500;
}

function isRetryable(error: unknown): boolean {
  if (error instanceof ApiError) {
    return (
      isServerError(error) ||
      RETRYABLE_CLIENT_STATUS_CODES.includes(error.statusCode)
    );
  }
  return error instanceof NetworkError || error instanceof SignInRequiredError;
}

export async function createRequestQueue<Requests>({
  platform: {storage, connectivity},
  userId,
  api,
  database,
  handlers,
  independentKinds = [],
  onError,
}: RequestQueueOptions<Requests>): Promise<RequestQueue<Requests>> {
  let requests = await loadRequests(storage, userId);
  const enqueueSave = createSerialQueue();
  const serverErrorCounts = new WeakMap<QueuedRequest, number>();
  const getServerErrorCount = (request: QueuedRequest) =>
    serverErrorCounts.get(request) ?? 0;

  /** Prefers the fewest 5xx responses, so that a request that always fails blocks only its dependents. */
  function findNextRequest(): QueuedRequest | undefined {
    const candidates = requests.filter(
      request =>
        independentKinds.some(kind => kind === request.kind) ||
        request === requests.find(({kind}) => kind === request.kind),
    );
    const minCount = Math.min(...candidates.map(getServerErrorCount));
    return candidates.find(
      request => getServerErrorCount(request) === minCount,
    );
  }

  function replaceRequests(newRequests: QueuedRequest[]): Promise<void> {
    requests = newRequests;
    return enqueueSave(() => saveRequests(storage, userId, newRequests));
  }

  async function sendRequest(
    request: QueuedRequest,
    context: RequestContext,
  ): Promise<void> {
    try {
      const kind = request.kind as keyof Requests;
      await handlers[kind](
        request.parameters as Requests[typeof kind],
        context,
      );
    } catch (error) {
      if (isServerError(error)) {
        serverErrorCounts.set(request, getServerErrorCount(request) + 1);
      }
      if (context.signal.aborted || isRetryable(error)) {
        throw error;
      }
      onError(error);
    }
    await replaceRequests(requests.filter(other => other !== request));
  }

  const loop = createTaskLoop(async signal => {
    let request = findNextRequest();
    while (api && request && !signal.aborted) {
      await sendRequest(request, {api, database, signal});
      request = findNextRequest();
    }
  });
  loop.start();
  const unsubscribe = connectivity.subscribe(isConnected => {
    if (isConnected) {
      loop.resume();
    }
  });

  return {
    async enqueue(kind, parameters) {
      await replaceRequests(appendRequest(requests, {kind, parameters}));
      loop.scheduleRun(0);
    },
    listPending: kind =>
      requests
        .filter(request => request.kind === kind)
        .map(request => request.parameters as Requests[typeof kind]),
    flush: loop.runNow,
    stop() {
      unsubscribe();
      return loop.stop();
    },
  };
}
