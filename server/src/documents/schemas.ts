import {MAX_ARTICLE_BYTES} from '@phrasetrail/corpus';
import {z} from 'zod';

import {sectionSchema, sentenceSchema} from '../sync/recordSchemas';

export const MAX_HTML_BASE64_LENGTH = 4 * Math.ceil(MAX_ARTICLE_BYTES / 3);

export const articleRequestSchema = z.object({
  htmlBase64: z
    .string()
    .max(MAX_HTML_BASE64_LENGTH)
    .meta({description: 'The bytes of the page, in its own encoding.'}),
  contentType: z
    .string()
    .max(1000)
    .nullable()
    .meta({description: 'The Content-Type header that came with the page.'}),
});

export const articleSchema = z
  .object({
    title: z.string().nullable(),
    author: z.string().nullable(),
    wordCount: z.int(),
    sections: z.array(sectionSchema),
    sentences: z.array(
      sentenceSchema.omit({id: true, sourceId: true, sentenceIndex: true}),
    ),
  })
  .meta({id: 'Article'});

export const passwordRequestSchema = z.object({
  password: z.string().min(1).max(1000),
});
