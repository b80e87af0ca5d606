import { pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { bytea } from '../columns.ts';
import type { Encrypted } from '../encryption.ts';
import { createUserIdColumn } from './users.ts';

/** One row for each user who has ever subscribed. It is active until `expiresAt`. */
export const entitlements = pgTable('entitlements', {
  userId: createUserIdColumn().primaryKey(),
  productId: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
  checkedAt: timestamp({ withTimezone: true }).notNull(),
  /** `purchaseId` and `receipt` are null after the purchase is revoked or transferred. */
  purchaseId: text().unique('entitlements_purchase_id_unique'),
  receipt: bytea().$type<Encrypted<string>>(),
  /** When `purchaseId` was linked to this user. */
  linkedAt: timestamp({ withTimezone: true }).notNull(),
});

/** The intervals in which a user was entitled, for judging late writes and the plan's first day. */
export const entitlementPeriods = pgTable(
  'entitlement_periods',
  {
    userId: createUserIdColumn(),
    startsAt: timestamp({ withTimezone: true }).notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.startsAt] })],
);
