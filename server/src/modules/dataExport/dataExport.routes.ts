import type { RouteModule } from '../../dependencies.ts';

export const dataExportRoutes: RouteModule = () => undefined;
