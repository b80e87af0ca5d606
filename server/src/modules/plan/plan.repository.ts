import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { DateRange } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { currentIntake } from '../../database/currentIntake.ts';
import type { RecordCipher } from '../../database/encryption.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { plans } from '../../database/schema/plans.ts';
import { supplementEntries } from '../../database/schema/supplements.ts';
import type { Outcome, StoredPlan } from './planTypes.ts';

const getCurrentPlanQuery = definePreparedQuery(database => {
  const userId = sql.placeholder('userId');
  const trackedItems = database
    .select({ id: supplementEntries.planItemId })
    .from(supplementEntries)
    .where(
      and(
        eq(supplementEntries.userId, userId),
        isNull(supplementEntries.endDate),
        isNotNull(supplementEntries.planItemId),
      ),
    );
  return database
    .select({
      plan: plans,
      trackedItemIds: sql<string[]>`array${trackedItems}`,
      profile: currentIntake.profile,
    })
    .from(plans)
    .leftJoin(currentIntake, eq(currentIntake.id, plans.intakeId))
    .where(eq(plans.userId, userId))
    .orderBy(desc(plans.version))
    .limit(1)
    .prepare('select_current_plan');
});

const getPausedRangesQuery = definePreparedQuery(database =>
  database
    .select({ pausedRanges: plans.pausedRanges })
    .from(plans)
    .where(eq(plans.userId, sql.placeholder('userId')))
    .orderBy(plans.version)
    .prepare('select_paused_ranges'),
);

function decryptPlan(
  cipher: RecordCipher,
  row: typeof plans.$inferSelect,
): StoredPlan {
  const {
    id,
    intakeId,
    version,
    startDate,
    endDate,
    pausedRanges,
    generatedAt,
  } = row;
  return {
    id,
    intakeId,
    version,
    startDate,
    endDate,
    pausedRanges,
    generatedAt,
    state: cipher.decrypt(row.state),
  };
}

/** Returns the newest version, and the ids of the items that have an active supplement entry. */
export async function findCurrentPlan({
  database,
  cipher,
  userId,
}: UserContext): Promise<{
  plan: StoredPlan;
  trackedItemIds: string[];
  /** The answers of the plan's intake, or null when a later intake has replaced it. */
  currentAnswers: IntakeAnswers | null;
} | null> {
  const [row] = await getCurrentPlanQuery(database).execute({ userId });
  return row === undefined
    ? null
    : {
        trackedItemIds: row.trackedItemIds,
        plan: decryptPlan(cipher, row.plan),
        currentAnswers: row.profile && cipher.decrypt(row.profile).answers,
      };
}

export async function findPlan(
  { database, cipher, userId }: UserContext,
  id: string,
): Promise<StoredPlan | null> {
  const [row] = await database
    .select()
    .from(plans)
    .where(and(eq(plans.userId, userId), eq(plans.id, id)));
  return row === undefined ? null : decryptPlan(cipher, row);
}

/** Returns the plan versions, newest first. */
export async function listPlans(
  { database, cipher, userId }: UserContext,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<StoredPlan[]> {
  const rows = await database
    .select()
    .from(plans)
    .where(eq(plans.userId, userId))
    .orderBy(desc(plans.version))
    .limit(limit);
  return rows.map(row => decryptPlan(cipher, row));
}

/** Returns what the user's feedback and the reviews established about each intervention. */
export async function listPlanOutcomes(
  context: UserContext,
): Promise<(Outcome & { interventionKey: string })[]> {
  const current = await findCurrentPlan(context);
  return Object.entries(current?.plan.state.outcomes ?? {}).map(
    ([interventionKey, outcome]) => ({ ...outcome, interventionKey }),
  );
}

export async function upsertPlan(
  { database, cipher, userId }: UserContext,
  plan: StoredPlan,
): Promise<void> {
  const row = { ...plan, userId, state: cipher.encrypt(plan.state) };
  await database
    .insert(plans)
    .values(row)
    .onConflictDoUpdate({ target: plans.id, set: row });
}

/** Returns the pauses that overlap `range`. A pause in progress ends on the day before its automatic resume. */
export async function listPausedRanges(
  { database, userId }: UserContext,
  range: DateRange,
): Promise<DateRange[]> {
  const rows = await getPausedRangesQuery(database).execute({ userId });
  return rows
    .flatMap(row => row.pausedRanges)
    .filter(
      pause =>
        pause.startDate <= range.endDate && pause.endDate >= range.startDate,
    );
}
