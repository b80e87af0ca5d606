import type { UserContext } from '../../src/common/userContext.ts';
import {
  deleteAccount,
  findOrCreateAccount,
  getAccount,
} from '../../src/modules/account/account.service.ts';
import type { SignInResponse } from '../../src/modules/auth/auth.schemas.ts';
import { createSession } from '../../src/modules/auth/session.service.ts';
import { findEntitlement } from '../../src/modules/entitlements/entitlement.repository.ts';
import { findCurrentPlan } from '../../src/modules/plan/plan.repository.ts';
import { getPlanDay } from '../../src/modules/plan/planClock.ts';
import { DEMO_ACCOUNTS, type DemoAccount } from './demoAccounts.ts';
import { createDemoHistory, type DemoDependencies } from './demoHistory.ts';

async function isSeeded(context: UserContext): Promise<boolean> {
  return (await getAccount(context)).hasIntake;
}

async function isOnPlanDay(
  context: UserContext,
  { planDay }: DemoAccount,
): Promise<boolean> {
  if (planDay === null) {
    return (
      (await isSeeded(context)) && (await findEntitlement(context)) === null
    );
  }
  const current = await findCurrentPlan(context);
  return (
    current !== null && getPlanDay(current.plan, context.today) === planDay
  );
}

/** One transaction holds the user's row, so an interrupted or concurrent build leaves no partial account. */
async function prepareAccount(
  dependencies: DemoDependencies,
  account: DemoAccount,
  timezone: string,
  isReusable: (context: UserContext, account: DemoAccount) => Promise<boolean>,
): Promise<UserContext> {
  const { database } = dependencies;
  const context = await database.transaction(async transaction => {
    const scopedDependencies = { ...dependencies, database: transaction };
    const existing = await findOrCreateAccount(
      scopedDependencies,
      account.email,
      timezone,
    );
    if (await isReusable(existing, account)) {
      return existing;
    }
    await deleteAccount(existing);
    return createDemoHistory(scopedDependencies, account, timezone);
  });
  return { ...context, database };
}

/** Creates the missing accounts only, so that a restart keeps every session. */
export async function seedDemoAccounts(
  dependencies: DemoDependencies,
  timezone: string,
): Promise<void> {
  for (const account of Object.values(DEMO_ACCOUNTS)) {
    await prepareAccount(dependencies, account, timezone, isSeeded);
  }
}

/** Rebuilds `account` first when it is missing, or is not on its plan day in `timezone`. */
export async function signInToDemoAccount(
  dependencies: DemoDependencies,
  account: DemoAccount,
  timezone: string,
): Promise<SignInResponse> {
  const context = await prepareAccount(
    dependencies,
    account,
    timezone,
    isOnPlanDay,
  );
  return {
    account: await getAccount(context),
    token: await createSession(context),
  };
}
