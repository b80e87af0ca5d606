import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { RouteModule } from '../../dependencies.ts';

export const healthRoutes: RouteModule = (app, { database }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Report that the server and its database respond',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
};
