import {
  date,
  pgTable,
  primaryKey,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { CheckInDetails } from '../../modules/checkIns/checkIn.schemas.ts';
import { bytea } from '../columns.ts';
import type { Encrypted } from '../encryption.ts';
import { createUserIdColumn } from './users.ts';

export const checkIns = pgTable(
  'check_ins',
  {
    userId: createUserIdColumn(),
    date: date().notNull(),
    id: uuid().notNull().defaultRandom(),
    details: bytea().$type<Encrypted<CheckInDetails>>().notNull(),
    /** The first date of the consecutive check-ins that include `date`. `upsertCheckIn` maintains it. */
    streakStartDate: date().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.date] })],
);
