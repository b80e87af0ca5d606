import { z } from 'zod';
import { doctorNoticeSchema, pictureKeySchema } from '../../common/schemas.ts';
import { EVIDENCE_GRADES } from '../../content/interventions/sources.ts';
import { INTERVENTION_KINDS } from '../../content/interventions/types.ts';
import { supplementSlotSchema } from '../supplements/supplement.schemas.ts';
import {
  pauseStateSchema,
  planDaySchema,
  planPhaseKeySchema,
  planPhaseSchema,
  planStatusSchema,
} from './planClock.schemas.ts';

const itemKindSchema = z.enum(INTERVENTION_KINDS).meta({ id: 'PlanItemKind' });

const headingSchema = z.object({
  title: z.string(),
  pictureKey: pictureKeySchema,
});

const itemBaseSchema = headingSchema.extend({
  id: z.uuid(),
  key: z.string(),
  kind: itemKindSchema,
  reason: z.string().describe('The "Why" text.'),
});

const supplementStatusShape = {
  requiresClinician: z.boolean().describe('Show "Ask your clinician first".'),
  isOnToday: z
    .boolean()
    .describe(
      'Whether it has an active supplement entry. False unless `kind` is `supplement`.',
    ),
};

const itemDatesShape = {
  startDate: z.iso.date(),
  endDate: z.iso
    .date()
    .nullable()
    .describe('The last date, inclusive, whether past or scheduled.'),
};

const planItemSchema = itemBaseSchema
  .extend({
    ...supplementStatusShape,
    ...itemDatesShape,
    summary: z.string().describe('One line for the collapsed card.'),
    instructions: z.string(),
    amount: z.string(),
    slot: supplementSlotSchema.nullable(),
    expectation: z.string(),
    stopAdvice: z.string(),
    skipIf: z
      .string()
      .nullable()
      .describe('A sentence that starts with "Skip this if".'),
    evidence: z
      .object({
        grade: z.enum(EVIDENCE_GRADES),
        label: z.string(),
        sourceName: z.string(),
        sourceUrl: z.string().nullable(),
      })
      .meta({ id: 'PlanItemEvidence' }),
    isNew: z.boolean().describe('Added to a running plan in the last 7 days.'),
  })
  .meta({ id: 'PlanItem' });

const habitSchema = headingSchema
  .extend({
    ...itemDatesShape,
    id: z.uuid().describe('The `planItemId` of its habit logs.'),
    amount: z.string(),
  })
  .meta({ id: 'PlanHabit' });

const workingItemSchema = itemBaseSchema
  .extend(supplementStatusShape)
  .meta({ id: 'WorkingItem' });

const excludedItemSchema = headingSchema
  .extend({
    key: z.string(),
    summary: z
      .string()
      .describe('A few lowercase words that follow "Title: ".'),
    reason: z.string(),
  })
  .meta({ id: 'ExcludedItem' });

const safetyRemovalSchema = headingSchema
  .extend({ id: z.uuid(), date: z.iso.date(), explanation: z.string() })
  .meta({ id: 'SafetyRemoval' });

const planChangeSchema = headingSchema
  .extend({
    key: z.string(),
    action: z
      .enum(['added', 'stepped_up', 'swapped', 'stopped', 'completed', 'kept'])
      .meta({ id: 'PlanChangeAction' }),
    explanation: z.string(),
  })
  .meta({ id: 'PlanChange' });

const planReviewSchema = z
  .object({
    id: z.uuid(),
    weekNumber: z.int().describe('The plan week that had just ended.'),
    date: z.iso.date(),
    title: z.string(),
    summary: z.string(),
    hasEnoughCheckIns: z.boolean(),
    changes: z.array(planChangeSchema),
  })
  .meta({ id: 'PlanReview' });

const planHeaderSchema = z.object({
  id: z.uuid(),
  version: z.int(),
  status: planStatusSchema,
  startDate: z.iso.date(),
  planDay: z.int().describe('For an earlier version, the day that it reached.'),
  phase: planPhaseSchema,
});

export const planSchema = planHeaderSchema
  .extend({
    today: planDaySchema,
    days: z
      .array(planDaySchema)
      .describe('Yesterday, today and the next 3 dates.'),
    weekTheme: z.string().describe('Follows "This week: ".'),
    pause: pauseStateSchema,
    doctorNotice: doctorNoticeSchema
      .nullable()
      .describe('From the red flags in the intake.'),
    doctorSuggestion: doctorNoticeSchema
      .nullable()
      .describe('From how symptoms have gone since.'),
    items: z.array(planItemSchema),
    habits: z
      .array(habitSchema)
      .describe('Show each on the dates from `startDate` to `endDate`.'),
    workingItems: z
      .array(workingItemSchema)
      .describe('"Already working for you".'),
    excludedItems: z.array(excludedItemSchema).describe('"What we left out".'),
    lockedPhases: z.array(planPhaseSchema),
    latestReview: planReviewSchema.nullable(),
    safetyRemovals: z
      .array(safetyRemovalSchema)
      .describe('What new answers ruled out in the last 14 days.'),
  })
  .meta({ id: 'Plan' });

const versionSummarySchema = planHeaderSchema
  .extend({
    endDate: z.iso.date().nullable(),
    focusAreaTitles: z.array(z.string()),
  })
  .meta({ id: 'PlanVersionSummary' });

export const versionListSchema = z
  .object({ versions: z.array(versionSummarySchema).describe('Newest first.') })
  .meta({ id: 'PlanVersionList' });

export const planVersionSchema = versionSummarySchema
  .extend({
    items: z.array(
      itemBaseSchema
        .extend({ ...itemDatesShape, phaseKey: planPhaseKeySchema })
        .meta({ id: 'PlanVersionItem' }),
    ),
  })
  .meta({ id: 'PlanVersion' });

export const reviewListSchema = z
  .object({ reviews: z.array(planReviewSchema).describe('Newest first.') })
  .meta({ id: 'PlanReviewList' });

const replacementReasonSchema = z
  .enum(['side_effect', 'too_hard', 'unavailable'], 'Choose a reason.')
  .meta({ id: 'ReplacementReason' });

export const replacementRequestSchema = z
  .object({ reason: replacementReasonSchema })
  .meta({ id: 'ReplacementRequest' });

export type Plan = z.infer<typeof planSchema>;
export type PlanItemView = z.infer<typeof planItemSchema>;
export type PlanHabit = z.infer<typeof habitSchema>;
export type WorkingItem = z.infer<typeof workingItemSchema>;
export type ExcludedItem = z.infer<typeof excludedItemSchema>;
export type SafetyRemoval = z.infer<typeof safetyRemovalSchema>;
export type PlanChange = z.infer<typeof planChangeSchema>;
export type PlanReview = z.infer<typeof planReviewSchema>;
export type PlanHeader = z.infer<typeof planHeaderSchema>;
export type PlanVersionSummary = z.infer<typeof versionSummarySchema>;
export type PlanVersion = z.infer<typeof planVersionSchema>;
export type ReplacementReason = z.infer<typeof replacementReasonSchema>;
