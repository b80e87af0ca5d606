import {
  calculateSavingPercentage,
  describeMonthlyCost,
  findSelectedPackage,
} from '../../src/helpers/pricing';
import {
  MONTHLY_PACKAGE,
  YEARLY_PACKAGE,
} from '../support/subscriptionBuilders';

it.each([
  [59.99, 50],
  [95.9, 20],
  [119.88, 0],
  [150, 0],
])(
  'computes a yearly price of %d against 9.99 a month as a saving of %d%%',
  (price, expected) => {
    const yearlyPackage = { ...YEARLY_PACKAGE, price };

    expect(calculateSavingPercentage(yearlyPackage, [MONTHLY_PACKAGE])).toBe(
      expected,
    );
  },
);

it('claims no saving without a monthly package', () => {
  expect(calculateSavingPercentage(YEARLY_PACKAGE, [YEARLY_PACKAGE])).toBe(0);
});

it.each([
  [59.99, 'USD', '$5.00 a month'],
  [54, 'EUR', '€4.50 a month'],
  [8800, 'JPY', '¥733 a month'],
])('describes %d %s a year as %s', (price, currencyCode, expected) => {
  expect(describeMonthlyCost({ ...YEARLY_PACKAGE, price, currencyCode })).toBe(
    expected,
  );
});

it('selects the yearly package by default', () => {
  expect(findSelectedPackage([MONTHLY_PACKAGE, YEARLY_PACKAGE], null).id).toBe(
    'yearly',
  );
});
