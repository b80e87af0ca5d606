import uuid from 'react-native-uuid';
import type {
  Billing,
  BillingPackage,
  StorePurchase,
} from '../src/platform/billing';
import type { Clock } from '../src/platform/platform';
import { loadDevSettings, updateDevSettings } from './devSettings';

const PACKAGES: BillingPackage[] = [
  { id: 'yearly', period: 'yearly', price: 59.99, currencyCode: 'USD' },
  { id: 'monthly', period: 'monthly', price: 9.99, currencyCode: 'USD' },
];

/** A store that issues the receipts that the development server accepts. The dev panel sets its outcome. */
export class FakeBilling implements Billing {
  constructor(private readonly clock: Clock) {}

  async getPackages(): Promise<BillingPackage[]> {
    const { purchaseOutcome } = await loadDevSettings();
    return purchaseOutcome === 'unavailable' ? [] : PACKAGES;
  }

  async purchase(packageId: string): Promise<StorePurchase | null> {
    const { purchaseOutcome } = await loadDevSettings();
    if (purchaseOutcome === 'cancel') {
      return null;
    }
    if (purchaseOutcome !== 'succeed') {
      throw new Error(`purchaseOutcome is "${purchaseOutcome}"`);
    }
    const receipt = `sandbox:${packageId}:${uuid.v4()}:${this.clock.getCurrentTime().getTime()}`;
    await updateDevSettings({ receipt });
    return { receipt };
  }

  restore(): Promise<StorePurchase | null> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StorePurchase | null> {
    const { receipt } = await loadDevSettings();
    return receipt === null ? null : { receipt };
  }
}
