import {
  failPostRequests,
  getHeading,
  openTab,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { CONSTIPATION_ANSWERS } from '../support/sampleAnswers';
import { captureScreen } from '../support/screenshots';

test('paywall states', async ({ page, device, backend }) => {
  await device.launchApp(await backend.createMember(CONSTIPATION_ANSWERS));
  await openTab(page, 'Coach');
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeChecked();
  await captureScreen(page, 'paywall-offer');

  await device.updateDevSettings({ purchaseOutcome: 'fail' });
  await pressButton(page, 'Start my plan');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'paywall-failed');

  await device.updateDevSettings({ purchaseOutcome: 'succeed' });
  await failPostRequests(page, '/api/entitlement');
  await pressButton(page, 'Start my plan');
  await expect(getHeading(page, 'Confirming your purchase')).toBeVisible();
  await captureScreen(page, 'paywall-pending');
});

test('paywall with a red flag', async ({ page, device, backend }) => {
  await device.launchApp(
    await backend.createMember({ warningSigns: ['blood_in_stool'] }),
  );
  await openTab(page, 'Plan');
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeChecked();
  await captureScreen(page, 'paywall-doctor-first');
});

test('paywall without a store', async ({ page, device, backend }) => {
  await device.launchApp(await backend.createMember());
  await expect(getHeading(page, 'What your days focus on')).toBeVisible();
  await device.updateDevSettings({ purchaseOutcome: 'unavailable' });
  await openTab(page, 'Plan');
  await expect(page.getByText('Purchases are unavailable')).toBeVisible();
  await captureScreen(page, 'paywall-unavailable');
});

test('locked tabs', async ({ page, device, backend }) => {
  await device.launchApp(await backend.createMember(CONSTIPATION_ANSWERS));
  for (const tabName of ['Today', 'Plan', 'Coach', 'Track']) {
    await openTab(page, tabName);
    await pressButton(page, 'Close');
    await expect(getHeading(page, tabName)).toBeVisible();
    await captureScreen(page, `locked-${tabName.toLowerCase()}`);
  }
});

test('lapsed subscription', async ({ page, device, backend }) => {
  await device.launchApp(await backend.createSubscriber(CONSTIPATION_ANSWERS));
  await openTab(page, 'Settings');
  await device.waitForCacheWrite();
  await backend.updateDevState({ isAutoRenewing: false });
  await device.setAirplaneMode(true);
  await device.advanceDays(31);
  await expect(getHeading(page, /^Reconnect to confirm/)).toBeVisible();
  await captureScreen(page, 'locked-reconnect');

  await device.setAirplaneMode(false);
  await expect(
    getHeading(page, 'Your routine is waiting for you'),
  ).toBeVisible();
  await captureScreen(page, 'locked-expired');

  await openTab(page, 'Settings');
  await pressButton(page, /^Earlier plans/);
  await captureScreen(page, 'locked-pushed-screen');
});
