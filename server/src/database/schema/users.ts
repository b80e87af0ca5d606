import type { NotNull } from 'drizzle-orm';
import {
  pgTable,
  text,
  timestamp,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { bytea } from '../columns.ts';
import type { Encrypted } from '../encryption.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  emailHash: bytea().notNull().unique('users_email_hash_unique'),
  email: bytea().$type<Encrypted<string>>().notNull(),
  wrappedKey: bytea().notNull(),
  timezone: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  consentAt: timestamp({ withTimezone: true }),
});

/** Creates the `user_id` column of a table. The cascade is what makes account deletion complete. */
export function createUserIdColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
