import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  FAKE_COACH_MODES,
  type FakeCoachModel,
} from '../test/fakes/fakeCoachModel.ts';
import type { FakeReceiptVerifier } from '../test/fakes/fakeReceiptVerifier.ts';
import type { DevClock } from './devClock.ts';
import type { ReceivedMail, SmtpSink } from './smtpSink.ts';

interface DevRouteOptions {
  clock: DevClock;
  smtpSink: SmtpSink;
  receiptVerifier: FakeReceiptVerifier;
  fakeCoachModel: FakeCoachModel;
  /** Null while `fakeCoachModel` is in use. */
  coachModelName: string | null;
}

const devSettingsSchema = z.object({
  clockOffsetMs: z.number(),
  isAutoRenewing: z.boolean(),
  coachMode: z.enum(FAKE_COACH_MODES),
});

interface DevState extends z.infer<typeof devSettingsSchema> {
  latestMail: ReceivedMail | null;
  coachModelName: string | null;
}

/** The routes behind the dev panel. */
export const devRoutes: FastifyPluginCallbackZod<DevRouteOptions> = (
  app,
  { clock, smtpSink, receiptVerifier, fakeCoachModel, coachModelName },
) => {
  function getDevState(): DevState {
    return {
      latestMail: smtpSink.messages.at(-1) ?? null,
      clockOffsetMs: clock.offsetMs,
      isAutoRenewing: receiptVerifier.isAutoRenewing,
      coachMode: fakeCoachModel.mode,
      coachModelName,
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
      fakeCoachModel.mode = settings.coachMode;
      return getDevState();
    },
  );
};
