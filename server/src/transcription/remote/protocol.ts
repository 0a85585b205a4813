import {Redis} from 'ioredis';
import {z} from 'zod';

/** A job of this queue has no data. Its id is that of a task in the API process. */
export const QUEUE_NAME = 'transcription';

const timedTextsSchema = z.array(
  z.object({text: z.string(), startMs: z.number(), endMs: z.number()}),
);

const checkpointSchema = z
  .object({
    positionMs: z.number().nonnegative(),
    pendingWords: timedTextsSchema,
    prefixTokenIds: z.array(z.int()),
  })
  .meta({id: 'Checkpoint'});

export const leaseSchema = z.object({
  token: z.string(),
  durationMs: z.number(),
  checkpoint: checkpointSchema.optional(),
});

export const reportSchema = z.object({
  sentences: timedTextsSchema.meta({
    description: 'Those since the previous report.',
  }),
  checkpoint: checkpointSchema.optional(),
});

export type Lease = z.output<typeof leaseSchema>;
export type Report = z.output<typeof reportSchema>;

/** While Redis is unreachable, the client reconnects and its commands wait. */
export function connectToRedis(redisUrl: string): Redis {
  return new Redis(redisUrl, {maxRetriesPerRequest: null});
}
