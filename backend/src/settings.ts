import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors.ts';

type Environment = Record<string, string | undefined>;

/** Half of the cores are left for the HTTP thread and PostgreSQL. Each worker has its own caches. */
const DEFAULT_WORKER_COUNT = Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2)));

const integerSchema = z.coerce.number('must be a number').int('must be an integer');
const booleanSchema = z.stringbool('must be true or false');

const storageSchema = z
  .object({
    DATABASE_URL: z
      .string('must be set, as postgres://user:password@host:5432/database')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATA_DIR: z.string().default('data'),
  })
  .transform(values => ({
    databaseUrl: values.DATABASE_URL,
    dataDirectory: resolve(values.DATA_DIR),
  }));

const serverSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
    MAIL_FROM: z.string('must be the sender address of sign-in mail').includes('@'),
    HOST: z.string().default('127.0.0.1'),
    PORT: integerSchema.min(0).max(65_535).default(3000),
    US_CORRIDORS_ENABLED: booleanSchema.default(false),
    RATE_LIMIT_PER_MINUTE: integerSchema.positive().default(600),
    TRUSTED_PROXY_COUNT: integerSchema.nonnegative().default(0),
    WORKER_COUNT: integerSchema.positive().default(DEFAULT_WORKER_COUNT),
    WORKER_QUEUE_LIMIT: integerSchema.positive().default(256),
    METRIC_CACHE_MB: integerSchema.positive().default(840),
  })
  .transform(values => ({
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    host: values.HOST,
    port: values.PORT,
    regionFlags: { usCorridors: values.US_CORRIDORS_ENABLED },
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    workerCount: values.WORKER_COUNT,
    workerQueueLimit: values.WORKER_QUEUE_LIMIT,
    metricCacheBytes: 1e6 * values.METRIC_CACHE_MB,
  }));

const settingsSchema = storageSchema.and(serverSchema);

export type StorageSettings = z.output<typeof storageSchema>;
export type Settings = z.output<typeof settingsSchema>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // `NAME=` in a .env file means that the setting is not given.
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const lines = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(`Invalid settings:\n${lines.join('\n')}`);
  }
  return result.data;
}

/** The settings that the import commands need. */
export function parseStorageSettings(environment: Environment): StorageSettings {
  return parseEnvironment(storageSchema, environment);
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
