import { daysInWeek } from 'date-fns/constants';
import {
  addDaysToDate,
  getWeekStartDate,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { CheckIn } from './checkIn.schemas.ts';

export const METRICS = ['bloating', 'gas', 'pain', 'energy'] as const;
export const TREND_LABELS = [
  'improving',
  'steady',
  'worse',
  'not_enough_check_ins',
] as const;

const MIN_COMPARABLE_CHECK_IN_COUNT = 3;
const MIN_MEAN_CHANGE = 1;
const REGULAR_STOOL_TYPES = [3, 4, 5];

export type Metric = (typeof METRICS)[number];
export type TrendLabel = (typeof TREND_LABELS)[number];

type Scores = Record<Metric, number>;

export interface MetricSummary {
  /** Unrounded, and null for a week with no check-in. */
  mean: number | null;
  previousMean: number | null;
  label: TrendLabel;
}

export interface WeekSummary extends DateRange {
  checkInCount: number;
  /** Days with a stool type or "no bowel movement". */
  stoolAnswerCount: number;
  regularStoolDayCount: number;
  metrics: Record<Metric, MetricSummary>;
}

function sumScores(checkIns: Scores[], metric: Metric): number {
  return checkIns.reduce((sum, checkIn) => sum + checkIn[metric], 0);
}

export function calculateMean(
  checkIns: Scores[],
  metric: Metric,
): number | null {
  return checkIns.length === 0
    ? null
    : sumScores(checkIns, metric) / checkIns.length;
}

/** Labels the change in the mean of `metric` from `previous` to `current`. */
export function compareMeans(
  previous: Scores[],
  current: Scores[],
  metric: Metric,
): TrendLabel {
  if (
    Math.min(previous.length, current.length) < MIN_COMPARABLE_CHECK_IN_COUNT
  ) {
    return 'not_enough_check_ins';
  }
  // One division of integers is exact at the threshold, whereas 32/7 - 25/7 is below 1.
  const increase =
    (sumScores(current, metric) * previous.length -
      sumScores(previous, metric) * current.length) /
    (previous.length * current.length);
  if (Math.abs(increase) < MIN_MEAN_CHANGE) {
    return 'steady';
  }
  const improvement = metric === 'energy' ? increase : -increase;
  return improvement > 0 ? 'improving' : 'worse';
}

function getWeekRange(date: IsoDate): DateRange {
  const startDate = getWeekStartDate(date);
  return { startDate, endDate: addDaysToDate(startDate, daysInWeek - 1) };
}

function hasStoolAnswer({ stoolType, hasNoBowelMovement }: CheckIn): boolean {
  return stoolType !== null || hasNoBowelMovement;
}

function hasRegularStool({ stoolType }: CheckIn): boolean {
  return stoolType !== null && REGULAR_STOOL_TYPES.includes(stoolType);
}

/** Summarizes the ISO week that contains `date`, and compares it with the week before. */
export function summarizeWeek(checkIns: CheckIn[], date: IsoDate): WeekSummary {
  const week = getWeekRange(date);
  const previousWeek = getWeekRange(addDaysToDate(date, -daysInWeek));
  const current = checkIns.filter(checkIn => isDateInRange(checkIn.date, week));
  const previous = checkIns.filter(checkIn =>
    isDateInRange(checkIn.date, previousWeek),
  );
  const summarizeMetric = (metric: Metric): MetricSummary => ({
    mean: calculateMean(current, metric),
    previousMean: calculateMean(previous, metric),
    label: compareMeans(previous, current, metric),
  });
  return {
    ...week,
    checkInCount: current.length,
    stoolAnswerCount: current.filter(hasStoolAnswer).length,
    regularStoolDayCount: current.filter(hasRegularStool).length,
    metrics: {
      bloating: summarizeMetric('bloating'),
      gas: summarizeMetric('gas'),
      pain: summarizeMetric('pain'),
      energy: summarizeMetric('energy'),
    },
  };
}
