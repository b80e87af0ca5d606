import { bigint, pgTable, primaryKey, timestamp } from 'drizzle-orm/pg-core';
import type { FoodEstimate } from '../../modules/coach/coachModel.ts';
import type {
  FoodMarking,
  FoodVerdict,
} from '../../modules/foods/verdictTypes.ts';
import { bytea } from '../columns.ts';
import type { Encrypted } from '../encryption.ts';
import { createUserIdColumn } from './users.ts';

/** Where a checked food's traits come from. */
export type FoodSource = { foodKey: string } | { estimate: FoodEstimate };

export interface FoodCheckContent {
  food: string;
  source: FoodSource;
  verdict: FoodVerdict;
  reason: string;
}

export const foodChecks = pgTable(
  'food_checks',
  {
    userId: createUserIdColumn(),
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    content: bytea().$type<Encrypted<FoodCheckContent>>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

export const foodMarkings = pgTable('food_markings', {
  userId: createUserIdColumn().primaryKey(),
  /** Keyed by catalog key. */
  markings: bytea().$type<Encrypted<Record<string, FoodMarking>>>().notNull(),
});
