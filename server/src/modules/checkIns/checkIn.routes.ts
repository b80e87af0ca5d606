import type { RouteModule } from '../../dependencies.ts';

export const checkInRoutes: RouteModule = () => undefined;
