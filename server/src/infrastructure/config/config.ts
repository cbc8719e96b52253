import { z } from 'zod';
import { accessPointSettings } from './access-point-settings.js';
import { accountSettings } from './account-settings.js';
import { bankSettings } from './bank-settings.js';
import { checkFileStoreSettings, fileStoreSettings } from './file-store-settings.js';
import { databaseUrlSchema, encryptionKeysSchema, secretSchema, serviceUrlSchema } from './setting-schemas.js';

const configSchema = z
  .object({
    PROCESS_ROLE: z.enum(['all', 'api', 'jobs']).default('all'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    PUBLIC_URL: serviceUrlSchema,
    TRUSTED_PROXIES: z.string().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    DATABASE_URL: databaseUrlSchema,
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    JOB_CONCURRENCY: z.coerce.number().int().min(1).default(16),
    SESSION_SECRET: secretSchema,
    METRICS_TOKEN: secretSchema,
    ENCRYPTION_KEYS: encryptionKeysSchema,
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
    DEFAULT_FEE_CENTS: z.coerce.number().int().min(0).default(10),
    SUPPORT_EMAIL: z.email(),
    ...accountSettings,
    ...accessPointSettings,
    ...bankSettings,
    ...fileStoreSettings,
  })
  .superRefine(checkFileStoreSettings);

export type Config = z.infer<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {}

/** Validates `environment` against `schema`. The error names each faulty setting and never its value. */
export function parseSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.infer<Schema> {
  const nonEmptySettings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(nonEmptySettings, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new ConfigError(['Invalid configuration:', ...problems].join('\n'));
}

export function loadConfig(environment: Environment): Config {
  return parseSettings(configSchema, environment);
}
