import { date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Finding } from '../../modules/insights/findings.ts';
import { bytea } from '../columns.ts';
import type { Encrypted } from '../encryption.ts';
import { createUserIdColumn } from './users.ts';

export const weeklyFindings = pgTable(
  'weekly_findings',
  {
    userId: createUserIdColumn(),
    /** The Sunday on which the analyzed window ends. */
    endDate: date().notNull(),
    checkInCount: integer().notNull(),
    /** Identifies the version of the rows from which `findings` was computed. */
    inputFingerprint: text().notNull(),
    findings: bytea().$type<Encrypted<Finding[]>>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.endDate] })],
);
