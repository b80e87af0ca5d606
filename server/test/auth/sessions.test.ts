import { expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();

it('refuses an unknown token', async () => {
  const response = await createApiClient(server.app, 'unknown').get('/account');

  expect(response).toMatchObject({
    status: 401,
    body: { code: 'unauthenticated' },
  });
});

it('expires a token after 90 idle days', async () => {
  const member = await server.createMember();
  server.clock.advanceTime({ days: 90 });

  expect((await member.get('/account')).status).toBe(401);
});

it('restarts the idle timeout on use', async () => {
  const member = await server.createMember();
  server.clock.advanceTime({ days: 89 });
  await member.get('/account');
  server.clock.advanceTime({ days: 89 });

  expect((await member.get('/account')).status).toBe(200);
});

it('revokes the token on sign-out', async () => {
  const member = await server.createMember();
  await member.post('/auth/sign-out');

  expect((await member.get('/account')).status).toBe(401);
});

it("keeps the account's other sessions on sign-out", async () => {
  const firstDevice = await server.createMember();
  const secondDevice = await server.createMember({ email: firstDevice.email });
  await firstDevice.post('/auth/sign-out');

  expect((await secondDevice.get('/account')).status).toBe(200);
});
