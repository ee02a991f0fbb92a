import { z } from 'zod';

const BYTES_PER_MEGABYTE = 1_000_000;

const DATABASE_URL_MESSAGE =
  'Expected a URL such as postgres://user:password@host:5432/database';

const integerSchema = z.coerce.number().int();

const configSchema = z
  .object({
    DATABASE_URL: z
      .string(DATABASE_URL_MESSAGE)
      .regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
    HOST: z.string().default('127.0.0.1'),
    PORT: integerSchema.min(0).max(65_535).default(8091),
    TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
    RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(60),
    STORAGE_QUOTA_MB: integerSchema.min(1).default(10_000),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    storageQuotaBytes: variables.STORAGE_QUOTA_MB * BYTES_PER_MEGABYTE,
    logLevel: variables.LOG_LEVEL,
  }));

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. The error names variables, not values. */
export const parseConfig = (environment: NodeJS.ProcessEnv): Config => {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const issues = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new Error(issues.join('; '));
  }
  return result.data;
};
