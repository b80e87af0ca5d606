import { openTab, pressButton, setSlider } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  answerQuestions,
  chooseOption,
  completeIntake,
  enterCode,
  requestCode,
  startIntake,
} from '../support/onboardingActions';
import { CONSTIPATION_ANSWERS } from '../support/sampleAnswers';
import { captureScreen } from '../support/screenshots';

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('welcome', async ({ page, device }) => {
  await device.launchApp();
  await captureWhenVisible(page, 'Start', 'welcome');

  await device.launchApp({ accountId: 'unknown', token: 'revoked' });
  await captureWhenVisible(page, 'You were signed out', 'welcome-expired');
});

test('intake and result', async ({ page, device, backend }) => {
  await device.launchApp();
  await pressButton(page, 'Start');
  await chooseOption(page, 'I understand');
  await captureScreen(page, 'disclaimer');

  await pressButton(page, 'Continue');
  await chooseOption(page, 'Bloating');
  await chooseOption(page, 'Constipation');
  await captureScreen(page, 'intake-choice');

  await pressButton(page, 'Continue');
  await expect(page.getByRole('slider')).toBeVisible();
  await pressButton(page, 'Continue');
  await captureScreen(page, 'intake-unanswered');
  await setSlider(page, /bloating/, 7);
  await captureScreen(page, 'intake-slider');

  await answerQuestions(page, backend, CONSTIPATION_ANSWERS, 'goalText');
  await captureScreen(page, 'intake-text');

  await answerQuestions(page, backend, CONSTIPATION_ANSWERS);
  await captureWhenVisible(page, 'Your gut profile', 'result');

  await pressButton(page, 'Change answers');
  await captureScreen(page, 'intake-review');
  await pressButton(page, /stools/);
  await pressButton(page, 'Why we ask');
  await captureScreen(page, 'intake-earlier-answer');

  await pressButton(page, 'Continue');
  await pressButton(page, /How old/);
  await chooseOption(page, 'Under 18');
  await pressButton(page, 'Continue');
  await captureWhenVisible(page, 'made for adults', 'intake-under-18');
});

test('doctor first', async ({ page, device, backend }) => {
  await device.launchApp();
  await startIntake(page);
  await answerQuestions(page, backend, {}, 'warningSigns');
  await chooseOption(page, 'Blood in stool');
  await captureScreen(page, 'intake-red-flag');
  await pressButton(page, 'Continue');
  await pressButton(page, 'I understand');
  await answerQuestions(page, backend, {}, 'conditions');
  await chooseOption(page, 'IBS');
  await chooseOption(page, 'Celiac disease');
  await pressButton(page, 'Continue');
  await captureWhenVisible(page, 'You told us', 'intake-notice');

  await pressButton(page, 'I understand');
  await answerQuestions(page, backend, {
    prescriptionMedications: ['thyroid'],
    goalText: 'Get rid of this fever and the cramps',
  });
  await captureWhenVisible(page, 'You mentioned', 'intake-text-notice');
  await pressButton(page, 'I understand');
  await captureScreen(page, 'result-red-flag');
});

test('sign-up', async ({ page, device, backend }) => {
  const { email } = await backend.createSubscriber();
  await device.launchApp();
  await completeIntake(page, backend);
  await pressButton(page, 'Save with email');
  await captureScreen(page, 'sign-in-email');

  await requestCode(page, email);
  await enterCode(page, '4821');
  await captureScreen(page, 'sign-in-code');
  const code = await backend.getLatestCode();
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await captureWhenVisible(page, 'not right', 'sign-in-wrong-code');

  await enterCode(page, code);
  await captureWhenVisible(page, 'Keep my plan', 'sign-in-plan-choice');

  await page.route('**/intakes/claim', route => route.abort());
  await pressButton(page, 'Continue');
  await captureWhenVisible(page, 'Not saved yet', 'sign-in-claim-failed');

  await page.route('**/intakes/claim', () => undefined);
  await pressButton(page, 'Try again');
  await captureWhenVisible(page, 'Saving your answers', 'sign-in-saving');
});

test('saved result and redo', async ({ page, device, backend }) => {
  await device.launchApp(
    await backend.createSubscriber({
      ...CONSTIPATION_ANSWERS,
      conditions: ['ibs'],
    }),
  );
  await openTab(page, 'Settings');
  await pressButton(page, /^Your result/);
  await captureWhenVisible(page, 'From your answers', 'result-saved');

  await pressButton(page, 'Back');
  await pressButton(page, /Redo intake/);
  await pressButton(page, 'Review my answers');
  await chooseOption(page, 'Gas');
  await captureScreen(page, 'redo-question');
  await pressButton(page, 'See all my answers');
  await pressButton(page, 'See my result');
  await captureWhenVisible(page, 'Start my new plan', 'redo-result');
});

test('account without an intake', async ({ page, device, backend }) => {
  await page.route('**/account', route => route.abort(), { times: 2 });
  await device.launchApp(await backend.createAccount());
  await captureWhenVisible(page, 'That did not load', 'account-error');

  await pressButton(page, 'Try again');
  await captureWhenVisible(page, 'Signed in as', 'disclaimer-signed-in');
  await pressButton(page, 'Account');
  await captureScreen(page, 'account-without-intake');
});
