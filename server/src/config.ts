import { z } from 'zod';

const S3_SETTINGS = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const configSchema = z
  .object({
    DATABASE_URL: z
      .string({ error: 'is required' })
      .regex(/^mysql:\/\/.+\/[^/]+$/, 'must have the form mysql://user:password@host:3306/name'),
    SESSION_SECRET: z.string({ error: 'is required' }).min(32, 'must have at least 32 characters'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    MEDIA_DIRECTORY: z.string().default('./media'),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(20),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    CORS_ORIGINS: z
      .string()
      .transform((origins) => origins.split(',').map((origin) => origin.trim()))
      .default([]),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    SUPPORT_EMAIL: z.email().optional(),
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(
    (config) => S3_SETTINGS.every((name) => Boolean(config[name]) === Boolean(config.S3_ENDPOINT)),
    { path: ['S3_ENDPOINT'], error: `must be set together with ${S3_SETTINGS.join(', ')}` },
  )
  .refine((config) => !config.SMTP_URL || config.SUPPORT_EMAIL, {
    path: ['SUPPORT_EMAIL'],
    error: 'is required as the sender address when SMTP_URL is set',
  });

export type Config = z.infer<typeof configSchema>;

/** Validates the environment. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.data;
}
