import { date, pgTable, primaryKey, smallint } from 'drizzle-orm/pg-core';
import type { CheckIn } from '../../modules/checkIns/checkIn.schemas.ts';
import { bytea } from '../columns.ts';
import type { Encrypted } from '../encryption.ts';
import { createUserIdColumn } from './users.ts';

/** One row holds the check-ins of an ISO week, so a read costs one decryption for each week. */
export const checkInWeeks = pgTable(
  'check_in_weeks',
  {
    userId: createUserIdColumn(),
    /** A Monday. */
    startDate: date().notNull(),
    /** Sorted by date, with at most one for each date. */
    checkIns: bytea().$type<Encrypted<CheckIn[]>>().notNull(),
    checkInCount: smallint().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.startDate] })],
);

/** One row for each maximal range of consecutive dates that have a check-in. */
export const checkInStreaks = pgTable(
  'check_in_streaks',
  {
    userId: createUserIdColumn(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.endDate] })],
);
