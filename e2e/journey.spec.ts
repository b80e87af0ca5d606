import { openTab, pressButton } from './support/actions';
import { generateEmail } from './support/backend';
import { completeCheckIn } from './support/checkInActions';
import { expect, test } from './support/fixtures';
import { completeIntake, saveWithEmail } from './support/onboardingActions';

const ANSWERS = {
  symptoms: ['bloating', 'constipation'],
  stoolPattern: 'hard',
};

const DISPLAYS = {
  'on a regular phone': {},
  'on a small phone at 200% text': {
    viewport: { width: 320, height: 568 },
    fontScale: 2,
  },
};

for (const [title, display] of Object.entries(DISPLAYS)) {
  test.describe(title, () => {
    test.use(display);

    test('a visitor gets from Welcome to a first check-in on Track', async ({
      page,
      device,
      backend,
    }) => {
      await device.launchApp();
      await completeIntake(page, backend, ANSWERS);
      await saveWithEmail(page, backend, generateEmail());
      await pressButton(page, 'Start my plan');

      await page.getByRole('checkbox', { name: /Psyllium/ }).click();
      await completeCheckIn(page, { Bloating: 6 });
      await openTab(page, 'Plan');
      await expect(
        page.getByRole('button', { name: /Psyllium/ }).first(),
      ).toBeVisible();
      await openTab(page, 'Track');

      await expect(
        page.getByRole('radio', { name: 'Bloating, average 6,' }),
      ).toBeVisible();
    });
  });
}
