import { buildClaim } from '../../server/test/support/intakeBuilders';
import { openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { followPlan } from '../support/planActions';
import { PLAN_CASES } from '../support/planCases';
import { captureScreen } from '../support/screenshots';

const { constipation, reflux, stress } = PLAN_CASES;

async function createUserOnPlanDay(backend, { answers, getScores }, planDay) {
  const user = await backend.createSubscriber(answers);
  await followPlan(backend, user, getScores, planDay);
  return user;
}

async function captureAfterHeading(page, heading, name) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, `plan-${name}`);
}

async function capturePlan(page, name) {
  await openTab(page, 'Plan');
  await captureAfterHeading(page, 'Focus on this now', name);
}

test('plan in Foundation', async ({ page, backend, device }) => {
  await device.launchApp(await backend.createSubscriber(constipation.answers));
  await capturePlan(page, 'foundation');
  await pressButton(page, /^What we left out/);
  await captureAfterHeading(page, 'What we left out', 'excluded');
});

test('plan in Rebalance', async ({ page, backend, device }) => {
  await device.launchApp(await createUserOnPlanDay(backend, reflux, 29));
  await capturePlan(page, 'rebalance-with-notices');
});

test('plan in Maintenance', async ({ page, backend, device }) => {
  await device.launchApp(await createUserOnPlanDay(backend, stress, 60));
  await capturePlan(page, 'maintenance');
  await pressButton(page, /^Weekly review/);
  await captureAfterHeading(page, 'Earlier reviews', 'review');
  await pressButton(page, /^Week 4/);
  await captureScreen(page, 'plan-earlier-review');
});

test('plan sheets', async ({ page, backend, device }) => {
  await device.launchApp(await backend.createSubscriber(reflux.answers));
  await openTab(page, 'Plan');
  await pressButton(page, /^Add to Today/);
  await captureAfterHeading(page, 'Have you asked', 'add-supplement');
  await pressButton(page, 'Yes, add it to Today');
  await pressButton(page, /see the source$/);
  await captureAfterHeading(page, 'The evidence', 'evidence');
  await pressButton(page, 'Close');
  await pressButton(page, /^Not for me/);
  await page.getByRole('radio', { name: 'side effect' }).click();
  await captureAfterHeading(page, 'What got in the way?', 'replacement');
  await pressButton(page, 'Replace it');
  await captureAfterHeading(
    page,
    'Your plan is updated',
    'replacement-outcome',
  );
});

test('plan pause', async ({ page, backend, device }) => {
  await device.launchApp(await backend.createSubscriber(constipation.answers));
  await device.advanceDays(4);
  await openTab(page, 'Settings');
  await pressButton(page, /^Pause plan clock/);
  await captureAfterHeading(page, 'Pause your plan?', 'pause-sheet');
  await pressButton(page, 'Pause my plan');
  await expect(page.getByText('Resume plan clock')).toBeVisible();
  await captureScreen(page, 'plan-paused-settings');
  await capturePlan(page, 'paused');
});

test('plan versions', async ({ page, backend, device }) => {
  const user = await createUserOnPlanDay(backend, constipation, 33);
  await user.api.post(
    '/intakes/claim',
    buildClaim(
      { stoolPattern: 'hard', prescriptionMedications: ['opioid'] },
      'replace',
    ),
  );
  await device.launchApp(user);
  await capturePlan(page, 'safety-removal');
  await pressButton(page, /^Earlier plans/);
  await expect(page.getByRole('button', { name: /^Plan 1/ })).toBeVisible();
  await captureScreen(page, 'plan-history');
  await pressButton(page, /^Plan 1/);
  await pressButton(page, /^Psyllium husk/);
  await captureAfterHeading(page, 'Plan 1', 'version');
});

test('plan empty states', async ({ page, backend, device }) => {
  await device.launchApp(await backend.createSubscriber());
  await openTab(page, 'Plan');
  await pressButton(page, /^What we left out/);
  await captureAfterHeading(page, 'Nothing left out', 'excluded-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Weekly review/);
  await captureAfterHeading(page, 'Coming on day 8', 'review-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, /^Earlier plans/);
  await captureAfterHeading(page, 'No earlier plans yet', 'history-empty');
  await device.advanceDays(7);
  await openTab(page, 'Plan');
  await pressButton(page, /^Weekly review/);
  await captureAfterHeading(page, 'How it went', 'review-without-check-ins');
});

test('plan connection states', async ({ page, backend, device }) => {
  await page.route('**/api/plan', () => undefined);
  await device.launchApp(await backend.createSubscriber(constipation.answers));
  await openTab(page, 'Plan');
  await captureAfterHeading(page, 'Plan', 'loading');

  await page.route('**/api/plan', route => route.fulfill({ status: 503 }));
  await device.restartApp();
  await openTab(page, 'Plan');
  await captureAfterHeading(page, 'That did not load', 'error');

  await page.unroute('**/api/plan');
  await pressButton(page, 'Try again');
  await expect(
    page.getByRole('heading', { name: 'Focus on this now' }),
  ).toBeVisible();
  await device.setAirplaneMode(true);
  await capturePlan(page, 'offline');
  await pressButton(page, /^Not for me/);
  await page.getByRole('radio', { name: 'I cannot get it' }).click();
  await pressButton(page, 'Replace it');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'plan-replacement-offline');
});
