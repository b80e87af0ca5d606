import type { Page } from '@playwright/test';
import { openTab, pressButton } from './actions';

export function getPurchaseButton(page: Page) {
  return page.getByRole('button', { name: 'Start my plan' });
}

export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out now');
}
