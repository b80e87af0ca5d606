import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  timestamp,
} from 'drizzle-orm/pg-core';
import { bytea } from '../columns.ts';
import { createUserIdColumn } from './users.ts';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    emailHash: bytea().notNull(),
    codeHash: bytea().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    isUsed: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index().on(table.emailHash), index().on(table.createdAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: bytea().primaryKey(),
    userId: createUserIdColumn(),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index().on(table.userId)],
);
