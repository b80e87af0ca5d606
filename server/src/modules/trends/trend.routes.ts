import type { RouteModule } from '../../dependencies.ts';
import {
  trendsSchema,
  weekPageQuerySchema,
  weekPageSchema,
} from './trend.schemas.ts';
import { getTrends, getWeekPage } from './trend.service.ts';

export const trendRoutes: RouteModule = app => {
  app.get(
    '/trends',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Get weekly means, item comparisons, patterns and adherence',
        response: { 200: trendsSchema },
      },
    },
    request => getTrends(request.userContext),
  );

  app.get(
    '/trends/weeks',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'List weekly means, 12 weeks a page, newest first',
        querystring: weekPageQuerySchema,
        response: { 200: weekPageSchema },
      },
    },
    request => getWeekPage(request.userContext, request.query.beforeDate),
  );
};
