import { millisecondsInDay } from 'date-fns/constants';
import { getPurchaseButton, signOut } from './support/accountActions';
import {
  failPostRequests,
  getHeading,
  openTab,
  pressButton,
} from './support/actions';
import { completeCheckIn } from './support/checkInActions';
import { getMessageInput, openCoach } from './support/coachActions';
import { expect, test } from './support/fixtures';
import { signIn } from './support/onboardingActions';

test('acceptance check 5: pro gate', async ({ page, device, backend }) => {
  const member = await backend.createMember({ symptomTiming: ['evening'] });
  await openCoach(page, device, member);
  await expect(
    getHeading(page, 'Your plan for calmer evenings is ready'),
  ).toBeVisible();

  await getPurchaseButton(page).click();

  await expect(getMessageInput(page)).toBeEditable();
  expect((await member.api.get('/entitlement')).data.active).toBe(true);
});

test('a red flag is in view on the paywall and the locked tab of a small phone', async ({
  page,
  device,
  backend,
}) => {
  const warning = page
    .getByText(/You told us about blood/)
    .filter({ visible: true })
    .last();
  await page.setViewportSize({ width: 320, height: 568 });
  await openCoach(
    page,
    device,
    await backend.createMember({ warningSigns: ['blood_in_stool'] }),
  );
  await expect(getPurchaseButton(page)).toBeEnabled();
  await expect(warning).toBeInViewport({ ratio: 1 });

  await pressButton(page, 'Close');

  await expect(getHeading(page, 'Coach')).toBeVisible();
  await expect(warning).toBeInViewport({ ratio: 1 });
});

test('an unconfirmed payment is retried after a restart', async ({
  page,
  device,
  backend,
}) => {
  const restoreRequests = await failPostRequests(page, '/api/entitlement');
  await openCoach(page, device, await backend.createMember());
  await getPurchaseButton(page).click();
  await expect(getHeading(page, 'Confirming your purchase')).toBeVisible();

  await device.restartApp();
  await openTab(page, 'Coach');
  await expect(getHeading(page, 'Confirming your purchase')).toBeVisible();
  await expect(getPurchaseButton(page)).toBeHidden();
  await restoreRequests();

  await expect(getMessageInput(page)).toBeEditable();
});

test('a renewal shows no locked screen while it is being confirmed', async ({
  page,
  device,
  backend,
}) => {
  await openCoach(page, device, await backend.createSubscriber());
  await device.waitForCacheWrite();
  let releaseResponses;
  const release = new Promise(resolve => (releaseResponses = resolve));
  await page.route('/api/entitlement', route =>
    release.then(() => route.fallback()),
  );

  await device.advanceDays(31);
  await openTab(page, 'Coach');
  await expect(getMessageInput(page)).toBeEditable();
  releaseResponses();

  await openTab(page, 'Settings');
  await expect(page.getByText('Paid through March 5, 2027')).toBeVisible();
});

test('subscribing again after an expiry keeps the plan and its history', async ({
  page,
  device,
  backend,
}) => {
  const subscriber = await backend.createSubscriber();
  await device.launchApp(subscriber);
  await completeCheckIn(page);
  await backend.updateDevState({ isAutoRenewing: false });
  await device.advanceDays(31);

  await pressButton(page, 'Subscribe again');
  await pressButton(page, 'Continue my plan');

  await expect(page.getByText('Day 32 of Rebalance')).toBeVisible();
  expect((await subscriber.api.get('/export')).data.checkIns).toHaveLength(1);
});

test('a day offline locks the app until it reconnects', async ({
  page,
  device,
  backend,
}) => {
  await openCoach(page, device, await backend.createSubscriber());
  await getMessageInput(page).fill('Is kefir');
  await device.setAirplaneMode(true);

  await page.clock.setSystemTime(Date.now() + millisecondsInDay);
  await backend.advanceDays(1);
  await expect(
    getHeading(page, 'Reconnect to confirm your subscription'),
  ).toBeVisible();
  await expect(getMessageInput(page)).toBeHidden();
  await device.setAirplaneMode(false);

  await expect(getMessageInput(page)).toHaveValue('Is kefir');
});

test('Restore moves a subscription to a second account', async ({
  page,
  device,
  backend,
}) => {
  await openCoach(page, device, await backend.createMember());
  await getPurchaseButton(page).click();
  await signOut(page);
  const secondMember = await backend.createMember();
  await device.advanceDays(1);
  await signIn(page, backend, secondMember.email);

  await pressButton(page, 'Restore');

  await expect(page.getByText('Day 1 of Foundation')).toBeVisible();
});
