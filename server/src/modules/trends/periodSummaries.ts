import { daysInWeek } from 'date-fns/constants';
import {
  addDaysToDate,
  filterByDate,
  getPrecedingRange,
  getTrailingRange,
  getWeekRange,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import { roundToTenth } from '../../common/numbers.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import {
  MIN_CHECK_IN_COUNT,
  SYMPTOM_METRICS,
  type Metric,
  type SymptomMetric,
  type TrendLabel,
} from '../../content/metrics.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import { countStoolDays } from '../checkIns/stoolDays.ts';
import { calculateMean, compareMeans } from '../checkIns/means.ts';
import {
  getTrend,
  measureCheckIns,
  measureIntake,
  type CheckInScores,
  type Measurement,
} from '../plan/traits/measurements.ts';
import type { MetricChange, PeriodSummary } from './trend.schemas.ts';

function calculateRoundedMean(
  checkIns: CheckInScores[],
  metric: Metric,
): number | null {
  const mean = calculateMean(checkIns, metric);
  return mean === null ? null : roundToTenth(mean);
}

/** `checkIns` are those in `range`. */
function buildPeriodSummary(
  range: DateRange,
  checkIns: CheckInScores[],
  compareMetric: (metric: Metric) => Omit<MetricChange, 'mean'>,
): PeriodSummary {
  const { regularCount, totalCount } = countStoolDays(checkIns);
  const buildChange = (metric: Metric): MetricChange => ({
    mean: calculateRoundedMean(checkIns, metric),
    ...compareMetric(metric),
  });
  return {
    ...range,
    checkInCount: checkIns.length,
    stoolAnswerCount: totalCount,
    regularStoolDayCount: regularCount,
    metrics: {
      bloating: buildChange('bloating'),
      gas: buildChange('gas'),
      pain: buildChange('pain'),
      energy: buildChange('energy'),
    },
  };
}

/** Summarizes the 7 days of `range`, and compares them with the 7 days before. */
export function summarizePeriod(
  checkIns: CheckIn[],
  range: DateRange,
): PeriodSummary {
  const previousRange = getPrecedingRange(range.startDate, daysInWeek);
  const current = filterByDate(checkIns, range);
  const previous = filterByDate(checkIns, previousRange);
  return buildPeriodSummary(range, current, metric => ({
    previousMean: calculateRoundedMean(previous, metric),
    label: compareMeans(previous, current, metric),
  }));
}

/** Returns the last 7 days. Until `today` has a check-in they end yesterday, as those of a plan review do. */
export function getLatestPeriod(
  checkIns: CheckIn[],
  today: IsoDate,
): DateRange {
  const isTodayLogged = checkIns.some(({ date }) => date === today);
  return getTrailingRange(
    isTodayLogged ? today : addDaysToDate(today, -1),
    daysInWeek,
  );
}

/** Returns the `weekCount` ISO weeks that end with the week of `date`. */
export function getWeeksRange(date: IsoDate, weekCount: number): DateRange {
  return getTrailingRange(getWeekRange(date).endDate, weekCount * daysInWeek);
}

function summarizeWeek(checkIns: CheckIn[], date: IsoDate): PeriodSummary {
  return summarizePeriod(checkIns, getWeekRange(date));
}

/** Summarizes the weeks of `getWeeksRange`, oldest first. `checkIns` must cover one more week. */
export function summarizeWeeks(
  checkIns: CheckIn[],
  date: IsoDate,
  weekCount: number,
): PeriodSummary[] {
  return Array.from({ length: weekCount }, (_, index) =>
    summarizeWeek(checkIns, addDaysToDate(date, -index * daysInWeek)),
  ).reverse();
}

/** Returns last week while this week has too few check-ins to compare and last week has more. */
export function summarizeFeaturedWeek(
  checkIns: CheckIn[],
  today: IsoDate,
): PeriodSummary {
  const thisWeek = summarizeWeek(checkIns, today);
  const lastWeek = summarizeWeek(checkIns, addDaysToDate(today, -daysInWeek));
  const requiredCount = Math.min(MIN_CHECK_IN_COUNT, lastWeek.checkInCount);
  return thisWeek.checkInCount < requiredCount ? lastWeek : thisWeek;
}

export function labelChange(
  baseline: Measurement | null,
  current: Measurement | null,
): TrendLabel {
  return baseline === null || current === null
    ? 'not_enough_check_ins'
    : getTrend(baseline, current);
}

export function summarizeSinceIntake(
  checkIns: CheckIn[],
  answers: IntakeAnswers | undefined,
  today: IsoDate,
): PeriodSummary {
  const range = getLatestPeriod(checkIns, today);
  const recentCheckIns = filterByDate(checkIns, range);
  return buildPeriodSummary(range, recentCheckIns, metric => {
    const baseline = answers ? measureIntake(answers, metric) : null;
    return {
      previousMean: baseline?.value ?? null,
      label: labelChange(baseline, measureCheckIns(recentCheckIns, metric)),
    };
  });
}

/** Returns the symptom with the highest intake rating, and the first of them on a tie. */
export function getMainMetric(
  answers: IntakeAnswers | undefined,
): SymptomMetric {
  return SYMPTOM_METRICS.reduce((highest, symptom) =>
    answers && answers[symptom] > answers[highest] ? symptom : highest,
  );
}
