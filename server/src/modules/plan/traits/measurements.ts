import { daysInWeek } from 'date-fns/constants';
import { roundToTenth } from '../../../common/numbers.ts';
import type { IntakeAnswers, Symptom } from '../../../content/intakeAnswers.ts';
import {
  BLOATING,
  CONSTIPATION,
  GAS,
  LOOSE_STOOLS,
  PAIN,
  type Trait,
} from '../../../content/interventions/traits.ts';
import {
  TARGET_METRICS,
  type TargetMetric,
} from '../../../content/interventions/types.ts';
import {
  MAX_SCORE,
  MIN_CHECK_IN_COUNT,
  MIN_SCORE_CHANGE,
  type Metric,
  type Trend,
} from '../../../content/metrics.ts';
import type { CheckIn } from '../../checkIns/checkIn.schemas.ts';
import { countStoolDays } from '../../checkIns/stoolDays.ts';
import { calculateMean } from '../../checkIns/means.ts';

export const TRAITS_BY_METRIC: Record<TargetMetric, Trait[]> = {
  bloating: BLOATING,
  gas: GAS,
  pain: PAIN,
  energy: ['score:energy'],
  stool: [...CONSTIPATION, ...LOOSE_STOOLS, 'stool:mixed'],
};

const MAX_MILD_SEVERITY = 3;
const MIN_MARKED_CHANGE = 2;
/** Two days of a week. */
const MIN_STOOL_CHANGE = 2.5;
/** High enough that no share of irregular days counts as worse than an intake's irregular pattern. */
const IRREGULAR_PATTERN_VALUE = 8;

export type CheckInScores = Pick<
  CheckIn,
  'date' | Metric | 'stoolType' | 'hasNoBowelMovement' | 'tags'
>;

/** `value` runs from 0 to 10. For `stool` it is the share of irregular days on that scale. */
export interface Measurement {
  metric: TargetMetric;
  value: number;
}

export interface Comparison {
  metric: TargetMetric;
  trend: Trend;
  /** Positive when the metric got worse. */
  severityChange: number;
  isMild: boolean;
  /** For example, "your bloating is down from 7 to 4.5". */
  clause: string;
}

/** Returns null with fewer than `MIN_CHECK_IN_COUNT` answers for `metric`. */
export function measureCheckIns(
  checkIns: CheckInScores[],
  metric: TargetMetric,
): Measurement | null {
  if (metric === 'stool') {
    const { hardCount, looseCount, totalCount } = countStoolDays(checkIns);
    return totalCount < MIN_CHECK_IN_COUNT
      ? null
      : {
          metric,
          value: roundToTenth(
            (MAX_SCORE * (hardCount + looseCount)) / totalCount,
          ),
        };
  }
  const mean = calculateMean(checkIns, metric);
  return mean === null || checkIns.length < MIN_CHECK_IN_COUNT
    ? null
    : { metric, value: roundToTenth(mean) };
}

export function measureIntake(
  answers: IntakeAnswers,
  metric: TargetMetric,
): Measurement {
  if (metric !== 'stool') {
    return { metric, value: answers[metric] };
  }
  const isIrregular =
    answers.stoolPattern !== 'regular' ||
    answers.symptoms.includes('constipation') ||
    answers.symptoms.includes('loose_stools');
  return { metric, value: isIrregular ? IRREGULAR_PATTERN_VALUE : 0 };
}

export function getSeverity({ metric, value }: Measurement): number {
  return metric === 'energy' ? MAX_SCORE - value : value;
}

export function isMild(measurement: Measurement): boolean {
  return getSeverity(measurement) <= MAX_MILD_SEVERITY;
}

/** Lists the digestive metrics that were more than mild at the intake, most severe first. */
export function listMainComplaints(answers: IntakeAnswers): Measurement[] {
  return TARGET_METRICS.filter(metric => metric !== 'energy')
    .map(metric => measureIntake(answers, metric))
    .filter(measurement => !isMild(measurement))
    .sort((first, second) => second.value - first.value);
}

/** Lists the user's symptoms for which a check-in has no field. */
export function listUnmeasuredSymptoms({ symptoms }: IntakeAnswers): Symptom[] {
  return symptoms.filter(
    symptom => symptom === 'heartburn' || symptom === 'nausea',
  );
}

function getSeverityChange(
  baseline: Measurement,
  current: Measurement,
): number {
  return roundToTenth(getSeverity(current) - getSeverity(baseline));
}

export function getTrend(baseline: Measurement, current: Measurement): Trend {
  const severityChange = getSeverityChange(baseline, current);
  const minChange =
    current.metric === 'stool' ? MIN_STOOL_CHANGE : MIN_SCORE_CHANGE;
  if (Math.abs(severityChange) < minChange) {
    return 'steady';
  }
  return severityChange < 0 ? 'improving' : 'worse';
}

/** Returns "2 of 7 days" or "all 7 days". */
export function formatDayShare(dayCount: number, totalCount: number): string {
  return dayCount === totalCount
    ? `all ${totalCount} days`
    : `${dayCount} of ${totalCount} days`;
}

function describeChange(baseline: Measurement, current: Measurement): string {
  const { metric, value } = current;
  const trend = getTrend(baseline, current);
  if (metric !== 'stool') {
    const direction = value < baseline.value ? 'down' : 'up';
    return trend === 'steady'
      ? `your ${metric} is still around ${Math.round(value)} out of ${MAX_SCORE}`
      : `your ${metric} is ${direction} from ${baseline.value} to ${value}`;
  }
  if (trend === 'steady') {
    return `your stools are still ${isMild(current) ? 'mostly well formed' : 'irregular'}`;
  }
  return `your stools are well formed ${trend === 'improving' ? 'more' : 'less'} often`;
}

/** Compares the last 7 of `checkIns` with `baseline`. Returns null when they are too few to measure. */
export function compareWithBaseline(
  baseline: Measurement,
  checkIns: CheckInScores[],
): Comparison | null {
  const current = measureCheckIns(checkIns.slice(-daysInWeek), baseline.metric);
  return (
    current && {
      metric: current.metric,
      trend: getTrend(baseline, current),
      severityChange: getSeverityChange(baseline, current),
      isMild: isMild(current),
      clause: describeChange(baseline, current),
    }
  );
}

export function isMarkedlyWorse({
  trend,
  severityChange,
}: Comparison): boolean {
  return trend === 'worse' && severityChange >= MIN_MARKED_CHANGE;
}

export function compareWithIntake(
  answers: IntakeAnswers,
  checkIns: CheckInScores[],
): Comparison[] {
  return listMainComplaints(answers).flatMap(
    baseline => compareWithBaseline(baseline, checkIns) ?? [],
  );
}
