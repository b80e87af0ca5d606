import { isEntitlementStale } from '../../src/helpers/entitlementCache';
import { buildEntitlement } from '../support/subscriptionBuilders';

it.each([
  ['2027-02-03T09:00:00Z', '2027-01-16T08:59:59Z', false],
  ['2027-02-03T09:00:00Z', '2027-01-16T09:00:00Z', true],
  ['2027-01-15T12:00:00Z', '2027-01-15T11:59:59Z', false],
  ['2027-01-15T12:00:00Z', '2027-01-15T12:00:00Z', true],
  [null, '2027-01-16T08:59:59Z', false],
  [null, '2027-01-16T09:00:00Z', true],
])(
  'checked January 15 at 09:00 with expiresAt %s, is stale at %s: %s',
  (expiresAt, now, expected) => {
    const entitlement = buildEntitlement({
      checkedAt: '2027-01-15T09:00:00Z',
      expiresAt,
    });

    expect(isEntitlementStale(entitlement, new Date(now))).toBe(expected);
  },
);

it('never treats an inactive entitlement as stale', () => {
  const entitlement = buildEntitlement({ active: false });

  expect(isEntitlementStale(entitlement, new Date('2028-01-01'))).toBe(false);
});
