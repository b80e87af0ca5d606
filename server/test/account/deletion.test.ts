import { expect, it } from 'vitest';
import { buildChatRequest } from '../coach/chatClient.ts';
import { createSandboxReceipt } from '../fakes/fakeReceiptVerifier.ts';
import { createApiClient } from '../support/apiClient.ts';
import { buildClaim } from '../support/intakeBuilders.ts';
import { requestCode, signInByEmail } from '../support/signInClient.ts';
import { createTestServer } from '../support/testServer.ts';
import { buildCheckInWrite } from '../support/trackingBuilders.ts';

const server = await createTestServer();

it("deletes a free member's account", async () => {
  const member = await server.createMember();

  expect((await member.delete('/account')).status).toBe(204);
});

it("revokes the token of the account's other device", async () => {
  const member = await server.createMember();
  const otherDevice = await server.createMember({ email: member.email });

  await member.delete('/account');

  expect((await otherDevice.get('/account')).status).toBe(401);
});

it('starts an empty account for the same email', async () => {
  const subscriber = await server.createSubscriber();
  await subscriber.post('/intakes/claim', buildClaim());
  await subscriber.delete('/account');

  const member = await signInByEmail(server, subscriber.email);

  expect((await member.get('/export')).body).toMatchObject({
    user: { email: subscriber.email, hasIntake: false },
    intakes: [],
    entitlement: null,
  });
});

it('sends a new code without the resend delay', async () => {
  const { email, ...member } = await server.createMember();
  await requestCode(server, email);
  await member.delete('/account');

  const response = await server.visitor.post('/auth/request-code', { email });

  expect(response.status).toBe(200);
});

it('releases the purchase for another account', async () => {
  const receipt = createSandboxReceipt('yearly', server.clock.getCurrentTime());
  const member = await server.createMember();
  await member.post('/entitlement', { receipt });
  await member.delete('/account');
  const newMember = await server.createMember();

  const response = await newMember.post('/entitlement', { receipt });

  expect(response.body.active).toBe(true);
});

it.each([
  ['get', '/account', undefined],
  ['get', '/plan', undefined],
  ['get', '/export', undefined],
  ['get', '/doctor-summary', undefined],
  ['post', '/intakes/claim', buildClaim()],
  ['post', '/checkins', buildCheckInWrite()],
  ['post', '/chat', buildChatRequest()],
])(
  'answers 401 to %s %s in flight during the deletion',
  async (method, url, body) => {
    const subscriber = await server.createSubscriber();
    await subscriber.post('/intakes/claim', buildClaim());
    const app = server.buildSecondApp();
    app.addHook('preHandler', async () => {
      await subscriber.delete('/account');
    });

    const response = await createApiClient(app, subscriber.token)[method](
      url,
      body,
    );

    expect(response.status).toBe(401);
  },
);
