import { eq, sql } from 'drizzle-orm';
import { StartupError } from '../common/startup.ts';
import type { Database } from './client.ts';
import { Keyring } from './keyring.ts';
import { signInCodes } from './schema/auth.ts';
import { users } from './schema/users.ts';

type UserRow = typeof users.$inferSelect;

/** Two rows include an earlier user even when the calling transaction has inserted one. */
const SAMPLE_SIZE = 2;
const MISMATCH_MESSAGE =
  'DATA_ENCRYPTION_KEY does not decrypt the user keys in this database.';

function canUnwrapKey(keyring: Keyring, { id, wrappedKey }: UserRow): boolean {
  try {
    keyring.unwrapKey(id, wrappedKey);
    return true;
  } catch {
    return false;
  }
}

/** Under a wrong `masterKey` no email hash matches, so every sign-in would create a duplicate account. */
export async function assertMasterKeyMatches(
  database: Database,
  masterKey: Buffer,
): Promise<void> {
  const keyring = new Keyring(masterKey);
  const sample = await database.select().from(users).limit(SAMPLE_SIZE);
  if (!sample.every(user => canUnwrapKey(keyring, user))) {
    throw new StartupError(
      `${MISMATCH_MESSAGE} Set it to the key that encrypted them, or correct DATABASE_URL.`,
    );
  }
}

function rewrapUser(
  { id, wrappedKey, email }: UserRow,
  currentKeyring: Keyring,
  newKeyring: Keyring,
): Pick<UserRow, 'wrappedKey' | 'emailHash'> {
  const cipher = currentKeyring.createCipher(id, wrappedKey);
  return {
    wrappedKey: newKeyring.wrapKey(
      id,
      currentKeyring.unwrapKey(id, wrappedKey),
    ),
    emailHash: newKeyring.hashEmail(cipher.decrypt(email)),
  };
}

/**
 * Moves every user from `currentKey` to `newKey` in one transaction, and returns how many it
 * updated. Users who are already on `newKey` are skipped, so a rerun changes nothing.
 */
export function rotateMasterKey(
  database: Database,
  currentKey: Buffer,
  newKey: Buffer,
): Promise<number> {
  const currentKeyring = new Keyring(currentKey);
  const newKeyring = new Keyring(newKey);
  return database.transaction(async transaction => {
    await transaction.execute(sql`lock table ${users} in exclusive mode`);
    const allUsers = await transaction.select().from(users);
    const pendingUsers = allUsers.filter(
      user => !canUnwrapKey(newKeyring, user),
    );
    for (const user of pendingUsers) {
      if (!canUnwrapKey(currentKeyring, user)) {
        throw new StartupError(`${MISMATCH_MESSAGE} Nothing was changed.`);
      }
      await transaction
        .update(users)
        .set(rewrapUser(user, currentKeyring, newKeyring))
        .where(eq(users.id, user.id));
    }
    if (pendingUsers.length > 0) {
      // Their hashes cannot be recomputed, because neither the email nor the code is stored.
      await transaction.delete(signInCodes);
    }
    return pendingUsers.length;
  });
}
