import {defineRoute} from '../http/route';
import {syncRequestSchema, syncResponseSchema} from './schemas';
import {exchangeChanges} from './service';

export const SYNC_ROUTES = [
  defineRoute({
    operationId: 'sync',
    method: 'post',
    path: '/sync',
    summary: 'Apply queued changes in order and return one page of newer ones.',
    access: 'user',
    maxRequestsPerMinute: 2400,
    body: syncRequestSchema,
    // One batch of the longest records fits.
    maxBodyBytes: 8 * 1024 * 1024,
    response: syncResponseSchema,
    errors: {
      403: "The user's rows fill the storage limit. No change was applied.",
    },
    handle: ({userId, body}, dependencies) =>
      exchangeChanges(dependencies, userId, body),
  }),
];
