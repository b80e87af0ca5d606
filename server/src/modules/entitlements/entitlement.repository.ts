import { and, eq, gt, sql } from 'drizzle-orm';
import type { UserContext } from '../../common/userContext.ts';
import type { Database } from '../../database/client.ts';
import {
  entitlementPeriods,
  entitlements,
} from '../../database/schema/entitlements.ts';

export interface StoredEntitlement extends Omit<
  typeof entitlements.$inferSelect,
  'userId' | 'receipt'
> {
  receipt: string | null;
}

/** `startsAt` is inclusive and `endsAt` is exclusive. */
interface EntitlementPeriod {
  startsAt: Date;
  endsAt: Date;
}

export async function findEntitlement({
  database,
  cipher,
  userId,
}: UserContext): Promise<StoredEntitlement | null> {
  const [row] = await database
    .select()
    .from(entitlements)
    .where(eq(entitlements.userId, userId));
  return row === undefined
    ? null
    : { ...row, receipt: row.receipt && cipher.decrypt(row.receipt) };
}

export async function upsertEntitlement(
  { database, cipher, userId }: UserContext,
  entitlement: StoredEntitlement & { receipt: string },
): Promise<void> {
  const row = {
    ...entitlement,
    userId,
    receipt: cipher.encrypt(entitlement.receipt),
  };
  await database
    .insert(entitlements)
    .values(row)
    .onConflictDoUpdate({ target: entitlements.userId, set: row });
}

/** Locks `purchaseId` until `transaction` ends, and returns the id of the user who holds it. */
export async function lockPurchase(
  transaction: Database,
  purchaseId: string,
): Promise<string | null> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${purchaseId}, 0))`,
  );
  const [row] = await transaction
    .select({ userId: entitlements.userId })
    .from(entitlements)
    .where(eq(entitlements.purchaseId, purchaseId));
  return row?.userId ?? null;
}

/** Ends the entitlement of `userId` no later than `now`, and unlinks its purchase. */
export async function revokeEntitlement(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await database
    .update(entitlementPeriods)
    .set({ endsAt: now })
    .where(
      and(
        eq(entitlementPeriods.userId, userId),
        gt(entitlementPeriods.endsAt, now),
      ),
    );
  await database
    .update(entitlements)
    .set({
      expiresAt: sql`least(${entitlements.expiresAt}, ${now})`,
      checkedAt: now,
      purchaseId: null,
      receipt: null,
    })
    .where(eq(entitlements.userId, userId));
}

export async function upsertPeriod(
  { database, userId }: UserContext,
  period: EntitlementPeriod,
): Promise<void> {
  await database
    .insert(entitlementPeriods)
    .values({ ...period, userId })
    .onConflictDoUpdate({
      target: [entitlementPeriods.userId, entitlementPeriods.startsAt],
      set: { endsAt: period.endsAt },
    });
}

/** Returns the user's entitlement periods, oldest first. */
export function listEntitlementPeriods({
  database,
  userId,
}: UserContext): Promise<EntitlementPeriod[]> {
  return database
    .select({
      startsAt: entitlementPeriods.startsAt,
      endsAt: entitlementPeriods.endsAt,
    })
    .from(entitlementPeriods)
    .where(eq(entitlementPeriods.userId, userId))
    .orderBy(entitlementPeriods.startsAt);
}
