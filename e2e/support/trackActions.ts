import { expect, type Page } from '@playwright/test';
import { openTab } from './actions';
import type { Device } from './device';

export async function openTrack(page: Page, device: Device, user) {
  await device.launchApp(user);
  await openTab(page, 'Track');
  await expect(
    page.getByRole('heading', { name: 'What is helping' }),
  ).toBeVisible();
}
