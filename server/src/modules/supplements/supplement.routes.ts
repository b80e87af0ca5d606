import { idParamsSchema, noContentSchema } from '../../common/schemas.ts';
import type { RouteModule } from '../../dependencies.ts';
import {
  cautionCheckRequestSchema,
  cautionCheckSchema,
  supplementListSchema,
  supplementLogSyncRequestSchema,
  supplementLogSyncResponseSchema,
  supplementSchema,
  supplementWriteSchema,
} from './supplement.schemas.ts';
import {
  checkSupplementName,
  deleteSupplement,
  getSupplementList,
  saveSupplement,
} from './supplement.service.ts';
import { syncSupplementLogs } from './supplementLog.service.ts';

export const supplementRoutes: RouteModule = app => {
  app.get(
    '/supplements',
    {
      config: { access: 'subscriber' },
      schema: {
        summary:
          'List the supplements that are active or were expected yesterday',
        response: { 200: supplementListSchema },
      },
    },
    request => getSupplementList(request.userContext),
  );

  app.put(
    '/supplements/:id',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'Create or edit a supplement under a client-generated id',
        params: idParamsSchema,
        body: supplementWriteSchema,
        response: { 200: supplementSchema },
      },
    },
    request =>
      saveSupplement(request.userContext, request.params.id, request.body),
  );

  app.delete(
    '/supplements/:id',
    {
      config: { access: 'subscriber' },
      schema: {
        summary: 'End a supplement and keep its history',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteSupplement(request.userContext, request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/supplements/caution-check',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Check a supplement name against the intake answers',
        body: cautionCheckRequestSchema,
        response: { 200: cautionCheckSchema },
      },
    },
    request => checkSupplementName(request.userContext, request.body.name),
  );

  app.post(
    '/supplement-logs/sync',
    {
      config: { access: 'pastSubscriber' },
      schema: {
        summary: 'Merge queued supplement logs',
        body: supplementLogSyncRequestSchema,
        response: { 200: supplementLogSyncResponseSchema },
      },
    },
    request => syncSupplementLogs(request.userContext, request.body.items),
  );
};
