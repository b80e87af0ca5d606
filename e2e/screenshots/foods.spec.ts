import { pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  getFoodSearchField,
  openFoodChecker,
  searchFood,
} from '../support/foodActions';
import { captureScreen } from '../support/screenshots';

const ANSWERS = {
  triedRemedies: ['inulin'],
  worseningRemedies: ['inulin'],
  dietaryRestrictions: ['nut_allergy'],
};

const SEARCHES = [
  ['go-slow', 'garlic', 'Try instead'],
  ['fine', 'rice', 'Likely fine'],
  ['allergy', 'pesto', 'Likely trigger'],
  ['estimate', 'khachapuri', 'AI estimate'],
  ['typo', 'garlik', 'Did you mean'],
  ['not-food', 'lawn mower', 'We do not know that'],
  ['doctor-first', 'blood in my stool after curry', 'doctor'],
  ['too-short', 'a', 'Type at least'],
];

test('food checker', async ({ page, device, backend }) => {
  await device.launchApp(await backend.createSubscriber(ANSWERS));
  await openFoodChecker(page);
  await expect(page.getByRole('button', { name: 'Onion' })).toBeVisible();
  await captureScreen(page, 'foods-grid');

  await getFoodSearchField(page).fill('chee');
  await expect(page.getByRole('button', { name: 'Cheesecake' })).toBeVisible();
  await captureScreen(page, 'foods-typing');

  for (const [state, query, expectedText] of SEARCHES) {
    await searchFood(page, query);
    await expect(
      page.getByText(expectedText).filter({ visible: true }).first(),
    ).toBeVisible();
    await captureScreen(page, `foods-${state}`);
  }

  await pressButton(page, 'Clear search');
  await expect(page.getByText('Recently checked')).toBeVisible();
  await captureScreen(page, 'foods-recent');

  await page.route('/api/foods/check', () => undefined);
  await searchFood(page, 'milk');
  await captureScreen(page, 'foods-loading');

  await page.route('/api/foods/check', route => route.abort());
  await searchFood(page, 'oats');
  await expect(page.getByText('That did not load')).toBeVisible();
  await captureScreen(page, 'foods-error');

  await device.setAirplaneMode(true);
  await pressButton(page, 'Coffee');
  await captureScreen(page, 'foods-offline');
});
