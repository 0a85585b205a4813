import {ApiError} from '../http/apiError';
import {defineRoute} from '../http/route';
import {explanationRequestSchema, explanationSchema} from './schemas';

export const EXPLANATION_ROUTES = [
  defineRoute({
    operationId: 'explainText',
    method: 'post',
    path: '/explain',
    summary: 'Explain a word, a phrase or a sentence in its context',
    access: 'user',
    maxRequestsPerMinute: 240,
    body: explanationRequestSchema,
    response: explanationSchema,
    errors: {404: 'Neither the text nor any part of it is known.'},
    async handle({body, userId}, {explainer}) {
      const explanation = await explainer.explainText(body, userId);
      if (!explanation) {
        throw new ApiError(
          404,
          'word_not_found',
          'No entry matches any part of text',
        );
      }
      return explanation;
    },
  }),
];
