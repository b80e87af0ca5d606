import { daysInWeek } from 'date-fns/constants';
import { addDaysToDate } from '../../src/common/dates.ts';
import type { Diary, Factor } from '../../src/modules/insights/diary.ts';
import { analyzeDiary } from '../../src/modules/insights/diaryAnalysis.ts';
import {
  listNamedFactors,
  type Finding,
} from '../../src/modules/insights/findings.ts';
import { getDirection } from '../../src/modules/insights/outcomes.ts';
import {
  FIRST_MONDAY,
  generateDiary,
  type Scenario,
} from './diaryGenerator.ts';
import { findMeanDifferences, type Association } from './meanDifference.ts';
import { SeededRandom } from './random.ts';

export interface SamplingOptions {
  diaryCount: number;
  seed: string;
}

/** Percentages of diaries. */
export interface DetectionRates {
  highConfidence: number;
  lowConfidence: number;
  meanDifference: number;
}

function listAssociations(
  findings: Finding<Factor>[],
  confidence: Finding['confidence'],
): Association[] {
  return findings
    .filter(finding => finding.confidence === confidence)
    .flatMap(finding =>
      listNamedFactors(finding).map(factor => ({
        factorKey: factor.key,
        direction: finding.direction,
      })),
    );
}

/** With an `effect`, only its factor and direction count. Without one, any association is a false positive. */
function isDetection(
  { factorKey, direction }: Association,
  { effect }: Scenario,
): boolean {
  return (
    effect === undefined ||
    (factorKey === effect.factorKey &&
      direction === getDirection(effect.points))
  );
}

function generateDiaries(
  scenario: Scenario,
  dayCount: number,
  { diaryCount, seed }: SamplingOptions,
): Diary[] {
  const random = new SeededRandom(JSON.stringify([seed, scenario, dayCount]));
  return Array.from({ length: diaryCount }, () =>
    generateDiary({ scenario, dayCount, random }),
  );
}

export function measureDetectionRates(
  scenario: Scenario,
  dayCount: number,
  options: SamplingOptions,
): DetectionRates {
  const diaries = generateDiaries(scenario, dayCount, options);
  const analyses = diaries.map(analyzeDiary);

  function getPercentage(results: Association[][]): number {
    const detections = results.filter(associations =>
      associations.some(association => isDetection(association, scenario)),
    );
    return (100 * detections.length) / diaries.length;
  }

  return {
    highConfidence: getPercentage(
      analyses.map(findings => listAssociations(findings, 'high')),
    ),
    lowConfidence: getPercentage(
      analyses.map(findings => listAssociations(findings, 'low')),
    ),
    meanDifference: getPercentage(diaries.map(findMeanDifferences)),
  };
}

/** Returns the percentage of diaries with no effect that have a `high` finding in any of `weekCount` weekly analyses. */
export function measureCumulativeFalsePositiveRate(
  weekCount: number,
  options: SamplingOptions,
): number {
  const analysisDates = Array.from({ length: weekCount }, (_, weekIndex) =>
    addDaysToDate(FIRST_MONDAY, (weekIndex + 1) * daysInWeek),
  );
  const diaries = generateDiaries({}, weekCount * daysInWeek, options);
  const falsePositives = diaries.filter(({ factors, days }) =>
    analysisDates
      .flatMap(date =>
        analyzeDiary({ factors, days: days.filter(day => day.date < date) }),
      )
      .some(finding => finding.confidence === 'high'),
  );
  return (100 * falsePositives.length) / diaries.length;
}
