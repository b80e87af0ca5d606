import { METRICS } from './metrics.ts';

export const SCORE_KEYS = [...METRICS, 'stressLevel'] as const;

export type ScoreKey = (typeof SCORE_KEYS)[number];

/** The score ranges 0, 1 to 2, 3 to 4, 5 to 6, 7 and 8 to 10. */
export type ScoreBand =
  'zero' | 'veryLow' | 'low' | 'medium' | 'high' | 'veryHigh';

const SYMPTOM_WORDS: Record<ScoreBand, string> = {
  zero: 'None',
  veryLow: 'Slight',
  low: 'Mild',
  medium: 'Moderate',
  high: 'Strong',
  veryHigh: 'Severe',
};

export const SCORE_SCALES: Record<
  ScoreKey,
  { label: string; words: Record<ScoreBand, string> }
> = {
  bloating: { label: 'Bloating', words: SYMPTOM_WORDS },
  gas: { label: 'Gas', words: SYMPTOM_WORDS },
  pain: { label: 'Pain', words: SYMPTOM_WORDS },
  energy: {
    label: 'Energy',
    words: {
      zero: 'Drained',
      veryLow: 'Very low',
      low: 'Low',
      medium: 'OK',
      high: 'Good',
      veryHigh: 'Great',
    },
  },
  stressLevel: {
    label: 'Stress',
    words: {
      zero: 'Calm',
      veryLow: 'Mostly calm',
      low: 'Manageable',
      medium: 'Tense',
      high: 'High',
      veryHigh: 'Very high',
    },
  },
};
