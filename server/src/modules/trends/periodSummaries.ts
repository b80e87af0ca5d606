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
import { filterCheckIns } from '../plan/observations.ts';
import {
  countStoolDays,
  getTrend,
  measureCheckIns,
  measureIntake,
  MIN_CHECK_IN_COUNT,
  roundToTenth,
  type Measurement,
  type Trend,
} from '../plan/traits/measurements.ts';
import type { MetricChange, PeriodSummary } from './trend.schemas.ts';
import { getTrailingRange } from './trendRecords.ts';

const LABEL_BY_TREND: Record<Trend, TrendLabel> = {
  improved: 'improving',
  steady: 'steady',
  worsened: 'worse',
};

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
  return baseline === null || current === null
    ? 'not_enough_check_ins'
    : LABEL_BY_TREND[getTrend(baseline, current)];
}

/** Until `today` has a check-in, the 7 days end yesterday, as those of a plan review do. */
export function summarizeSinceIntake(
  checkIns: CheckIn[],
  answers: IntakeAnswers | undefined,
  today: IsoDate,
): PeriodSummary {
  const isTodayLogged = checkIns.some(({ date }) => date === today);
  const range = getTrailingRange(
    isTodayLogged ? today : addDaysToDate(today, -1),
    daysInWeek,
  );
  const recentCheckIns = filterCheckIns(checkIns, range);
  const { regularCount, totalCount } = countStoolDays(recentCheckIns);
  return {
    ...range,
    checkInCount: recentCheckIns.length,
    stoolAnswerCount: totalCount,
    regularStoolDayCount: regularCount,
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
