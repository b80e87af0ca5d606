import type { RouteModule } from '../../dependencies.ts';
import { intakeClaimSchema, savedIntakeSchema } from './intake.schemas.ts';
import { claimIntake, getSavedIntake } from './intake.service.ts';

export const intakeRoutes: RouteModule = app => {
  app.post(
    '/intakes/claim',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Save a completed intake to the account',
        body: intakeClaimSchema,
        response: { 200: savedIntakeSchema },
      },
    },
    request => claimIntake(request.userContext, request.body),
  );

  app.get(
    '/intakes/current',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get the answers and the result behind the current plan',
        response: { 200: savedIntakeSchema },
      },
    },
    request => getSavedIntake(request.userContext),
  );
};
