import { noContentSchema } from '../../common/schemas.ts';
import type { RouteModule } from '../../dependencies.ts';
import {
  codeRequestSchema,
  codeResponseSchema,
  signInRequestSchema,
  signInResponseSchema,
} from './auth.schemas.ts';
import { signIn } from './auth.service.ts';
import { revokeSession } from './session.service.ts';
import { sendSignInCode } from './signInCode.service.ts';
import { RESEND_DELAY_SECONDS } from './signInCodeRules.ts';

export const authRoutes: RouteModule = (app, dependencies) => {
  app.post(
    '/auth/request-code',
    {
      config: { access: 'public', rateLimit: {} },
      schema: {
        summary: 'Email a one-time sign-in code',
        body: codeRequestSchema,
        response: { 200: codeResponseSchema },
      },
    },
    async request => {
      await sendSignInCode(dependencies, request.body.email);
      return { resendAfterSeconds: RESEND_DELAY_SECONDS };
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public', rateLimit: {} },
      schema: {
        summary:
          'Exchange a code for a session token, creating the account on first use',
        body: signInRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    request => signIn(dependencies, request.body),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Revoke the session token',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await revokeSession(dependencies.database, request.session);
      return reply.code(204).send();
    },
  );
};
