import { getPurchaseButton } from './support/accountActions';
import { getHeading, openTab, pressButton, setSlider } from './support/actions';
import { generateEmail } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  acceptDisclaimer,
  answerQuestions,
  chooseOption,
  completeIntake,
  saveWithEmail,
  startIntake,
} from './support/onboardingActions';

async function openRedoIntake(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /Redo intake/);
  await pressButton(page, 'Review my answers');
}

test('acceptance check 1: intake counter', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp();
  await pressButton(page, 'Start');
  await acceptDisclaimer(page);
  await expect(getHeading(page, 'What has been bothering you?')).toBeVisible();
  await expect(page.getByText('Step 1 of 22')).toBeVisible();
  await answerQuestions(page, backend, {}, 'symptomTiming');

  await pressButton(page, 'Back');
  await expect(getHeading(page, /stools/)).toBeVisible();
  await expect(page.getByText('Step 7 of 22')).toBeVisible();
  await expect(page.getByText('Reviewing an earlier answer')).toBeVisible();

  await pressButton(page, 'Continue');
  await expect(getHeading(page, /feel worse/)).toBeVisible();
  await expect(page.getByText('Step 7 of 22')).toBeVisible();
});

test('acceptance check 2: result before account', async ({
  page,
  device,
  backend,
}) => {
  const postedPaths = [];
  page.on('request', request => {
    if (request.method() === 'POST') {
      postedPaths.push(new URL(request.url()).pathname);
    }
  });
  await device.launchApp();

  await completeIntake(page, backend);

  await expect(getHeading(page, 'Easily bloated')).toBeVisible();
  await expect(getHeading(page, 'Your top three focus areas')).toBeVisible();
  await expect(getHeading(page, 'Your three phases')).toBeVisible();
  // Only POST /auth/verify creates an account.
  expect(postedPaths).toEqual(['/api/intakes/result']);
});

test('acceptance check 3: saving with email', async ({
  page,
  device,
  backend,
}) => {
  const email = generateEmail();
  const answers = {
    pain: 0,
    triedRemedies: ['psyllium', 'inulin'],
    worseningRemedies: ['inulin'],
    goalText: 'Enjoy a café lunch',
  };
  await device.launchApp();
  await completeIntake(page, backend, answers);

  await saveWithEmail(page, backend, email);

  await expect(getPurchaseButton(page)).toBeVisible();
  const { api } = await backend.createAccount(email);
  expect((await api.get('/intakes/current')).data.answers).toMatchObject(
    answers,
  );
});

test('acceptance check 4: red-flag banner', async ({
  page,
  device,
  backend,
}) => {
  const bannerTitle = page
    .getByText('Speak with a doctor first')
    .filter({ visible: true });
  await device.launchApp();

  await completeIntake(page, backend, { warningSigns: ['blood_in_stool'] });
  await expect(page.getByText('Your gut profile')).toBeVisible();
  await expect(bannerTitle).toBeVisible();

  await saveWithEmail(page, backend, generateEmail());
  await pressButton(page, 'Start my plan');
  await openTab(page, 'Plan');
  await expect(getHeading(page, 'Foundation')).toBeVisible();
  await expect(bannerTitle).toBeVisible();
});

test('resumes at the same question after a restart', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp();
  await startIntake(page);
  await answerQuestions(page, backend, {}, 'stoolPattern');
  await chooseOption(page, 'Loose');
  await device.waitForCacheWrite();

  await device.setAirplaneMode(true);
  await device.restartApp();

  await expect(page.getByText('Step 6 of 22')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Loose/ })).toBeChecked();
});

test('resumes on the result after a restart', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp();
  await completeIntake(page, backend);
  await device.waitForCacheWrite();

  await device.setAirplaneMode(true);
  await device.restartApp();

  await expect(getHeading(page, 'Easily bloated')).toBeVisible();
});

test('updates the result after one answer is changed', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp();
  await completeIntake(page, backend);

  await pressButton(page, 'Change answers');
  await pressButton(page, /stools/);
  await chooseOption(page, 'Hard');
  await pressButton(page, 'Continue');
  await pressButton(page, 'See my result');

  await expect(getHeading(page, 'Slow and bloated')).toBeVisible();
});

test('returns from the first question to the disclaimer', async ({
  page,
  device,
}) => {
  await device.launchApp();
  await startIntake(page);
  await expect(page.getByText('Step 1 of 22')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(getHeading(page, 'Before we begin')).toBeVisible();
});

test('starts from no answers after an intake ended for age', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp();
  await startIntake(page);
  await answerQuestions(page, backend, { ageBand: 'under_18' }, 'pregnancy');

  await pressButton(page, 'Done');
  await startIntake(page);

  await expect(page.getByText('Step 1 of 22')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});

test('starts a new plan version from a redone intake', async ({
  page,
  device,
  backend,
}) => {
  const subscriber = await backend.createSubscriber();
  await subscriber.api.get('/plan');
  await backend.advanceDays(28);
  await device.launchApp(subscriber);
  await openTab(page, 'Plan');
  await expect(getHeading(page, 'Rebalance')).toBeVisible();
  await openRedoIntake(page);

  await chooseOption(page, 'Constipation');
  await pressButton(page, 'See all my answers');
  await pressButton(page, 'See my result');
  await pressButton(page, 'Start my new plan');

  await expect(page.getByText('Your new plan starts today')).toBeVisible();
  await expect(getHeading(page, 'Foundation')).toBeVisible();
  expect((await subscriber.api.get('/plan')).data.version).toBe(2);
});

test('changes nothing when a redo is left', async ({
  page,
  device,
  backend,
}) => {
  const member = await backend.createMember();
  await device.launchApp(member);
  await openRedoIntake(page);
  await chooseOption(page, 'Gas');

  await pressButton(page, 'Close');
  await pressButton(page, 'Leave');

  await expect(getHeading(page, 'Settings')).toBeVisible();
  const { answers } = (await member.api.get('/intakes/current')).data;
  expect(answers.symptoms).toEqual(['bloating']);
});

test('a slider selects the pressed score after its step slides in', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp();
  await startIntake(page);
  await answerQuestions(page, backend, {}, 'bloating');

  await setSlider(page, /bloat/, 10);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '10');
});

test.describe('with large text on a small phone', () => {
  test.use({ fontScale: 2, viewport: { width: 320, height: 568 } });

  test('scrolls to an unanswered slider', async ({ page, device, backend }) => {
    await device.launchApp();
    await startIntake(page);
    await answerQuestions(page, backend, {}, 'bloating');

    await pressButton(page, 'Continue');

    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByRole('slider')).toBeInViewport({ ratio: 0.6 });
  });
});
