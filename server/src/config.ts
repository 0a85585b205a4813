import {join} from 'node:path';

import {DEFAULT_FREE_LIMITS} from '@phrasetrail/corpus';
import {z} from 'zod';

import {providerConfigSchema} from './auth/providers/config';
import {billingConfigSchema} from './billing/config';
import {SERVER_DIRECTORY} from './paths';
import {SECOND_MS} from './time';

export const DEFAULT_DATA_DIRECTORY = join(SERVER_DIRECTORY, '.data');

export const integerSchema = z.coerce.number().int().nonnegative();
export const portSchema = integerSchema.max(65_535);
export const redisUrlSchema = z.url({protocol: /^rediss?$/});
export const logLevelSchema = z
  .enum(['info', 'warn', 'error', 'silent'])
  .default('info');

const configSchema = z
  .object({
    AUTH_SECRET: z.string().min(32),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string().includes('@'),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    DATA_DIRECTORY: z.string().default(DEFAULT_DATA_DIRECTORY),
    TRUSTED_PROXY_COUNT: integerSchema.default(0),
    RATE_LIMIT_MULTIPLIER: integerSchema.min(1).default(1),
    IP_RATE_LIMIT_MULTIPLIER: integerSchema.min(1).default(1),
    MAX_SOURCES_PER_USER: integerSchema
      .min(1)
      .default(DEFAULT_FREE_LIMITS.sourceCount),
    MAX_STORAGE_BYTES_PER_USER: integerSchema.default(10 * 1024 ** 3),
    MAX_ROW_BYTES_PER_USER: integerSchema.min(1).default(1024 ** 3),
    MIN_PDF_WORKER_COUNT: integerSchema.max(2).default(1),
    WORKER_NICE_INCREMENT: integerSchema.max(19).default(10),
    SPEECH_MODEL_DIRECTORY: z.string().optional(),
    REDIS_URL: redisUrlSchema.optional(),
    LANGUAGE_MODEL_URL: z.url({protocol: /^https?$/}).optional(),
    LANGUAGE_MODEL_NAME: z.string().default(''),
    LANGUAGE_MODEL_CONCURRENCY: integerSchema.min(1).default(2),
    // The app waits 100 s for a translation.
    LANGUAGE_MODEL_TIMEOUT_SECONDS: integerSchema.min(1).max(90).default(55),
    LOG_LEVEL: logLevelSchema,
  })
  .refine(
    variables => !variables.LANGUAGE_MODEL_URL || variables.LANGUAGE_MODEL_NAME,
    {path: ['LANGUAGE_MODEL_NAME'], error: 'Required with LANGUAGE_MODEL_URL'},
  )
  .transform(variables => ({
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    dataDirectory: variables.DATA_DIRECTORY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    ipRateLimitMultiplier: variables.IP_RATE_LIMIT_MULTIPLIER,
    maxSourcesPerUser: variables.MAX_SOURCES_PER_USER,
    maxStorageBytesPerUser: variables.MAX_STORAGE_BYTES_PER_USER,
    maxRowBytesPerUser: variables.MAX_ROW_BYTES_PER_USER,
    minPdfWorkerCount: variables.MIN_PDF_WORKER_COUNT,
    workerNiceIncrement: variables.WORKER_NICE_INCREMENT,
    speechModelDirectory: variables.SPEECH_MODEL_DIRECTORY,
    redisUrl: variables.REDIS_URL,
    languageModel: variables.LANGUAGE_MODEL_URL
      ? {
          url: variables.LANGUAGE_MODEL_URL,
          name: variables.LANGUAGE_MODEL_NAME,
          concurrency: variables.LANGUAGE_MODEL_CONCURRENCY,
          timeoutMs: variables.LANGUAGE_MODEL_TIMEOUT_SECONDS * SECOND_MS,
        }
      : null,
    logLevel: variables.LOG_LEVEL,
  }))
  .and(billingConfigSchema)
  .and(providerConfigSchema);

export type Config = z.output<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (!result.success) {
    throw new Error(
      `Invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseVariables(configSchema, environment);
}

/** Also requires the language model, which development and tests may omit. */
export function parseProductionConfig(environment: NodeJS.ProcessEnv): Config {
  const config = parseConfig(environment);
  if (!config.languageModel) {
    throw new Error('LANGUAGE_MODEL_URL and LANGUAGE_MODEL_NAME are required');
  }
  return config;
}
