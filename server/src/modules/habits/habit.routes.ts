import type { RouteModule } from '../../dependencies.ts';
import { dailyLogListSchema } from '../dailyLogs/dailyLog.schemas.ts';
import { getDailyLogList } from '../dailyLogs/dailyLog.service.ts';
import { dateRangeQuerySchema } from '../sync/sync.schemas.ts';
import {
  habitLogSyncRequestSchema,
  habitLogSyncResponseSchema,
} from './habit.schemas.ts';
import { syncHabitLogs } from './habit.service.ts';

export const habitRoutes: RouteModule = app => {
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

  app.post(
    '/habit-logs/sync',
    {
      config: { access: 'pastSubscriber' },
      schema: {
        summary: 'Merge queued habit logs',
        body: habitLogSyncRequestSchema,
        response: { 200: habitLogSyncResponseSchema },
      },
    },
    request => syncHabitLogs(request.userContext, request.body.items),
  );
};
