import { startRuntime } from '../../src/services/runtime';
import { createFakePlatform } from '../support/fakePlatform';

const SESSION = { accountId: 'first', token: 'token' };

it('restores the session after a restart', async () => {
  const platform = createFakePlatform();
  await (await startRuntime(platform)).sessionStore.startSession(SESSION);

  expect((await startRuntime(platform)).sessionStore.getSession()).toEqual(
    SESSION,
  );
});

it.each([
  ['expired', 'session/cache', null],
  ['expired', 'account/first/queue', 'stored'],
  ['signedOut', 'session/cache', null],
  ['signedOut', 'account/first/queue', null],
  ['signedOut', 'account/second/queue', 'stored'],
  ['accountDeleted', 'account/first/queue', null],
])(
  'after the session ends as %s, %s is %s',
  async (reason, name, expectedValue) => {
    const { storage, sessionStore } = await startRuntime(createFakePlatform());
    const key = { name, defaultValue: null };
    await sessionStore.startSession(SESSION);
    await storage.setValue(key, 'stored');

    await sessionStore.endSession(reason);

    expect(storage.getValue(key)).toBe(expectedValue);
  },
);

it('stays signed in after a restart when the session’s values were not removed', async () => {
  const platform = createFakePlatform();
  const { storage, sessionStore } = await startRuntime(platform);
  await sessionStore.startSession(SESSION);
  jest.spyOn(storage, 'removeValues').mockRejectedValue(new Error('EIO'));

  await expect(sessionStore.endSession('signedOut')).rejects.toThrow('EIO');

  expect((await startRuntime(platform)).sessionStore.getSession()).toEqual(
    SESSION,
  );
});
