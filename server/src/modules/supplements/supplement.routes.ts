import type { RouteModule } from '../../dependencies.ts';

export const supplementRoutes: RouteModule = () => undefined;
