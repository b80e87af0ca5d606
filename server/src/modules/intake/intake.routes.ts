import type { RouteModule } from '../../dependencies.ts';

export const intakeRoutes: RouteModule = () => undefined;
