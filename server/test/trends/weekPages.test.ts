import { describe, expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';
import { createDiaryWriter } from './trendClient.ts';

const server = await createTestServer();
const { saveCheckIn } = createDiaryWriter(server);

async function createUserWithCheckIns(dates) {
  const user = await server.createSubscriber();
  for (const date of dates) {
    await saveCheckIn(user, date);
  }
  return user;
}

describe('GET /trends/weeks', () => {
  it("returns an empty page despite another user's check-ins", async () => {
    await createUserWithCheckIns(['2027-01-01']);
    const user = await createUserWithCheckIns([]);

    expect((await user.get('/trends/weeks')).body).toEqual({
      weeks: [],
      startMarkers: [],
      nextBeforeDate: null,
    });
  });

  it('lists only the weeks with a check-in, 12 weeks a page', async () => {
    const user = await createUserWithCheckIns([
      '2027-01-01',
      '2027-03-24',
      '2027-04-07',
    ]);

    const { body: first } = await user.get('/trends/weeks');
    const { body: second } = await user.get(
      `/trends/weeks?beforeDate=${first.nextBeforeDate}`,
    );

    expect([first, second]).toMatchObject([
      { weeks: [{ startDate: '2027-04-05' }, { startDate: '2027-03-22' }] },
      { weeks: [{ startDate: '2026-12-28' }], nextBeforeDate: null },
    ]);
  });

  it("compares a page's oldest week with the next page's newest", async () => {
    const user = await createUserWithCheckIns([
      '2027-01-03',
      '2027-01-04',
      '2027-03-22',
    ]);

    const { body } = await user.get('/trends/weeks');

    expect(body.weeks.at(-1)).toMatchObject({
      startDate: '2027-01-04',
      metrics: { bloating: { previousMean: 5 } },
    });
  });

  it('refuses a malformed beforeDate', async () => {
    const user = await createUserWithCheckIns([]);

    expect((await user.get('/trends/weeks?beforeDate=2027-02-30')).status).toBe(
      422,
    );
  });
});
