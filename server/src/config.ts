import { z } from 'zod';
import { isLoopbackUrl } from './common/loopback.ts';
import { StartupError } from './common/startup.ts';
import { KEY_BYTE_COUNT } from './database/encryption.ts';

const requiredTextSchema = z.string().trim().min(1, 'is empty');

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must start with postgres://');

export const encryptionKeySchema = z
  .base64('must be base64')
  .transform(text => Buffer.from(text, 'base64'))
  .superRefine((key, context) => {
    if (key.length !== KEY_BYTE_COUNT) {
      context.addIssue(
        `must decode to ${KEY_BYTE_COUNT} bytes, received ${key.length}`,
      );
    }
  });

export const coachConfigSchema = z.object({
  COACH_BASE_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an HTTP or HTTPS URL',
      abort: true,
    })
    .refine(
      url => new URL(url).protocol === 'https:' || isLoopbackUrl(url),
      'must be an HTTPS URL unless its host is loopback',
    ),
  COACH_API_KEY: requiredTextSchema,
  COACH_MODEL: requiredTextSchema,
});

/** The settings that `buildApp` reads. */
export const appConfigSchema = z.object({
  DATA_ENCRYPTION_KEY: encryptionKeySchema,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(60),
  TRUSTED_PROXIES: requiredTextSchema.default('loopback'),
});

export const productionConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  ...appConfigSchema.shape,
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an SMTP or SMTPS URL',
  }),
  MAIL_FROM: requiredTextSchema,
  ...coachConfigSchema.shape,
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  HOST: requiredTextSchema.default('127.0.0.1'),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Parses `environment`, or throws a one-line `StartupError` that names every invalid variable. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const result = schema.safeParse(environment);
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues.map(issue => {
    const variableName = issue.path.join('.');
    return `${variableName} ${environment[variableName] === undefined ? 'is not set' : issue.message}`;
  });
  throw new StartupError(`Invalid configuration: ${descriptions.join('; ')}`);
}
