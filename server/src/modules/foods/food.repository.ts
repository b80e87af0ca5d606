import { desc, eq, sql } from 'drizzle-orm';
import type { DateRange } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import {
  decryptCheckIns,
  WEEK_RANGE_CONDITION,
} from '../../database/checkInWeeks.ts';
import { currentIntake } from '../../database/currentIntake.ts';
import type { Encrypted, RecordCipher } from '../../database/encryption.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { checkInWeeks } from '../../database/schema/checkIns.ts';
import {
  foodChecks,
  foodMarkings,
  type FoodCheckContent,
} from '../../database/schema/foods.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import type { FoodMarking } from './verdictTypes.ts';

const RECENT_CHECK_COUNT = 30;

interface FoodCheck extends FoodCheckContent {
  id: number;
  createdAt: Date;
}

interface ProfileRecords {
  answers: IntakeAnswers;
  checkIns: CheckIn[];
  markings: Map<string, FoodMarking>;
}

const getInsertQuery = definePreparedQuery(database =>
  database
    .insert(foodChecks)
    .values({
      userId: sql.placeholder('userId'),
      content: sql.placeholder('content'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare('insert_food_check'),
);

/** Returns one row for each week that has check-ins, or one row with null `checkIns`. */
const getProfileQuery = definePreparedQuery(database =>
  database
    .select({
      profile: currentIntake.profile,
      checkIns: checkInWeeks.checkIns,
      markings: foodMarkings.markings,
    })
    .from(currentIntake)
    .leftJoin(foodMarkings, eq(foodMarkings.userId, sql.placeholder('userId')))
    .leftJoin(checkInWeeks, WEEK_RANGE_CONDITION)
    .prepare('select_food_profile'),
);

function decryptMarkings(
  cipher: RecordCipher,
  markings: Encrypted<Record<string, FoodMarking>> | null = null,
): Map<string, FoodMarking> {
  return new Map(markings && Object.entries(cipher.decrypt(markings)));
}

export async function insertFoodCheck(
  { database, cipher, userId, now }: UserContext,
  content: FoodCheckContent,
): Promise<void> {
  await getInsertQuery(database).execute({
    userId,
    content: cipher.encrypt(content),
    createdAt: now,
  });
}

async function listFoodChecks(
  { database, cipher, userId }: UserContext,
  limit: number,
): Promise<FoodCheck[]> {
  const rows = await database
    .select()
    .from(foodChecks)
    .where(eq(foodChecks.userId, userId))
    .orderBy(desc(foodChecks.id))
    .limit(limit);
  return rows.map(({ id, content, createdAt }) => ({
    id,
    ...cipher.decrypt(content),
    createdAt,
  }));
}

/** Returns the last 30 checks, newest first. */
export function listRecentFoodChecks(
  context: UserContext,
): Promise<FoodCheck[]> {
  return listFoodChecks(context, RECENT_CHECK_COUNT);
}

export function listAllFoodChecks(context: UserContext): Promise<FoodCheck[]> {
  return listFoodChecks(context, Number.MAX_SAFE_INTEGER);
}

export async function loadFoodMarkings({
  database,
  cipher,
  userId,
}: UserContext): Promise<Map<string, FoodMarking>> {
  const [row] = await database
    .select()
    .from(foodMarkings)
    .where(eq(foodMarkings.userId, userId));
  return decryptMarkings(cipher, row?.markings);
}

/** Reads what a verdict depends on in one query. Returns null for a user with no intake. */
export async function findProfileRecords(
  { database, cipher, userId }: UserContext,
  checkInRange: DateRange,
): Promise<ProfileRecords | null> {
  const rows = await getProfileQuery(database).execute({
    ...checkInRange,
    userId,
  });
  const [row] = rows;
  if (!row?.profile) {
    return null;
  }
  const weeks = rows.flatMap(({ checkIns }) => (checkIns ? { checkIns } : []));
  return {
    answers: cipher.decrypt(row.profile).answers,
    checkIns: decryptCheckIns(cipher, weeks, checkInRange),
    markings: decryptMarkings(cipher, row.markings),
  };
}

export async function saveFoodMarkings(
  { database, cipher, userId }: UserContext,
  markings: ReadonlyMap<string, FoodMarking>,
): Promise<void> {
  const row = {
    userId,
    markings: cipher.encrypt(Object.fromEntries(markings)),
  };
  await database
    .insert(foodMarkings)
    .values(row)
    .onConflictDoUpdate({ target: foodMarkings.userId, set: row });
}
