import { describe, expect, it } from 'vitest';
import { demoRoutes } from '../../dev/demo/demo.routes.ts';
import { createSandboxReceipt } from '../fakes/fakeReceiptVerifier.ts';
import { createApiClient } from '../support/apiClient.ts';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();
server.app.register(demoRoutes, { ...server, isDatabaseTemporary: true });

async function signInToDemo(key, timezone = 'UTC') {
  const { body } = await server.visitor.post('/dev/demo-sign-in', {
    key,
    timezone,
  });
  return { ...createApiClient(server.app, body.token), id: body.account.id };
}

async function fetchPlanDay(user) {
  return (await user.get('/plan')).body.today.planDay;
}

describe('POST /dev/demo-sign-in', () => {
  it.each([
    ['day-3', 3],
    ['day-12-red-flag', 12],
    ['day-60-patterns', 60],
  ])('puts %s on plan day %i', async (key, planDay) => {
    expect(await fetchPlanDay(await signInToDemo(key))).toBe(planDay);
  });

  it('reuses an account that is still on its day', async () => {
    const first = await signInToDemo('day-3');

    expect((await signInToDemo('day-3')).id).toBe(first.id);
  });

  it("rebuilds an account that is on another day in the caller's zone", async () => {
    await signInToDemo('day-3');

    expect(
      await fetchPlanDay(await signInToDemo('day-3', 'Pacific/Auckland')),
    ).toBe(3);
  });

  it('builds one account for concurrent sign-ins', async () => {
    server.clock.advanceTime({ days: 40 });

    const [first, second] = await Promise.all([
      signInToDemo('day-3'),
      signInToDemo('day-3'),
    ]);

    expect(second.id).toBe(first.id);
  });

  it('resets the free member after a purchase', async () => {
    const member = await signInToDemo('free-member');
    await member.post('/entitlement', {
      receipt: createSandboxReceipt('monthly', server.clock.getCurrentTime()),
    });

    const rebuilt = await signInToDemo('free-member');

    expect((await rebuilt.get('/trends')).status).toBe(402);
  });

  it.each([15, 16, 17, 18, 19, 20, 21])(
    'shows both patterns on March %i, across a DST change',
    async dayOfMonth => {
      server.clock.setTime(`2027-03-${dayOfMonth}T04:30:00Z`);
      const user = await signInToDemo('day-60-patterns', 'America/New_York');

      const { body } = await user.get('/trends');

      expect(
        body.patterns.findings
          .map(({ key, summary, confidence }) => [key, summary, confidence])
          .sort(),
      ).toEqual([
        ['habit:post_meal_walk', 'Milder on days you do it', 'high'],
        ['tag:poor_sleep', 'Rougher the day after', 'high'],
      ]);
    },
  );
});
