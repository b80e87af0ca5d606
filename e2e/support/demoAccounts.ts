import { test } from '@playwright/test';
import type { DemoAccountKey } from '../../server/dev/demo/demoAccounts';
import { generateEmail, type Backend } from './backend';

/** Builds a private copy of a demo account that ends on the server's date. Pass it to `device.launchApp`. */
export async function createDemoUser(
  backend: Backend,
  key: DemoAccountKey,
  overrides: { planDay?: number; isTodayLogged?: boolean } = {},
) {
  const response = await backend.api.post('/dev/demo-sign-in', {
    key,
    email: generateEmail(),
    timezone: test.info().project.use.timezoneId,
    ...overrides,
  });
  return backend.buildUser(response.data);
}
