import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { FakeReceiptVerifier } from '../test/fakes/fakeReceiptVerifier.ts';
import type { DevClock } from './devClock.ts';
import type { ReceivedMail, SmtpSink } from './smtpSink.ts';

interface DevRouteOptions {
  clock: DevClock;
  smtpSink: SmtpSink;
  receiptVerifier: FakeReceiptVerifier;
}

const devSettingsSchema = z.object({
  clockOffsetMs: z.number(),
  isAutoRenewing: z.boolean(),
});

interface DevState extends z.infer<typeof devSettingsSchema> {
  latestMail: ReceivedMail | null;
}

/** The routes behind the dev panel. */
export const devRoutes: FastifyPluginCallbackZod<DevRouteOptions> = (
  app,
  { clock, smtpSink, receiptVerifier },
) => {
  function getDevState(): DevState {
    return {
      latestMail: smtpSink.messages.at(-1) ?? null,
      clockOffsetMs: clock.offsetMs,
      isAutoRenewing: receiptVerifier.isAutoRenewing,
    };
  }

  app.get('/dev/state', { config: { access: 'public' } }, getDevState);

  app.patch(
    '/dev/state',
    {
      config: { access: 'public' },
      schema: { body: devSettingsSchema.partial() },
    },
    async request => {
      const settings = { ...getDevState(), ...request.body };
      await clock.setOffset(settings.clockOffsetMs);
      receiptVerifier.setAutoRenewal(settings.isAutoRenewing);
      return getDevState();
    },
  );
};
