import type { RouteModule } from '../../dependencies.ts';
import { accountSchema, accountUpdateSchema } from './account.schemas.ts';
import { changeTimezone, getAccount } from './account.service.ts';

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
};
