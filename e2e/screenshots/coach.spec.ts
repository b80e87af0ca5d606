import { openTab, pressButton } from '../support/actions';
import {
  getMessageInput,
  getUserMessage,
  openCoach,
  seedMessages,
  sendMessage,
} from '../support/coachActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const ANSWERS = {
  symptoms: ['bloating', 'constipation'],
  stoolPattern: 'hard',
  symptomTiming: ['evening'],
  suspectedFoods: ['onion_garlic'],
};
const HISTORY = [
  'I work late shifts on Tuesdays',
  'What should I focus on this week?',
  'Is coffee ok?',
  'Should I take magnesium?',
  'Why is the psyllium husk in my plan?',
];

test('coach thread', async ({ page, device, backend }) => {
  const user = await backend.createSubscriber(ANSWERS);
  await openCoach(page, device, user);
  await expect(page.getByText('Is garlic OK for me?')).toBeVisible();
  await captureScreen(page, 'coach-empty');

  await sendMessage(page, 'is garlic ok?');
  await expect(page.getByText('Check garlic', { exact: true })).toBeVisible();
  await captureScreen(page, 'coach-thread');

  await seedMessages(user, HISTORY);
  await device.advanceDays(1);
  await openTab(page, 'Coach');
  await expect(getUserMessage(page, HISTORY.at(-1))).toBeVisible();
  await captureScreen(page, 'coach-next-day');

  await getMessageInput(page).fill(
    'It all began on a trip last spring. '.repeat(60),
  );
  await captureScreen(page, 'coach-too-long');

  await getMessageInput(page).clear();
  await device.setAirplaneMode(true);
  await captureScreen(page, 'coach-offline');
});

test('coach doctor first', async ({ page, device, backend }) => {
  const user = await backend.createSubscriber({
    ...ANSWERS,
    prescriptionMedications: ['thyroid'],
  });
  await backend.updateDevState({ coachMode: 'failing' });
  await openCoach(page, device, user);
  await expect(page.getByText('Is garlic OK for me?')).toBeVisible();
  await captureScreen(page, 'coach-red-flag');

  await sendMessage(page, 'The bowl was red this morning');
  await expect(page.getByText('Speak with a doctor first')).toBeVisible();
  await captureScreen(page, 'coach-busy');

  await backend.updateDevState({ coachMode: 'slow' });
  await pressButton(page, 'Send');
  await pressButton(page, /^Check with your doctor/);
  await captureScreen(page, 'coach-typing');
});

test('coach memory', async ({ page, device, backend }) => {
  const user = await backend.createSubscriber(ANSWERS);
  await seedMessages(user, HISTORY);
  await device.launchApp(user);
  await openTab(page, 'Settings');
  await pressButton(page, /Coach’s memory/);
  await expect(page.getByText('Noted from your chats')).toBeVisible();
  await captureScreen(page, 'coach-memory');

  await pressButton(page, 'Clear memory');
  await captureScreen(page, 'coach-memory-clear');

  await pressButton(page, 'Yes, clear it');
  await expect(page.getByText('Nothing noted yet')).toBeVisible();
  await captureScreen(page, 'coach-memory-empty');
});

test('coach connection states', async ({ page, device, backend }) => {
  await page.route('**/api/chat', () => undefined);
  await openCoach(page, device, await backend.createSubscriber());
  await captureScreen(page, 'coach-loading');

  await page.route('**/api/chat', route => route.fulfill({ status: 503 }));
  await device.restartApp();
  await openTab(page, 'Coach');
  await expect(page.getByText('That did not load')).toBeVisible();
  await captureScreen(page, 'coach-error');
});
