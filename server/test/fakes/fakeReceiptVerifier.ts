import { millisecondsInDay } from 'date-fns/constants';
import type { Clock } from '../../src/common/clock.ts';
import type {
  ReceiptVerifier,
  VerifiedPurchase,
} from '../../src/modules/entitlements/receiptVerifier.ts';

const PERIOD_DAYS = { monthly: 30, yearly: 365 };
/** The format that the app's `FakeBilling` issues: product id, purchase id and purchase time. */
const RECEIPT_PATTERN =
  /^sandbox:(?<productId>monthly|yearly):(?<purchaseId>[\w-]{1,64}):(?<purchasedAtMs>\d{1,14})$/;

type ProductId = keyof typeof PERIOD_DAYS;

interface ReceiptFields {
  productId: ProductId;
  purchaseId: string;
  purchasedAtMs: string;
}

export function createSandboxReceipt(
  productId: ProductId,
  purchasedAt: Date,
): string {
  return `sandbox:${productId}:${crypto.randomUUID()}:${purchasedAt.getTime()}`;
}

/** A store whose subscriptions renew at the end of each period until auto-renewal is turned off. */
export class FakeReceiptVerifier implements ReceiptVerifier {
  private cancelledAt: Date | null = null;

  constructor(private readonly clock: Clock) {}

  get isAutoRenewing(): boolean {
    return this.cancelledAt === null;
  }

  setAutoRenewal(isAutoRenewing: boolean): void {
    this.cancelledAt = isAutoRenewing
      ? null
      : (this.cancelledAt ?? this.clock.getCurrentTime());
  }

  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    const fields = RECEIPT_PATTERN.exec(receipt)?.groups as
      ReceiptFields | undefined;
    return Promise.resolve(
      fields === undefined ? null : this.buildPurchase(fields),
    );
  }

  private buildPurchase({
    productId,
    purchaseId,
    purchasedAtMs,
  }: ReceiptFields): VerifiedPurchase {
    const startedAt = new Date(Number(purchasedAtMs));
    const periodMs = PERIOD_DAYS[productId] * millisecondsInDay;
    const renewingMs =
      (this.cancelledAt ?? this.clock.getCurrentTime()).getTime() -
      startedAt.getTime();
    const periodCount = Math.floor(Math.max(renewingMs, 0) / periodMs) + 1;
    return {
      productId,
      purchaseId,
      startedAt,
      expiresAt: new Date(startedAt.getTime() + periodCount * periodMs),
    };
  }
}
