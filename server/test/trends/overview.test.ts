import { describe, expect, it } from 'vitest';
import { createPlanUser } from '../plan/planClient.ts';
import { createTestServer } from '../support/testServer.ts';
import { createDiaryWriter, fetchTrends } from './trendClient.ts';

const server = await createTestServer();
const { setDate } = createDiaryWriter(server);

/** Logs two ISO weeks from 2027-01-04, which leaves the clock on a Monday. */
async function createTwoWeekUser() {
  setDate('2027-01-04');
  const user = await createPlanUser(server);
  await user.logDays(7, { bloating: 6 });
  await user.logDays(7, { bloating: 4 });
  return user;
}

describe('GET /trends overview', () => {
  it('answers a subscriber with no intake or check-in', async () => {
    expect(await fetchTrends(await server.createSubscriber())).toMatchObject({
      firstCheckInDate: null,
      highlight: null,
      items: [],
      adherence: { sevenDays: { overall: { percentage: null } } },
    });
  });

  it('starts from the highest symptom of the intake', async () => {
    const user = await createPlanUser(server, { gas: 8 });

    expect((await fetchTrends(user)).overview).toEqual({
      title: '3 check-ins to see your trend',
      message:
        'You rated gas 8 out of 10 at your intake. We measure from there.',
    });
  });

  it.each([
    [
      { bloating: 4, energy: 8 },
      'Bloating is down 2.0 since intake',
      'It was 6 then, and averaged 4.0 in the last 7 days. Energy is better.',
    ],
    [
      { gas: 5, energy: 3 },
      'Bloating is steady since intake',
      'It was 6 then, and averaged 6.0 in the last 7 days. Gas and energy are worse.',
    ],
    [
      { bloating: 8 },
      'Bloating is up 2.0 since intake',
      'It was 6 then, and averaged 8.0 in the last 7 days. If this keeps up, talk to a doctor.',
    ],
  ])(
    'compares 3 days of %o with the intake',
    async (scores, title, message) => {
      const user = await createPlanUser(server);
      await user.logDays(3, scores);

      expect((await fetchTrends(user)).overview).toEqual({ title, message });
    },
  );

  it('keeps the submitted pain rating when a later intake keeps the plan', async () => {
    const user = await createPlanUser(server, { pain: 2 });
    await user.logDays(3, { pain: 2 });
    await user.claimIntake({ pain: 9 }, 'keep');

    expect((await fetchTrends(user)).sinceIntake.metrics.pain).toEqual({
      mean: 2,
      previousMean: 2,
      label: 'steady',
    });
  });

  it('counts a day with no bowel movement as irregular', async () => {
    const user = await createPlanUser(server);
    await user.logDays(2, { stoolType: 4 });
    await user.logDays(1, { hasNoBowelMovement: true });
    await user.logDays(1);

    expect((await fetchTrends(user)).sinceIntake).toMatchObject({
      stoolAnswerCount: 3,
      regularStoolDayCount: 2,
    });
  });

  it('features last week on a Monday', async () => {
    expect(await fetchTrends(await createTwoWeekUser())).toMatchObject({
      highlight: 'Bloating was down 2.0 last week',
      featuredWeek: {
        startDate: '2027-01-11',
        metrics: { bloating: { mean: 4, previousMean: 6, label: 'improving' } },
      },
    });
  });

  it('features this week from its third check-in', async () => {
    const user = await createTwoWeekUser();
    await user.logDays(3, { bloating: 5 });

    expect(await fetchTrends(user)).toMatchObject({
      highlight: 'Bloating is up 1.0 from last week',
      featuredWeek: { startDate: '2027-01-18' },
    });
  });

  it.each([
    [0, '1 more check-in'],
    [1, 'Ready on Monday'],
    [7, 'No daily pattern yet'],
  ])(
    'reports progress %i days after the 14th check-in as "%s"',
    async (dayCount, title) => {
      const user = await createTwoWeekUser();
      await user.logDays(dayCount);

      expect((await fetchTrends(user)).patterns.progress.title).toBe(title);
    },
  );
});
