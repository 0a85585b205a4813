import {
  DICTIONARY_ERROR_CODES,
  MAX_DICTIONARY_FILES,
  MAX_FILE_BYTES,
} from '@phrasetrail/corpus';
import {z} from 'zod';

import {createFileSchema} from '../sync/recordSchemas';

export const newDictionarySchema = z.object({
  files: z
    .array(createFileSchema(MAX_FILE_BYTES).omit({originalSha256: true}))
    .min(1)
    .max(MAX_DICTIONARY_FILES),
});

export const dictionarySchema = z
  .object({
    id: z.string(),
    state: z.enum(['uploading', 'converting', 'ready', 'failed']),
    progress: z.number().meta({description: 'Of the conversion, from 0 to 1.'}),
    errorCode: z.enum(DICTIONARY_ERROR_CODES).nullable(),
    name: z.string(),
    entryCount: z.int(),
    skippedRowCount: z.int().meta({
      description: 'The rows of a table that lack a word or a definition.',
    }),
    missingFileNames: z.array(z.string()).meta({
      description:
        'The .css and .mdd files that entries need and the upload lacks.',
    }),
    file: z
      .object({size: z.int(), sha256: z.string()})
      .nullable()
      .meta({description: 'The converted SQLite file.'}),
    createdAt: z.int(),
  })
  .meta({id: 'Dictionary'});

export type Dictionary = z.output<typeof dictionarySchema>;
