import { openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { getHeading } from '../support/subscriptionActions';

const SHEET_ROW_NAMES = {
  redo: /^Redo intake/,
  export: /^Export data/,
  'sign-out': 'Sign out',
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
