import { mean, sampleCorrelation } from 'simple-statistics';
import type { DiaryDay, Factor } from './diary.ts';
import type { Timing } from './findings.ts';

const MIN_DAYS_PER_GROUP = 5;
const MIN_GROUPING_CORRELATION = 0.6;

/** One factor at one timing. Both arrays have an element for each check-in. */
export interface Exposure<DiaryFactor extends Factor = Factor> {
  factor: DiaryFactor;
  timing: Timing;
  /** Whether the factor was logged. Null for `next_day` when the previous day has no check-in. */
  states: (boolean | null)[];
  /** The regression column: 1, 0, or the factor's prevalence where the state is null. */
  values: number[];
}

function hasEnoughDays({ states }: Exposure): boolean {
  return [true, false].every(
    groupState =>
      states.filter(state => state === groupState).length >= MIN_DAYS_PER_GROUP,
  );
}

/**
 * Returns the exposures that have enough days to be tested. `days` is in date order,
 * and `gapDays` has the distance from each day to the one before it.
 */
export function listExposures<DiaryFactor extends Factor>(
  factors: DiaryFactor[],
  days: DiaryDay[],
  gapDays: number[],
): Exposure<DiaryFactor>[] {
  return factors
    .flatMap((factor): Exposure<DiaryFactor>[] => {
      const states = days.map(day => day.factorKeys.includes(factor.key));
      const values = states.map(Number);
      const prevalence = mean(values);
      const previousStates = gapDays.map((gap, index) =>
        gap === 1 ? states[index - 1] === true : null,
      );
      return [
        { factor, timing: 'same_day', states, values },
        {
          factor,
          timing: 'next_day',
          states: previousStates,
          values: previousStates.map(state => Number(state ?? prevalence)),
        },
      ];
    })
    .filter(hasEnoughDays);
}

/** Returns the other factors whose exposure at the same timing correlates positively with `target`. */
export function listCorrelatedFactors<DiaryFactor extends Factor>(
  target: Exposure<DiaryFactor>,
  exposures: Exposure<DiaryFactor>[],
): DiaryFactor[] {
  return exposures
    .filter(
      exposure =>
        exposure !== target &&
        exposure.timing === target.timing &&
        sampleCorrelation(exposure.values, target.values) >=
          MIN_GROUPING_CORRELATION,
    )
    .map(exposure => exposure.factor);
}
