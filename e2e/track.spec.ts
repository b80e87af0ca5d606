import { openTab, pressButton } from './support/actions';
import { completeCheckIn } from './support/checkInActions';
import { createDemoUser } from './support/demoAccounts';
import { expect, test } from './support/fixtures';
import { openTrack } from './support/trackActions';

function getChart(page) {
  return page.getByRole('button', { name: /^Bloating chart/ });
}

test('Track shows the means behind the weekly change on Today', async ({
  page,
  device,
  backend,
}) => {
  // A Friday, when this week has enough check-ins to compare.
  await backend.setTime('2027-01-29T14:00:00Z');
  await device.launchApp(await createDemoUser(backend, 'day-60-patterns'));
  await expect(
    page.getByText('Bloating is down 2.1 from last week'),
  ).toBeVisible();

  await openTab(page, 'Track');

  await expect(page.getByText('2.6 from 4.7 the week before')).toBeVisible();
});

test('a tap on the chart opens the nearest day', async ({
  page,
  device,
  backend,
}) => {
  await openTrack(
    page,
    device,
    await createDemoUser(backend, 'day-60-patterns'),
  );

  await getChart(page).click({ position: { x: 38, y: 100 } });
  await expect(
    page.getByRole('heading', { name: 'Wednesday, December 9' }),
  ).toBeVisible();

  await pressButton(page, 'Next day');
  await expect(
    page.getByRole('heading', { name: 'Thursday, December 10' }),
  ).toBeVisible();
});

test('a check-in made offline appears in the cached chart', async ({
  page,
  device,
  backend,
}) => {
  await openTrack(page, device, await createDemoUser(backend, 'day-3'));
  await device.waitForCacheWrite();
  await device.setAirplaneMode(true);
  await device.restartApp();
  await openTab(page, 'Track');

  await completeCheckIn(page, { Bloating: 1 });

  await expect(getChart(page)).toHaveAccessibleName(
    /3 check-ins.*latest 1 out of 10/,
  );
  await expect(page.getByText(/catch up when you are back/)).toBeVisible();
});

test('older history loads a page at a time', async ({
  page,
  device,
  backend,
}) => {
  await openTrack(
    page,
    device,
    await createDemoUser(backend, 'day-60-patterns', { planDay: 99 }),
  );

  await pressButton(page, 'Previous 4 weeks');
  await expect(
    page.getByRole('button', { name: 'Monday, November 16, checked in' }),
  ).toBeVisible();

  await pressButton(page, /Earlier weeks/);
  await pressButton(page, 'Show more weeks');
  await expect(
    page.getByRole('heading', { name: 'Sep 28 to Oct 4' }),
  ).toBeVisible();
});
