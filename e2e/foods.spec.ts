import { openTab, pressButton } from './support/actions';
import { sendMessage } from './support/coachActions';
import { expect, test } from './support/fixtures';
import {
  getFoodSearchField,
  openFoodChecker,
  searchFood,
} from './support/foodActions';

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test.beforeEach(async ({ device, backend }) => {
  await device.launchApp(
    await backend.createSubscriber({ symptoms: ['bloating', 'gas'], gas: 5 }),
  );
});

test('acceptance check 10: food chip', async ({ page }) => {
  await openTab(page, 'Coach');
  await sendMessage(page, 'is garlic ok?');

  await pressButton(page, 'Check garlic');

  await expect(page.getByRole('heading', { name: 'Garlic' })).toBeVisible();
  await expect(getVisibleText(page, 'Go slow')).toBeVisible();
  await expect(getVisibleText(page, /^Rich in fructans/)).toBeVisible();
});

test('a typo leads to the intended food', async ({ page }) => {
  await openFoodChecker(page);
  await searchFood(page, 'jalapenno');

  await pressButton(page, /^Jalapeño/);

  await expect(page.getByRole('heading', { name: 'Jalapeño' })).toBeVisible();
});

test("the user's own marking changes the verdict", async ({ page }) => {
  await openFoodChecker(page);
  await pressButton(page, 'Onion');

  await page.getByRole('checkbox', { name: 'Agrees with me' }).click();

  await expect(getVisibleText(page, 'Likely fine')).toBeVisible();
});

test('a symptom link opens Track', async ({ page }) => {
  await openFoodChecker(page);
  await pressButton(page, 'Beans');

  await pressButton(page, 'Your gas trend');

  await expect(
    page.getByRole('tab', { name: 'Track', selected: true }),
  ).toBeVisible();
});

test('the search is disabled offline', async ({ page, device }) => {
  await openFoodChecker(page);

  await device.setAirplaneMode(true);

  await expect(getFoodSearchField(page)).not.toBeEditable();
});
