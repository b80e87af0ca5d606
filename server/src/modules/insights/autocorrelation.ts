import { mean } from 'simple-statistics';
import {
  COLLINEARITY_TOLERANCE,
  getDotProduct,
  type Column,
} from './regression.ts';

const BIAS_CORRECTION_NUMERATOR = 4;
const PRIOR_AUTOCORRELATION = 0.5;
const PRIOR_PAIR_COUNT = 20;
const MAX_AUTOCORRELATION = 0.85;

/** Estimates the lag-1 autocorrelation of `residuals` over consecutive days, shrunk toward the prior. */
export function estimateAutocorrelation(
  residuals: Column,
  gapDays: number[],
): number {
  const pairProducts = residuals
    .map((residual, index) => residual * (residuals[index - 1] ?? 0))
    .filter((_, index) => gapDays[index] === 1);
  const pairCount = pairProducts.length;
  const squareSum = getDotProduct(residuals, residuals);
  if (pairCount === 0 || squareSum < COLLINEARITY_TOLERANCE) {
    return PRIOR_AUTOCORRELATION;
  }

  const checkInCount = residuals.length;
  const residualAutocorrelation =
    mean(pairProducts) / (squareSum / checkInCount) +
    BIAS_CORRECTION_NUMERATOR / checkInCount;
  const autocorrelation =
    (pairCount * residualAutocorrelation +
      PRIOR_PAIR_COUNT * PRIOR_AUTOCORRELATION) /
    (pairCount + PRIOR_PAIR_COUNT);
  return Math.min(Math.max(autocorrelation, 0), MAX_AUTOCORRELATION);
}

/**
 * Creates the Prais-Winsten transform, which removes AR(1) dependence from a column.
 * `gapDays[0]` is Infinity, so the first row has a `lagWeight` of 0 and is unchanged.
 */
export function createPraisWinstenTransform(
  autocorrelation: number,
  gapDays: number[],
): (column: Column) => Column {
  const lagWeights = gapDays.map(gap => autocorrelation ** gap);
  return column =>
    column.map((value, index) => {
      const lagWeight = lagWeights[index] ?? 0;
      const previousValue = column[index - 1] ?? 0;
      return (
        (value - lagWeight * previousValue) / Math.sqrt(1 - lagWeight ** 2)
      );
    });
}
