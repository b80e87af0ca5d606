import { describe, expect, it } from 'vitest';
import type { LabeledFactor } from '../../src/modules/insights/diary.ts';
import { getFindingsProgress } from '../../src/modules/insights/findingsProgress.ts';
import { describePatterns } from '../../src/modules/insights/patternWording.ts';

const ZINC: LabeledFactor = {
  key: 'supplement:zinc',
  kind: 'supplement',
  label: 'Zinc',
  interventionKey: null,
  tagKey: null,
};
const STRESS: LabeledFactor = {
  key: 'tag:stress',
  kind: 'tag',
  label: 'Stress',
  interventionKey: null,
  tagKey: 'stress',
};

function describeFindings(overridesList) {
  return describePatterns({
    endDate: '2027-01-31',
    checkInCount: 20,
    progress: getFindingsProgress(20, 20),
    findings: overridesList.map(overrides => ({
      factor: ZINC,
      correlatedFactors: [],
      direction: 'decrease',
      confidence: 'high',
      timing: 'same_day',
      outcome: 'overall',
      averages: null,
      ...overrides,
    })),
  });
}

describe('describePatterns', () => {
  it.each([
    [
      'a helpful supplement',
      {},
      { summary: 'Milder on days you take it', note: null },
    ],
    [
      'a single symptom',
      { outcome: 'gas' },
      { summary: 'Less gas on days you take it' },
    ],
    [
      'a next-day tag',
      { factor: STRESS, direction: 'increase', timing: 'next_day' },
      { summary: 'Rougher the day after', note: null },
    ],
    [
      'an early sign',
      { confidence: 'low' },
      { note: 'Something to watch. It could still be chance.' },
    ],
    [
      'a remedy on worse days',
      { direction: 'increase' },
      { note: 'You may simply reach for it when you already feel rough.' },
    ],
    [
      'correlated factors',
      { correlatedFactors: [STRESS] },
      { title: 'Zinc and Stress', summary: 'Milder on days with these' },
    ],
  ])('describes %s', (_description, overrides, expected) => {
    expect(describeFindings([overrides])).toMatchObject({
      findings: [expected],
      progress: null,
    });
  });

  it('does not present a missing pattern as a failure of the plan', () => {
    expect(describeFindings([]).progress?.message).toContain(
      'your plan may still be helping',
    );
  });
});
