import { eq, exists } from 'drizzle-orm';
import type { UserContext, UserIdentity } from '../../common/userContext.ts';
import type { Database } from '../../database/client.ts';
import { getOnlyRow } from '../../database/rows.ts';
import { signInCodes } from '../../database/schema/auth.ts';
import { intakes } from '../../database/schema/intakes.ts';
import { users } from '../../database/schema/users.ts';
import type { Account } from './account.schemas.ts';

/** Inserts `user`, or updates the time zone of the user with the same `emailHash`. */
export async function upsertUser(
  database: Database,
  user: typeof users.$inferInsert,
): Promise<UserIdentity> {
  const rows = await database
    .insert(users)
    .values(user)
    .onConflictDoUpdate({
      target: users.emailHash,
      set: { timezone: user.timezone },
    })
    .returning({
      id: users.id,
      timezone: users.timezone,
      wrappedKey: users.wrappedKey,
    });
  return getOnlyRow(rows);
}

export async function selectAccount({
  database,
  cipher,
  userId,
}: UserContext): Promise<Account> {
  const userIntakes = database
    .select({ id: intakes.id })
    .from(intakes)
    .where(eq(intakes.userId, userId));
  const rows = await database
    .select({ user: users, hasIntake: exists(userIntakes).mapWith(Boolean) })
    .from(users)
    .where(eq(users.id, userId));
  const { user, hasIntake } = getOnlyRow(rows);
  return {
    id: user.id,
    email: cipher.decrypt(user.email),
    timezone: user.timezone,
    createdAt: user.createdAt.toISOString(),
    consentAt: user.consentAt?.toISOString() ?? null,
    hasIntake,
  };
}

export async function updateUser(
  { database, userId }: UserContext,
  changes: { timezone?: string; consentAt?: Date },
): Promise<void> {
  await database.update(users).set(changes).where(eq(users.id, userId));
}

/** Every other table cascades from `users`. Sign-in codes precede the account, so they have no `user_id`. */
export function deleteUser({ database, userId }: UserContext): Promise<void> {
  return database.transaction(async transaction => {
    const [user] = await transaction
      .delete(users)
      .where(eq(users.id, userId))
      .returning({ emailHash: users.emailHash });
    if (user !== undefined) {
      await transaction
        .delete(signInCodes)
        .where(eq(signInCodes.emailHash, user.emailHash));
    }
  });
}
