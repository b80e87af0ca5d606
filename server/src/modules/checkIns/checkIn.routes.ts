import type { RouteModule } from '../../dependencies.ts';
import { dateRangeQuerySchema } from '../sync/sync.schemas.ts';
import {
  checkInListSchema,
  checkInSchema,
  checkInWriteSchema,
} from './checkIn.schemas.ts';
import { getCheckInList, saveCheckIn } from './checkIn.service.ts';

export const checkInRoutes: RouteModule = app => {
  app.get(
    '/checkins',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'List check-ins, by default the last 28 days through tomorrow',
        querystring: dateRangeQuerySchema,
        response: { 200: checkInListSchema },
      },
    },
    request => getCheckInList(request.userContext, request.query),
  );

  app.post(
    '/checkins',
    {
      config: { access: 'pastSubscriber' },
      schema: {
        summary: 'Save the check-in of a date, unless a newer one is stored',
        body: checkInWriteSchema,
        response: { 200: checkInSchema },
      },
    },
    request => saveCheckIn(request.userContext, request.body),
  );
};
