import { accountRoutes } from './modules/account/account.routes.ts';
import { authRoutes } from './modules/auth/auth.routes.ts';
import { entitlementRoutes } from './modules/entitlements/entitlement.routes.ts';
import { healthRoutes } from './modules/health/health.routes.ts';

export const ROUTE_MODULES = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  entitlementRoutes,
];
