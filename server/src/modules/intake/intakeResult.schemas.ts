import { z } from 'zod';
import { doctorNoticeSchema, pictureKeySchema } from '../../common/schemas.ts';
import { FOCUS_AREA_KEYS } from '../../content/focusAreas.ts';
import { REMEDIES, REMEDY_OUTCOMES } from '../../content/intakeAnswers.ts';
import { PHASE_KEYS } from '../../content/phases.ts';
import { RED_FLAG_KEYS } from '../../content/redFlags.ts';
import { scoreKeySchema } from './questionnaire.schemas.ts';

const gutProfileSchema = z
  .object({ key: z.string(), name: z.string(), summary: z.string() })
  .meta({ id: 'GutProfile' });

const intakeScoreSchema = z
  .object({
    key: scoreKeySchema,
    label: z.string(),
    value: z.int(),
    valueLabel: z.string(),
    severity: z.enum(['low', 'moderate', 'high']).meta({
      id: 'ScoreSeverity',
      description: 'Low energy has a high severity.',
    }),
  })
  .meta({ id: 'IntakeScore' });

const focusAreaSchema = z
  .object({
    key: z.enum(FOCUS_AREA_KEYS),
    title: z.string(),
    pictureKey: pictureKeySchema,
    reason: z.string(),
    answerLabels: z
      .array(z.string())
      .describe('One to three answers behind the focus area.'),
  })
  .meta({ id: 'IntakeFocusArea' });

const pastAttemptSchema = z
  .object({
    remedyKey: z.enum(REMEDIES),
    title: z.string(),
    pictureKey: pictureKeySchema,
    outcome: z.enum(REMEDY_OUTCOMES).meta({ id: 'RemedyOutcome' }),
    outcomeLabel: z.string(),
    insight: z.string(),
  })
  .meta({ id: 'PastAttempt' });

const pastAttemptsSchema = z
  .object({ summary: z.string().nullable(), items: z.array(pastAttemptSchema) })
  .meta({ id: 'PastAttempts' });

const nextStepSchema = z
  .object({
    kind: z.enum(['try_today', 'tell_doctor']).meta({ id: 'NextStepKind' }),
    title: z.string(),
    pictureKey: pictureKeySchema,
    text: z.string(),
    talkingPoints: z
      .array(z.string())
      .describe('First-person lines for the doctor. Empty for `try_today`.'),
  })
  .meta({ id: 'NextStep' });

const phasePreviewSchema = z
  .object({
    key: z.enum(PHASE_KEYS),
    title: z.string(),
    purpose: z.string(),
    pictureKey: pictureKeySchema,
  })
  .meta({ id: 'PhasePreview' });

export const intakeResultSchema = z
  .object({
    profile: gutProfileSchema,
    scores: z.array(intakeScoreSchema),
    focusAreas: z.array(focusAreaSchema),
    pastAttempts: pastAttemptsSchema
      .nullable()
      .describe('Null when no remedy was tried.'),
    nextStep: nextStepSchema,
    phases: z.array(phasePreviewSchema),
    redFlags: z.array(z.enum(RED_FLAG_KEYS)),
    notice: doctorNoticeSchema
      .nullable()
      .describe('The banner for all red flags together.'),
    goalTextNotice: doctorNoticeSchema
      .nullable()
      .describe(
        'The notice for `goalText` alone, to acknowledge before the result is shown.',
      ),
    paywallHeadline: z.string(),
  })
  .meta({ id: 'IntakeResult' });

export type GutProfile = z.infer<typeof gutProfileSchema>;
export type IntakeScore = z.infer<typeof intakeScoreSchema>;
export type PastAttempt = z.infer<typeof pastAttemptSchema>;
export type PastAttempts = z.infer<typeof pastAttemptsSchema>;
export type NextStep = z.infer<typeof nextStepSchema>;
export type IntakeResult = z.infer<typeof intakeResultSchema>;
