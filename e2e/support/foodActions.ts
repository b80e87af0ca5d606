import type { Page } from '@playwright/test';
import { openTab, pressButton } from './actions';

export function getFoodSearchField(page: Page) {
  return page.getByRole('textbox', { name: 'Search for a food' });
}

export async function openFoodChecker(page: Page) {
  await openTab(page, 'Coach');
  await pressButton(page, 'Food checker');
}

export async function searchFood(page: Page, text: string) {
  await getFoodSearchField(page).fill(text);
  await getFoodSearchField(page).press('Enter');
}
