import type { FastifyPluginCallback } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { Dependencies } from '../dependencies.ts';
import {
  createSubscriptionError,
  getEntitlement,
} from '../modules/entitlements/entitlement.service.ts';
import { getAccessLevel, requiresSubscription } from './access.ts';

const registerEntitlementGuard: FastifyPluginCallback<Dependencies> = (
  app,
  { receiptVerifier },
) => {
  app.addHook('onRequest', async request => {
    const accessLevel = getAccessLevel(request.routeOptions.config);
    if (request.is404 || !requiresSubscription(accessLevel)) {
      return;
    }
    const { entitlementExpiresAt } = request.session;
    if (entitlementExpiresAt === null) {
      throw createSubscriptionError();
    }
    if (entitlementExpiresAt > request.userContext.now) {
      return;
    }
    // The store may have renewed the subscription since the last verification.
    const entitlement = await getEntitlement(
      request.userContext,
      receiptVerifier,
    );
    if (!entitlement.active && accessLevel === 'subscriber') {
      throw createSubscriptionError();
    }
  });
};

export const entitlementGuardPlugin = fastifyPlugin(registerEntitlementGuard);
