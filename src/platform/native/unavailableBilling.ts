import type { Billing } from '../billing';

/** The release build's billing until a store is bound (docs/deployment.md). */
export const unavailableBilling: Billing = {
  getPackages: () => Promise.resolve([]),
  purchase: packageId =>
    Promise.reject(new Error(`No store is bound for package "${packageId}"`)),
  restore: () => Promise.resolve(null),
  getEntitlement: () => Promise.resolve(null),
};
