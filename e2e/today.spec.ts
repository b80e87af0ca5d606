import type { Page } from '@playwright/test';
import { openTab, pressButton } from './support/actions';
import {
  answerRequiredFields,
  completeCheckIn,
} from './support/checkInActions';
import { expect, test } from './support/fixtures';
import { followPlan } from './support/planActions';

/** These answers put psyllium on Today from day 1. */
const PSYLLIUM_ANSWERS = {
  symptoms: ['constipation'],
  stoolPattern: 'hard',
};

const LOOSE_STOOL_SCORES = { bloating: 1, gas: 1, pain: 1, stoolType: 7 };

function getPsylliumCheckbox(page: Page) {
  return page.getByRole('checkbox', { name: 'Psyllium' });
}

function getStreak(page: Page) {
  return page.getByRole('img', { name: 'Streak' });
}

async function saveFlaggedNote(page: Page) {
  await answerRequiredFields(page);
  await page.getByRole('textbox', { name: 'Note' }).fill('Stool like tar');
  await pressButton(page, 'Save check-in');
  await expect(page.getByText('Check-in saved')).toBeVisible();
}

test('acceptance check 8: streak', async ({ page, device, backend }) => {
  await device.launchApp(await backend.createSubscriber());
  await completeCheckIn(page);
  await device.advanceDays(1);
  await completeCheckIn(page);
  await device.advanceDays(1);
  await completeCheckIn(page);
  await expect(getStreak(page)).toHaveAccessibleName('Streak: 3 days');

  await device.advanceDays(2);
  await completeCheckIn(page);

  await expect(getStreak(page)).toHaveAccessibleName('Streak: 1 day');
});

test('acceptance check 9: offline queue', async ({ page, device, backend }) => {
  const user = await backend.createSubscriber(PSYLLIUM_ANSWERS);
  const listCheckIns = async () =>
    (await user.api.get('/checkins')).data.checkIns;
  const listDailyLogs = async () =>
    (await user.api.get('/daily-logs')).data.dailyLogs;
  await device.launchApp(user);
  await expect(getPsylliumCheckbox(page)).toBeVisible();

  await device.setAirplaneMode(true);
  await getPsylliumCheckbox(page).click();
  await completeCheckIn(page, { Bloating: 6 });
  await expect(page.getByText('Saved on this phone')).toHaveCount(2);
  expect(await listCheckIns()).toEqual([]);
  await device.setAirplaneMode(false);

  await expect
    .poll(listCheckIns)
    .toMatchObject([{ date: '2027-01-04', bloating: 6 }]);
  await expect
    .poll(listDailyLogs)
    .toMatchObject([{ date: '2027-01-04', supplementLogs: [{ taken: true }] }]);
  await expect(page.getByText('Saved on this phone')).toHaveCount(0);
});

test('Today opens from the cache after an offline restart on the next day', async ({
  page,
  device,
  backend,
}) => {
  // 21:00 on Monday in New York.
  await backend.setTime('2027-01-05T02:00:00Z');
  await device.launchApp(await backend.createSubscriber(PSYLLIUM_ANSWERS));
  await getPsylliumCheckbox(page).click();
  await completeCheckIn(page);
  await device.waitForCacheWrite();

  await device.setAirplaneMode(true);
  await backend.setTime('2027-01-05T13:00:00Z');
  await device.restartApp();

  await expect(
    page.getByRole('heading', { name: 'Day 2 of Foundation' }),
  ).toBeVisible();
  await expect(page.getByText('Check in to make it 2 days')).toBeVisible();
  await expect(getPsylliumCheckbox(page)).not.toBeChecked();
});

test('a note written offline is screened when it syncs after a restart', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp(await backend.createSubscriber());
  await pressButton(page, 'Check in');
  await device.waitForCacheWrite();
  await device.setAirplaneMode(true);
  await saveFlaggedNote(page);
  await device.restartApp();
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await device.setAirplaneMode(false);

  await expect(page.getByText('“Stool like tar”')).toBeVisible();
});

test('signing out waits for the warning of a note that it syncs', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp(await backend.createSubscriber());
  await pressButton(page, 'Check in');
  await device.setAirplaneMode(true);
  await saveFlaggedNote(page);
  await openTab(page, 'Settings');
  await pressButton(page, /Sign out/);
  const signOutSheet = page.getByRole('dialog', { name: 'Sign out?' });
  await expect(signOutSheet).toBeVisible();

  await device.setAirplaneMode(false);

  await expect(signOutSheet).toBeHidden();
  await pressButton(page, 'I understand');
  await expect(signOutSheet).toBeVisible();
});

test('a supplement that the weekly review stops leaves Today at once', async ({
  page,
  device,
  backend,
}) => {
  const user = await backend.createSubscriber({
    ...PSYLLIUM_ANSWERS,
    bloating: 1,
    triedRemedies: ['psyllium'],
    worseningRemedies: ['psyllium'],
  });
  const magnesiumCheckbox = page.getByRole('checkbox', { name: 'Magnesium' });
  await followPlan(backend, user, () => LOOSE_STOOL_SCORES, 7);
  await device.launchApp(user);
  await expect(magnesiumCheckbox).toBeVisible();
  await device.waitForCacheWrite();

  await device.advanceDays(1);

  await expect(page.getByText('Day 8 of Foundation')).toBeVisible();
  await expect(magnesiumCheckbox).toBeHidden();
  await pressButton(page, /Yesterday’s routine/);
  await expect(magnesiumCheckbox).toBeVisible();
});

test('a supplement is added with a caution, edited and deleted', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp(
    await backend.createSubscriber({
      prescriptionMedications: ['anticoagulant'],
    }),
  );
  await pressButton(page, /Manage supplements/);
  await pressButton(page, 'Add a supplement');
  await page.getByRole('textbox', { name: 'Name' }).fill(' Turmeric ');
  await expect(page.getByText(/blood thinner/)).toBeVisible();
  await pressButton(page, 'Save supplement');

  await pressButton(page, /Turmeric/);
  await page.getByRole('textbox', { name: 'Dose' }).fill('500 mg');
  await page.getByRole('radio', { name: 'Evening' }).click();
  await pressButton(page, 'Save supplement');
  await expect(
    page.getByRole('heading', { name: 'Evening', exact: true }),
  ).toBeVisible();

  await pressButton(page, /Turmeric 500 mg/);
  await pressButton(page, 'Delete supplement');
  await pressButton(page, 'Delete');
  await expect(
    page.getByRole('heading', { name: 'No supplements yet' }),
  ).toBeVisible();
});
