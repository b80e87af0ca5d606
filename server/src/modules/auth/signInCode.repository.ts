import { subHours } from 'date-fns/subHours';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { signInCodes } from '../../database/schema/auth.ts';

const RETENTION_HOURS = 24;

type SignInCode = typeof signInCodes.$inferSelect;

/** Runs `task` in a transaction that is serialized with every other one for `emailHash`. */
export function runWithEmailLock<Result>(
  database: Database,
  emailHash: Buffer,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(${emailHash.readBigInt64BE()})`,
    );
    return task(transaction);
  });
}

/** Returns the codes of the last 24 hours, newest first. */
export function listRecentCodes(
  database: Database,
  emailHash: Buffer,
  now: Date,
): Promise<SignInCode[]> {
  return database
    .select()
    .from(signInCodes)
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        gt(signInCodes.createdAt, subHours(now, RETENTION_HOURS)),
      ),
    )
    .orderBy(desc(signInCodes.id));
}

export async function insertCode(
  database: Database,
  signInCode: typeof signInCodes.$inferInsert,
): Promise<void> {
  await database.insert(signInCodes).values(signInCode);
}

export async function recordAttempt(
  database: Database,
  signInCode: SignInCode,
  isCorrect: boolean,
): Promise<void> {
  await database
    .update(signInCodes)
    .set(
      isCorrect
        ? { isUsed: true }
        : { failedAttemptCount: signInCode.failedAttemptCount + 1 },
    )
    .where(eq(signInCodes.id, signInCode.id));
}

/** A code that received a guess is kept, so that the guess still counts toward the limits. */
export async function deleteUnattemptedCode(
  database: Database,
  emailHash: Buffer,
  codeHash: Buffer,
): Promise<void> {
  await database
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        eq(signInCodes.codeHash, codeHash),
        eq(signInCodes.failedAttemptCount, 0),
      ),
    );
}

export async function deleteStaleCodes(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .delete(signInCodes)
    .where(lte(signInCodes.createdAt, subHours(now, RETENTION_HOURS)));
}
