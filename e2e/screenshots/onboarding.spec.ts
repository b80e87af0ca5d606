import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('welcome', async ({ page, device }) => {
  await device.launchApp();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  await captureScreen(page, 'welcome');
});
