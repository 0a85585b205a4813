import {z} from 'zod';

import {defineRoute, type Route} from '../http/route';
import {idSchema} from '../sync/recordSchemas';
import {createSyncContext} from '../sync/service';
import type {FileRole} from './paths';
import {deleteSource, getFileStatus, getStoredFile, storeFile} from './service';

const paramsSchema = z.object({id: idSchema});
const SOURCE_NOT_FOUND = 'The user has no such Source.';

function createTransferRoutes(role: FileRole, operationName: string): Route[] {
  return [
    defineRoute({
      operationId: `upload${operationName}`,
      method: 'put',
      path: `/sources/{id}/${role}`,
      summary: `Upload the ${role} whose size and SHA-256 a synced Source states`,
      access: 'user',
      maxRequestsPerMinute: 120,
      params: paramsSchema,
      hasBinaryBody: true,
      response: z.object({}),
      errors: {
        403: "The upload would exceed the user's storage limit.",
        404: SOURCE_NOT_FOUND,
        409: `The Source has no ${role}.`,
        413: 'The body is larger than 2 GiB.',
        422: 'The size or the SHA-256 of the body differs.',
      },
      async handle({params, bodyStream, userId}, dependencies) {
        const context = createSyncContext(dependencies, userId);
        await storeFile(context, params.id, role, bodyStream);
        return {};
      },
    }),
    defineRoute({
      operationId: `download${operationName}`,
      method: 'get',
      path: `/sources/{id}/${role}`,
      summary: `Download a Source's ${role}, or with a Range header a part of it`,
      access: 'user',
      maxRequestsPerMinute: 600,
      params: paramsSchema,
      response: 'file',
      errors: {
        404: `The user has no such Source, or its ${role} is not uploaded.`,
        416: 'The range is outside the file.',
      },
      handle: ({params, userId}, dependencies) =>
        getStoredFile(createSyncContext(dependencies, userId), params.id, role),
    }),
  ];
}

export const FILE_ROUTES = [
  ...createTransferRoutes('file', 'SourceFile'),
  ...createTransferRoutes('cover', 'SourceCover'),
  defineRoute({
    operationId: 'getSourceFileStatus',
    method: 'get',
    path: '/sources/{id}/file-status',
    summary:
      "Report which of a Source's files are stored, and the free storage",
    access: 'user',
    maxRequestsPerMinute: 600,
    params: paramsSchema,
    response: z.object({
      isFileUploaded: z.boolean(),
      isCoverUploaded: z.boolean(),
      remainingBytes: z.int(),
    }),
    errors: {404: SOURCE_NOT_FOUND},
    handle: ({params, userId}, dependencies) =>
      getFileStatus(createSyncContext(dependencies, userId), params.id),
  }),
  defineRoute({
    operationId: 'deleteSource',
    method: 'delete',
    path: '/sources/{id}',
    summary: 'Delete a Source with its files, Sentences and Occurrences',
    access: 'user',
    maxRequestsPerMinute: 120,
    params: paramsSchema,
    response: z.object({}),
    errors: {404: SOURCE_NOT_FOUND},
    async handle({params, userId}, dependencies) {
      await deleteSource(createSyncContext(dependencies, userId), params.id);
      return {};
    },
  }),
];
