import { z } from 'zod';
import { isoDateSchema, pictureKeySchema } from '../../common/schemas.ts';
import { TARGET_METRICS } from '../../content/interventions/types.ts';
import { METRICS, TREND_LABELS } from '../../content/metrics.ts';
import { patternsSchema } from '../insights/insights.schemas.ts';

const metricSchema = z.enum(METRICS).meta({ id: 'TrendMetric' });

const trendLabelSchema = z.enum(TREND_LABELS).meta({ id: 'TrendLabel' });

const metricChangeSchema = z
  .object({
    mean: z.number().nullable().describe('To one decimal.'),
    previousMean: z.number().nullable(),
    label: trendLabelSchema,
  })
  .meta({ id: 'MetricChange' });

const periodSummarySchema = z
  .object({
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    checkInCount: z.int(),
    stoolAnswerCount: z.int(),
    regularStoolDayCount: z.int().describe('Days with stool type 3 to 5.'),
    metrics: z.object({
      bloating: metricChangeSchema,
      gas: metricChangeSchema,
      pain: metricChangeSchema,
      energy: metricChangeSchema,
    }),
  })
  .meta({ id: 'PeriodSummary' });

const adherenceSchema = z
  .object({
    expectedCount: z.int(),
    completedCount: z.int(),
    percentage: z.int().nullable().describe('Null when nothing was expected.'),
  })
  .meta({ id: 'Adherence' });

const itemHeadingSchema = z.object({
  id: z.uuid().describe('The id of a supplement entry or of a plan item.'),
  title: z.string(),
  pictureKey: pictureKeySchema,
});

const supplementAdherenceSchema = itemHeadingSchema
  .extend({ isActive: z.boolean(), adherence: adherenceSchema })
  .meta({ id: 'SupplementAdherence' });

const adherenceReportSchema = z
  .object({
    overall: adherenceSchema.describe('All supplements, pooled.'),
    habits: adherenceSchema.describe('All habits, pooled.'),
    supplements: z.array(supplementAdherenceSchema),
  })
  .meta({ id: 'AdherenceReport' });

const itemMeasurementSchema = z
  .object({
    source: z.enum(['check_ins', 'intake']),
    value: z
      .number()
      .describe(
        'A score from 0 to 10, or for `stool` the percentage of regular days.',
      ),
    dayCount: z.int().describe('0 when `source` is `intake`.'),
  })
  .meta({ id: 'ItemMeasurement' });

const itemTrendSchema = itemHeadingSchema
  .extend({
    kind: z.enum(['supplement', 'habit']),
    startDate: z.iso.date(),
    metric: z.enum(TARGET_METRICS),
    label: trendLabelSchema,
    before: itemMeasurementSchema.nullable(),
    since: itemMeasurementSchema
      .nullable()
      .describe('Covers the last 7 days. Null in the first week.'),
    adherence: adherenceSchema.describe('Over the last 28 days.'),
    concurrentTitles: z
      .array(z.string())
      .describe('Other items that began within 3 days of `startDate`.'),
    summary: z.string(),
    notes: z.array(z.string()).describe('What limits the comparison.'),
  })
  .meta({ id: 'ItemTrend' });

const startMarkerSchema = z
  .object({ date: z.iso.date(), titles: z.array(z.string()) })
  .meta({ id: 'StartMarker' });

export const trendsSchema = z
  .object({
    date: z.iso.date().describe("The user's date when this was computed."),
    firstCheckInDate: z.iso.date().nullable(),
    mainMetric: metricSchema.describe('The highest symptom at the intake.'),
    highlight: z
      .string()
      .nullable()
      .describe(
        'One line on `mainMetric`, such as "Bloating is down 1.2 from last week".',
      ),
    overview: z
      .object({ title: z.string(), message: z.string() })
      .meta({ id: 'TrendOverview' }),
    weeks: z
      .array(periodSummarySchema)
      .describe(
        'The last 5 ISO weeks, oldest first, each against its previous.',
      ),
    featuredWeek: periodSummarySchema.describe(
      'This week, or last week while this one has too few check-ins.',
    ),
    sinceIntake: periodSummarySchema.describe(
      'The last 7 days, with the intake rating as `previousMean`.',
    ),
    items: z.array(itemTrendSchema).describe('Current habits and supplements.'),
    patterns: patternsSchema,
    startMarkers: z
      .array(startMarkerSchema)
      .describe('The last 28 days, oldest first.'),
    adherence: z.object({
      sevenDays: adherenceReportSchema,
      fourWeeks: adherenceReportSchema,
    }),
  })
  .meta({ id: 'Trends' });

export const weekPageQuerySchema = z.object({
  beforeDate: isoDateSchema
    .optional()
    .describe("The previous page's `nextBeforeDate`."),
});

export const weekPageSchema = z
  .object({
    weeks: z
      .array(periodSummarySchema)
      .describe('Up to 12 ISO weeks that have a check-in, newest first.'),
    startMarkers: z.array(startMarkerSchema),
    nextBeforeDate: z.iso.date().nullable().describe('Null on the last page.'),
  })
  .meta({ id: 'WeekPage' });

export type AdherenceReport = z.infer<typeof adherenceReportSchema>;
export type ItemMeasurement = z.infer<typeof itemMeasurementSchema>;
export type ItemTrend = z.infer<typeof itemTrendSchema>;
export type MetricChange = z.infer<typeof metricChangeSchema>;
export type PeriodSummary = z.infer<typeof periodSummarySchema>;
export type StartMarker = z.infer<typeof startMarkerSchema>;
export type Trends = z.infer<typeof trendsSchema>;
export type WeekPage = z.infer<typeof weekPageSchema>;
