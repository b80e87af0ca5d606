import { z } from 'zod';
import { pictureKeySchema } from '../../common/schemas.ts';
import { PHASE_KEYS } from '../../content/phases.ts';

export const planPhaseKeySchema = z
  .enum(PHASE_KEYS)
  .meta({ id: 'PlanPhaseKey' });

export const planStatusSchema = z
  .enum(['active', 'paused', 'completed'])
  .meta({ id: 'PlanStatus' });

export const planPhaseSchema = z
  .object({
    key: planPhaseKeySchema,
    number: z.int().describe('From 1 to 3.'),
    title: z.string(),
    purpose: z.string(),
    pictureKey: pictureKeySchema,
    firstPlanDay: z.int(),
    lastPlanDay: z.int().nullable().describe('Null for Maintenance.'),
  })
  .meta({ id: 'PlanPhase' });

export const planDaySchema = z
  .object({
    date: z.iso.date(),
    planDay: z.int(),
    phaseKey: planPhaseKeySchema,
    label: z.string().describe('For example, "Day 30 of Rebalance".'),
    ringDay: z
      .int()
      .describe('The day within the phase, or within the week in Maintenance.'),
    ringDayCount: z.int(),
    isPaused: z.boolean(),
    canPause: z.boolean(),
  })
  .meta({ id: 'PlanDay' });

export const pauseStateSchema = z
  .object({
    canPause: z.boolean(),
    remainingDayCount: z.int(),
    lastEligiblePlanDay: z.int(),
    unavailableReason: z
      .string()
      .nullable()
      .describe('Null while paused or able to pause.'),
    resumeDate: z.iso
      .date()
      .nullable()
      .describe(
        'While paused, the date on which the clock restarts by itself.',
      ),
  })
  .meta({ id: 'PauseState' });

export type PlanPhase = z.infer<typeof planPhaseSchema>;
export type PlanDay = z.infer<typeof planDaySchema>;
export type PauseState = z.infer<typeof pauseStateSchema>;
