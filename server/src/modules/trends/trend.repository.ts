import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { DateRange } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { getOnlyRow } from '../../database/rows.ts';
import { intakes } from '../../database/schema/intakes.ts';
import { plans } from '../../database/schema/plans.ts';
import { supplementEntries } from '../../database/schema/supplements.ts';
import { trendSnapshots } from '../../database/schema/trends.ts';
import { users } from '../../database/schema/users.ts';
import {
  buildDiaryFingerprint,
  buildHashQuery,
} from '../insights/inputFingerprint.ts';
import type { Trends } from './trend.schemas.ts';

function buildCountQuery(column: PgColumn, condition: SQL): SQL {
  return sql`(select count(${column}) from ${column.table} where ${condition})`;
}

/** Every plan change rewrites `plans.state`. Ending a supplement entry changes only its `endDate`. */
function buildInputFingerprint(): SQL<string> {
  const userId = sql.placeholder('userId');
  return sql`concat_ws(
    ':',
    ${sql.placeholder('cacheKey')}::text,
    ${buildDiaryFingerprint()},
    ${buildHashQuery(plans.state, plans.version, [eq(plans.userId, userId)])},
    ${buildCountQuery(intakes.id, eq(intakes.userId, userId))},
    ${buildCountQuery(supplementEntries.endDate, eq(supplementEntries.userId, userId))}
  )`;
}

const getSnapshotQuery = definePreparedQuery(database =>
  database
    .select({
      snapshot: trendSnapshots,
      inputFingerprint: buildInputFingerprint(),
    })
    .from(users)
    .leftJoin(trendSnapshots, eq(trendSnapshots.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_trend_snapshot'),
);

const getUpsertQuery = definePreparedQuery(database =>
  database
    .insert(trendSnapshots)
    .values({
      inputFingerprint: sql.placeholder('inputFingerprint'),
      trends: sql.placeholder('trends'),
      userId: sql.placeholder('userId'),
    })
    .onConflictDoUpdate({
      target: trendSnapshots.userId,
      set: {
        inputFingerprint: sql`excluded.input_fingerprint`,
        trends: sql`excluded.trends`,
      },
    })
    .prepare('upsert_trend_snapshot'),
);

/** `cachedTrends` is null unless it was stored with the same `cacheKey`, plan, intakes and diary in `range`. */
export async function selectSnapshot(
  { database, cipher, userId }: UserContext,
  range: DateRange,
  cacheKey: string,
): Promise<{ inputFingerprint: string; cachedTrends: Trends | null }> {
  const { snapshot, inputFingerprint } = getOnlyRow(
    await getSnapshotQuery(database).execute({ ...range, userId, cacheKey }),
  );
  const cachedTrends =
    snapshot?.inputFingerprint === inputFingerprint
      ? cipher.decrypt(snapshot.trends)
      : null;
  return { inputFingerprint, cachedTrends };
}

export async function upsertSnapshot(
  { database, cipher, userId }: UserContext,
  trends: Trends,
  inputFingerprint: string,
): Promise<void> {
  await getUpsertQuery(database).execute({
    userId,
    inputFingerprint,
    trends: cipher.encrypt(trends),
  });
}
