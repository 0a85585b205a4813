import {EXPLANATION_LANGUAGES, MAX_SNIPPET_LENGTH} from '@phrasetrail/corpus';
import {z} from 'zod';

import {lookupTextSchema, partOfSpeechSchema} from '../lexicon/schemas';

export const explanationRequestSchema = z.object({
  text: lookupTextSchema.meta({
    description: 'A word or phrase, as it is written in `context`.',
  }),
  context: z.string().max(MAX_SNIPPET_LENGTH),
  lang: z.enum(EXPLANATION_LANGUAGES),
  offset: z.int().min(0).optional().meta({
    description:
      'The start of `text` in `context`, in UTF-16 code units. The default is its first occurrence.',
  }),
  lemma: lookupTextSchema.optional().meta({
    description:
      'The entry to explain. The default is the one that fits `context`.',
  }),
});

const contextMeaningSchema = z
  .object({
    partOfSpeech: partOfSpeechSchema,
    meaningZh: z.string().nullable(),
    meaningEn: z.string().nullable(),
  })
  .meta({id: 'ContextMeaning'});

export const explanationSchema = z
  .object({
    definition: z.string().meta({
      description: 'In `lang`, or in the other language if the entry lacks it.',
    }),
    contextMeaning: z.string(),
    senses: z
      .array(contextMeaningSchema)
      .meta({description: 'In both languages, the best fit first.'}),
  })
  .meta({id: 'Explanation'});

export type ExplanationRequest = z.infer<typeof explanationRequestSchema>;
export type Explanation = z.infer<typeof explanationSchema>;
