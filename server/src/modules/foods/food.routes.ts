import type { RouteModule } from '../../dependencies.ts';

export const foodRoutes: RouteModule = () => undefined;
