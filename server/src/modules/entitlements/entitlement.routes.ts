import type { RouteModule } from '../../dependencies.ts';
import {
  entitlementSchema,
  receiptSubmissionSchema,
} from './entitlement.schemas.ts';
import { getEntitlement, submitReceipt } from './entitlement.service.ts';

export const entitlementRoutes: RouteModule = (app, { receiptVerifier }) => {
  app.get(
    '/entitlement',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the subscription status',
        response: { 200: entitlementSchema },
      },
    },
    request => getEntitlement(request.userContext, receiptVerifier),
  );

  app.post(
    '/entitlement',
    {
      config: { access: 'member', rateLimit: {} },
      schema: {
        summary: 'Verify a store receipt and link its purchase to the account',
        body: receiptSubmissionSchema,
        response: { 200: entitlementSchema },
      },
    },
    request =>
      submitReceipt(request.userContext, receiptVerifier, request.body),
  );
};
