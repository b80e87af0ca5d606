import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { DRIZZLE_CONFIG } from './client.ts';
import { intakes } from './schema/intakes.ts';

/** The current intake of the placeholder `userId`. A hot query joins it to save a round trip. */
export const currentIntake = new QueryBuilder(DRIZZLE_CONFIG)
  .select({
    id: intakes.id,
    completedAt: intakes.completedAt,
    profile: intakes.planProfile,
  })
  .from(intakes)
  .where(
    and(
      eq(intakes.userId, sql.placeholder('userId')),
      isNotNull(intakes.planProfile),
    ),
  )
  .orderBy(desc(intakes.sequenceNumber))
  .limit(1)
  .as('current_intake');
