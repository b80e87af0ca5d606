import type { RouteModule } from '../../dependencies.ts';

export const coachRoutes: RouteModule = () => undefined;
