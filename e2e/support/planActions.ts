import { test } from '@playwright/test';
import type { Backend } from './backend';

export async function fetchPlan(user) {
  return (await user.api.get('/plan')).data;
}

/** Checks in and completes every habit and tracked supplement on the server's date. */
async function logDay(backend: Backend, user, plan, scores) {
  const write = {
    date: plan.today.date,
    updatedAt: await backend.getCurrentTime(),
    timezone: test.info().project.use.timezoneId,
  };
  const { supplements } = (await user.api.get('/supplements')).data;
  await user.api.post('/checkins', {
    ...write,
    energy: 6,
    mood: 'ok',
    ...scores,
  });
  await user.api.post('/supplement-logs/sync', {
    items: supplements.map(({ id }) => ({
      ...write,
      entryId: id,
      taken: true,
    })),
  });
  await user.api.post('/habit-logs/sync', {
    items: plan.habits.map(({ id }) => ({
      ...write,
      planItemId: id,
      done: true,
    })),
  });
}

/** Logs each day and advances the server's clock until `targetPlanDay`. The app must be closed. */
export async function followPlan(
  backend: Backend,
  user,
  getScores,
  targetPlanDay: number,
) {
  await backend.purchasePackage(user, 'yearly');
  let plan = await fetchPlan(user);
  while (plan.planDay < targetPlanDay) {
    await logDay(backend, user, plan, getScores(plan.planDay));
    await backend.advanceDays(1);
    plan = await fetchPlan(user);
  }
}
