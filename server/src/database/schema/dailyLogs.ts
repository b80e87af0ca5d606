import { date, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import type { DailyLog } from '../../modules/dailyLogs/dailyLog.schemas.ts';
import { bytea } from '../columns.ts';
import type { Encrypted } from '../encryption.ts';
import { createUserIdColumn } from './users.ts';

/** One row holds all of a date's logs, so a read costs one decryption for each date. */
export const dailyLogs = pgTable(
  'daily_logs',
  {
    userId: createUserIdColumn(),
    date: date().notNull(),
    logs: bytea().$type<Encrypted<Omit<DailyLog, 'date'>>>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.date] })],
);
