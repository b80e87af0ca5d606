import type { RouteModule } from '../../dependencies.ts';
import {
  intakeClaimSchema,
  intakeResultRequestSchema,
  savedIntakeSchema,
} from './intake.schemas.ts';
import { claimIntake, getSavedIntake } from './intake.service.ts';
import { intakeResultSchema } from './intakeResult.schemas.ts';
import { buildIntakeResult } from './intakeResult.ts';
import { questionnaireSchema } from './questionnaire.schemas.ts';
import { buildQuestionnaire } from './questionnaire.ts';

export const intakeRoutes: RouteModule = app => {
  const questionnaire = buildQuestionnaire();

  app.get(
    '/questionnaire',
    {
      config: { access: 'public', rateLimit: {} },
      schema: {
        summary: 'Get the intake questions',
        response: { 200: questionnaireSchema },
      },
    },
    () => questionnaire,
  );

  app.post(
    '/intakes/result',
    {
      config: { access: 'public', rateLimit: {} },
      schema: {
        summary: 'Compute the result of an intake without storing it',
        body: intakeResultRequestSchema,
        response: { 200: intakeResultSchema },
      },
    },
    request => buildIntakeResult(request.body.answers),
  );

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
