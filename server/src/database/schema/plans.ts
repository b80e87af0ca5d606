import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { DateRange } from '../../common/dates.ts';
import type {
  PlanItemDetails,
  PlanState,
  ReviewDetails,
} from '../../modules/plan/planTypes.ts';
import { bytea } from '../columns.ts';
import type { Encrypted } from '../encryption.ts';
import { createUserIdColumn } from './users.ts';

/** One row for each plan version. `state` holds all that a read of the current plan needs. */
export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    intakeId: uuid().notNull(),
    version: integer().notNull(),
    startDate: date().notNull(),
    /** The date on which the next version replaced this one. */
    endDate: date(),
    pausedRanges: jsonb().$type<DateRange[]>().notNull(),
    state: bytea().$type<Encrypted<PlanState>>().notNull(),
    generatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    unique('plans_user_version_unique').on(table.userId, table.version),
  ],
);

/** Every item that a plan has held, for reads by date range. */
export const planItems = pgTable(
  'plan_items',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    startDate: date().notNull(),
    /** Inclusive. It precedes `startDate` for an item that was removed on its first day. */
    endDate: date(),
    details: bytea().$type<Encrypted<PlanItemDetails>>().notNull(),
  },
  table => [
    index('plan_items_user_end_date_index').on(table.userId, table.endDate),
    index('plan_items_plan_index').on(table.planId),
  ],
);

export const planReviews = pgTable(
  'plan_reviews',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    weekNumber: integer().notNull(),
    date: date().notNull(),
    details: bytea().$type<Encrypted<ReviewDetails>>().notNull(),
  },
  table => [
    unique('plan_reviews_plan_week_unique').on(table.planId, table.weekNumber),
    index('plan_reviews_user_date_index').on(table.userId, table.date),
  ],
);
