import { openTab, pressButton } from './support/actions';
import {
  getMessageInput,
  getUserMessage,
  openCoach,
  seedMessages,
  sendMessage,
} from './support/coachActions';
import { expect, test } from './support/fixtures';

const SEVERE_TEXT = 'There was blood in my stool today';
/** Longer than the server's 30-second model timeout. */
const BUSY_TIMEOUT_MS = 45_000;

function listQuestions(firstNumber: number, count: number) {
  return Array.from(
    { length: count },
    (_, index) => `Question ${firstNumber + index}`,
  );
}

test('a starter question gets a personal answer', async ({
  page,
  device,
  backend,
}) => {
  await openCoach(
    page,
    device,
    await backend.createSubscriber({ suspectedFoods: ['onion_garlic'] }),
  );

  await pressButton(page, 'Is garlic OK for me?');

  await expect(
    page.getByRole('button', { name: 'Check garlic', exact: true }),
  ).toBeInViewport();
});

test('a hanging model shows the doctor-first reply, then times out with the draft kept', async ({
  page,
  device,
  backend,
}) => {
  await backend.updateDevState({ coachMode: 'slow' });
  await openCoach(page, device, await backend.createSubscriber());

  await sendMessage(page, SEVERE_TEXT);

  await expect(page.getByText('Speak with a doctor first')).toBeInViewport();
  await expect(
    page.getByRole('progressbar', { name: 'Coach is typing' }),
  ).toBeVisible();
  await expect(page.getByText('Coach is busy, try again')).toBeVisible({
    timeout: BUSY_TIMEOUT_MS,
  });
  await expect(getMessageInput(page)).toHaveValue(SEVERE_TEXT);
});

test('a severe message gets the doctor-first reply while the model is down', async ({
  page,
  device,
  backend,
}) => {
  await backend.updateDevState({ coachMode: 'failing' });
  await openCoach(page, device, await backend.createSubscriber());

  await sendMessage(page, SEVERE_TEXT);

  await expect(page.getByText('Coach is busy, try again')).toBeVisible();
  await expect(page.getByText('Speak with a doctor first')).toBeInViewport();
});

test('a failed message is sent once when retried after a restart', async ({
  page,
  device,
  backend,
}) => {
  await backend.updateDevState({ coachMode: 'failing' });
  await openCoach(page, device, await backend.createSubscriber());
  await sendMessage(page, 'Is rice ok?');
  await expect(page.getByText('Coach is busy, try again')).toBeVisible();
  await backend.updateDevState({ coachMode: 'normal' });

  await device.restartApp();
  await openTab(page, 'Coach');
  await pressButton(page, 'Send');

  await expect(page.getByRole('button', { name: 'Check rice' })).toBeVisible();
  await expect(getUserMessage(page, 'Is rice ok?')).toHaveCount(1);
  await expect(getMessageInput(page)).toBeEmpty();
});

test('offline, the thread stays readable and the input needs a connection', async ({
  page,
  device,
  backend,
}) => {
  const user = await backend.createSubscriber();
  await seedMessages(user, ['Is rice ok?']);
  await openCoach(page, device, user);
  await expect(getUserMessage(page, 'Is rice ok?')).toBeVisible();
  await device.waitForCacheWrite();

  await device.setAirplaneMode(true);
  await device.restartApp();
  await openTab(page, 'Coach');

  await expect(getUserMessage(page, 'Is rice ok?')).toBeVisible();
  await expect(page.getByPlaceholder('Needs connection')).toBeDisabled();
});

test('a long thread pages back to its first message', async ({
  page,
  device,
  backend,
}) => {
  const user = await backend.createSubscriber();
  await seedMessages(user, listQuestions(1, 50));
  await backend.advanceDays(1);
  await seedMessages(user, listQuestions(51, 50));
  await openCoach(page, device, user);
  await getUserMessage(page, 'Question 100').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getUserMessage(page, 'Question 1')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await pressButton(page, 'Go to the latest message');

  await expect(getUserMessage(page, 'Question 100')).toBeInViewport();
});

test('a reply that is taller than the screen shows its first line', async ({
  page,
  device,
  backend,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const user = await backend.createSubscriber();
  await seedMessages(user, listQuestions(1, 3));
  await openCoach(page, device, user);
  await expect(getUserMessage(page, 'Question 3')).toBeInViewport();

  await sendMessage(page, SEVERE_TEXT);

  await expect(page.getByText('When you see your doctor')).toBeVisible();
  await expect(page.getByText('Speak with a doctor first')).toBeInViewport();
});
