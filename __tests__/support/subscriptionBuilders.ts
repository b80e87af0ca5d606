export const MONTHLY_PACKAGE = {
  id: 'monthly',
  period: 'monthly',
  price: 9.99,
  currencyCode: 'USD',
} as const;

export const YEARLY_PACKAGE = {
  id: 'yearly',
  period: 'yearly',
  price: 59.99,
  currencyCode: 'USD',
} as const;

/** By default active, and checked at the fake clock's initial time. */
export function buildEntitlement(overrides = {}) {
  return {
    active: true,
    productId: 'monthly',
    expiresAt: '2027-02-03T09:00:00Z',
    checkedAt: '2027-01-15T09:00:00Z',
    ...overrides,
  };
}

export const FREE_ENTITLEMENT = buildEntitlement({
  active: false,
  productId: null,
  expiresAt: null,
});

/** Render options for a member who has never subscribed. */
export const FREE_MEMBER = {
  handlers: { 'GET /entitlement': FREE_ENTITLEMENT },
};
