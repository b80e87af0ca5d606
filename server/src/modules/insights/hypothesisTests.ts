import { SYMPTOM_METRICS } from '../../content/metrics.ts';
import {
  createPraisWinstenTransform,
  estimateAutocorrelation,
} from './autocorrelation.ts';
import type { DiaryDay, Factor, FactorKind } from './diary.ts';
import type { Exposure } from './exposures.ts';
import type { Direction, Outcome } from './findings.ts';
import { getDirection, getOutcomeScore } from './outcomes.ts';
import {
  createResidualizer,
  estimateEffect,
  type Column,
  type EffectEstimate,
} from './regression.ts';

const OUTCOMES: Outcome[] = ['overall', ...SYMPTOM_METRICS];
const MIN_EFFECT_POINTS = 0.75;
const EXPECTED_DIRECTION_WEIGHT = 0.8;
const UNEXPECTED_DIRECTION_WEIGHT = 0.2;
const SINGLE_SYMPTOM_WEIGHT = 0.05;

const EXPECTED_DIRECTIONS: Record<FactorKind, Direction> = {
  supplement: 'decrease',
  habit: 'decrease',
  tag: 'increase',
};

export interface RegressionModel {
  /** In date order, with distinct dates. */
  days: DiaryDay[];
  /** The days since the previous check-in; Infinity for the first. */
  gapDays: number[];
  covariates: Column[];
  /** The number of exposures in the first round, for the Bonferroni correction. */
  testCount: number;
}

interface TestResult<DiaryFactor extends Factor> {
  exposure: Exposure<DiaryFactor>;
  outcome: Outcome;
  direction: Direction;
  adjustedP: number;
}

interface OutcomeEstimate extends EffectEstimate {
  outcome: Outcome;
}

function buildOutcomeColumn(days: DiaryDay[], outcome: Outcome): Column {
  return days.map(day => getOutcomeScore(day, outcome));
}

/** Creates a function that removes the model's autocorrelation, then its covariates, from a column. */
function createColumnAdjuster({
  days,
  gapDays,
  covariates,
}: RegressionModel): (column: Column) => Column {
  const overallScores = buildOutcomeColumn(days, 'overall');
  const residuals = createResidualizer(covariates)(overallScores);
  const autocorrelation = estimateAutocorrelation(residuals, gapDays);
  const transformColumn = createPraisWinstenTransform(autocorrelation, gapDays);
  const getResiduals = createResidualizer(covariates.map(transformColumn));
  return column => getResiduals(transformColumn(column));
}

function getTestWeight(
  kind: FactorKind,
  outcome: Outcome,
  direction: Direction,
): number {
  const directionWeight =
    direction === EXPECTED_DIRECTIONS[kind]
      ? EXPECTED_DIRECTION_WEIGHT
      : UNEXPECTED_DIRECTION_WEIGHT;
  return directionWeight * (outcome === 'overall' ? 1 : SINGLE_SYMPTOM_WEIGHT);
}

/** The effect on a single symptom counts only by its excess over the `overall` effect. */
function filterByEffectSize(estimates: OutcomeEstimate[]): OutcomeEstimate[] {
  const overallEffect =
    estimates.find(({ outcome }) => outcome === 'overall')?.effect ?? 0;
  return estimates.filter(({ outcome, effect }) => {
    const referenceEffect = outcome === 'overall' ? 0 : overallEffect;
    return Math.abs(effect) - Math.abs(referenceEffect) >= MIN_EFFECT_POINTS;
  });
}

/** Tests every exposure on every outcome. Returns the tests with a large enough effect, lowest `adjustedP` first. */
export function runHypothesisTests<DiaryFactor extends Factor>(
  model: RegressionModel,
  exposures: Exposure<DiaryFactor>[],
): TestResult<DiaryFactor>[] {
  const { days, covariates, testCount } = model;
  const adjustColumn = createColumnAdjuster(model);
  const adjustedOutcomes = OUTCOMES.map(outcome => ({
    outcome,
    residuals: adjustColumn(buildOutcomeColumn(days, outcome)),
  }));

  function estimateEffects(exposure: Exposure): OutcomeEstimate[] {
    const exposureResiduals = adjustColumn(exposure.values);
    return adjustedOutcomes.flatMap(({ outcome, residuals }) => {
      const estimate = estimateEffect(
        residuals,
        exposureResiduals,
        covariates.length,
      );
      return estimate === null ? [] : { ...estimate, outcome };
    });
  }

  function testExposure(
    exposure: Exposure<DiaryFactor>,
  ): TestResult<DiaryFactor>[] {
    const estimates = filterByEffectSize(estimateEffects(exposure));
    return estimates.map(({ outcome, effect, oneTailedP }) => {
      const direction = getDirection(effect);
      const weight = getTestWeight(exposure.factor.kind, outcome, direction);
      const adjustedP = (oneTailedP * testCount) / weight;
      return { exposure, outcome, direction, adjustedP };
    });
  }

  return exposures
    .flatMap(testExposure)
    .sort((left, right) => left.adjustedP - right.adjustedP);
}
