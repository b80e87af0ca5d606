import { expect, it } from 'vitest';
import { createPlanUser } from '../plan/planClient.ts';
import { createTestServer } from '../support/testServer.ts';
import { buildCheckInWrite } from '../support/trackingBuilders.ts';

const server = await createTestServer();

it("does not extend a streak with another account's check-in", async () => {
  const user = await server.createSubscriber();
  const otherUser = await server.createSubscriber();
  server.clock.setTime('2027-01-03T12:00:00Z');
  await user.post('/checkins', buildCheckInWrite({ date: '2027-01-02' }));

  await otherUser.post('/checkins', buildCheckInWrite({ date: '2027-01-01' }));

  const { body } = await user.get('/checkins?startDate=2027-01-03');
  expect(body.precedingStreakStartDate).toBe('2027-01-02');
});

it("answers 404 to a replacement of another account's plan item", async () => {
  const user = await createPlanUser(server);
  const otherUser = await createPlanUser(server);
  const [{ id }] = (await otherUser.getPlan()).items;

  const { status } = await user.post(`/plan/items/${id}/replace`, {
    reason: 'too_hard',
  });

  expect(status).toBe(404);
});
