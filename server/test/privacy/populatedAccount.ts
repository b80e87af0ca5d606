import pg from 'pg';
import { createSandboxReceipt } from '../fakes/fakeReceiptVerifier.ts';
import { listTableNames } from '../support/databaseDump.ts';
import { buildClaim } from '../support/intakeBuilders.ts';
import { signInByEmail } from '../support/signInClient.ts';
import { generateEmail } from '../support/testServer.ts';
import {
  buildCheckInWrite,
  buildHabitLogWrite,
  buildSupplementLogWrite,
  createSupplement,
  syncSupplementLogs,
} from '../support/trackingBuilders.ts';

const TRACKED_DAY_COUNT = 18;
const MESSAGE_COUNT = 5;

/** What the populated account enters. No text of the app's own contains any of these. */
export const PRIVATE_TEXTS = {
  answer: 'Dance at the Okavango reunion',
  note: 'Long shift at the observatory',
  message: 'What should I pack for Timbuktu?',
  supplementName: 'Zanzibar blend',
};

async function trackDays(server, user, { entryId, habitId }) {
  for (let dayIndex = 0; dayIndex < TRACKED_DAY_COUNT; dayIndex++) {
    server.clock.advanceTime({ days: 1 });
    const date = server.clock.getCurrentTime().toISOString().slice(0, 10);
    await user.post(
      '/checkins',
      buildCheckInWrite({ date, note: PRIVATE_TEXTS.note }),
    );
    await syncSupplementLogs(user, buildSupplementLogWrite(entryId, { date }));
    await user.post('/habit-logs/sync', {
      items: [buildHabitLogWrite(habitId, { date })],
    });
  }
}

/** Returns the id of a message. Closing the app waits for the memory note refresh. */
async function sendMessages(server, email: string) {
  const app = server.buildSecondApp();
  const user = await signInByEmail({ ...server, app }, email);
  const ids = Array.from({ length: MESSAGE_COUNT }, () => crypto.randomUUID());
  for (const id of ids) {
    await user.post('/chat', { id, text: PRIVATE_TEXTS.message });
  }
  await app.close();
  return ids[0];
}

/** Uses every feature through the API, from January 1 to January 19, so that every table gets a row. */
export async function createPopulatedAccount(server) {
  const claim = buildClaim({ goalText: PRIVATE_TEXTS.answer });
  await server.visitor.post('/intakes/result', { answers: claim.answers });
  const user = await signInByEmail(server, generateEmail());
  await user.post('/intakes/claim', claim);
  const receipt = createSandboxReceipt('yearly', server.clock.getCurrentTime());
  await user.post('/entitlement', { receipt });

  const { body: plan } = await user.get('/plan');
  const habitId = plan.habits[0].id;
  const entryId = await createSupplement(user, {
    name: PRIVATE_TEXTS.supplementName,
  });
  await trackDays(server, user, { entryId, habitId });
  const messageId = await sendMessages(server, user.email);
  await user.post('/foods/check', { food: 'garlic' });
  await user.put('/foods/marking', { foodKey: 'garlic', marking: 'bothers' });
  for (const url of ['/plan', '/trends', '/export', '/doctor-summary']) {
    await user.get(url);
  }

  const recordIds = {
    intakeId: claim.id,
    planId: plan.id,
    habitId,
    entryId,
    messageId,
  };
  return { ...user, receipt, recordIds };
}

/** Returns each table's rows as JSON text, keyed by table name. With `userId`, only the rows that contain it. */
export async function readTables(database, userId = '') {
  const rowsByTable: Record<string, string[]> = {};
  for (const tableName of await listTableNames(database)) {
    const { rows } = await database.$client.query(
      `select to_json(record)::text as json from ${pg.escapeIdentifier(tableName)} record order by 1`,
    );
    rowsByTable[tableName] = rows
      .map(row => row.json)
      .filter(json => json.includes(userId));
  }
  return rowsByTable;
}
