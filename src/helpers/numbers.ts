import { MAX_SCORE } from '../constants/metrics';

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the position of `score` along a track that spans the whole scale. */
export function getScoreOffset(score: number): `${number}%` {
  return `${(score / MAX_SCORE) * 100}%`;
}
