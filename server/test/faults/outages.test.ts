import { describe, expect, it, vi } from 'vitest';
import { closeApp } from '../../src/common/shutdown.ts';
import { buildChatRequest, deferModelCall } from '../coach/chatClient.ts';
import { createPlanUser } from '../plan/planClient.ts';
import { createApiClient } from '../support/apiClient.ts';
import { createTestServer, generateEmail } from '../support/testServer.ts';
import { buildCheckInWrite } from '../support/trackingBuilders.ts';

const server = await createTestServer();
const pool = server.database.$client;

function closeNextConnection() {
  pool.once('acquire', client => client.connection.stream.destroy());
}

/** Returns a mock whose calls hang until `rejectCalls`. */
function createHangingCall() {
  let rejectCalls;
  const result = new Promise<never>((_, reject) => {
    rejectCalls = () => reject(new Error('The dependency timed out'));
  });
  return { call: vi.fn(() => result), rejectCalls };
}

describe('a lost database connection', () => {
  it('answers 503, which the app retries', async () => {
    const user = await server.createSubscriber();
    closeNextConnection();

    const response = await user.post('/checkins', buildCheckInWrite());

    expect(response).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });
  });

  it('leaves the pool when it fails at the start of a transaction', async () => {
    closeNextConnection();

    await expect(server.database.transaction(vi.fn())).rejects.toThrow();

    expect(pool.totalCount - pool.idleCount).toBe(0);
  });
});

it.each([
  ['the SMTP relay', '/auth/request-code', () => ({ email: generateEmail() })],
  ['the model', '/chat', buildChatRequest],
])('saves a check-in while %s hangs', async (_, url, buildBody) => {
  const { call, rejectCalls } = createHangingCall();
  const app = server.buildSecondApp({
    mailer: { sendMail: call },
    coachModel: {
      generateReply: call,
      summarizeMemory: call,
      estimateFood: call,
    },
  });
  const user = createApiClient(app, (await createPlanUser(server)).token);
  const hangingRequests = Array.from({ length: pool.options.max }, () =>
    user.post(url, buildBody()),
  );
  await vi.waitUntil(() => call.mock.calls.length === pool.options.max, 30_000);

  const { status } = await user.post('/checkins', buildCheckInWrite());

  rejectCalls();
  await Promise.all(hangingRequests);
  expect(status).toBe(200);
});

it('completes a request in progress before shutting down', async () => {
  const { token } = await createPlanUser(server);
  const app = server.buildSecondApp();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const modelCall = deferModelCall(server.coachModel, 'generateReply');
  const response = fetch(`${url}/chat`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(buildChatRequest()),
  });
  await modelCall.started;

  const shutdown = closeApp(app);
  await vi.waitUntil(() => !app.server.listening, 30_000);
  modelCall.resolveCall({ text: 'Try a short walk.', urgency: 'none' });
  await shutdown;

  expect((await response).status).toBe(200);
});
