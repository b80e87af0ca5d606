import { differenceInHours } from 'date-fns/differenceInHours';
import { max } from 'date-fns/max';
import { getLocalDate, type DateRange } from '../../common/dates.ts';
import { ApiError } from '../../common/errors.ts';
import type { UserContext } from '../../common/userContext.ts';
import { runWithUserLock } from '../../database/userLock.ts';
import {
  findEntitlement,
  listEntitlementPeriods,
  lockPurchase,
  revokeEntitlement,
  upsertEntitlement,
  upsertPeriod,
  type StoredEntitlement,
} from './entitlement.repository.ts';
import type { Entitlement, ReceiptSubmission } from './entitlement.schemas.ts';
import type { ReceiptVerifier, VerifiedPurchase } from './receiptVerifier.ts';

const VERIFICATION_INTERVAL_HOURS = 24;

export function createSubscriptionError(): ApiError {
  return new ApiError(
    'subscription_required',
    'This needs an active subscription.',
  );
}

function buildEntitlement(
  stored: StoredEntitlement | null,
  now: Date,
): Entitlement {
  return {
    active: stored !== null && stored.expiresAt > now,
    productId: stored?.productId ?? null,
    expiresAt: stored?.expiresAt.toISOString() ?? null,
    checkedAt: now.toISOString(),
  };
}

function requiresVerification(stored: StoredEntitlement, now: Date): boolean {
  return (
    stored.expiresAt <= now ||
    differenceInHours(now, stored.checkedAt) >= VERIFICATION_INTERVAL_HOURS
  );
}

/** The caller must hold the user lock. */
async function linkPurchase(
  context: UserContext,
  purchase: VerifiedPurchase,
  { receipt, canTransfer }: ReceiptSubmission,
): Promise<void> {
  const { database, userId, now } = context;
  const { purchaseId, productId, startedAt, expiresAt } = purchase;

  const ownerId = await lockPurchase(database, purchaseId);
  if (ownerId !== null && ownerId !== userId) {
    if (!canTransfer) {
      throw new ApiError(
        'receipt_in_use',
        'This subscription belongs to another Lovage account.',
      );
    }
    await revokeEntitlement(database, ownerId, now);
  }

  const stored = await findEntitlement(context);
  const linkedAt = stored?.purchaseId === purchaseId ? stored.linkedAt : now;
  await upsertEntitlement(context, {
    purchaseId,
    productId,
    expiresAt,
    receipt,
    linkedAt,
    checkedAt: now,
  });

  const startsAt = max([startedAt, linkedAt]);
  await upsertPeriod(context, {
    startsAt,
    endsAt: max([startsAt, expiresAt]),
  });
}

/** Stores the result of verifying `receipt`, unless a purchase or a transfer has replaced that receipt meanwhile. */
function applyVerification(
  context: UserContext,
  receipt: string,
  purchase: VerifiedPurchase | null,
): Promise<void> {
  return runWithUserLock(context, async lockedContext => {
    const { database, userId, now } = lockedContext;
    if ((await findEntitlement(lockedContext))?.receipt !== receipt) {
      return;
    }
    if (purchase === null) {
      await revokeEntitlement(database, userId, now);
    } else {
      await linkPurchase(lockedContext, purchase, { receipt });
    }
  });
}

/** Returns the entitlement, first asking the store again when the stored answer is expired or a day old. */
export async function getEntitlement(
  context: UserContext,
  receiptVerifier: ReceiptVerifier,
): Promise<Entitlement> {
  const stored = await findEntitlement(context);
  if (!stored?.receipt || !requiresVerification(stored, context.now)) {
    return buildEntitlement(stored, context.now);
  }
  let purchase: VerifiedPurchase | null;
  try {
    purchase = await receiptVerifier.verifyReceipt(stored.receipt);
  } catch (error) {
    // A store outage must neither end a paid period nor report a possible renewal as expired.
    if (stored.expiresAt <= context.now) {
      throw error;
    }
    return buildEntitlement(stored, context.now);
  }
  await applyVerification(context, stored.receipt, purchase);
  return getStoredEntitlement(context);
}

/** Returns the entitlement without contacting the store. */
async function getStoredEntitlement(
  context: UserContext,
): Promise<Entitlement> {
  return buildEntitlement(await findEntitlement(context), context.now);
}

export async function submitReceipt(
  context: UserContext,
  receiptVerifier: ReceiptVerifier,
  submission: ReceiptSubmission,
): Promise<Entitlement> {
  const purchase = await receiptVerifier.verifyReceipt(submission.receipt);
  if (purchase === null) {
    throw new ApiError(
      'receipt_invalid',
      'The store could not confirm this purchase.',
    );
  }
  // An expired purchase must not replace an active one.
  if (purchase.expiresAt > context.now) {
    await runWithUserLock(context, lockedContext =>
      linkPurchase(lockedContext, purchase, submission),
    );
  }
  return getStoredEntitlement(context);
}

/** Returns the gaps between entitlement periods, including the partly covered first and last dates. */
export async function listLapsedRanges(
  context: UserContext,
): Promise<DateRange[]> {
  const periods = await listEntitlementPeriods(context);
  return periods.slice(1).flatMap(({ startsAt }, index) => {
    const earlierPeriods = periods.slice(0, index + 1);
    const lapsedAt = max(earlierPeriods.map(({ endsAt }) => endsAt));
    return lapsedAt < startsAt
      ? {
          startDate: getLocalDate(lapsedAt, context.timezone),
          endDate: getLocalDate(startsAt, context.timezone),
        }
      : [];
  });
}
