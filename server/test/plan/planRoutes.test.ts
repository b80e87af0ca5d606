import { describe, expect, it, vi } from 'vitest';
import { dumpDatabase } from '../support/databaseDump.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  createPlanClient,
  createPlanUser,
  findByKey,
  listKeys,
} from './planClient.ts';

const server = await createTestServer();
const { clock } = server;

describe('GET /plan', () => {
  it('requires a subscription', async () => {
    const member = await server.createMember();

    expect((await member.get('/plan')).status).toBe(402);
  });

  it('requires an intake', async () => {
    const subscriber = await server.createSubscriber();

    expect((await subscriber.get('/plan')).body.code).toBe('intake_required');
  });

  it('starts day 1 on the first entitled date', async () => {
    const user = createPlanClient(server, await server.createMember());
    await user.claimIntake();
    clock.setTime('2027-01-22T12:00:00Z');
    await user.subscribe();

    expect(await user.getPlan()).toMatchObject({
      startDate: '2027-01-22',
      planDay: 1,
    });
  });

  it.each([
    ['2027-03-29T03:59:59Z', 28],
    ['2027-03-29T04:00:00Z', 29],
  ])(
    'at %s is on day %i for a plan started on March 1 in New York',
    async (time, expected) => {
      clock.setTime('2027-03-01T17:00:00Z');
      const user = await createPlanUser(
        server,
        {},
        { timezone: 'America/New_York' },
      );
      await user.getPlan();
      clock.setTime(time);

      expect((await user.getPlan()).planDay).toBe(expected);
    },
  );

  it('describes yesterday, today and the next 3 dates', async () => {
    const user = await createPlanUser(server);
    clock.setTime('2027-01-26T12:00:00Z');

    const { days } = await user.getPlan();

    expect(days.map(({ label }) => label)).toEqual([
      'Day 25 of Foundation',
      'Day 26 of Foundation',
      'Day 27 of Foundation',
      'Day 28 of Foundation',
      'Day 29 of Rebalance',
    ]);
  });

  it('locks the later phases', async () => {
    const user = await createPlanUser(server);

    expect(listKeys((await user.getPlan()).lockedPhases)).toEqual([
      'rebalance',
      'maintenance',
    ]);
  });

  it('names the warning sign in the doctor notice', async () => {
    const user = await createPlanUser(server, {
      warningSigns: ['blood_in_stool'],
    });

    expect((await user.getPlan()).doctorNotice.message).toContain(
      'blood in your stool',
    );
  });

  it('takes one prepared query after authentication when nothing is due', async () => {
    const user = await createPlanUser(server);
    await user.getPlan();
    const querySpy = vi.spyOn(server.database.$client, 'query');

    await user.getPlan();
    const queryNames = querySpy.mock.calls.map(([query]) => query.name);
    querySpy.mockRestore();

    expect(queryNames.slice(1)).toEqual(['select_current_plan']);
  });

  it('creates one plan under concurrent first reads', async () => {
    const user = await createPlanUser(server);

    const plans = await Promise.all(Array.from({ length: 6 }, user.getPlan));

    expect(plans.map(({ version }) => version)).toEqual([1, 1, 1, 1, 1, 1]);
  });

  it('changes phase once under concurrent reads', async () => {
    const user = await createPlanUser(server);
    await user.getPlan();
    clock.advanceTime({ days: 28 });

    const plans = await Promise.all(Array.from({ length: 6 }, user.getPlan));

    const { reviews } = (await user.get('/plan/reviews')).body;
    expect(reviews).toMatchObject([{ title: 'Welcome to Rebalance' }]);
    expect(plans).toEqual(Array(6).fill(await user.getPlan()));
  });

  it('reports the same change since the intake as GET /trends', async () => {
    const user = await createPlanUser(server);
    await user.logDays(1, { bloating: 0 });
    await user.logDays(1, { bloating: 5 });
    await user.logDays(5, { bloating: 6 });

    const { latestReview } = await user.getPlan();
    const { overview } = (await user.get('/trends')).body;

    expect([latestReview.summary, overview.title]).toEqual([
      expect.stringContaining('bloating is down from 6 to 5'),
      'Bloating is down 1.0 since intake',
    ]);
  });

  it('stores no item or review in plain text', async () => {
    const user = await createPlanUser(server);
    await user.logDays(8);

    expect(await dumpDatabase(server.database)).not.toMatch(
      /guar_gum|bloating|foundation/i,
    );
  });
});

