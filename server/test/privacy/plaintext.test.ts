import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/databaseDump.ts';
import { createTestServer } from '../support/testServer.ts';
import { createPopulatedAccount, PRIVATE_TEXTS } from './populatedAccount.ts';

const server = await createTestServer();
const account = await createPopulatedAccount(server);

async function sendFailingRequests() {
  server.coachModel.mode = 'failing';
  await account.post('/chat', {
    id: crypto.randomUUID(),
    text: PRIVATE_TEXTS.message,
  });
  await account.post('/checkins', { note: PRIVATE_TEXTS.note });
  await account.get(`/unknown/${account.email}?token=${account.token}`);
}

await sendFailingRequests();

const secrets = {
  ...PRIVATE_TEXTS,
  email: account.email,
  token: account.token,
  receipt: account.receipt,
  selectedOption: '6_to_24_months',
  symptom: 'bloating',
  food: 'garlic',
};

describe.each([
  ['a database dump', await dumpDatabase(server.database), account.userId],
  ['the log', server.logLines.join(''), 'coach_unavailable'],
])('%s after a full journey', (_name, content, expectedText) => {
  it('records the journey', () => {
    expect(content).toContain(expectedText);
  });

  it.each(Object.keys(secrets))('holds no %s', secretName => {
    expect(content).not.toContain(secrets[secretName]);
  });
});
