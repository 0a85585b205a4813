import {z} from 'zod';

import {defineRoute} from '../http/route';
import {idSchema} from '../sync/recordSchemas';
import {dictionarySchema, newDictionarySchema} from './schemas';
import {
  createDictionary,
  deleteDictionary,
  getConvertedFile,
  listReadyDictionaries,
  requireDictionary,
} from './service';
import {storeInputFile} from './storeInputFile';

const paramsSchema = z.object({id: idSchema});
const listSchema = z.object({dictionaries: z.array(dictionarySchema)});
const DICTIONARY_NOT_FOUND = 'The user has no such Dictionary.';

// Parsing a response strips the fields that only the server uses.
export const DICTIONARY_ROUTES = [
  defineRoute({
    operationId: 'listDictionaries',
    method: 'get',
    path: '/dictionaries',
    summary: 'List the converted dictionaries, oldest first',
    access: 'user',
    maxRequestsPerMinute: 120,
    response: listSchema,
    handle: ({userId}, dependencies) =>
      listSchema.parse({
        dictionaries: listReadyDictionaries({...dependencies, userId}),
      }),
  }),
  defineRoute({
    operationId: 'createDictionary',
    method: 'put',
    path: '/dictionaries/{id}',
    summary:
      'Declare the files of a Dictionary, or get the one that was made of them',
    access: 'user',
    maxRequestsPerMinute: 30,
    params: paramsSchema,
    body: newDictionarySchema,
    response: dictionarySchema,
    errors: {403: "The user's storage or dictionary limit would be exceeded."},
    handle: async ({params, body, userId}, dependencies) =>
      dictionarySchema.parse(
        await createDictionary(
          {...dependencies, userId},
          params.id,
          body.files,
        ),
      ),
  }),
  defineRoute({
    operationId: 'uploadDictionaryFile',
    method: 'put',
    path: '/dictionaries/{id}/files/{index}',
    summary: 'Upload a declared file. The last one starts the conversion',
    access: 'user',
    maxRequestsPerMinute: 120,
    params: paramsSchema.extend({index: z.coerce.number().int().min(0)}),
    hasBinaryBody: true,
    response: z.object({}),
    errors: {
      404: DICTIONARY_NOT_FOUND,
      409: 'The Dictionary has no file at this index.',
      413: 'The body is larger than 2 GiB.',
      422: 'The size or the SHA-256 of the body differs.',
    },
    async handle({params, bodyStream, userId}, dependencies) {
      await storeInputFile({...dependencies, userId}, params, bodyStream);
      return {};
    },
  }),
  defineRoute({
    operationId: 'getDictionary',
    method: 'get',
    path: '/dictionaries/{id}',
    summary: 'Get the state and progress of a Dictionary',
    access: 'user',
    maxRequestsPerMinute: 600,
    params: paramsSchema,
    response: dictionarySchema,
    errors: {404: DICTIONARY_NOT_FOUND},
    handle: ({params, userId}, dependencies) =>
      dictionarySchema.parse(
        requireDictionary({...dependencies, userId}, params.id),
      ),
  }),
  defineRoute({
    operationId: 'downloadDictionary',
    method: 'get',
    path: '/dictionaries/{id}/file',
    summary:
      'Download the converted SQLite file, or with a Range header a part of it',
    access: 'user',
    maxRequestsPerMinute: 600,
    params: paramsSchema,
    response: 'file',
    errors: {
      404: 'The user has no such Dictionary, or it is not ready.',
      416: 'The range is outside the file.',
    },
    handle: ({params, userId}, dependencies) =>
      getConvertedFile({...dependencies, userId}, params.id),
  }),
  defineRoute({
    operationId: 'deleteDictionary',
    method: 'delete',
    path: '/dictionaries/{id}',
    summary: 'Delete a Dictionary, or cancel its import',
    access: 'user',
    maxRequestsPerMinute: 120,
    params: paramsSchema,
    response: z.object({}),
    async handle({params, userId}, dependencies) {
      await deleteDictionary({...dependencies, userId}, params.id);
      return {};
    },
  }),
];
