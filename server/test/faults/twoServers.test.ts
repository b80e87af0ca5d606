import { afterAll, expect, it } from 'vitest';
import { createDatabase } from '../../src/database/client.ts';
import {
  buildChatRequest,
  createChatUser,
  listMessageKinds,
  setModelCallCount,
} from '../coach/chatClient.ts';
import { CONSTIPATION_ANSWERS, createPlanUser } from '../plan/planClient.ts';
import { createApiClient } from '../support/apiClient.ts';
import { buildClaim } from '../support/intakeBuilders.ts';
import { getWrongCode, requestCode } from '../support/signInClient.ts';
import { createTestServer, generateEmail } from '../support/testServer.ts';

const REQUEST_COUNT = 8;

const server = await createTestServer();
const secondDatabase = createDatabase(server.databaseUrl);
const secondApp = server.buildSecondApp({ database: secondDatabase });

afterAll(async () => {
  await secondApp.close();
  await secondDatabase.$client.end();
});

/** Runs `sendRequest` concurrently, alternating between two apps with separate connection pools. */
function sendToBothServers(sendRequest, user = undefined) {
  return Promise.all(
    Array.from({ length: REQUEST_COUNT }, (_, index) =>
      sendRequest(
        createApiClient(index % 2 ? secondApp : server.app, user?.token),
      ),
    ),
  );
}

function countStatus(responses, expectedStatus) {
  return responses.filter(({ status }) => status === expectedStatus).length;
}

function verifyOnBothServers(email, code) {
  return sendToBothServers(client =>
    client.post('/auth/verify', { email, code, timezone: 'UTC' }),
  );
}

it('mails one code for concurrent requests', async () => {
  const email = generateEmail();

  await sendToBothServers(client =>
    client.post('/auth/request-code', { email }),
  );

  expect(
    server.smtpSink.messages.filter(message => message.email === email),
  ).toHaveLength(1);
});

it('accepts a code once', async () => {
  const email = generateEmail();
  const code = await requestCode(server, email);

  const responses = await verifyOnBothServers(email, code);

  expect(countStatus(responses, 200)).toBe(1);
});

it('allows five wrong attempts in total', async () => {
  const email = generateEmail();
  const code = await requestCode(server, email);

  const responses = await verifyOnBothServers(email, getWrongCode(code));

  expect(countStatus(responses, 400)).toBe(5);
});

it('stores a repeated claim once', async () => {
  const user = await server.createMember();
  const claim = buildClaim();

  await sendToBothServers(client => client.post('/intakes/claim', claim), user);

  expect((await user.get('/export')).body.intakes).toHaveLength(1);
});

it('creates one supplement entry with the first plan', async () => {
  const user = await createPlanUser(server, CONSTIPATION_ANSWERS);

  await sendToBothServers(client => client.get('/plan'), user);

  expect(await user.listSupplements()).toHaveLength(1);
});

it('counts a repeated pause once', async () => {
  const user = await createPlanUser(server);
  await sendToBothServers(client => client.post('/plan/pause'), user);
  server.clock.advanceTime({ days: 4 });

  await sendToBothServers(client => client.post('/plan/resume'), user);

  expect((await user.getPlan()).pause.remainingDayCount).toBe(10);
});

it.each([
  ['a weekly review', 7],
  ['a phase change', 28],
])('records %s once', async (_, days) => {
  const user = await createPlanUser(server);
  await user.getPlan();
  server.clock.advanceTime({ days });

  await sendToBothServers(client => client.get('/plan'), user);

  expect((await user.get('/plan/reviews')).body.reviews).toHaveLength(1);
});

it('stores one exchange for a retried chat message', async () => {
  const user = await createChatUser(server);
  const message = buildChatRequest();

  await sendToBothServers(client => client.post('/chat', message), user);

  expect(listMessageKinds(await user.listMessages())).toEqual([
    'user',
    'assistant',
  ]);
});

it('shares the daily limit of model calls', async () => {
  const user = await createChatUser(server);
  await setModelCallCount(server, user, 99);

  const responses = await sendToBothServers(
    client => client.post('/chat', buildChatRequest()),
    user,
  );

  expect(countStatus(responses, 200)).toBe(1);
});
