import { countDaysBetween } from '../../common/dates.ts';
import type { Metric } from '../../content/metrics.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import { countStoolDays } from '../checkIns/stoolDays.ts';
import { calculateMean } from '../checkIns/means.ts';

export const COMPARED_CHECK_IN_COUNT = 7;

interface StoolGroupCount {
  label: string;
  dayCount: number;
}

/** Splits `checkIns` at every missed day, so that the chart draws a gap there. */
export function splitAtGaps(checkIns: CheckIn[]): CheckIn[][] {
  const segments: CheckIn[][] = [];
  for (const checkIn of checkIns) {
    const segment = segments.at(-1) ?? [];
    const previous = segment.at(-1);
    if (previous && countDaysBetween(previous.date, checkIn.date) === 1) {
      segment.push(checkIn);
    } else {
      segments.push([checkIn]);
    }
  }
  return segments;
}

export function canCompareMeans(checkIns: CheckIn[]): boolean {
  return checkIns.length >= 2 * COMPARED_CHECK_IN_COUNT;
}

/** Returns "6.4 → 3.1" for the first and last check-ins, or one mean when the two groups would overlap. */
export function formatMeans(checkIns: CheckIn[], metric: Metric): string {
  const groups = canCompareMeans(checkIns)
    ? [
        checkIns.slice(0, COMPARED_CHECK_IN_COUNT),
        checkIns.slice(-COMPARED_CHECK_IN_COUNT),
      ]
    : [checkIns];
  return groups
    .map(group => calculateMean(group, metric)?.toFixed(1))
    .join(' → ');
}

/** A check-in with an unanswered stool type is in no group. */
export function countStoolGroups(checkIns: CheckIn[]): StoolGroupCount[] {
  const { hardCount, regularCount, looseCount } = countStoolDays(checkIns);
  const noMovementCount = checkIns.filter(
    checkIn => checkIn.hasNoBowelMovement,
  ).length;
  return [
    { label: 'Hard (Bristol 1 to 2)', dayCount: hardCount - noMovementCount },
    { label: 'Formed (3 to 5)', dayCount: regularCount },
    { label: 'Loose (6 to 7)', dayCount: looseCount },
    { label: 'No bowel movement', dayCount: noMovementCount },
  ];
}
