import { assertMasterKeyMatches } from '../../database/masterKey.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findOrCreateAccount, getAccount } from '../account/account.service.ts';
import type { SignInRequest, SignInResponse } from './auth.schemas.ts';
import { createSession } from './session.service.ts';
import { consumeSignInCode } from './signInCode.service.ts';

export async function signIn(
  dependencies: Dependencies,
  { email, code, timezone }: SignInRequest,
): Promise<SignInResponse> {
  await consumeSignInCode(dependencies, email, code);
  // The transaction holds the user's row lock, so a concurrent deletion cannot interleave.
  return dependencies.database.transaction(async database => {
    const context = await findOrCreateAccount(
      { ...dependencies, database },
      email,
      timezone,
    );
    // A process that outlives a key rotation would otherwise commit a duplicate account.
    await assertMasterKeyMatches(
      database,
      dependencies.config.DATA_ENCRYPTION_KEY,
    );
    return {
      account: await getAccount(context),
      token: await createSession(context),
    };
  });
}
