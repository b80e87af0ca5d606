import { monthsInYear } from 'date-fns/constants';
import type { BillingPackage } from '../platform/billing';

export const PERIOD_WORDING = {
  monthly: { title: 'Monthly', unit: 'month' },
  yearly: { title: 'Yearly', unit: 'year' },
};

export function formatPrice({
  price,
  currencyCode,
}: Pick<BillingPackage, 'price' | 'currencyCode'>): string {
  return price.toLocaleString('en-US', {
    style: 'currency',
    currency: currencyCode,
  });
}

export function describeMonthlyCost({
  period,
  price,
  currencyCode,
}: BillingPackage): string {
  return period === 'monthly'
    ? 'Billed every month'
    : `${formatPrice({ price: price / monthsInYear, currencyCode })} a month`;
}

export function describeRenewal(billingPackage: BillingPackage): string {
  const { unit } = PERIOD_WORDING[billingPackage.period];
  return `Renews at ${formatPrice(billingPackage)} a ${unit} until you cancel.`;
}

/** Returns a yearly package's saving over 12 monthly payments, or 0 when there is none. */
export function calculateSavingPercentage(
  billingPackage: BillingPackage,
  packages: BillingPackage[],
): number {
  const monthlyPackage = packages.find(({ period }) => period === 'monthly');
  if (billingPackage.period === 'monthly' || monthlyPackage === undefined) {
    return 0;
  }
  const priceRatio =
    billingPackage.price / (monthlyPackage.price * monthsInYear);
  return Math.max(Math.round((1 - priceRatio) * 100), 0);
}

/** Returns the package with `selectedId`, by default the yearly one. */
export function findSelectedPackage(
  packages: BillingPackage[],
  selectedId: string | null,
): BillingPackage | undefined {
  return (
    packages.find(({ id }) => id === selectedId) ??
    packages.find(({ period }) => period === 'yearly') ??
    packages[0]
  );
}
