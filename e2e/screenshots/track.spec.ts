import { openTab, pressButton } from '../support/actions';
import { createDemoUser } from '../support/demoAccounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { openTrack } from '../support/trackActions';

const FRIDAY = '2027-01-29T14:00:00Z';

async function openEarlierWeeks(page) {
  await pressButton(page, /Earlier weeks/);
  await expect(
    page.getByRole('heading', { name: 'Earlier weeks' }),
  ).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

test.beforeEach(({ backend }) => backend.setTime(FRIDAY));

test('track with no check-in', async ({ page, device, backend }) => {
  await openTrack(
    page,
    device,
    await createDemoUser(backend, 'day-3', { planDay: 1 }),
  );
  await captureScreen(page, 'track-empty');
  await openEarlierWeeks(page);
  await captureScreen(page, 'track-weeks-empty');
});

for (const planDay of [1, 5, 28]) {
  test(`track on day ${planDay}`, async ({ page, device, backend }) => {
    await openTrack(
      page,
      device,
      await createDemoUser(backend, 'day-3', { planDay, isTodayLogged: true }),
    );
    await captureScreen(page, `track-day-${planDay}`);
  });
}

test('track on a Monday with a red flag', async ({ page, device, backend }) => {
  await backend.advanceDays(3);
  await openTrack(
    page,
    device,
    await createDemoUser(backend, 'day-12-red-flag'),
  );
  await pressButton(page, /Evening wind-down/);
  await captureScreen(page, 'track-monday');
});

test('track with patterns', async ({ page, device, backend }) => {
  await openTrack(
    page,
    device,
    await createDemoUser(backend, 'day-60-patterns'),
  );
  await captureScreen(page, 'track-patterns');

  await page
    .getByRole('heading', { name: 'Your better and worse days' })
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'track-findings');

  await pressButton(page, 'How it works');
  await captureScreen(page, 'track-method');
  await pressButton(page, 'Close');

  await pressButton(page, /January 17, checked in/);
  await captureScreen(page, 'track-day-details');
});

test('track after a year', async ({ page, device, backend }) => {
  await openTrack(
    page,
    device,
    await createDemoUser(backend, 'day-60-patterns', { planDay: 365 }),
  );
  await page.getByRole('radio', { name: /^Pain/ }).click();
  await captureScreen(page, 'track-day-365');
  await openEarlierWeeks(page);
  await captureScreen(page, 'track-weeks');
});

test('track when trends fail to load', async ({ page, device, backend }) => {
  await page.route('**/trends', route => route.fulfill({ status: 500 }));
  await device.launchApp(await createDemoUser(backend, 'day-3'));
  await openTab(page, 'Track');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'track-error');
});
