export const MAX_SCORE = 10;

/** A higher score is worse for a symptom, and better for `energy`. */
export const SYMPTOM_METRICS = ['bloating', 'gas', 'pain'] as const;
export const METRICS = [...SYMPTOM_METRICS, 'energy'] as const;

/** The check-ins that a period needs to be compared. */
export const MIN_CHECK_IN_COUNT = 3;
/** A smaller change of a mean is `steady`. */
export const MIN_SCORE_CHANGE = 1;
export const TREND_LABELS = [
  'improving',
  'steady',
  'worse',
  'not_enough_check_ins',
] as const;

export type SymptomMetric = (typeof SYMPTOM_METRICS)[number];
export type Metric = (typeof METRICS)[number];
export type TrendLabel = (typeof TREND_LABELS)[number];
export type Trend = Exclude<TrendLabel, 'not_enough_check_ins'>;
