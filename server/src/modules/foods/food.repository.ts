import { desc, eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../common/userContext.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import {
  foodChecks,
  foodMarkings,
  type FoodCheckContent,
} from '../../database/schema/foods.ts';
import type { FoodMarking } from './verdictTypes.ts';

const RECENT_CHECK_COUNT = 30;

interface FoodCheck extends FoodCheckContent {
  id: number;
  createdAt: Date;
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

const getMarkingsQuery = definePreparedQuery(database =>
  database
    .select({ markings: foodMarkings.markings })
    .from(foodMarkings)
    .where(eq(foodMarkings.userId, sql.placeholder('userId')))
    .prepare('find_food_markings'),
);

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
  const [row] = await getMarkingsQuery(database).execute({ userId });
  return new Map(row && Object.entries(cipher.decrypt(row.markings)));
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
