import { expect, type Page } from '@playwright/test';
import { buildAnswers } from '../../server/test/support/intakeBuilders';
import {
  isQuestionSkipped,
  listSelectedOptions,
} from '../../src/helpers/intakeAnswers';
import { pressButton, setSlider } from './actions';
import type { Backend } from './backend';

/** Presses the checkbox or radio option with this label. */
export async function chooseOption(page: Page, label: string) {
  await page
    .getByRole('checkbox')
    .or(page.getByRole('radio'))
    .filter({ has: page.getByText(label, { exact: true }) })
    .click();
}

export async function acceptDisclaimer(page: Page) {
  await chooseOption(page, 'I understand');
  await pressButton(page, 'Continue');
}

/** Goes from Welcome to the first question. */
export async function startIntake(page: Page) {
  await pressButton(page, 'Start');
  await acceptDisclaimer(page);
}

async function enterAnswer(page: Page, question, answers) {
  const answer = answers[question.key];
  if (question.type === 'slider') {
    await setSlider(page, question.title, answer);
  } else if (question.type === 'text') {
    await page.getByRole('textbox', { name: question.title }).fill(answer);
  } else if (answer.length === 0) {
    await chooseOption(page, question.noneLabel);
  }
  for (const option of listSelectedOptions(question, answers)) {
    await chooseOption(page, option.label);
  }
}

/** Leaves the question with this title, acknowledging its doctor-first notice if it has one. */
async function submitAnswer(page: Page, title: string) {
  const heading = page.getByRole('heading', { name: title });
  const acknowledgeButton = page.getByRole('button', { name: 'I understand' });
  await pressButton(page, /^(Continue|See my result)$/);
  await expect(async () => {
    if ((await heading.count()) > 0 && (await acknowledgeButton.isVisible())) {
      await acknowledgeButton.click();
    }
    expect(await heading.count()).toBe(0);
  }).toPass();
}

/**
 * Answers from the question on screen up to `endKey`, or to the result. `overrides` change the
 * answers of `buildAnswers`.
 */
export async function answerQuestions(
  page: Page,
  backend: Backend,
  overrides = {},
  endKey?: string,
) {
  const answers = buildAnswers(overrides);
  const { questions } = (await backend.api.get('/questionnaire')).data;
  await expect(page.getByText(/^Step \d+ of/)).toBeVisible();
  const currentTitle = await page.getByRole('heading').textContent();
  const startIndex = questions.findIndex(({ title }) => title === currentTitle);

  for (const question of questions.slice(startIndex)) {
    if (question.key === endKey) {
      return;
    }
    if (!isQuestionSkipped(question, answers)) {
      await enterAnswer(page, question, answers);
      await submitAnswer(page, question.title);
    }
  }
}

/** Goes from Welcome to the result. */
export async function completeIntake(
  page: Page,
  backend: Backend,
  overrides = {},
) {
  await startIntake(page);
  await answerQuestions(page, backend, overrides);
}

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  await expect(
    page.getByRole('heading', { name: 'Check your email' }),
  ).toBeVisible();
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

async function verifyEmail(page: Page, backend: Backend, email: string) {
  await requestCode(page, email);
  await enterCode(page, await backend.getLatestCode());
}

/** Signs in from Welcome. */
export async function signIn(page: Page, backend: Backend, email: string) {
  await pressButton(page, 'I already have an account');
  await verifyEmail(page, backend, email);
}

/** Signs up or in from the result. */
export async function saveWithEmail(
  page: Page,
  backend: Backend,
  email: string,
) {
  await pressButton(page, 'Save with email');
  await verifyEmail(page, backend, email);
}
