import type { Page } from '@playwright/test';

/** Half the width of the browser slider's thumb. */
const SLIDER_INSET = 10;

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function setSlider(
  page: Page,
  name: string | RegExp,
  score: number,
) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const { width, height } = await slider.boundingBox();
  const offset = SLIDER_INSET + ((width - 2 * SLIDER_INSET) * score) / 10;
  await slider.click({ position: { x: offset, y: height / 2 } });
}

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
