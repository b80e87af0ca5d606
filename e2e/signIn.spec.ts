import { getPurchaseButton } from './support/accountActions';
import { getHeading, pressButton } from './support/actions';
import { generateEmail } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  acceptDisclaimer,
  answerQuestions,
  completeIntake,
  enterCode,
  requestCode,
  saveWithEmail,
  signIn,
  startIntake,
} from './support/onboardingActions';

/** Answers two questions, then goes back to Welcome. */
async function abandonIntake(page, backend) {
  await startIntake(page);
  await answerQuestions(page, backend, { symptoms: ['heartburn'] }, 'gas');
  for (const title of [/bloating/, /bothering/, /we begin/, /^Find out/]) {
    await pressButton(page, 'Back');
    await expect(getHeading(page, title)).toBeVisible();
  }
}

test('takes a subscriber straight to the tabs', async ({
  page,
  device,
  backend,
}) => {
  const { email } = await backend.createSubscriber();
  await device.launchApp();

  await signIn(page, backend, ` ${email.toUpperCase()} `);

  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('opens the paywall over the tabs for a free member', async ({
  page,
  device,
  backend,
}) => {
  const { email } = await backend.createMember();
  await device.launchApp();

  await signIn(page, backend, email);

  await expect(getPurchaseButton(page)).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('opens the tabs on a later launch, offline', async ({
  page,
  device,
  backend,
}) => {
  const { email } = await backend.createMember();
  await device.launchApp();
  await signIn(page, backend, email);
  await expect(getPurchaseButton(page)).toBeVisible();
  await device.waitForCacheWrite();

  await device.setAirplaneMode(true);
  await device.restartApp();

  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('accepts the first code after the same email is entered again', async ({
  page,
  device,
  backend,
}) => {
  const { email } = await backend.createSubscriber();
  await device.launchApp();
  await pressButton(page, 'I already have an account');
  await requestCode(page, email);
  const code = await backend.getLatestCode();

  await pressButton(page, 'Back');
  await requestCode(page, email);
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('saves the intake of a new account without a second email step', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp();
  await signIn(page, backend, generateEmail());
  await acceptDisclaimer(page);
  await answerQuestions(page, backend);

  await pressButton(page, 'Save my result');

  await expect(getPurchaseButton(page)).toBeVisible();
});

test('resumes a partial draft in a new account', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp();
  await abandonIntake(page, backend);

  await signIn(page, backend, generateEmail());
  await expect(
    page.getByRole('checkbox', { name: /^Heartburn/ }),
  ).toBeChecked();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('slider')).toBeVisible();
  await answerQuestions(page, backend);
  await pressButton(page, 'Save my result');

  await expect(getPurchaseButton(page)).toBeVisible();
});

test('ignores a partial draft in an account that has an intake', async ({
  page,
  device,
  backend,
}) => {
  const { email, api } = await backend.createSubscriber();
  await device.launchApp();
  await abandonIntake(page, backend);

  await signIn(page, backend, email);

  await expect(page.getByRole('tab')).toHaveCount(5);
  expect((await api.get('/export')).data.intakes).toHaveLength(1);
});

test('applies a new red flag to a plan that is kept', async ({
  page,
  device,
  backend,
}) => {
  const { email, api } = await backend.createSubscriber();
  const { id } = (await api.get('/intakes/current')).data;
  await device.launchApp();
  await completeIntake(page, backend, { pregnancy: 'pregnant' });
  await saveWithEmail(page, backend, email);

  await expect(page.getByRole('radio', { name: /Keep my plan/ })).toBeChecked();
  await pressButton(page, 'Continue');

  await expect(page.getByRole('tab')).toHaveCount(5);
  expect((await api.get('/intakes/current')).data).toMatchObject({
    id,
    result: { redFlags: ['pregnancy'] },
  });
});

test('finishes a claim whose response was lost, after a restart', async ({
  page,
  device,
  backend,
}) => {
  await page.route(
    '**/intakes/claim',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await device.launchApp();
  await completeIntake(page, backend);
  await saveWithEmail(page, backend, generateEmail());
  await expect(getHeading(page, 'Not saved yet')).toBeVisible();

  await device.restartApp();

  await expect(getPurchaseButton(page)).toBeVisible();
});
