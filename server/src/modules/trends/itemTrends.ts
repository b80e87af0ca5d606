import {
  countDaysBetween,
  filterByDate,
  getTrailingRange,
  isDateInAnyRange,
} from '../../common/dates.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import type { TargetMetric } from '../../content/interventions/types.ts';
import { countStoolDays } from '../checkIns/stoolDays.ts';
import {
  hasActiveDate,
  isHabitDone,
  isSupplementTaken,
} from '../dailyLogs/adherence.ts';
import {
  measureCheckIns,
  measureIntake,
  type CheckInScores,
  type Measurement,
} from '../plan/traits/measurements.ts';
import { describeItem, MIN_ACTIVE_DAY_COUNT } from './itemWording.ts';
import {
  getLatestPeriod,
  getMainMetric,
  labelChange,
} from './periodSummaries.ts';
import {
  calculateRemedyAdherence,
  type TrackedRemedy,
} from './trackedRemedies.ts';
import type { ItemMeasurement, ItemTrend } from './trend.schemas.ts';
import {
  getBaselineRange,
  RECENT_DAY_COUNT,
  type TrendRecords,
} from './trendRecords.ts';

const MAX_CONCURRENT_START_DAYS = 3;

function getTargetMetric(
  { planItem, interventionKey }: TrackedRemedy,
  { intakes }: TrendRecords,
): TargetMetric {
  if (planItem?.baseline) {
    return planItem.baseline.metric;
  }
  return interventionKey === null
    ? getMainMetric(intakes.at(-1)?.answers)
    : getIntervention(interventionKey).targetMetric;
}

function countAnswers(checkIns: CheckInScores[], metric: TargetMetric): number {
  return metric === 'stool'
    ? countStoolDays(checkIns).totalCount
    : checkIns.length;
}

/** Converts a `stool` value from irregular days out of 10 to the percentage of regular days. */
function buildMeasurement(
  { metric, value }: Measurement,
  dayCount: number,
): ItemMeasurement {
  return {
    source: dayCount === 0 ? 'intake' : 'check_ins',
    value: metric === 'stool' ? Math.round(100 - 10 * value) : value,
    dayCount,
  };
}

/** Falls back to the last intake before the start, which has no number for `stool`. */
function measureBaseline(
  remedy: TrackedRemedy,
  metric: TargetMetric,
  { checkIns, intakes }: TrendRecords,
): (Measurement & { dayCount: number }) | null {
  const earlierCheckIns = filterByDate(checkIns, getBaselineRange(remedy));
  const measurement = measureCheckIns(earlierCheckIns, metric);
  if (measurement !== null) {
    return { ...measurement, dayCount: countAnswers(earlierCheckIns, metric) };
  }
  const intake = intakes.findLast(
    ({ earliestDate }) => earliestDate <= remedy.startDate,
  );
  return intake === undefined || metric === 'stool'
    ? null
    : { ...measureIntake(intake.answers, metric), dayCount: 0 };
}

/** As in adherence, a paused day counts only when `remedy` was completed on it. */
function listLatestCheckIns(
  remedy: TrackedRemedy,
  { checkIns, dailyLogs, pausedRanges, today }: TrendRecords,
): CheckInScores[] {
  const isCompleted = remedy.kind === 'habit' ? isHabitDone : isSupplementTaken;
  const completedDates = dailyLogs
    .filter(log => remedy.segments.some(({ id }) => isCompleted(log, id)))
    .map(({ date }) => date);
  return filterByDate(checkIns, getLatestPeriod(checkIns, today))
    .filter(({ date }) => date >= remedy.startDate)
    .filter(
      ({ date }) =>
        completedDates.includes(date) || !isDateInAnyRange(date, pausedRanges),
    );
}

function listConcurrentTitles(
  remedy: TrackedRemedy,
  remedies: TrackedRemedy[],
): string[] {
  const titles = remedies
    .filter(
      other =>
        other.title !== remedy.title &&
        hasActiveDate(other) &&
        Math.abs(countDaysBetween(remedy.startDate, other.startDate)) <=
          MAX_CONCURRENT_START_DAYS,
    )
    .map(({ title }) => title);
  return [...new Set(titles)];
}

function buildItemTrend(
  remedy: TrackedRemedy,
  records: TrendRecords,
): ItemTrend {
  const { id, kind, title, pictureKey, startDate } = remedy;
  const metric = getTargetMetric(remedy, records);
  const adherence = calculateRemedyAdherence(remedy, records.dailyLogs, {
    ...records,
    range: getTrailingRange(records.today, RECENT_DAY_COUNT),
  });
  const checkIns =
    adherence.expectedCount < MIN_ACTIVE_DAY_COUNT
      ? []
      : listLatestCheckIns(remedy, records);
  const answerCount = countAnswers(checkIns, metric);
  const baseline = measureBaseline(remedy, metric, records);
  const current = measureCheckIns(checkIns, metric);
  const figures = {
    id,
    kind,
    title,
    pictureKey,
    startDate,
    metric,
    adherence,
    label: labelChange(baseline, current),
    before: baseline && buildMeasurement(baseline, baseline.dayCount),
    since: current && buildMeasurement(current, answerCount),
    concurrentTitles: listConcurrentTitles(remedy, records.remedies),
  };
  return {
    ...figures,
    ...describeItem(figures, { remedy, answerCount, today: records.today }),
  };
}

/** Lists the current remedies: those with a measurement first, then the newest first. */
export function listItemTrends(records: TrendRecords): ItemTrend[] {
  return records.remedies
    .filter(({ endDate }) => endDate === null)
    .map(remedy => buildItemTrend(remedy, records))
    .sort(
      (first, second) =>
        Number(first.since === null) - Number(second.since === null) ||
        second.startDate.localeCompare(first.startDate) ||
        first.title.localeCompare(second.title),
    );
}
