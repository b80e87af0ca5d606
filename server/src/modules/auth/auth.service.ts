import type { Dependencies } from '../../dependencies.ts';
import { findOrCreateAccount, getAccount } from '../account/account.service.ts';
import {
  getEntitlement,
  getStoredEntitlement,
} from '../entitlements/entitlement.service.ts';
import type { SignInRequest, SignInResponse } from './auth.schemas.ts';
import { createSession } from './session.service.ts';
import { consumeSignInCode } from './signInCode.service.ts';

export async function signIn(
  dependencies: Dependencies,
  { email, code, timezone }: SignInRequest,
): Promise<SignInResponse> {
  await consumeSignInCode(dependencies, email, code);
  const context = await findOrCreateAccount(dependencies, email, timezone);
  // A store outage must not block sign-in.
  const entitlement = await getEntitlement(
    context,
    dependencies.receiptVerifier,
  ).catch(() => getStoredEntitlement(context));
  return {
    account: await getAccount(context),
    entitlement,
    token: await createSession(context),
  };
}
