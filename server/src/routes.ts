import { accountRoutes } from './modules/account/account.routes.ts';
import { authRoutes } from './modules/auth/auth.routes.ts';
import { checkInRoutes } from './modules/checkIns/checkIn.routes.ts';
import { coachRoutes } from './modules/coach/coach.routes.ts';
import { dailyLogRoutes } from './modules/dailyLogs/dailyLog.routes.ts';
import { dataExportRoutes } from './modules/dataExport/dataExport.routes.ts';
import { doctorSummaryRoutes } from './modules/doctorSummary/doctorSummary.routes.ts';
import { entitlementRoutes } from './modules/entitlements/entitlement.routes.ts';
import { foodRoutes } from './modules/foods/food.routes.ts';
import { habitRoutes } from './modules/habits/habit.routes.ts';
import { healthRoutes } from './modules/health/health.routes.ts';
import { intakeRoutes } from './modules/intake/intake.routes.ts';
import { planRoutes } from './modules/plan/plan.routes.ts';
import { supplementRoutes } from './modules/supplements/supplement.routes.ts';
import { trendRoutes } from './modules/trends/trend.routes.ts';

export const ROUTE_MODULES = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  entitlementRoutes,
  intakeRoutes,
  planRoutes,
  checkInRoutes,
  supplementRoutes,
  dailyLogRoutes,
  habitRoutes,
  trendRoutes,
  coachRoutes,
  foodRoutes,
  dataExportRoutes,
  doctorSummaryRoutes,
];
