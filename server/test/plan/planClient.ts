import { createSandboxReceipt } from '../fakes/fakeReceiptVerifier.ts';
import { buildClaim } from '../support/intakeBuilders.ts';

export const CONSTIPATION_ANSWERS = {
  symptoms: ['constipation'],
  stoolPattern: 'hard',
};

const DEFAULT_CHECK_IN = {
  bloating: 6,
  gas: 3,
  pain: 2,
  energy: 6,
  mood: 'ok',
};

/** Adds the plan's requests to the API client of `user`, whose time zone must be UTC for `logDay`. */
export function createPlanClient({ clock }, user) {
  const getPlan = async () => (await user.get('/plan')).body;

  const listSupplements = async () =>
    (await user.get('/supplements')).body.supplements.filter(
      ({ active }) => active,
    );

  /** Opens the plan, checks in, logs every habit and supplement, and moves to the next day. */
  async function logDay(checkIn = {}) {
    const plan = await getPlan();
    const write = {
      date: plan.today.date,
      updatedAt: clock.getCurrentTime().toISOString(),
      timezone: 'UTC',
    };
    const habits = plan.items.filter(({ kind }) => kind !== 'supplement');
    const supplements = await listSupplements();
    await user.post('/checkins', { ...write, ...DEFAULT_CHECK_IN, ...checkIn });
    await user.post('/habit-logs/sync', {
      items: habits.map(({ id }) => ({ ...write, planItemId: id, done: true })),
    });
    await user.post('/supplement-logs/sync', {
      items: supplements.map(({ id }) => ({
        ...write,
        entryId: id,
        taken: true,
      })),
    });
    clock.advanceTime({ days: 1 });
  }

  return {
    ...user,
    getPlan,
    listSupplements,
    subscribe: () =>
      user.post('/entitlement', {
        receipt: createSandboxReceipt('yearly', clock.getCurrentTime()),
      }),
    claimIntake: (answers = {}, planChoice = 'replace') =>
      user.post('/intakes/claim', buildClaim(answers, planChoice)),
    async logDays(dayCount, checkIn = {}) {
      for (let index = 0; index < dayCount; index += 1) {
        await logDay(checkIn);
      }
    },
  };
}

export async function createPlanUser(server, answers = {}, account = {}) {
  const user = createPlanClient(server, await server.createMember(account));
  await user.claimIntake(answers);
  await user.subscribe();
  return user;
}

export function listKeys(items) {
  return items.map(({ key }) => key);
}

export function findByKey(items, key) {
  return items.find(item => item.key === key);
}

export function filterSupplements(items) {
  return items.filter(({ kind }) => kind === 'supplement');
}