describe('pausing', () => {
  async function createPausedUser() {
    const user = await createPlanUser(server);
    clock.setTime('2027-01-05T12:00:00Z');
    await user.post('/plan/pause');
    clock.setTime('2027-01-09T12:00:00Z');
    return user;
  }

  it('freezes the plan day', async () => {
    const user = await createPausedUser();

    expect(await user.getPlan()).toMatchObject({
      status: 'paused',
      planDay: 5,
    });
  });

  it('ignores a repeated pause', async () => {
    const user = await createPausedUser();
    const plan = await user.getPlan();

    expect((await user.post('/plan/pause')).body).toEqual(plan);
  });

  it('continues on the date after a resume, however often it is repeated', async () => {
    const user = await createPausedUser();
    await user.post('/plan/resume');
    clock.advanceTime({ days: 1 });

    expect((await user.post('/plan/resume')).body).toMatchObject({
      status: 'active',
      planDay: 6,
    });
  });

  it('is refused with a reason on day 15', async () => {
    const user = await createPlanUser(server);
    clock.advanceTime({ days: 14 });

    expect((await user.post('/plan/pause')).body).toEqual({
      code: 'pause_unavailable',
      message:
        'Pausing is for the first 14 days, while you get set up. You are on day 15.',
    });
  });
});

describe('POST /plan/items/:id/replace', () => {
  async function createUserWithWalk() {
    const user = await createPlanUser(server);
    const { id } = findByKey((await user.getPlan()).items, 'post_meal_walk');
    return { user, id, url: `/plan/items/${id}/replace` };
  }

  it('changes nothing when repeated', async () => {
    const { user, url } = await createUserWithWalk();
    const firstResponse = await user.post(url, { reason: 'too_hard' });

    expect(await user.post(url, { reason: 'too_hard' })).toMatchObject({
      status: 200,
      body: firstResponse.body,
    });
  });

  it('keeps the habit available for yesterday', async () => {
    const { user, id, url } = await createUserWithWalk();
    clock.advanceTime({ days: 2 });

    const { habits } = (await user.post(url, { reason: 'too_hard' })).body;

    expect(habits.find(habit => habit.id === id).endDate).toBe('2027-01-02');
  });

  it('is remembered in the next version', async () => {
    const { user, url } = await createUserWithWalk();
    await user.post(url, { reason: 'too_hard' });
    await user.claimIntake();

    const { items, excludedItems } = await user.getPlan();

    expect(listKeys(items)).not.toContain('post_meal_walk');
    expect(findByKey(excludedItems, 'post_meal_walk').summary).toBe(
      'too hard to keep up',
    );
  });

  it('rejects an unknown reason', async () => {
    const { user, url } = await createUserWithWalk();

    expect((await user.post(url, { reason: 'boring' })).body.fields).toEqual({
      reason: 'Choose a reason.',
    });
  });

  it("does not find another user's item", async () => {
    const { url } = await createUserWithWalk();
    const otherUser = await createPlanUser(server);

    expect((await otherUser.post(url, { reason: 'too_hard' })).status).toBe(
      404,
    );
  });
});

describe('redoing the intake', () => {
  async function createUserWithTwoVersions() {
    const user = await createPlanUser(server);
    const firstPlan = await user.getPlan();
    clock.advanceTime({ days: 5 });
    await user.claimIntake({ symptoms: ['heartburn'] });
    await user.getPlan();
    return { user, firstPlan };
  }

  it('starts a new version on day 1', async () => {
    const { user } = await createUserWithTwoVersions();

    expect((await user.get('/plan/versions')).body.versions).toMatchObject([
      { version: 2, status: 'active', planDay: 1 },
      { version: 1, status: 'completed', planDay: 6 },
    ]);
  });

  it('keeps the ended items of the earlier version readable', async () => {
    const { user, firstPlan } = await createUserWithTwoVersions();

    const { items } = (await user.get(`/plan/versions/${firstPlan.id}`)).body;

    expect(items.map(({ endDate }) => endDate)).toEqual(
      Array(4).fill('2027-01-05'),
    );
  });

  it('hides a version from other users', async () => {
    const { firstPlan } = await createUserWithTwoVersions();
    const otherUser = await createPlanUser(server);

    expect((await otherUser.get(`/plan/versions/${firstPlan.id}`)).status).toBe(
      404,
    );
  });
});
