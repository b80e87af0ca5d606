import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { signOut } from './support/accountActions';
import { failPostRequests, openTab, pressButton } from './support/actions';
import { generateEmail } from './support/backend';
import { answerRequiredFields } from './support/checkInActions';
import {
  getMessageInput,
  getUserMessage,
  openCoach,
  sendMessage,
} from './support/coachActions';
import { dumpDeviceStorage } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import {
  completeIntake,
  saveWithEmail,
  signIn,
} from './support/onboardingActions';

const PRIVATE_TEXTS = {
  goal: 'Enjoy my cousin wedding',
  note: 'Crème brûlée after dinner',
  message: 'Is sauerkraut worth trying?',
  draft: 'An unfinished question',
  supplement: 'Slippery elm bark',
};

async function checkInWithNote(page: Page) {
  await openTab(page, 'Today');
  await pressButton(page, 'Check in');
  await answerRequiredFields(page);
  await page.getByRole('textbox', { name: 'Note' }).fill(PRIVATE_TEXTS.note);
  await pressButton(page, 'Save check-in');
}

async function enterPrivateTexts(page: Page) {
  await checkInWithNote(page);
  await pressButton(page, /Manage supplements/);
  await pressButton(page, 'Add a supplement');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill(PRIVATE_TEXTS.supplement);
  await pressButton(page, 'Save supplement');
  await expect(
    page.getByRole('button', { name: PRIVATE_TEXTS.supplement }),
  ).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Coach');
  await sendMessage(page, PRIVATE_TEXTS.message);
  await expect(getUserMessage(page, PRIVATE_TEXTS.message)).toBeVisible();
  await getMessageInput(page).fill(PRIVATE_TEXTS.draft);
}

async function readSharedFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

function readSession(page: Page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('keychain/session')),
  );
}

async function exportSignedInAccount(page: Page, backend) {
  const { token } = await readSession(page);
  return (await backend.buildUser({ token, account: {} }).api.get('/export'))
    .data;
}

test('acceptance check 12: deletion', async ({ page, device, backend }) => {
  const member = await backend.createMember();
  await openCoach(page, device, member);
  await pressButton(page, 'Start my plan');
  await checkInWithNote(page);

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await expect(page.getByText(/Cancel it separately/)).toBeVisible();
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await signIn(page, backend, member.email);

  await expect(
    page.getByRole('checkbox', { name: 'I understand' }),
  ).toBeVisible();
  const dataExport = await exportSignedInAccount(page, backend);
  expect(dataExport.user.id).not.toBe(member.accountId);
  expect(dataExport).toMatchObject({
    intakes: [],
    plans: [],
    checkIns: [],
    entitlement: null,
  });
  expect(await dumpDeviceStorage(page)).not.toContain(member.accountId);
});

test('an export includes a check-in that was still queued', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp(await backend.createSubscriber());
  const restoreRequests = await failPostRequests(page, '/api/checkins');
  await checkInWithNote(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Export data/);
  await pressButton(page, 'Create export');
  await expect(page.getByText('1 entry is only on this phone')).toBeVisible();

  await restoreRequests();
  const json = await readSharedFile(page, /^(Create it anyway|Create export)$/);

  expect(JSON.parse(json).checkIns).toMatchObject([
    { note: 'Crème brûlée after dinner' },
  ]);
});

test('a free member shares the doctor summary from the banner', async ({
  page,
  device,
  backend,
}) => {
  await device.launchApp(
    await backend.createMember({ warningSigns: ['weight_loss'] }),
  );

  await pressButton(page, 'Share a summary with your doctor');
  const content = await readSharedFile(page, 'Create summary');

  expect(content).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('a second account on the same phone sees nothing of the first', async ({
  page,
  device,
  backend,
}) => {
  const firstMember = await backend.createMember({
    warningSigns: ['weight_loss'],
  });
  const secondMember = await backend.createMember();
  await backend.advanceDays(1);
  await openCoach(page, device, firstMember);
  await pressButton(page, 'Start my plan');
  await enterPrivateTexts(page);
  await signOut(page);

  await signIn(page, backend, secondMember.email);
  await pressButton(page, 'Close');
  await pressButton(page, 'Unlock day 1');
  await pressButton(page, 'Start my plan');
  await expect(
    page.getByRole('button', { name: 'Check in', exact: true }),
  ).toBeVisible();
  for (const tabName of ['Plan', 'Track', 'Settings', 'Coach']) {
    await openTab(page, tabName);
  }

  await expect(getMessageInput(page)).toHaveValue('');
  const visibleData =
    (await page.content()) +
    JSON.stringify(await exportSignedInAccount(page, backend));
  const firstAccountTexts = [
    firstMember.email,
    'Speak with a doctor first',
    ...Object.values(PRIVATE_TEXTS),
  ];
  expect(firstAccountTexts.filter(text => visibleData.includes(text))).toEqual(
    [],
  );
  await expect(firstMember.api.get('/account')).rejects.toMatchObject({
    status: 401,
  });
});

test('the device stores nothing private in plain text after a full journey', async ({
  page,
  device,
  backend,
}) => {
  const email = generateEmail();
  await device.launchApp();
  await completeIntake(page, backend, {
    suspectedFoods: ['onion_garlic'],
    goalText: PRIVATE_TEXTS.goal,
  });
  const visitorDump = await dumpDeviceStorage(page);
  await saveWithEmail(page, backend, email);
  await pressButton(page, 'Start my plan');
  await enterPrivateTexts(page);
  await device.waitForCacheWrite();

  const dump = visitorDump + (await dumpDeviceStorage(page));

  const { token } = await readSession(page);
  const secrets = [
    email,
    token,
    'onion_garlic',
    ...Object.values(PRIVATE_TEXTS),
  ];
  expect(dump).toContain('session/queryCache');
  expect(dump).toContain('/syncQueue');
  expect(secrets.filter(secret => dump.includes(secret))).toEqual([]);
});
