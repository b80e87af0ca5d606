import type { FastifyPluginCallback } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../common/errors.ts';
import { createUserContext, type UserContext } from '../common/userContext.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Session } from '../modules/auth/session.repository.ts';
import { resumeSession } from '../modules/auth/session.service.ts';
import { getAccessLevel } from './access.ts';

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

declare module 'fastify' {
  /** `session` and `userContext` are set on every route whose `access` is not `public`. */
  interface FastifyRequest {
    session: Session;
    userContext: UserContext;
  }
}

const registerAuthentication: FastifyPluginCallback<Dependencies> = (
  app,
  dependencies,
) => {
  app.decorateRequest('session');
  app.decorateRequest('userContext');

  app.addHook('onRequest', async request => {
    if (
      request.is404 ||
      getAccessLevel(request.routeOptions.config) === 'public'
    ) {
      return;
    }
    const now = dependencies.clock.getCurrentTime();
    const token =
      request.headers.authorization?.match(BEARER_TOKEN_PATTERN)?.[1];
    const session =
      token === undefined
        ? null
        : await resumeSession(dependencies.database, token, now);
    if (session === null) {
      throw new ApiError('unauthenticated', 'Please sign in again.');
    }
    request.session = session;
    request.userContext = createUserContext(dependencies, session.user, now);
  });
};

export const authenticationPlugin = fastifyPlugin(registerAuthentication);
