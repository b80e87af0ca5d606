import { mean } from 'simple-statistics';
import { roundToTenth } from '../../common/numbers.ts';
import { SYMPTOM_METRICS } from '../../content/metrics.ts';
import type { DiaryDay } from './diary.ts';
import type { Exposure } from './exposures.ts';
import type { Averages, Direction, GroupAverage, Outcome } from './findings.ts';

export function getOutcomeScore(day: DiaryDay, outcome: Outcome): number {
  return outcome === 'overall'
    ? mean(SYMPTOM_METRICS.map(symptom => day[symptom]))
    : day[outcome];
}

export function getDirection(difference: number): Direction {
  return difference < 0 ? 'decrease' : 'increase';
}

function getGroupAverage(days: DiaryDay[], outcome: Outcome): GroupAverage {
  const scores = days.map(day => getOutcomeScore(day, outcome));
  return { mean: roundToTenth(mean(scores)), dayCount: days.length };
}

/** Returns the means of `outcome` with and without `exposure`, or null unless they differ in `direction`. */
export function getAverages(
  days: DiaryDay[],
  {
    exposure,
    outcome,
    direction,
  }: { exposure: Exposure; outcome: Outcome; direction: Direction },
): Averages | null {
  const withFactor = getGroupAverage(
    days.filter((_, index) => exposure.states[index] === true),
    outcome,
  );
  const withoutFactor = getGroupAverage(
    days.filter((_, index) => exposure.states[index] === false),
    outcome,
  );
  const difference = withFactor.mean - withoutFactor.mean;
  return difference !== 0 && getDirection(difference) === direction
    ? { withFactor, withoutFactor }
    : null;
}
