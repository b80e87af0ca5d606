import { randomUUID } from 'node:crypto';
import {
  createUserContext,
  type UserContext,
} from '../../common/userContext.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  deleteUser,
  selectAccount,
  updateUser,
  upsertUser,
} from './account.repository.ts';
import type { Account } from './account.schemas.ts';

/** Returns the context of the account for `email`. The caller has verified the address. */
export async function findOrCreateAccount(
  dependencies: Pick<Dependencies, 'database' | 'keyring' | 'clock'>,
  email: string,
  timezone: string,
): Promise<UserContext> {
  const { database, keyring, clock } = dependencies;
  const now = clock.getCurrentTime();
  const id = randomUUID();
  const wrappedKey = keyring.generateWrappedKey(id);
  const user = await upsertUser(database, {
    id,
    wrappedKey,
    emailHash: keyring.hashEmail(email),
    email: keyring.createCipher(id, wrappedKey).encrypt(email),
    timezone,
    createdAt: now,
  });
  return createUserContext(dependencies, user, now);
}

export function getAccount(context: UserContext): Promise<Account> {
  return selectAccount(context);
}

export async function changeTimezone(
  context: UserContext,
  timezone: string,
): Promise<Account> {
  await updateUser(context, { timezone });
  return selectAccount(context);
}

export function deleteAccount(context: UserContext): Promise<void> {
  return deleteUser(context);
}
