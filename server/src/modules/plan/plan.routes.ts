import type { RouteModule } from '../../dependencies.ts';

export const planRoutes: RouteModule = () => undefined;
