import { pgTable, text } from 'drizzle-orm/pg-core';
import type { Trends } from '../../modules/trends/trend.schemas.ts';
import { bytea } from '../columns.ts';
import type { Encrypted } from '../encryption.ts';
import { createUserIdColumn } from './users.ts';

/** A cache of each user's last `GET /trends` response. Any row can be deleted. */
export const trendSnapshots = pgTable('trend_snapshots', {
  userId: createUserIdColumn().primaryKey(),
  /** Identifies the date, response schema and rows from which `trends` was computed. */
  inputFingerprint: text().notNull(),
  trends: bytea().$type<Encrypted<Trends>>().notNull(),
});
