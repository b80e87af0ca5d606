import type { RouteModule } from '../../dependencies.ts';
import { dateRangeQuerySchema } from '../sync/sync.schemas.ts';
import { dailyLogListSchema } from './dailyLog.schemas.ts';
import { getDailyLogList } from './dailyLog.service.ts';

export const dailyLogRoutes: RouteModule = app => {
  app.get(
    '/daily-logs',
    {
      config: { access: 'subscriber' },
      schema: {
        summary:
          'List supplement and habit logs, by default yesterday through tomorrow',
        querystring: dateRangeQuerySchema,
        response: { 200: dailyLogListSchema },
      },
    },
    request => getDailyLogList(request.userContext, request.query),
  );
};
