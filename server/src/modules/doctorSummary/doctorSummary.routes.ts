import type { RouteModule } from '../../dependencies.ts';

export const doctorSummaryRoutes: RouteModule = () => undefined;
