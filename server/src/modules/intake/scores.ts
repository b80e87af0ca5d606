import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { MAX_SCORE } from '../../content/metrics.ts';
import {
  SCORE_KEYS,
  SCORE_SCALES,
  type ScoreBand,
  type ScoreKey,
} from '../../content/scoreScales.ts';
import type { IntakeScore } from './intakeResult.schemas.ts';

const MIN_SCORE_BY_BAND: [ScoreBand, number][] = [
  ['veryHigh', 8],
  ['high', 7],
  ['medium', 5],
  ['low', 3],
  ['veryLow', 1],
];

const SEVERITY_BY_BAND: Record<ScoreBand, IntakeScore['severity']> = {
  zero: 'low',
  veryLow: 'low',
  low: 'low',
  medium: 'moderate',
  high: 'moderate',
  veryHigh: 'high',
};

function getScoreBand(score: number): ScoreBand {
  return (
    MIN_SCORE_BY_BAND.find(([, minScore]) => score >= minScore)?.[0] ?? 'zero'
  );
}

export function getScoreWord(key: ScoreKey, score: number): string {
  return SCORE_SCALES[key].words[getScoreBand(score)];
}

export function listScores(answers: IntakeAnswers): IntakeScore[] {
  return SCORE_KEYS.map(key => {
    const value = answers[key];
    const severityScore = key === 'energy' ? MAX_SCORE - value : value;
    return {
      key,
      label: SCORE_SCALES[key].label,
      value,
      valueLabel: getScoreWord(key, value),
      severity: SEVERITY_BY_BAND[getScoreBand(severityScore)],
    };
  });
}
