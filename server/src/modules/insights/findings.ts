import type { IsoDate } from '../../common/dates.ts';
import type { SymptomMetric } from '../../content/metrics.ts';
import type { Factor, LabeledFactor } from './diary.ts';

/** `overall` is the day's mean of bloating, gas and pain. */
export type Outcome = 'overall' | SymptomMetric;

/** When the outcome is measured, relative to the day of the factor. */
export type Timing = 'same_day' | 'next_day';

/** How symptom scores differ with the factor: `decrease` is better. */
export type Direction = 'decrease' | 'increase';

/** Users see `high` as "Clear pattern" and `low` as "Early sign". */
type Confidence = 'high' | 'low';

export interface GroupAverage {
  mean: number;
  dayCount: number;
}

export interface Averages {
  withFactor: GroupAverage;
  withoutFactor: GroupAverage;
}

export interface Finding<DiaryFactor extends Factor = LabeledFactor> {
  factor: DiaryFactor;
  /** Factors logged on mostly the same days as `factor`. The finding applies to the group. */
  correlatedFactors: DiaryFactor[];
  direction: Direction;
  confidence: Confidence;
  timing: Timing;
  outcome: Outcome;
  /** Unadjusted means of `outcome`, to one decimal. Null unless they agree with `direction`. */
  averages: Averages | null;
}

export interface WeeklyFindings {
  /** The Sunday on which the analyzed window ends. */
  endDate: IsoDate;
  /** The number of check-ins in the analyzed window. */
  checkInCount: number;
  /** Every `high` finding, strongest first, or at most one `low` finding. */
  findings: Finding[];
}

export function listNamedFactors<DiaryFactor extends Factor>(
  finding: Finding<DiaryFactor>,
): DiaryFactor[] {
  return [finding.factor, ...finding.correlatedFactors];
}
