import type { Page } from '@playwright/test';
import { openTab, pressButton } from './actions';

/** Fails every POST to a URL that matches `urlPattern`. Returns the function that ends the failure. */
export async function failPostRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, route =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  return () => page.unroute(urlPattern);
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out now');
}
