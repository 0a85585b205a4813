import {SOURCE_STATUSES} from '@phrasetrail/corpus';
import {z} from 'zod';

import {idSchema, RECORD_SCHEMAS} from '../sync/recordSchemas';

export const transcriptionRequestSchema = z.object({
  sourceId: idSchema,
  model: z
    .literal('cloud')
    .meta({description: 'The local model runs on the phone, without a job.'}),
});

export const jobSchema = z
  .object({
    status: z.enum([...SOURCE_STATUSES, 'cancelled']),
    progress: z.number().min(0).max(1),
    errorCode: z.string().nullable(),
    sentences: z
      .array(RECORD_SCHEMAS.sentence)
      .meta({description: 'Empty until the whole file is transcribed.'}),
    phrases: z.array(RECORD_SCHEMAS.phrase),
  })
  .meta({id: 'Job'});

export type Job = z.output<typeof jobSchema>;
