import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { AppOptions } from '../../src/dependencies.ts';

interface DemoRouteOptions extends AppOptions {
  isDatabaseTemporary: boolean;
}

export const demoRoutes: FastifyPluginCallbackZod<DemoRouteOptions> = () =>
  undefined;
