import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  TOKEN_SECRET: z.string().min(32),
  STORAGE_DIRECTORY: z.string(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  /** Comma-separated addresses or CIDR ranges of the reverse proxies whose `X-Forwarded-For` is trusted. */
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  PING_RETENTION_DAYS: z.coerce.number().int().min(7).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

export type Config = z.infer<typeof environmentSchema>;

export class ConfigError extends Error {}

/** An empty variable counts as unset. The error names each invalid variable and omits its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = omitBy(environment, (value) => value === '');
  const result = environmentSchema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError(['Invalid environment variables:', ...problems].join('\n'));
}
