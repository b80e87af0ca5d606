import type { RouteModule } from '../../dependencies.ts';
import {
  habitLogSyncRequestSchema,
  habitLogSyncResponseSchema,
} from './habit.schemas.ts';
import { syncHabitLogs } from './habit.service.ts';

export const habitRoutes: RouteModule = app => {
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
