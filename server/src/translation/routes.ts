import {MAX_SENTENCE_LENGTH, MAX_SNIPPET_LENGTH} from '@phrasetrail/corpus';
import {z} from 'zod';

import {ApiError} from '../http/apiError';
import {defineRoute} from '../http/route';
import {findRecord} from '../records/repository';
import {translateSentences} from './translateSentences';

const isEnabledSchema = z.boolean().meta({
  description: 'False if the server has no language model configured.',
});

export const TRANSLATION_ROUTES = [
  defineRoute({
    operationId: 'translateText',
    method: 'post',
    path: '/translate',
    summary: 'Translate a selection into Chinese',
    access: 'user',
    maxRequestsPerMinute: 60,
    body: z.object({
      text: z.string().trim().min(1).max(MAX_SNIPPET_LENGTH),
      precedingText: z.string().max(MAX_SENTENCE_LENGTH),
      followingText: z.string().max(MAX_SENTENCE_LENGTH),
    }),
    response: z.object({
      translation: z.string().nullable().meta({
        description: 'Null if the language model gave no valid translation.',
      }),
      isEnabled: isEnabledSchema,
    }),
    async handle({userId, body: {text, ...context}}, {config, translator}) {
      const translations = await translator.translateTexts({
        ...context,
        userId,
        texts: [text],
        priority: 'interactive',
      });
      return {
        translation: translations?.[0] ?? null,
        isEnabled: Boolean(config.languageModel),
      };
    },
  }),
  defineRoute({
    operationId: 'translateSentences',
    method: 'post',
    path: '/translate/sentences',
    summary: 'Translate one batch of Sentences, which the next sync delivers',
    access: 'user',
    maxRequestsPerMinute: 120,
    body: z.object({firstSentenceId: z.uuid()}),
    response: z.object({
      isAvailable: z
        .boolean()
        .meta({description: 'False if the language model gave no result.'}),
      isEnabled: isEnabledSchema,
    }),
    errors: {404: 'The user has no Sentence with `firstSentenceId`.'},
    async handle({userId, body}, {config, database, translator}) {
      const scope = {database, userId};
      const first = findRecord(scope, 'sentence', body.firstSentenceId);
      if (!first) {
        throw new ApiError(
          404,
          'sentence_not_found',
          'No Sentence has the id firstSentenceId',
        );
      }
      return {
        isAvailable: await translateSentences(scope, translator, first),
        isEnabled: Boolean(config.languageModel),
      };
    },
  }),
];
