import { describe, expect, it } from 'vitest';
import {
  CONSTIPATION_ANSWERS,
  createPlanClient,
  createPlanUser,
} from '../plan/planClient.ts';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();

describe('after travel west across midnight', () => {
  /** Returns a user on day 1, at 01:00 on January 2. */
  async function createTokyoUser() {
    server.clock.setTime('2027-01-01T16:00:00Z');
    const user = await createPlanUser(server, {}, { timezone: 'Asia/Tokyo' });
    await user.getPlan();
    return user;
  }

  function moveToLosAngeles(user) {
    server.clock.advanceTime({ hours: 10 });
    return user.patch('/account', { timezone: 'America/Los_Angeles' });
  }

  it('does not end a replaced version before its start', async () => {
    const user = await createTokyoUser();
    await moveToLosAngeles(user);

    await user.claimIntake();
    await user.getPlan();

    expect((await user.get('/plan/versions')).body.versions[1]).toMatchObject({
      startDate: '2027-01-02',
      endDate: '2027-01-02',
    });
  });

  it('does not repeat a review', async () => {
    const user = await createTokyoUser();
    server.clock.advanceTime({ days: 7 });
    await user.getPlan();
    await moveToLosAngeles(user);
    await user.getPlan();

    server.clock.advanceTime({ days: 1 });
    await user.getPlan();

    expect((await user.get('/plan/reviews')).body.reviews).toHaveLength(1);
  });
});

it('starts an active version when the intake is redone during a pause', async () => {
  const user = await createPlanUser(server);
  await user.post('/plan/pause');
  server.clock.advanceTime({ days: 4 });

  await user.claimIntake();

  expect(await user.getPlan()).toMatchObject({
    version: 2,
    status: 'active',
    pause: { remainingDayCount: 14 },
  });
});

it('tracks one supplement after the intake is redone twice in a day', async () => {
  const user = await createPlanUser(server, CONSTIPATION_ANSWERS);
  await user.logDays(1);

  for (const answers of [{ symptoms: ['cramps'] }, CONSTIPATION_ANSWERS]) {
    await user.claimIntake(answers);
    await user.getPlan();
  }

  expect(await user.listSupplements()).toHaveLength(1);
});

it('starts an intake from a lapse on the date of the new subscription', async () => {
  const user = createPlanClient(server, await server.createSubscriber());
  server.receiptVerifier.setAutoRenewal(false);
  server.clock.setTime('2027-02-10T12:00:00Z');
  await user.claimIntake();
  server.clock.setTime('2027-02-20T12:00:00Z');

  await user.subscribe();

  expect((await user.getPlan()).startDate).toBe('2027-02-20');
});

it('reviews a plan whose every item was rejected', async () => {
  const user = await createPlanUser(server);
  let plan = await user.getPlan();
  while (plan.items.length > 0) {
    const url = `/plan/items/${plan.items[0].id}/replace`;
    plan = (await user.post(url, { reason: 'too_hard' })).body;
  }

  server.clock.advanceTime({ days: 7 });

  expect((await user.getPlan()).latestReview.weekNumber).toBe(1);
});
