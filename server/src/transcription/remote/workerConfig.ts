import {availableParallelism} from 'node:os';

import {z} from 'zod';

import {
  integerSchema,
  logLevelSchema,
  parseVariables,
  redisUrlSchema,
} from '../../config';
import {SECOND_MS} from '../../time';

const workerConfigSchema = z
  .object({
    REDIS_URL: redisUrlSchema,
    API_URL: z.url({protocol: /^https?$/, normalize: true}),
    WORKER_CONCURRENCY: integerSchema.min(1).default(availableParallelism),
    WORKER_TIMEOUT_SECONDS: integerSchema.min(1).default(20),
    SPEECH_MODEL_DIRECTORY: z.string().optional(),
    LOG_LEVEL: logLevelSchema,
  })
  .transform(variables => ({
    redisUrl: variables.REDIS_URL,
    apiUrl: variables.API_URL.replace(/\/$/, ''),
    concurrency: variables.WORKER_CONCURRENCY,
    timeoutMs: variables.WORKER_TIMEOUT_SECONDS * SECOND_MS,
    speechModelDirectory: variables.SPEECH_MODEL_DIRECTORY,
    logLevel: variables.LOG_LEVEL,
  }));

export type WorkerConfig = z.output<typeof workerConfigSchema>;

export function parseWorkerConfig(
  environment: NodeJS.ProcessEnv,
): WorkerConfig {
  return parseVariables(workerConfigSchema, environment);
}
