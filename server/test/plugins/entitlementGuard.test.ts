import { expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();
server.app.register(async app => {
  app.get('/test/undeclared', () => ({}));
  app.get('/test/subscriber', { config: { access: 'subscriber' } }, () => ({}));
  app.get(
    '/test/past-subscriber',
    { config: { access: 'pastSubscriber' } },
    () => ({}),
  );
});

it.each(['undeclared', 'subscriber', 'past-subscriber'])(
  'refuses a free member on a route with %s access',
  async path => {
    const member = await server.createMember();

    expect((await member.get(`/test/${path}`)).status).toBe(402);
  },
);

it('admits a subscriber whose subscription renewed since the last request', async () => {
  const subscriber = await server.createSubscriber();
  server.clock.advanceTime({ days: 45 });

  expect((await subscriber.get('/test/subscriber')).status).toBe(200);
});

it.each([
  ['subscriber', 402],
  ['past-subscriber', 200],
])(
  'answers a lapsed subscriber on a route with %s access with %i',
  async (path, expectedStatus) => {
    const subscriber = await server.createSubscriber();
    server.receiptVerifier.setAutoRenewal(false);
    server.clock.advanceTime({ days: 31 });

    expect((await subscriber.get(`/test/${path}`)).status).toBe(expectedStatus);
  },
);
