import {
  failPostRequests,
  getHeading,
  openTab,
  pressButton,
} from '../support/actions';
import { completeCheckIn } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const SHEET_ROW_NAMES = {
  redo: /^Redo intake/,
  summary: /^Summary for your doctor/,
  export: /^Export data/,
  delete: 'Delete account',
};

test('settings and its sheets', async ({ page, device, backend }) => {
  await device.launchApp(await backend.createSubscriber());
  await openTab(page, 'Settings');
  await expect(getHeading(page, 'Subscribed')).toBeVisible();
  await captureScreen(page, 'settings-subscriber');

  for (const [state, rowName] of Object.entries(SHEET_ROW_NAMES)) {
    await pressButton(page, rowName);
    await captureScreen(page, `settings-${state}`);
    await pressButton(page, 'Close');
  }
});

test('free settings and legal pages', async ({ page, device, backend }) => {
  await device.launchApp(await backend.createMember());
  await openTab(page, 'Settings');
  await expect(getHeading(page, 'Free account')).toBeVisible();
  await captureScreen(page, 'settings-free');
  await pressButton(page, /^About/);
  await captureScreen(page, 'settings-about');

  for (const title of ['Terms', 'Privacy']) {
    await pressButton(page, title);
    await captureScreen(page, `legal-${title.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});

test('settings with an unsent entry and a long email', async ({
  page,
  device,
  backend,
}) => {
  await page.route('/api/account', async route => {
    const account = await (await route.fetch()).json();
    const email =
      'alexandria.montgomery.featherstonehaugh.wellness@example.com';
    await route.fulfill({ json: { ...account, email } });
  });
  await failPostRequests(page, '/api/checkins');
  await device.launchApp(await backend.createSubscriber());
  await completeCheckIn(page);
  await openTab(page, 'Settings');
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'settings-long-email');

  await pressButton(page, 'Sign out');
  await expect(page.getByText('1 entry is only on this phone')).toBeVisible();
  await captureScreen(page, 'settings-sign-out-unsent');
});
