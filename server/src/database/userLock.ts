import { eq } from 'drizzle-orm';
import type { UserContext } from '../common/userContext.ts';
import { users } from './schema/users.ts';

/**
 * Runs `task` in a transaction that locks the user's row, which serializes
 * read-modify-write sequences across requests and server processes. `task` must
 * query through the context that it receives and make no network call.
 */
export function runWithUserLock<Result>(
  context: UserContext,
  task: (lockedContext: UserContext) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction(async transaction => {
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, context.userId))
      .for('no key update');
    return task({ ...context, database: transaction });
  });
}
