import { expect, type Page } from '@playwright/test';
import { pressButton, setSlider } from './actions';

const DEFAULT_SCORES = { Bloating: 4, Gas: 3, Pain: 1, Energy: 7 };

export async function answerRequiredFields(page: Page, scores = {}) {
  for (const [name, score] of Object.entries({
    ...DEFAULT_SCORES,
    ...scores,
  })) {
    await setSlider(page, name, score);
  }
  await page.getByRole('radio', { name: 'Good' }).click();
}

/** Checks in from Today with 7 touches. */
export async function completeCheckIn(page: Page, scores = {}) {
  await pressButton(page, 'Check in');
  await answerRequiredFields(page, scores);
  await pressButton(page, 'Save check-in');
  await expect(
    page.getByRole('button', { name: 'Edit today’s check-in' }),
  ).toBeVisible();
}
