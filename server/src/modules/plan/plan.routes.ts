import { idParamsSchema } from '../../common/schemas.ts';
import type { RouteModule } from '../../dependencies.ts';
import {
  planSchema,
  planVersionSchema,
  replacementRequestSchema,
  reviewListSchema,
  versionListSchema,
} from './plan.schemas.ts';
import {
  addSupplementToToday,
  getPlan,
  pausePlan,
  replacePlanItem,
  resumePlan,
} from './plan.service.ts';
import {
  getPlanVersion,
  listPlanVersions,
  listRecentReviews,
} from './planHistory.service.ts';

export const planRoutes: RouteModule = app => {
  app.get(
    '/plan',
    {
      config: { access: 'subscriber' },
      schema: {
        summary:
          'Get the current plan, after any review or phase change that is due',
        response: { 200: planSchema },
      },
    },
    request => getPlan(request.userContext),
  );

  app.post(
    '/plan/pause',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Pause the plan clock',
        response: { 200: planSchema },
      },
    },
    request => pausePlan(request.userContext),
  );

  app.post(
    '/plan/resume',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Resume the plan clock',
        response: { 200: planSchema },
      },
    },
    request => resumePlan(request.userContext),
  );

  app.post(
    '/plan/items/:id/replace',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Replace an item and never suggest it again',
        params: idParamsSchema,
        body: replacementRequestSchema,
        response: { 200: planSchema },
      },
    },
    ({ userContext, params, body }) =>
      replacePlanItem(userContext, params.id.toLowerCase(), body.reason),
  );

  app.post(
    '/plan/items/:id/supplement-entry',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Add a suggested or already-working supplement to Today',
        params: idParamsSchema,
        response: { 200: planSchema },
      },
    },
    ({ userContext, params }) =>
      addSupplementToToday(userContext, params.id.toLowerCase()),
  );

  app.get(
    '/plan/versions',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'List the plan versions',
        response: { 200: versionListSchema },
      },
    },
    request => listPlanVersions(request.userContext),
  );

  app.get(
    '/plan/versions/:id',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Get a plan version with every item that it held',
        params: idParamsSchema,
        response: { 200: planVersionSchema },
      },
    },
    request => getPlanVersion(request.userContext, request.params.id),
  );

  app.get(
    '/plan/reviews',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'List the recent weekly reviews',
        response: { 200: reviewListSchema },
      },
    },
    request => listRecentReviews(request.userContext),
  );
};
