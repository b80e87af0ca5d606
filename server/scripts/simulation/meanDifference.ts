import { mean } from 'simple-statistics';
import type { Diary, DiaryDay } from '../../src/modules/insights/diary.ts';
import type { Direction } from '../../src/modules/insights/findings.ts';
import {
  getDirection,
  getOutcomeScore,
} from '../../src/modules/insights/outcomes.ts';

const MIN_DAYS_PER_GROUP = 3;
const MIN_DIFFERENCE_POINTS = 1;

export interface Association {
  factorKey: string;
  direction: Direction;
}

function getOverallMean(days: DiaryDay[]): number {
  return mean(days.map(day => getOutcomeScore(day, 'overall')));
}

/** The baseline method: the same-day difference between the means with and without each factor. */
export function findMeanDifferences({ factors, days }: Diary): Association[] {
  return factors.flatMap(({ key }) => {
    const exposedDays = days.filter(day => day.factorKeys.includes(key));
    const unexposedDays = days.filter(day => !day.factorKeys.includes(key));
    if (
      Math.min(exposedDays.length, unexposedDays.length) < MIN_DAYS_PER_GROUP
    ) {
      return [];
    }
    const difference =
      getOverallMean(exposedDays) - getOverallMean(unexposedDays);
    return Math.abs(difference) >= MIN_DIFFERENCE_POINTS
      ? { factorKey: key, direction: getDirection(difference) }
      : [];
  });
}
