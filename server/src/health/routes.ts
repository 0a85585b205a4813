import {z} from 'zod';

import {defineRoute} from '../http/route';

export const HEALTH_ROUTES = [
  defineRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server runs and can read its database.',
    access: 'public',
    maxRequestsPerMinute: 600,
    response: z.object({status: z.literal('ok')}),
    handle(_request, {database}) {
      database.selectOne('SELECT 1 FROM users LIMIT 1');
      return {status: 'ok' as const};
    },
  }),
];
