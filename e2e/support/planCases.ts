import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';
import type { Backend } from './backend';

/** Intake answers, and the check-in scores for each plan day. */
export const PLAN_CASES = {
  constipation: {
    answers: {
      symptoms: ['bloating', 'constipation'],
      bloating: 7,
      gas: 5,
      stoolPattern: 'hard',
      symptomTiming: ['evening'],
      suspectedFoods: ['onion_garlic'],
      lifestyleFactors: ['low_fluids', 'low_activity'],
      triedRemedies: ['probiotics', 'inulin', 'magnesium'],
      worseningRemedies: ['inulin'],
      completedTrials: ['probiotics', 'magnesium'],
    },
    getScores: planDay => ({
      bloating: Math.max(2, 7 - Math.ceil(planDay / 10)) + (planDay % 2),
      gas: 4,
      pain: 2,
      stoolType: planDay < 12 ? 2 : 4,
    }),
  },
  stress: {
    answers: {
      symptoms: ['loose_stools', 'cramps'],
      bloating: 3,
      pain: 5,
      stoolPattern: 'loose',
      symptomTiming: ['morning', 'under_stress'],
      stressLevel: 8,
      suspectedFoods: ['dairy'],
      lifestyleFactors: ['high_caffeine', 'short_sleep'],
      triedRemedies: ['peppermint_oil'],
      helpfulRemedies: ['peppermint_oil'],
    },
    getScores: planDay => ({
      bloating: 3,
      gas: 3,
      pain: planDay % 3 === 0 ? 7 : 5,
      stoolType: 6,
      tags: planDay % 3 === 0 ? ['stress'] : [],
    }),
  },
  reflux: {
    answers: {
      symptoms: ['bloating', 'heartburn'],
      bloating: 5,
      ageBand: 'over_50',
      symptomTiming: ['after_meals', 'evening'],
      conditions: ['reflux_disease'],
      prescriptionMedications: ['anticoagulant'],
      suspectedFoods: ['fatty', 'spicy'],
      lifestyleFactors: ['late_meals', 'alcohol'],
      triedRemedies: ['ginger'],
      helpfulRemedies: ['ginger'],
    },
    getScores: planDay => ({
      bloating: planDay < 20 ? 5 : 3,
      gas: 2,
      pain: 2,
      stoolType: 4,
    }),
  },
};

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
  const purchaseTimeMs = (await backend.getCurrentTime()).getTime();
  await user.api.post('/entitlement', {
    receipt: `sandbox:yearly:${randomUUID()}:${purchaseTimeMs}`,
  });
  let plan = await fetchPlan(user);
  while (plan.planDay < targetPlanDay) {
    await logDay(backend, user, plan, getScores(plan.planDay));
    await backend.advanceDays(1);
    plan = await fetchPlan(user);
  }
}
