import type { RouteModule } from '../../dependencies.ts';

export const trendRoutes: RouteModule = () => undefined;
