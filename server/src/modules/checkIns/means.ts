import {
  MIN_CHECK_IN_COUNT,
  MIN_SCORE_CHANGE,
  type Metric,
  type TrendLabel,
} from '../../content/metrics.ts';

type Scores = Record<Metric, number>;

function sumScores(checkIns: Scores[], metric: Metric): number {
  return checkIns.reduce((sum, checkIn) => sum + checkIn[metric], 0);
}

export function calculateMean(
  checkIns: Scores[],
  metric: Metric,
): number | null {
  return checkIns.length === 0
    ? null
    : sumScores(checkIns, metric) / checkIns.length;
}

/** Labels the change in the mean of `metric` from `previous` to `current`. */
export function compareMeans(
  previous: Scores[],
  current: Scores[],
  metric: Metric,
): TrendLabel {
  if (Math.min(previous.length, current.length) < MIN_CHECK_IN_COUNT) {
    return 'not_enough_check_ins';
  }
  // One division of integers is exact at the threshold, whereas 32/7 - 25/7 is below 1.
  const increase =
    (sumScores(current, metric) * previous.length -
      sumScores(previous, metric) * current.length) /
    (previous.length * current.length);
  if (Math.abs(increase) < MIN_SCORE_CHANGE) {
    return 'steady';
  }
  const improvement = metric === 'energy' ? increase : -increase;
  return improvement > 0 ? 'improving' : 'worse';
}
