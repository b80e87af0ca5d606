import { describe, expect, it } from 'vitest';
import { createPlanUser } from '../plan/planClient.ts';
import { createTestServer } from '../support/testServer.ts';
import { createSupplement } from '../support/trackingBuilders.ts';
import { createDiaryWriter, fetchItem, fetchTrends } from './trendClient.ts';

const server = await createTestServer();
const { saveCheckIn, setDate } = createDiaryWriter(server);

async function createZincUser(answers = {}) {
  const user = await createPlanUser(server, answers);
  await createSupplement(user, { name: 'Zinc' });
  return user;
}

describe('GET /trends items', () => {
  it('counts down to the first comparison', async () => {
    const user = await createZincUser();
    await user.logDays(6);

    expect(await fetchItem(user, 'Zinc')).toMatchObject({
      since: null,
      summary: 'First look at bloating in 1 day',
    });
  });

  it('uses the intake rating when there are no earlier check-ins', async () => {
    const user = await createZincUser();
    await user.logDays(7, { bloating: 4 });

    expect(await fetchItem(user, 'Zinc')).toMatchObject({
      label: 'improving',
      summary: 'Bloating 6.0 at intake, 4.0 lately',
      adherence: { completedCount: 7, expectedCount: 7 },
    });
  });

  it('keeps the 14 days before the start as the baseline months later', async () => {
    const user = await createPlanUser(server);
    await user.logDays(2, { bloating: 1 });
    await user.logDays(14, { bloating: 8 });
    await createSupplement(user, { name: 'Zinc' });
    setDate('2027-04-01');
    await user.logDays(3, { bloating: 3 });

    expect(await fetchItem(user, 'Zinc')).toMatchObject({
      before: { source: 'check_ins', value: 8, dayCount: 14 },
      since: { source: 'check_ins', value: 3, dayCount: 3 },
    });
  });

  it('measures the same 7 days as the weekly review', async () => {
    const user = await createZincUser();
    await user.logDays(7, { bloating: 6 });
    await user.logDays(7, { bloating: 5 });

    expect(await fetchItem(user, 'Zinc')).toMatchObject({
      label: 'improving',
      summary: 'Bloating 6.0 at intake, 5.0 lately',
    });
    expect((await user.getPlan()).latestReview.summary).toContain(
      'your bloating is down from 6 to 5',
    );
  });

  it('leaves out paused days without a dose', async () => {
    const user = await createZincUser();
    await user.post('/plan/pause');
    await saveCheckIn(user, '2027-01-02', { bloating: 10 });
    setDate('2027-01-04');
    await user.post('/plan/resume');
    await user.logDays(7, { bloating: 4 });

    expect((await fetchItem(user, 'Zinc')).since).toMatchObject({
      value: 4,
      dayCount: 7,
    });
  });

  it('names the items that began within 3 days', async () => {
    const user = await server.createSubscriber();
    await createSupplement(user, { name: 'Zinc' });
    setDate('2027-01-04');
    await createSupplement(user, { name: 'Iron' });
    setDate('2027-01-05');
    await createSupplement(user, { name: 'Folate' });

    expect((await fetchItem(user, 'Zinc')).concurrentTitles).toEqual(['Iron']);
  });

  it('gives no stool percentage for the intake', async () => {
    const user = await createPlanUser(server, {
      symptoms: ['constipation'],
      stoolPattern: 'hard',
    });
    await user.logDays(2, { stoolType: 2 });
    await user.logDays(5, { stoolType: 4 });

    expect(await fetchItem(user, 'Psyllium husk')).toMatchObject({
      before: null,
      summary: 'Regular stools on 71% of days',
    });
  });

  it('does not use a redone intake as the baseline of an earlier item', async () => {
    const user = await createZincUser({ bloating: 7 });
    await user.logDays(7);
    await user.claimIntake({ bloating: 4 });

    expect((await fetchItem(user, 'Zinc')).before.value).toBe(7);
  });

  it('marks no new start for the items that a new plan version keeps', async () => {
    const user = await createPlanUser(server);
    await user.logDays(3);
    await user.claimIntake();

    expect((await fetchTrends(user)).startMarkers).toMatchObject([
      { date: '2027-01-01' },
    ]);
  });

  it('leaves out a suggested supplement that the user has not added', async () => {
    const user = await createPlanUser(server, {
      prescriptionMedications: ['other'],
    });

    const { items } = await fetchTrends(user);

    expect([...new Set(items.map(({ kind }) => kind))]).toEqual(['habit']);
  });
});
