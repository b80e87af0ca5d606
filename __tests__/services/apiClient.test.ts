import { apiClient } from '../../src/services/apiClient';
import { startRuntime } from '../../src/services/runtime';
import { createFakePlatform } from '../support/fakePlatform';
import { mockApi, MockHttpError } from '../support/mockApi';

const UNAUTHENTICATED = new MockHttpError(401, {
  code: 'unauthenticated',
  message: 'Please sign in again.',
});

async function startSession() {
  const { sessionStore } = await startRuntime(createFakePlatform());
  await sessionStore.startSession({ accountId: 'first', token: 'first-token' });
  return sessionStore;
}

it('sends the bearer token', async () => {
  await startSession();
  const requests = mockApi({ 'GET /account': {} });

  await apiClient.get('/account');

  expect(requests[0].headers.Authorization).toBe('Bearer first-token');
});

it('ends the session on a 401', async () => {
  const sessionStore = await startSession();
  mockApi({ 'GET /account': () => Promise.reject(UNAUTHENTICATED) });

  await Promise.allSettled([apiClient.get('/account')]);

  expect(sessionStore.getSession()).toBeNull();
});

it("keeps a new session when an earlier session's request gets a 401", async () => {
  const sessionStore = await startSession();
  mockApi({
    'GET /account': async () => {
      await sessionStore.startSession({
        accountId: 'second',
        token: 'second-token',
      });
      throw UNAUTHENTICATED;
    },
  });

  await Promise.allSettled([apiClient.get('/account')]);

  expect(sessionStore.getSession().accountId).toBe('second');
});

it('reports a lost connection as connection_failed', async () => {
  await startSession();
  mockApi();

  await expect(apiClient.get('/account')).rejects.toMatchObject({
    code: 'connection_failed',
  });
});

it("replaces a proxy's error page with a message for the user", async () => {
  await startSession();
  mockApi({
    'GET /account': () =>
      Promise.reject(new MockHttpError(502, '<h1>Bad Gateway</h1>')),
  });

  await expect(apiClient.get('/account')).rejects.toThrow(
    'Something went wrong. Please try again.',
  );
});
