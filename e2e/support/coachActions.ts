import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { openTab, pressButton } from './actions';
import type { Device } from './device';

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getUserMessage(page: Page, text: string) {
  return page.getByRole('group', { name: `You: ${text}`, exact: true });
}

export async function openCoach(page: Page, device: Device, user) {
  await device.launchApp(user);
  await openTab(page, 'Coach');
}

export async function sendMessage(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await pressButton(page, 'Send');
}

export async function seedMessages(user, texts: string[]) {
  for (const text of texts) {
    await user.api.post('/chat', { id: randomUUID(), text });
  }
}
