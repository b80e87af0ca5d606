import type { Database } from '../database/client.ts';
import type { RecordCipher } from '../database/encryption.ts';
import type { Keyring } from '../database/keyring.ts';
import { getLocalDate, type IsoDate } from './dates.ts';

/** What a service or repository needs to act for one user during one request. */
export interface UserContext {
  /** The connection pool, or the open transaction inside `runWithUserLock`. */
  database: Database;
  cipher: RecordCipher;
  userId: string;
  timezone: string;
  now: Date;
  /** The date at `now` in `timezone`. */
  today: IsoDate;
}

export interface UserIdentity {
  id: string;
  timezone: string;
  wrappedKey: Buffer;
}

export function createUserContext(
  { database, keyring }: { database: Database; keyring: Keyring },
  user: UserIdentity,
  now: Date,
): UserContext {
  return {
    database,
    cipher: keyring.createCipher(user.id, user.wrappedKey),
    userId: user.id,
    timezone: user.timezone,
    now,
    today: getLocalDate(now, user.timezone),
  };
}
