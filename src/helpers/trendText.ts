import { daysInWeek } from 'date-fns/constants';
import { MAX_SCORE, METRIC_LABELS, type Metric } from '../constants/metrics';
import { TREND_LABELS } from '../constants/trends';
import type { MetricChange, StartMarker } from '../types/api.generated';
import { getWeekStartDate, type DateRange } from './dateRanges';
import { countDaysBetween, formatDate, type IsoDate } from './dates';
import { formatCount } from './text';

const MISSING_VALUE = '–';

export function formatMean(mean: number | null): string {
  return mean?.toFixed(1) ?? MISSING_VALUE;
}

export function formatPercentage(percentage: number): string {
  return `${percentage}%`;
}

/** Returns "5 of 7 days". */
export function formatDayShare(dayCount: number, totalCount: number): string {
  return `${dayCount} of ${formatCount(totalCount, 'day')}`;
}

/** Uses `today` from the device, since a cached response can be from an earlier week. */
export function describeWeek({ startDate }: DateRange, today: IsoDate): string {
  const ageInDays = countDaysBetween(startDate, getWeekStartDate(today));
  if (ageInDays === 0) {
    return 'this week';
  }
  return ageInDays === daysInWeek
    ? 'last week'
    : `the week of ${formatDate(startDate, 'short')}`;
}

/** For screen readers. `baselinePhrase` says when `previousMean` was measured. */
export function describeMetricChange(
  metric: Metric,
  { mean, previousMean, label }: MetricChange,
  baselinePhrase = 'the week before',
): string {
  return [
    METRIC_LABELS[metric],
    mean === null ? null : `average ${mean}`,
    previousMean === null ? null : `${previousMean} ${baselinePhrase}`,
    TREND_LABELS[label].text.toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
}

/** For screen readers. `scores` and `markers` are ordered oldest first. */
export function describeChart(
  metric: Metric,
  dayCount: number,
  scores: number[],
  markers: StartMarker[],
): string {
  const subject = `${METRIC_LABELS[metric]} chart for the last ${dayCount} days`;
  const latestScore = scores.at(-1);
  const summary =
    latestScore === undefined
      ? `${subject}: no check-ins.`
      : `${subject}: ${formatCount(scores.length, 'check-in')}, lowest ${Math.min(...scores)}, highest ${Math.max(...scores)}, latest ${latestScore} out of ${MAX_SCORE}.`;
  const starts = markers.map(
    ({ date, titles }) =>
      `Started ${titles.join(', ')} on ${formatDate(date, 'short')}.`,
  );
  return [summary, ...starts].join(' ');
}
