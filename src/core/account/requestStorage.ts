import type {KeyValueStore} from '@core/platform';

import {getRequestQueueKey} from './storageNames';

export interface QueuedRequest {
  kind: string;
  parameters: unknown;
}

export async function loadRequests(
  storage: KeyValueStore,
  userId: string | null,
): Promise<QueuedRequest[]> {
  return JSON.parse(
    (await storage.getItem(getRequestQueueKey(userId))) ?? '[]',
  );
}

export function saveRequests(
  storage: KeyValueStore,
  userId: string | null,
  requests: QueuedRequest[],
): Promise<void> {
  return storage.setItem(getRequestQueueKey(userId), JSON.stringify(requests));
}

/** Removes an earlier equal request, so that the last of several settings still wins. */
export function appendRequest(
  requests: QueuedRequest[],
  request: QueuedRequest,
): QueuedRequest[] {
  const json = JSON.stringify(request);
  return [...requests.filter(other => JSON.stringify(other) !== json), request];
}
