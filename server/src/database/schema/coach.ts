import { date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './users.ts';

export const modelCallCounts = pgTable(
  'model_call_counts',
  {
    userId: createUserIdColumn(),
    date: date().notNull(),
    callCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.date] })],
);
