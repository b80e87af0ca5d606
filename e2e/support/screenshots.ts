import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_DELAY_MS = 250;

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const REGULAR_PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};

const cdpSessions = new WeakMap();

async function emulatePhone(page: Page, { width, height, insets }) {
  // An override lasts as long as the session that set it.
  const session =
    cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Chromium drops a media query's change event when a render reads the query first, so no resize may overlap. */
async function emulateTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

async function saveScreenshot(page: Page, variant: string, name: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

/** Returns the height of the visible screen's content that is outside its scroll view. */
function measureOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      element =>
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden=true]'),
    );
    return Math.max(
      0,
      ...scrollViews.map(
        element => element.scrollHeight - element.clientHeight,
      ),
    );
  });
}

async function assertAccessible(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    // Keyboard access to scroll views applies to browsers only.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  const seriousFaults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
  expect.soft(seriousFaults, `accessibility faults in ${name}`).toEqual([]);
}

async function saveFullHeightScreenshot(
  page: Page,
  phone,
  variant: string,
  name: string,
) {
  await emulatePhone(page, {
    ...phone,
    height: phone.height + (await measureOverflow(page)),
  });
  await saveScreenshot(page, variant, name);
}

async function captureLargeText(page: Page, name: string) {
  await emulatePhone(page, SMALL_PHONE);
  await saveScreenshot(page, 'large-text', name);
  await saveFullHeightScreenshot(page, SMALL_PHONE, 'large-text-full', name);
}

async function captureThemesAndSizes(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await emulateTheme(page, colorScheme);
    for (const phone of [SMALL_PHONE, REGULAR_PHONE]) {
      await emulatePhone(page, phone);
      await saveScreenshot(page, `${phone.width}-${colorScheme}`, name);
    }
  }
  await saveFullHeightScreenshot(page, REGULAR_PHONE, 'full', name);
  await assertAccessible(page, name);
}

/** Saves the current screen in each variant of the running project, including one at its full height. */
export async function captureScreen(page: Page, name: string) {
  const captureVariants =
    test.info().project.name === 'large-text'
      ? captureLargeText
      : captureThemesAndSizes;
  await captureVariants(page, name);
  await emulatePhone(page, REGULAR_PHONE);
}
