import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('the dev panel switches between demo accounts', async ({
  page,
  device,
}) => {
  await page.setViewportSize({ width: 1200, height: 950 });
  await device.launchApp();
  const phone = page.getByTitle('Lovage').contentFrame();

  await pressButton(page, 'Day 3');
  await phone.getByRole('tab', { name: 'Track' }).click();
  const overview = phone.getByRole('heading', {
    name: '1 more check-in to see your trend',
  });
  await expect(overview).toBeVisible();

  await pressButton(page, 'Day 60, patterns');
  await expect(overview).toBeHidden();
  await phone.getByRole('tab', { name: 'Track' }).click();
  await expect(
    phone.getByRole('heading', { name: 'Bloating is down 4.0 since intake' }),
  ).toBeVisible();
});
