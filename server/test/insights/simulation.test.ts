import { describe, expect, it } from 'vitest';
import { measureDetectionRates } from '../../scripts/simulation/detectionRates.ts';
import { generateDiary } from '../../scripts/simulation/diaryGenerator.ts';
import { SeededRandom } from '../../scripts/simulation/random.ts';
import { analyzeDiary } from '../../src/modules/insights/diaryAnalysis.ts';

// The bounds allow for the sampling error of 100 diaries. `npm run simulate` checks the targets.
const OPTIONS = { diaryCount: 100, seed: 'test' };
const EFFECT = { factorKey: 'habit_1', points: -2 };

describe('simulated diaries', () => {
  it('rarely have a false high-confidence finding with all confounders present', () => {
    const scenario = {
      recoveryPoints: 3,
      lateFactorKey: 'supplement_1',
      weekendPoints: 1,
      weekendPrevalenceShift: 0.3,
      repeatProbability: 0.8,
    };

    expect(
      measureDetectionRates(scenario, 56, OPTIONS).highConfidence,
    ).toBeLessThanOrEqual(6);
  });

  it('usually have a false difference of means on day 28', () => {
    expect(
      measureDetectionRates({}, 28, OPTIONS).meanDifference,
    ).toBeGreaterThan(65);
  });

  it('have a high-confidence finding for a 2-point effect by day 84', () => {
    expect(
      measureDetectionRates({ effect: EFFECT }, 84, OPTIONS).highConfidence,
    ).toBeGreaterThanOrEqual(95);
  });

  it('never have another finding beside a low-confidence one', () => {
    const random = new SeededRandom(OPTIONS.seed);
    const findingCounts = Array.from({ length: OPTIONS.diaryCount }, () =>
      analyzeDiary(
        generateDiary({ scenario: { effect: EFFECT }, dayCount: 35, random }),
      ),
    )
      .filter(findings =>
        findings.some(({ confidence }) => confidence === 'low'),
      )
      .map(findings => findings.length);

    expect(new Set(findingCounts)).toEqual(new Set([1]));
  });
});
