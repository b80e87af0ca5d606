import getStudentTProbability from '@stdlib/stats-base-dists-t-cdf';
import { Matrix, QrDecomposition } from 'ml-matrix';

/** A column with a smaller residual sum of squares is a linear combination of the covariates. */
export const COLLINEARITY_TOLERANCE = 1e-8;

/** The rounding variance of a mean of three integer scores. It keeps the t statistic of a perfect fit finite. */
const MIN_RESIDUAL_VARIANCE = 1 / 36;

/** One value for each check-in, in date order. */
export type Column = number[];

export interface EffectEstimate {
  /** The exposure's coefficient, in score points. */
  effect: number;
  oneTailedP: number;
}

export function getDotProduct(left: Column, right: Column): number {
  return left.reduce(
    (total, value, index) => total + value * (right[index] ?? 0),
    0,
  );
}

/** Creates a function that returns a column's least squares residuals on linearly independent `covariates`. */
export function createResidualizer(
  covariates: Column[],
): (column: Column) => Column {
  const design = new Matrix(covariates).transpose();
  const decomposition = new QrDecomposition(design);
  return column => {
    const observed = Matrix.columnVector(column);
    const fitted = design.mmul(decomposition.solve(observed));
    return observed.sub(fitted).to1DArray();
  };
}

/**
 * Regresses an outcome on an exposure, both residualized on `covariateCount` covariates.
 * By the Frisch-Waugh-Lovell theorem this equals the least squares fit of the full model.
 * Returns null when the effect is not identifiable.
 */
export function estimateEffect(
  outcomeResiduals: Column,
  exposureResiduals: Column,
  covariateCount: number,
): EffectEstimate | null {
  const degreesOfFreedom = outcomeResiduals.length - covariateCount - 1;
  const exposureSquareSum = getDotProduct(exposureResiduals, exposureResiduals);
  if (degreesOfFreedom < 1 || exposureSquareSum < COLLINEARITY_TOLERANCE) {
    return null;
  }

  const effect =
    getDotProduct(exposureResiduals, outcomeResiduals) / exposureSquareSum;
  const residualSquareSum =
    getDotProduct(outcomeResiduals, outcomeResiduals) -
    effect ** 2 * exposureSquareSum;
  const residualVariance = Math.max(
    residualSquareSum / degreesOfFreedom,
    MIN_RESIDUAL_VARIANCE,
  );
  const tStatistic = effect / Math.sqrt(residualVariance / exposureSquareSum);
  return {
    effect,
    oneTailedP: getStudentTProbability(-Math.abs(tStatistic), degreesOfFreedom),
  };
}
