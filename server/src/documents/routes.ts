import {z} from 'zod';

import {defineRoute} from '../http/route';
import {idSchema} from '../sync/recordSchemas';
import {
  articleRequestSchema,
  articleSchema,
  MAX_HTML_BASE64_LENGTH,
  passwordRequestSchema,
} from './schemas';
import {readArticle, submitPassword} from './service';

const MAX_ENVELOPE_BYTES = 8 * 1024;

export const DOCUMENT_ROUTES = [
  defineRoute({
    operationId: 'parseArticle',
    method: 'post',
    path: '/articles/parse',
    summary: 'Reduce a web page that the phone fetched to its article',
    access: 'user',
    maxRequestsPerMinute: 12,
    body: articleRequestSchema,
    maxBodyBytes: MAX_HTML_BASE64_LENGTH + MAX_ENVELOPE_BYTES,
    response: articleSchema,
    errors: {422: 'The page has no article, is garbled or is too complex.'},
    handle: ({body}, {jobQueue}) =>
      readArticle(jobQueue, {
        bytes: Buffer.from(body.htmlBase64, 'base64'),
        contentType: body.contentType,
      }),
  }),
  defineRoute({
    operationId: 'submitSourcePassword',
    method: 'post',
    path: '/sources/{id}/password',
    summary: 'Parse an encrypted PDF with its password',
    access: 'user',
    maxRequestsPerMinute: 20,
    params: z.object({id: idSchema}),
    body: passwordRequestSchema,
    response: z.object({}),
    errors: {
      404: 'The Source does not exist.',
      409: 'The Source is not waiting for a password.',
    },
    handle({params, body, userId}, dependencies) {
      submitPassword({...dependencies, userId}, params.id, body.password);
      return {};
    },
  }),
];
