import type { RouteModule } from '../../dependencies.ts';

export const habitRoutes: RouteModule = () => undefined;
