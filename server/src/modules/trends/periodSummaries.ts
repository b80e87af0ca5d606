import { daysInWeek } from 'date-fns/constants';
import {
  addDaysToDate,
  getWeekStartDate,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import {
  calculateMean,
  summarizeWeek,
  type Metric,
  type TrendLabel,
} from '../checkIns/weeklyMeans.ts';
import { DIARY_SYMPTOMS, type DiarySymptom } from '../insights/diary.ts';
import {
  countStoolDays,
  getSeverity,
  measureCheckIns,
  measureIntake,
  MIN_CHECK_IN_COUNT,
  type Measurement,
} from '../plan/measurements.ts';
import { filterCheckIns } from '../plan/observations.ts';
import type { MetricChange, PeriodSummary } from './trend.schemas.ts';
import { getTrailingRange } from './trendRecords.ts';

const MIN_SCORE_CHANGE = 1;
/** A quarter of the days. */
const MIN_STOOL_CHANGE = 2.5;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function buildMetrics(
  getChange: (metric: Metric) => MetricChange,
): PeriodSummary['metrics'] {
  function getRoundedChange(metric: Metric): MetricChange {
    const { mean, previousMean, label } = getChange(metric);
    return {
      mean: mean && roundToTenth(mean),
      previousMean: previousMean && roundToTenth(previousMean),
      label,
    };
  }
  return {
    bloating: getRoundedChange('bloating'),
    gas: getRoundedChange('gas'),
    pain: getRoundedChange('pain'),
    energy: getRoundedChange('energy'),
  };
}

function summarizeRoundedWeek(
  checkIns: CheckIn[],
  date: IsoDate,
): PeriodSummary {
  const week = summarizeWeek(checkIns, date);
  return { ...week, metrics: buildMetrics(metric => week.metrics[metric]) };
}

/** Returns the `weekCount` ISO weeks that end with the week of `date`. */
export function getWeeksRange(date: IsoDate, weekCount: number): DateRange {
  const endDate = addDaysToDate(getWeekStartDate(date), daysInWeek - 1);
  return getTrailingRange(endDate, weekCount * daysInWeek);
}

/** Summarizes the weeks of `getWeeksRange`, oldest first. `checkIns` must cover one more week. */
export function summarizeWeeks(
  checkIns: CheckIn[],
  date: IsoDate,
  weekCount: number,
): PeriodSummary[] {
  return Array.from({ length: weekCount }, (_, index) =>
    summarizeRoundedWeek(checkIns, addDaysToDate(date, -index * daysInWeek)),
  ).reverse();
}

/** Returns last week while this week has too few check-ins to compare and last week has more. */
export function summarizeFeaturedWeek(
  checkIns: CheckIn[],
  today: IsoDate,
): PeriodSummary {
  const thisWeek = summarizeRoundedWeek(checkIns, today);
  const lastWeek = summarizeRoundedWeek(
    checkIns,
    addDaysToDate(today, -daysInWeek),
  );
  const requiredCount = Math.min(MIN_CHECK_IN_COUNT, lastWeek.checkInCount);
  return thisWeek.checkInCount < requiredCount ? lastWeek : thisWeek;
}

export function labelChange(
  baseline: Measurement | null,
  current: Measurement | null,
): TrendLabel {
  if (baseline === null || current === null) {
    return 'not_enough_check_ins';
  }
  const increase = roundToTenth(getSeverity(current) - getSeverity(baseline));
  const minChange =
    current.metric === 'stool' ? MIN_STOOL_CHANGE : MIN_SCORE_CHANGE;
  if (Math.abs(increase) < minChange) {
    return 'steady';
  }
  return increase < 0 ? 'improving' : 'worse';
}

export function summarizeSinceIntake(
  checkIns: CheckIn[],
  answers: IntakeAnswers | undefined,
  today: IsoDate,
): PeriodSummary {
  const range = getTrailingRange(today, daysInWeek);
  const recentCheckIns = filterCheckIns(checkIns, range);
  const { hardCount, looseCount, totalCount } = countStoolDays(recentCheckIns);
  return {
    ...range,
    checkInCount: recentCheckIns.length,
    stoolAnswerCount: totalCount,
    regularStoolDayCount: totalCount - hardCount - looseCount,
    metrics: buildMetrics(metric => {
      const baseline = answers ? measureIntake(answers, metric) : null;
      return {
        mean: calculateMean(recentCheckIns, metric),
        previousMean: baseline?.value ?? null,
        label: labelChange(baseline, measureCheckIns(recentCheckIns, metric)),
      };
    }),
  };
}

/** Returns the symptom with the highest intake rating, and the first of them on a tie. */
export function getMainMetric(
  answers: IntakeAnswers | undefined,
): DiarySymptom {
  return DIARY_SYMPTOMS.reduce((highest, symptom) =>
    answers && answers[symptom] > answers[highest] ? symptom : highest,
  );
}
