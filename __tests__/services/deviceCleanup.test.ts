import { createFakePlatform } from '../support/fakePlatform';
import { createProviders } from '../support/render';
import { TEST_SESSION } from '../support/testAccount';

it.each([
  ['keeps', TEST_SESSION, 1],
  ['removes', null, 0],
])(
  '%s notifications at launch with session %j',
  async (_title, session, expectedCount) => {
    const platform = createFakePlatform();
    platform.notifications.schedule = [{ id: 'checkIn/2027-01-15' }];

    await createProviders({ platform, session });

    expect(platform.notifications.schedule).toHaveLength(expectedCount);
  },
);

it('removes shared files at launch', async () => {
  const { platform } = await createProviders();

  expect(platform.fileSharing.removeSharedFiles).toHaveBeenCalledTimes(1);
});

it('removes shared files when the session ends', async () => {
  const { platform, runtime } = await createProviders();
  platform.fileSharing.removeSharedFiles.mockClear();

  await runtime.sessionStore.endSession('signedOut');

  expect(platform.fileSharing.removeSharedFiles).toHaveBeenCalledTimes(1);
});
