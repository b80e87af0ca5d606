import { utc } from '@date-fns/utc';
import { isWeekend } from 'date-fns/isWeekend';
import { countDaysBetween } from '../../common/dates.ts';
import type { Diary, DiaryDay, Factor } from './diary.ts';
import {
  listCorrelatedFactors,
  listExposures,
  type Exposure,
} from './exposures.ts';
import { listNamedFactors, type Finding } from './findings.ts';
import { runHypothesisTests, type RegressionModel } from './hypothesisTests.ts';
import { getAverages } from './outcomes.ts';
import type { Column } from './regression.ts';

export const MIN_DIARY_DAY_COUNT = 15;

const HIGH_CONFIDENCE_MAX_P = 0.02;
const LOW_CONFIDENCE_MAX_P = 0.1;

function listGapDays(days: DiaryDay[]): number[] {
  return days.map((day, index) => {
    const previousDay = days[index - 1];
    return previousDay === undefined
      ? Infinity
      : countDaysBetween(previousDay.date, day.date);
  });
}

function buildCovariates(days: DiaryDay[]): Column[] {
  const intercept = days.map(() => 1);
  const dayIndex = days.map(day =>
    countDaysBetween((days[0] ?? day).date, day.date),
  );
  const weekend = days.map(day => Number(isWeekend(day.date, { in: utc })));
  // A constant `weekend` column is collinear with `intercept`.
  return new Set(weekend).size === 1
    ? [intercept, dayIndex]
    : [intercept, dayIndex, weekend];
}

/** Forward selection: each `high` finding becomes a covariate for the remaining factors. */
function selectFindings<DiaryFactor extends Factor>(
  model: RegressionModel,
  exposures: Exposure<DiaryFactor>[],
): Finding<DiaryFactor>[] {
  const [bestTest] = runHypothesisTests(model, exposures);
  if (bestTest === undefined || bestTest.adjustedP > LOW_CONFIDENCE_MAX_P) {
    return [];
  }

  const { exposure, outcome, direction, adjustedP } = bestTest;
  const finding: Finding<DiaryFactor> = {
    factor: exposure.factor,
    correlatedFactors: listCorrelatedFactors(exposure, exposures),
    direction,
    confidence: adjustedP <= HIGH_CONFIDENCE_MAX_P ? 'high' : 'low',
    timing: exposure.timing,
    outcome,
    averages: getAverages(model.days, bestTest),
  };
  if (finding.confidence === 'low') {
    return [finding];
  }

  const namedFactors = listNamedFactors(finding);
  const remainingFindings = selectFindings(
    { ...model, covariates: [...model.covariates, exposure.values] },
    exposures.filter(({ factor }) => !namedFactors.includes(factor)),
  );
  return [
    finding,
    ...remainingFindings.filter(({ confidence }) => confidence === 'high'),
  ];
}

/**
 * Returns every `high` finding in selection order, or at most one `low` finding.
 * `diary.days` must have distinct dates, in any order. docs/insights.md describes the method.
 */
export function analyzeDiary<DiaryFactor extends Factor>(
  diary: Diary<DiaryFactor>,
): Finding<DiaryFactor>[] {
  if (diary.days.length < MIN_DIARY_DAY_COUNT) {
    return [];
  }
  const days = diary.days.toSorted((left, right) =>
    left.date.localeCompare(right.date),
  );
  const gapDays = listGapDays(days);
  const exposures = listExposures(diary.factors, days, gapDays);
  const covariates = buildCovariates(days);
  return selectFindings(
    { days, gapDays, covariates, testCount: exposures.length },
    exposures,
  );
}
