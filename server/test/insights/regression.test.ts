import { describe, expect, it } from 'vitest';
import {
  createPraisWinstenTransform,
  estimateAutocorrelation,
} from '../../src/modules/insights/autocorrelation.ts';
import {
  createResidualizer,
  estimateEffect,
} from '../../src/modules/insights/regression.ts';

function fitWithIntercept(outcome, exposure) {
  const getResiduals = createResidualizer([outcome.map(() => 1)]);
  return estimateEffect(getResiduals(outcome), getResiduals(exposure), 1);
}

describe('estimateEffect', () => {
  it('equals the pooled two-sample t test when the only covariate is the intercept', () => {
    // t = 4 / sqrt(2) on 2 degrees of freedom, where p = (1 - t / sqrt(t² + 2)) / 2.
    expect(fitWithIntercept([1, 3, 5, 7], [0, 0, 1, 1])).toEqual({
      effect: expect.closeTo(4, 6),
      oneTailedP: expect.closeTo(0.052786, 6),
    });
  });

  it('has a positive p-value for a perfect fit', () => {
    expect(
      fitWithIntercept([2, 2, 6, 6], [0, 0, 1, 1]).oneTailedP,
    ).toBeGreaterThan(0);
  });

  it.each([
    ['a collinear exposure', [1, 3, 5, 7], [1, 1, 1, 1]],
    ['no degrees of freedom', [1, 3], [0, 1]],
  ])('returns null with %s', (_, outcome, exposure) => {
    expect(fitWithIntercept(outcome, exposure)).toBeNull();
  });
});

describe('estimateAutocorrelation', () => {
  it.each([
    [
      'two perfectly correlated pairs',
      [1, 1, -1, -1],
      [Infinity, 1, 2, 1],
      0.6364,
    ],
    ['no consecutive days', [1, -1], [Infinity, 2], 0.5],
    ['zero residuals', [0, 0], [Infinity, 1], 0.5],
    ['a long run', Array(100).fill(1), [Infinity, ...Array(99).fill(1)], 0.85],
    [
      'alternating residuals',
      Array(50).fill([1, -1]).flat(),
      [Infinity, ...Array(99).fill(1)],
      0,
    ],
  ])('is shrunk and bounded with %s', (_, residuals, gapDays, expected) => {
    expect(estimateAutocorrelation(residuals, gapDays)).toBeCloseTo(
      expected,
      4,
    );
  });
});

describe('createPraisWinstenTransform', () => {
  it.each([
    [0, [5, 7, 4]],
    [0.6, [5, 5, 1.5864]],
  ])(
    'with autocorrelation %d weights the previous value by the gap',
    (autocorrelation, expected) => {
      const transformColumn = createPraisWinstenTransform(autocorrelation, [
        Infinity,
        1,
        2,
      ]);

      expect(transformColumn([5, 7, 4])).toEqual(
        expected.map(value => expect.closeTo(value, 4)),
      );
    },
  );
});
