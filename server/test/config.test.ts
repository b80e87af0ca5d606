import { expect, it } from 'vitest';
import { parseConfig, productionConfigSchema } from '../src/config.ts';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/lovage',
  DATA_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
  COACH_BASE_URL: 'https://model.example.com/v1',
  COACH_API_KEY: 'key',
  COACH_MODEL: 'model',
  PORT: '8080',
};

it('listens on loopback by default', () => {
  expect(parseConfig(productionConfigSchema, VALID_ENVIRONMENT).HOST).toBe(
    '127.0.0.1',
  );
});

it.each(Object.keys(VALID_ENVIRONMENT))('names a missing %s', variableName => {
  const environment = { ...VALID_ENVIRONMENT, [variableName]: undefined };

  expect(() => parseConfig(productionConfigSchema, environment)).toThrow(
    `Invalid configuration: ${variableName} is not set`,
  );
});

it.each([
  [
    'http://model.example.com/v1',
    'must be an HTTPS URL unless its host is loopback',
  ],
  [
    'http://localhost.example.com',
    'must be an HTTPS URL unless its host is loopback',
  ],
  ['model.example.com', 'must be an HTTP or HTTPS URL'],
])('refuses the model URL %s', (url, expectedMessage) => {
  const environment = { ...VALID_ENVIRONMENT, COACH_BASE_URL: url };

  expect(() => parseConfig(productionConfigSchema, environment)).toThrow(
    `COACH_BASE_URL ${expectedMessage}`,
  );
});

it.each(['http://localhost:8000/v1', 'http://127.0.0.1/v1', 'http://[::1]/v1'])(
  'accepts the loopback model URL %s',
  url => {
    const environment = { ...VALID_ENVIRONMENT, COACH_BASE_URL: url };

    expect(
      parseConfig(productionConfigSchema, environment).COACH_BASE_URL,
    ).toBe(url);
  },
);

it('states the length of a short encryption key', () => {
  const environment = {
    ...VALID_ENVIRONMENT,
    DATA_ENCRYPTION_KEY: Buffer.alloc(16).toString('base64'),
  };

  expect(() => parseConfig(productionConfigSchema, environment)).toThrow(
    'DATA_ENCRYPTION_KEY must decode to 32 bytes, received 16',
  );
});
