import { randomUUID } from 'node:crypto';
import { pressButton } from '../support/actions';
import {
  answerRequiredFields,
  completeCheckIn,
} from '../support/checkInActions';
import { createDemoUser } from '../support/demoAccounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('today through a day', async ({ page, device, backend }) => {
  await device.launchApp(
    await createDemoUser(backend, 'day-60-patterns', {
      planDay: 12,
      isTodayLogged: false,
    }),
  );
  await expect(page.getByText('How is your gut today?')).toBeVisible();
  await captureScreen(page, 'today');

  await pressButton(page, 'Check in');
  await answerRequiredFields(page);
  await page.getByRole('radio', { name: 'Type 4' }).click();
  await page.getByRole('checkbox', { name: 'Poor sleep' }).click();
  await captureScreen(page, 'check-in');
  await pressButton(page, 'Save check-in');
  await expect(page.getByText('Checked in today')).toBeVisible();

  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click();
  }
  await page.getByText('This week:').scrollIntoViewIfNeeded();
  await expect(page.getByText('All done for today')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'today-all-done');

  await pressButton(page, /Yesterday’s routine/);
  await captureScreen(page, 'today-yesterday');
});

test('today with warnings', async ({ page, device, backend }) => {
  await device.launchApp(
    await backend.createSubscriber({ prescriptionMedications: ['other'] }),
  );
  await expect(page.getByText('Day 1 of Foundation')).toBeVisible();
  await captureScreen(page, 'today-red-flag');

  await pressButton(page, 'Check in');
  await pressButton(page, 'Save check-in');
  await captureScreen(page, 'check-in-errors');
  await answerRequiredFields(page, { Pain: 8 });
  await captureScreen(page, 'check-in-severe-pain');
  await page.getByRole('textbox', { name: 'Note' }).fill('Blood in my stool');
  await pressButton(page, 'Save check-in');
  await expect(page.getByText('Your note today')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'check-in-note-warning');
});

test('today paused and offline', async ({ page, device, backend }) => {
  const user = await backend.createSubscriber();
  await device.launchApp(user);
  await completeCheckIn(page);
  await user.api.post('/plan/pause', {});
  await device.advanceDays(2);
  await expect(page.getByText('Paused for now')).toBeVisible();
  await device.setAirplaneMode(true);
  await page.getByRole('checkbox').first().click();
  await completeCheckIn(page);
  await expect(page.getByText('Check-in saved')).toBeHidden();
  await captureScreen(page, 'today-paused-offline');
});

test('today with a rejected check-in', async ({ page, device, backend }) => {
  await device.launchApp(await backend.createSubscriber());
  await page.route('**/checkins', route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), date: '2026-12-01' },
    }),
  );
  await pressButton(page, 'Check in');
  await answerRequiredFields(page);
  await page.getByRole('textbox', { name: 'Note' }).fill('Pizza for lunch');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await captureScreen(page, 'check-in-switch-day');

  await pressButton(page, 'Bring my answers');
  await pressButton(page, 'Save check-in');
  await expect(page.getByText('Not saved')).toBeVisible();
  await expect(page.getByText('Check-in saved')).toBeHidden();
  await captureScreen(page, 'today-rejected');
});

test('supplements', async ({ page, device, backend }) => {
  const user = await backend.createSubscriber({
    prescriptionMedications: ['anticoagulant'],
  });
  await user.api.put(`/supplements/${randomUUID()}`, {
    name: 'Mountain Meadow evening comfort blend with botanicals, large',
    dose: '2 capsules after dinner',
    slot: 'evening',
  });
  await device.launchApp(user);
  await pressButton(page, /Manage supplements/);
  await pressButton(page, 'Add a supplement');
  await page.getByRole('textbox', { name: 'Name' }).fill('Turmeric');
  await page.getByRole('textbox', { name: 'Dose' }).fill('500 mg');
  await expect(page.getByText(/blood thinner/)).toBeVisible();
  await captureScreen(page, 'supplement-form-caution');

  await pressButton(page, 'Save supplement');
  await expect(page.getByRole('button', { name: 'Turmeric' })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'supplements');
  await pressButton(page, /Mountain Meadow/);
  await captureScreen(page, 'supplement-form-edit');
  await pressButton(page, 'Delete supplement');
  await captureScreen(page, 'supplement-delete');
});
