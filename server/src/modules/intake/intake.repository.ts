import { and, eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../common/userContext.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { currentIntake } from '../../database/currentIntake.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { intakes } from '../../database/schema/intakes.ts';
import { buildIntakeProfile, type IntakeProfile } from './redFlags.ts';

export interface CurrentIntake extends IntakeProfile {
  id: string;
  completedAt: Date;
}

export interface StoredIntake {
  id: string;
  completedAt: Date;
  answers: IntakeAnswers;
  deviceId: string | null;
  maxStepShown: number | null;
  isPlanStart: boolean;
}

const getCurrentIntakeQuery = definePreparedQuery(database =>
  database.select().from(currentIntake).prepare('select_current_intake'),
);

const getIntakesQuery = definePreparedQuery(database =>
  database
    .select()
    .from(intakes)
    .where(eq(intakes.userId, sql.placeholder('userId')))
    .orderBy(intakes.sequenceNumber)
    .prepare('select_intakes'),
);

/**
 * Returns the newest intake that started a plan. Its `answers` include the red flags and
 * exclusions of every later intake.
 */
export async function findCurrentIntake({
  database,
  cipher,
  userId,
}: UserContext): Promise<CurrentIntake | null> {
  const [row] = await getCurrentIntakeQuery(database).execute({ userId });
  if (!row?.profile) {
    return null;
  }
  return {
    id: row.id,
    completedAt: row.completedAt,
    ...cipher.decrypt(row.profile),
  };
}

export async function selectSubmittedAnswers(
  { database, cipher, userId }: UserContext,
  id: string,
): Promise<IntakeAnswers | null> {
  const [row] = await database
    .select({ answers: intakes.answers })
    .from(intakes)
    .where(and(eq(intakes.userId, userId), eq(intakes.id, id)));
  return row === undefined ? null : cipher.decrypt(row.answers);
}

export async function selectIntakes({
  database,
  cipher,
  userId,
}: UserContext): Promise<StoredIntake[]> {
  const rows = await getIntakesQuery(database).execute({ userId });
  return rows.map(row => ({
    id: row.id,
    completedAt: row.completedAt,
    answers: cipher.decrypt(row.answers),
    deviceId: row.deviceId,
    maxStepShown: row.maxStepShown,
    isPlanStart: row.planProfile !== null,
  }));
}

export async function insertIntake(
  { database, cipher, userId }: UserContext,
  { isPlanStart, ...intake }: StoredIntake,
): Promise<void> {
  await database.insert(intakes).values({
    ...intake,
    userId,
    answers: cipher.encrypt(intake.answers),
    planProfile: isPlanStart
      ? cipher.encrypt(buildIntakeProfile(intake.answers))
      : null,
  });
}

export async function updatePlanAnswers(
  { database, cipher, userId }: UserContext,
  id: string,
  answers: IntakeAnswers,
): Promise<void> {
  await database
    .update(intakes)
    .set({ planProfile: cipher.encrypt(buildIntakeProfile(answers)) })
    .where(and(eq(intakes.userId, userId), eq(intakes.id, id)));
}
