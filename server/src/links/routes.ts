import {createLemmaKey} from '@phrasetrail/corpus';

import {ApiError} from '../http/apiError';
import {defineRoute} from '../http/route';
import {hasMembership} from '../users/membership';
import {linksRequestSchema, linksSchema} from './schemas';
import {findLinks} from './service';

export const LINK_ROUTES = [
  defineRoute({
    operationId: 'findLinks',
    method: 'post',
    path: '/links',
    summary: 'List the words and phrases that are closest in meaning.',
    access: 'user',
    maxRequestsPerMinute: 120,
    body: linksRequestSchema,
    response: linksSchema,
    errors: {402: 'The user is not a member.'},
    handle({body, userId}, dependencies) {
      const context = {...dependencies, userId};
      if (!hasMembership(context)) {
        throw new ApiError(
          402,
          'membership_required',
          'Links require an active membership',
        );
      }
      return findLinks(context, {...body, lemma: createLemmaKey(body.lemma)});
    },
  }),
];
