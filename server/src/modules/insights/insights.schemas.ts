import { z } from 'zod';
import { pictureKeySchema } from '../../common/schemas.ts';
import { SYMPTOM_METRICS } from '../../content/metrics.ts';

const groupAverageSchema = z.object({ mean: z.number(), dayCount: z.int() });

const patternFindingSchema = z
  .object({
    key: z.string(),
    title: z.string().describe('The factor, with any correlated factors.'),
    pictureKey: pictureKeySchema,
    summary: z.string().describe('For example, "Rougher the day after".'),
    note: z.string().nullable().describe('What limits the finding.'),
    direction: z.enum(['decrease', 'increase']),
    confidence: z.enum(['high', 'low']),
    timing: z.enum(['same_day', 'next_day']),
    outcome: z.enum(['overall', ...SYMPTOM_METRICS]),
    averages: z
      .object({
        withFactor: groupAverageSchema,
        withoutFactor: groupAverageSchema,
      })
      .nullable(),
  })
  .meta({ id: 'PatternFinding' });

const patternProgressSchema = z
  .object({
    status: z.enum(['collecting', 'scheduled', 'analyzed']),
    requiredCheckInCount: z.int(),
    remainingCheckInCount: z.int(),
    title: z.string(),
    message: z.string(),
  })
  .meta({ id: 'PatternProgress' });

export const patternsSchema = z
  .object({
    findings: z.array(patternFindingSchema),
    progress: patternProgressSchema
      .nullable()
      .describe('Why `findings` is empty, or null when it is not.'),
  })
  .meta({ id: 'Patterns' });

export type PatternFinding = z.infer<typeof patternFindingSchema>;
export type PatternProgress = z.infer<typeof patternProgressSchema>;
export type Patterns = z.infer<typeof patternsSchema>;
