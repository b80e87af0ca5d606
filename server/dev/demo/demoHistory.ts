import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { subDays } from 'date-fns/subDays';
import type { UserContext } from '../../src/common/userContext.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { findOrCreateAccount } from '../../src/modules/account/account.service.ts';
import { saveCheckIn } from '../../src/modules/checkIns/checkIn.service.ts';
import { submitReceipt } from '../../src/modules/entitlements/entitlement.service.ts';
import { syncHabitLogs } from '../../src/modules/habits/habit.service.ts';
import { claimIntake } from '../../src/modules/intake/intake.service.ts';
import { getPlan } from '../../src/modules/plan/plan.service.ts';
import { listActiveSupplementEntries } from '../../src/modules/supplements/supplementEntry.repository.ts';
import { syncSupplementLogs } from '../../src/modules/supplements/supplementLog.service.ts';
import { FakeClock } from '../../test/fakes/fakeClock.ts';
import { createSandboxReceipt } from '../../test/fakes/fakeReceiptVerifier.ts';
import type { DemoAccount } from './demoAccounts.ts';
import { generateCheckIn, isDayLogged, isItemCompleted } from './demoDiary.ts';

export type DemoDependencies = Pick<
  Dependencies,
  'database' | 'keyring' | 'clock' | 'receiptVerifier'
>;

async function simulateDay(
  context: UserContext,
  account: DemoAccount,
  planDay: number,
): Promise<void> {
  const plan = await getPlan(context);
  if (!isDayLogged(account, planDay)) {
    return;
  }
  const write = {
    date: context.today,
    updatedAt: context.now.toISOString(),
    timezone: context.timezone,
  };
  const habits = plan.items.filter(({ kind }) => kind !== 'supplement');
  const entries = await listActiveSupplementEntries(context);

  await saveCheckIn(context, {
    ...write,
    ...generateCheckIn(account, planDay),
  });
  await syncHabitLogs(
    context,
    habits.map(({ id, key }) => ({
      ...write,
      planItemId: id,
      done: isItemCompleted(account, planDay, key),
    })),
  );
  await syncSupplementLogs(
    context,
    entries.map(({ id, name }) => ({
      ...write,
      entryId: id,
      taken: isItemCompleted(account, planDay, name),
    })),
  );
}

/** Creates `account` and runs each of its days through the services. The last day is today in `timezone`. */
export async function createDemoHistory(
  dependencies: DemoDependencies,
  account: DemoAccount,
  timezone: string,
): Promise<UserContext> {
  const now = dependencies.clock.getCurrentTime();
  const lastPlanDay = account.planDay ?? 1;

  function loadContext(planDay: number): Promise<UserContext> {
    const clock = new FakeClock(
      subDays(now, lastPlanDay - planDay, { in: tz(timezone) }),
    );
    return findOrCreateAccount(
      { ...dependencies, clock },
      account.email,
      timezone,
    );
  }

  const firstContext = await loadContext(1);
  await claimIntake(firstContext, {
    id: randomUUID(),
    answers: account.answers,
    planChoice: 'replace',
  });
  if (account.planDay === null) {
    return firstContext;
  }
  await submitReceipt(firstContext, dependencies.receiptVerifier, {
    receipt: createSandboxReceipt('yearly', firstContext.now),
  });
  for (let planDay = 1; planDay <= lastPlanDay; planDay += 1) {
    await simulateDay(await loadContext(planDay), account, planDay);
  }
  return loadContext(lastPlanDay);
}
