import { openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { fetchPlan } from './support/planActions';
import { PLAN_CASES } from './support/planCases';

const { constipation, reflux } = PLAN_CASES;

test('acceptance check 6: pausing', async ({ page, backend, device }) => {
  await device.launchApp(await backend.createSubscriber());
  await device.advanceDays(4);
  await expect(page.getByText('Day 5 of Foundation')).toBeVisible();

  await pressButton(page, 'Pause');
  await pressButton(page, 'Pause my plan');
  await expect(page.getByText('It resumes by itself on Jan 22')).toBeVisible();
  await device.advanceDays(4);
  await expect(page.getByText('Day 5 of Foundation')).toBeVisible();

  await pressButton(page, 'Resume');
  await expect(page.getByText('Plan resumed on day 5')).toBeVisible();
  await device.advanceDays(1);
  await expect(page.getByText('Day 6 of Foundation')).toBeVisible();
});

test('acceptance check 7: pause limit', async ({ page, backend, device }) => {
  await device.launchApp(await backend.createSubscriber());
  await device.advanceDays(14);

  await openTab(page, 'Settings');

  const pauseControl = page.getByRole('button', { name: 'Pause plan clock' });
  await expect(pauseControl).toContainText(/first 14 days.*on day 15/);
  await expect(pauseControl).toBeDisabled();
});

test('acceptance check 11: supplement reason', async ({
  page,
  backend,
  device,
}) => {
  await device.launchApp(await backend.createSubscriber(constipation.answers));
  await openTab(page, 'Plan');
  const card = page.getByRole('group', { name: 'Psyllium husk' });
  const reasonTitle = card.getByText('Why', { exact: true });
  await card.getByRole('button', { expanded: true }).click();
  await expect(reasonTitle).toBeHidden();

  await card.getByRole('button', { expanded: false }).click();

  await expect(reasonTitle).toBeVisible();
  await expect(card.getByText(/inulin made things worse/)).toBeInViewport();
});

test('"Not for me" replaces an item and lists it as excluded', async ({
  page,
  backend,
  device,
}) => {
  const user = await backend.createSubscriber(constipation.answers);
  await device.launchApp(user);
  const doseCheckbox = page.getByRole('checkbox', { name: 'Psyllium husk' });
  await expect(doseCheckbox).toBeVisible();
  await openTab(page, 'Plan');

  await pressButton(page, 'Not for me: Psyllium husk');
  await page.getByRole('radio', { name: 'I cannot get it' }).click();
  await pressButton(page, 'Replace it');
  await pressButton(page, 'Done');

  const substitute = (await fetchPlan(user)).items.find(({ isNew }) => isNew);
  await expect(
    page.getByRole('group', { name: substitute.title }),
  ).toBeVisible();
  await pressButton(page, /^What we left out/);
  await expect(
    page.getByRole('heading', { name: 'You could not get it' }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await expect(
    page.getByRole('checkbox', { name: substitute.title }),
  ).toBeVisible();
  await expect(doseCheckbox).toBeHidden();
});

test('under a red flag, a supplement reaches Today only when the user adds it', async ({
  page,
  backend,
  device,
}) => {
  await device.launchApp(await backend.createSubscriber(reflux.answers));
  const doseCheckbox = page.getByRole('checkbox', { name: 'Alginate' });
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await expect(doseCheckbox).toBeHidden();

  await openTab(page, 'Plan');
  await pressButton(page, /^Add to Today: Alginate/);
  await pressButton(page, 'Yes, add it to Today');

  await expect(page.getByRole('group', { name: 'Alginate' })).toContainText(
    'On Today',
  );
  await openTab(page, 'Today');
  await expect(doseCheckbox).toBeVisible();
});
