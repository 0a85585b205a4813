import {join} from 'node:path';

import {z} from 'zod';

import {SERVER_DIRECTORY} from './paths';

export const DEFAULT_DATA_DIRECTORY = join(SERVER_DIRECTORY, '.data');

const integerSchema = z.coerce.number().int().nonnegative();
export const portSchema = integerSchema.max(65_535);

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
    MAX_SOURCES_PER_USER: integerSchema.min(1).default(5000),
    MAX_STORAGE_BYTES_PER_USER: integerSchema.default(10 * 1024 ** 3),
    MIN_PDF_WORKER_COUNT: integerSchema.max(2).default(1),
    SPEECH_MODEL_DIRECTORY: z.string().optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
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
    minPdfWorkerCount: variables.MIN_PDF_WORKER_COUNT,
    speechModelDirectory: variables.SPEECH_MODEL_DIRECTORY,
    logLevel: variables.LOG_LEVEL,
  }));

export type Config = z.output<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(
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
