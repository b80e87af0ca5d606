import { eq, sql } from 'drizzle-orm';
import type { UserIdentity } from '../../common/userContext.ts';
import type { Database } from '../../database/client.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { sessions } from '../../database/schema/auth.ts';
import { entitlements } from '../../database/schema/entitlements.ts';
import { users } from '../../database/schema/users.ts';

export interface Session {
  tokenHash: Buffer;
  lastUsedAt: Date;
  user: UserIdentity;
  /** Null when the user has never subscribed. */
  entitlementExpiresAt: Date | null;
}

const getSessionQuery = definePreparedQuery(database =>
  database
    .select({
      lastUsedAt: sessions.lastUsedAt,
      user: {
        id: users.id,
        timezone: users.timezone,
        wrappedKey: users.wrappedKey,
      },
      entitlementExpiresAt: entitlements.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(entitlements, eq(entitlements.userId, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export async function findSession(
  database: Database,
  tokenHash: Buffer,
): Promise<Session | null> {
  const [row] = await getSessionQuery(database).execute({ tokenHash });
  return row === undefined ? null : { ...row, tokenHash };
}

export async function insertSession(
  database: Database,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await database.insert(sessions).values(session);
}

export async function updateLastUsedAt(
  database: Database,
  tokenHash: Buffer,
  lastUsedAt: Date,
): Promise<void> {
  await database
    .update(sessions)
    .set({ lastUsedAt })
    .where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(
  database: Database,
  tokenHash: Buffer,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
