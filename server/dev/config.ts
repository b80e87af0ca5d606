import { z } from 'zod';
import {
  appConfigSchema,
  coachConfigSchema,
  databaseUrlSchema,
  parseConfig,
} from '../src/config.ts';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/lovage',
  DATA_ENCRYPTION_KEY: Buffer.from('lovage-development-key-32-bytes!').toString(
    'base64',
  ),
  LOG_LEVEL: 'warn',
  RATE_LIMIT_PER_MINUTE: '10000',
  HOST: '127.0.0.1',
  PORT: '3000',
};

const devConfigSchema = appConfigSchema.extend({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string(),
  PORT: z.coerce.number('must be a port number').int(),
});

export function loadDevConfig(): z.infer<typeof devConfigSchema> {
  return parseConfig(devConfigSchema, { ...DEV_DEFAULTS, ...process.env });
}

/** Returns null when no `COACH_` variable is set. Setting only some of them is an error. */
export function loadCoachConfig(): z.infer<typeof coachConfigSchema> | null {
  const isConfigured = Object.keys(coachConfigSchema.shape).some(
    variableName => process.env[variableName],
  );
  return isConfigured ? parseConfig(coachConfigSchema, process.env) : null;
}
