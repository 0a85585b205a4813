import {existsSync} from 'node:fs';

import {z} from 'zod';

import {ApiError} from '../../http/apiError';
import {defineRoute} from '../../http/route';
import {leaseSchema, reportSchema} from './protocol';

const WORKER_ROUTE = {
  access: 'public',
  // A running job sends about 120 reports a minute, and all workers may share an IP address.
  maxRequestsPerMinute: 20_000,
  errors: {401: 'The task has ended, or the token is invalid or expired.'},
} as const;

export const WORKER_ROUTES = [
  defineRoute({
    ...WORKER_ROUTE,
    operationId: 'claimTask',
    method: 'post',
    path: '/worker/leases',
    summary: 'Claim a queued transcription for a worker',
    body: z.object({taskId: z.uuid()}),
    response: leaseSchema,
    handle: ({body}, {remoteTasks}) => remoteTasks.claimTask(body.taskId),
  }),
  defineRoute({
    ...WORKER_ROUTE,
    operationId: 'downloadTaskAudio',
    method: 'get',
    path: '/worker/audio/{token}',
    summary:
      "Stream a claimed task's file, or with a Range header a part of it",
    params: z.object({token: z.string()}),
    response: 'file',
    errors: {
      ...WORKER_ROUTE.errors,
      404: 'The Source is deleted.',
      416: 'The range is outside the file.',
    },
    async handle({params}, {remoteTasks}) {
      const filePath = await remoteTasks.getFilePath(params.token);
      if (!existsSync(filePath)) {
        throw new ApiError(404, 'file_not_found', 'File of task is deleted');
      }
      return {
        filePath,
        contentType: 'application/octet-stream',
        isCompressible: false,
      };
    },
  }),
  defineRoute({
    ...WORKER_ROUTE,
    operationId: 'reportTaskProgress',
    method: 'post',
    path: '/worker/reports',
    summary:
      "Store a claimed task's progress. The last report has no checkpoint.",
    body: reportSchema.extend({token: z.string()}),
    response: z.object({}),
    async handle({body: {token, ...report}}, {remoteTasks}) {
      await remoteTasks.storeReport(token, report);
      return {};
    },
  }),
];
