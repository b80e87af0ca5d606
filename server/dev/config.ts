import { z } from 'zod';
import {
  appConfigSchema,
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
