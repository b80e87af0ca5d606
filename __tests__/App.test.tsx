import { screen } from '@testing-library/react-native';
import { createFakeClock, createFakePlatform } from './support/fakePlatform';
import { renderApp } from './support/render';

it('opens on Welcome without a session', async () => {
  await renderApp({ session: null });

  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
});

it('opens on the five tabs for a subscriber', async () => {
  await renderApp();

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

it('hides the splash screen after start-up', async () => {
  const { platform } = await renderApp({ session: null });

  expect(platform.splashScreen.hideSplashScreen).toHaveBeenCalledTimes(1);
});

it("sends the device's time zone when the account has another", async () => {
  const clock = createFakeClock('2027-01-15T09:00:00Z', 'Asia/Tokyo');

  const { requests } = await renderApp({
    platform: createFakePlatform({ clock }),
  });
  await screen.findAllByRole('tab');

  expect(requests).toContainEqual(
    expect.objectContaining({
      route: 'PATCH /account',
      body: { timezone: 'Asia/Tokyo' },
    }),
  );
});
