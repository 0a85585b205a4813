import {z} from 'zod';

import {defineRoute} from '../http/route';
import {idSchema} from '../sync/recordSchemas';
import {createSyncContext} from '../sync/service';
import {jobSchema, transcriptionRequestSchema} from './schemas';
import {cancelJob, getJob} from './service';
import {startJob} from './startJob';

const JOB_ROUTE = {
  path: '/jobs/{id}',
  access: 'user',
  maxRequestsPerMinute: 600,
  params: z.object({id: idSchema}),
  response: jobSchema,
  errors: {404: 'The user has no such job, or its Source is deleted.'},
} as const;

export const TRANSCRIPTION_ROUTES = [
  defineRoute({
    operationId: 'startTranscription',
    method: 'post',
    path: '/transcribe',
    summary: "Transcribe a Source's uploaded file and extract its Phrases",
    access: 'user',
    maxRequestsPerMinute: 20,
    maxRequestsPerHour: 200,
    body: transcriptionRequestSchema,
    response: z.object({jobId: idSchema}),
    errors: {
      402: "The audio is longer than the user's remaining allowance.",
      404: 'The user has no such Source, or its file is not uploaded.',
      422: 'The Source has no audio that can be decoded.',
    },
    handle: async ({body, userId}, dependencies) => ({
      jobId: await startJob(
        createSyncContext(dependencies, userId),
        body.sourceId,
      ),
    }),
  }),
  defineRoute({
    ...JOB_ROUTE,
    operationId: 'getJob',
    method: 'get',
    summary: 'Get the progress and the result of a transcription',
    handle: ({params, userId}, dependencies) =>
      getJob(createSyncContext(dependencies, userId), params.id),
  }),
  defineRoute({
    ...JOB_ROUTE,
    operationId: 'cancelJob',
    method: 'delete',
    summary: 'Cancel a transcription. Its transcribed part stays charged.',
    handle: ({params, userId}, dependencies) =>
      cancelJob(createSyncContext(dependencies, userId), params.id),
  }),
];
