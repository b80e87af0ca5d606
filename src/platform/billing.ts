export interface BillingPackage {
  /** The store's product id. */
  id: string;
  period: 'monthly' | 'yearly';
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export interface StorePurchase {
  /** Opaque to the app. Only the server's verification of it grants an entitlement. */
  receipt: string;
}

/** The app store. Every method rejects when the store fails or cannot be reached. */
export interface Billing {
  /** Resolves to an empty list when purchases are unavailable on this device. */
  getPackages(): Promise<BillingPackage[]>;
  /** Resolves to null when the user cancels. */
  purchase(packageId: string): Promise<StorePurchase | null>;
  /** Asks the store for an earlier purchase, which may prompt for the store login. */
  restore(): Promise<StorePurchase | null>;
  /** Returns the purchase that this device already knows, without a prompt. */
  getEntitlement(): Promise<StorePurchase | null>;
}
