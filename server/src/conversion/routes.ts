import {z} from 'zod';

import {defineRoute} from '../http/route';
import {idSchema} from '../sync/recordSchemas';
import {readSubtitleTexts} from './service';

export const CONVERSION_ROUTES = [
  defineRoute({
    operationId: 'getEmbeddedSubtitles',
    method: 'get',
    path: '/sources/{id}/embedded-subtitles',
    summary:
      'Get the SRT or ASS tracks that a conversion extracted, English first',
    access: 'user',
    maxRequestsPerMinute: 60,
    params: z.object({id: idSchema}),
    response: z.object({texts: z.array(z.string())}),
    errors: {404: 'The user has no such Source.'},
    handle: async ({params, userId}, dependencies) => ({
      texts: await readSubtitleTexts({...dependencies, userId}, params.id),
    }),
  }),
];
