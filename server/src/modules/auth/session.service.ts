import { hash, randomBytes } from 'node:crypto';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { UserContext } from '../../common/userContext.ts';
import type { Database } from '../../database/client.ts';
import {
  deleteSession,
  findSession,
  insertSession,
  updateLastUsedAt,
  type Session,
} from './session.repository.ts';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_HOURS = 90 * 24;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession({
  database,
  userId,
  now,
}: UserContext): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(database, {
    tokenHash: hashToken(token),
    userId,
    lastUsedAt: now,
  });
  return token;
}

/** Returns the session for `token` and restarts its idle timeout, or null when it is unknown or expired. */
export async function resumeSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Session | null> {
  const session = await findSession(database, hashToken(token));
  if (session === null) {
    return null;
  }
  const idleHours = differenceInHours(now, session.lastUsedAt);
  if (idleHours >= IDLE_TIMEOUT_HOURS) {
    await revokeSession(database, session);
    return null;
  }
  // At most one write an hour keeps the other requests read-only.
  if (idleHours >= 1) {
    await updateLastUsedAt(database, session.tokenHash, now);
  }
  return session;
}

export function revokeSession(
  database: Database,
  session: Session,
): Promise<void> {
  return deleteSession(database, session.tokenHash);
}
