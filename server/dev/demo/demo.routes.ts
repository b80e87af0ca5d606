import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { timezoneSchema } from '../../src/common/schemas.ts';
import { Keyring } from '../../src/database/keyring.ts';
import type { AppOptions } from '../../src/dependencies.ts';
import { signInResponseSchema } from '../../src/modules/auth/auth.schemas.ts';
import { seedDemoAccounts, signInToDemoAccount } from './demo.service.ts';
import { DEMO_ACCOUNT_KEYS, DEMO_ACCOUNTS } from './demoAccounts.ts';

const MAX_PLAN_DAY = 1000;

interface DemoRouteOptions extends AppOptions {
  isDatabaseTemporary: boolean;
}

/** The optional fields override the account, so a test can have its own copy on any plan day. */
const demoSignInSchema = z.object({
  key: z.enum(DEMO_ACCOUNT_KEYS),
  timezone: timezoneSchema,
  email: z.email().optional(),
  planDay: z.int().min(1).max(MAX_PLAN_DAY).optional(),
  isTodayLogged: z.boolean().optional(),
});

export const demoRoutes: FastifyPluginCallbackZod<DemoRouteOptions> = (
  app,
  options,
) => {
  const keyring = new Keyring(options.config.DATA_ENCRYPTION_KEY);
  const dependencies = { ...options, keyring };

  app.post(
    '/dev/demo-sign-in',
    {
      config: { access: 'public' },
      schema: {
        body: demoSignInSchema,
        response: { 200: signInResponseSchema },
      },
    },
    request => {
      const { key, timezone, ...overrides } = request.body;
      const account = { ...DEMO_ACCOUNTS[key], ...overrides };
      return signInToDemoAccount(dependencies, account, timezone);
    },
  );

  if (!options.isDatabaseTemporary) {
    // Fastify serves requests while `onListen` hooks run, and logs their errors.
    app.addHook('onListen', async () => {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      await seedDemoAccounts(dependencies, timeZone);
    });
  }
};
