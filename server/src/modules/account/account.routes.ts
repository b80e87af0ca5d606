import { noContentSchema } from '../../common/schemas.ts';
import type { RouteModule } from '../../dependencies.ts';
import { accountSchema, accountUpdateSchema } from './account.schemas.ts';
import {
  changeTimezone,
  deleteAccount,
  getAccount,
} from './account.service.ts';

export const accountRoutes: RouteModule = app => {
  app.get(
    '/account',
    {
      config: { access: 'member' },
      schema: { summary: 'Get the account', response: { 200: accountSchema } },
    },
    request => getAccount(request.userContext),
  );

  app.patch(
    '/account',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Update the time zone',
        body: accountUpdateSchema,
        response: { 200: accountSchema },
      },
    },
    request => changeTimezone(request.userContext, request.body.timezone),
  );

  app.delete(
    '/account',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Delete the account, its records, its key and its sessions',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(request.userContext);
      return reply.code(204).send();
    },
  );
};
