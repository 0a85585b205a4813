import {EXPLANATION_LANGUAGES, MAX_SNIPPET_LENGTH} from '@phrasetrail/corpus';
import {z} from 'zod';

import {lookupTextSchema, partOfSpeechSchema} from '../lexicon/schemas';

export const MAX_MODEL_WAIT_MS = 20_000;

export const explanationRequestSchema = z.object({
  text: z.string().trim().min(1).max(MAX_SNIPPET_LENGTH).meta({
    description: 'A word, phrase or sentence, as it is written in `context`.',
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
  maxWaitMs: z.int().min(0).max(MAX_MODEL_WAIT_MS).optional().meta({
    description:
      'How long to wait for the language model if `text` has no entry. The default is the maximum.',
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
    origin: z.enum(['lexicon', 'components', 'model']).meta({
      description:
        'With `model`, `senses` holds the meaning in `context` and then the general definition.',
    }),
    definition: z.string().meta({
      description: 'In `lang`, or in the other language if the entry lacks it.',
    }),
    contextMeaning: z.string(),
    senses: z.array(contextMeaningSchema).meta({
      description:
        'In both languages, the best fit first. If the ranking is unsure, the first item joins the two likeliest senses with " / ".',
    }),
  })
  .meta({id: 'Explanation'});

export type ExplanationRequest = z.infer<typeof explanationRequestSchema>;
export type Explanation = z.infer<typeof explanationSchema>;
