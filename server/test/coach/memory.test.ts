import { afterEach, expect, it, vi } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { dumpDatabase } from '../support/databaseDump.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  buildChatRequest,
  createChatUser,
  deferModelCall,
  listUserTexts,
} from './chatClient.ts';

const server = await createTestServer();
const { coachModel } = server;

afterEach(() => vi.restoreAllMocks());

function mockSummary(summary) {
  return vi.spyOn(coachModel, 'summarizeMemory').mockResolvedValue(summary);
}

/** Sends `text` through a new app. Closing the returned app waits for its refresh. */
async function startExchanges(user, exchangeCount, text = 'Hello') {
  const app = server.buildSecondApp();
  for (let index = 0; index < exchangeCount; index += 1) {
    await createApiClient(app, user.token).post(
      '/chat',
      buildChatRequest(text),
    );
  }
  return { closeApp: () => app.close() };
}

async function completeExchanges(user, exchangeCount, text?) {
  await (await startExchanges(user, exchangeCount, text)).closeApp();
}

async function createUserWithNote(summary = 'First note') {
  const user = await createChatUser(server);
  const summarizeMemory = mockSummary(summary);
  await completeExchanges(user, 5, 'Earlier');
  summarizeMemory.mockClear();
  return { user, summarizeMemory };
}

it('writes no note before the tenth message', async () => {
  const user = await createChatUser(server);

  await completeExchanges(user, 4);

  expect(await user.getMemoryNote()).toBeNull();
});

it('writes the note after the tenth message', async () => {
  const { user } = await createUserWithNote();

  expect(await user.getMemoryNote()).toEqual({
    summary: 'First note',
    updatedAt: '2027-01-01T12:00:00.000Z',
  });
});

it('encrypts the note', async () => {
  await createUserWithNote('You work night shifts.');

  expect(await dumpDatabase(server.database)).not.toContain('night shifts');
});

it('refreshes from the old note and the next ten messages', async () => {
  const { user, summarizeMemory } = await createUserWithNote();

  await completeExchanges(user, 5, 'Later');

  expect(summarizeMemory).toHaveBeenCalledOnce();
  const [{ memoryNote, messages }] = summarizeMemory.mock.calls[0];
  expect(memoryNote).toBe('First note');
  expect(listUserTexts(messages)).toEqual(Array(5).fill('Later'));
});

it('sends the note with the next message', async () => {
  const { user } = await createUserWithNote();
  const generateReply = vi.spyOn(coachModel, 'generateReply');

  await user.sendMessage();

  expect(generateReply.mock.calls[0][0].memoryNote).toBe('First note');
});

it('finishes a refresh that outlives its reply before shutting down', async () => {
  const user = await createChatUser(server);
  const { resolveCall } = deferModelCall(coachModel, 'summarizeMemory');
  const { closeApp } = await startExchanges(user, 5);

  setTimeout(resolveCall, 100, 'Late note');
  await closeApp();

  expect((await user.getMemoryNote()).summary).toBe('Late note');
});

it.each([
  ['fails', () => Promise.reject(new Error('Model failure'))],
  ['is blank', () => Promise.resolve(' ')],
])('keeps the old note when the summary %s', async (_outcome, summarize) => {
  const { user, summarizeMemory } = await createUserWithNote();
  summarizeMemory.mockImplementation(summarize);

  await completeExchanges(user, 5);

  expect((await user.getMemoryNote()).summary).toBe('First note');
});

it('retries a failed refresh after the next message', async () => {
  const user = await createChatUser(server);
  mockSummary('Second attempt').mockRejectedValueOnce(
    new Error('Model failure'),
  );
  await completeExchanges(user, 5);

  await completeExchanges(user, 1);

  expect((await user.getMemoryNote()).summary).toBe('Second attempt');
});

it.each([
  ['the last whole line', `${'a'.repeat(1500)}\n${'b'.repeat(1500)}`, 1500],
  ['the last whole sentence', `${'a'.repeat(1500)}. ${'b'.repeat(1500)}`, 1501],
  ['2,000 characters', 'a'.repeat(3000), 2000],
])('cuts a long summary at %s', async (_boundary, summary, length) => {
  const { user } = await createUserWithNote(summary);

  expect((await user.getMemoryNote()).summary).toHaveLength(length);
});

it('lets a member whose subscription ended clear the note', async () => {
  const { user } = await createUserWithNote();
  server.receiptVerifier.setAutoRenewal(false);
  for (let index = 0; index < 5; index += 1) {
    // Each request keeps the session from expiring.
    server.clock.advanceTime({ days: 80 });
    await user.getMemoryNote();
  }

  await user.delete('/chat/memory');

  expect((await user.get('/chat')).status).toBe(402);
  expect(await user.getMemoryNote()).toBeNull();
});

it('discards a refresh that was running when the note was cleared', async () => {
  const user = await createChatUser(server);
  const { started, resolveCall } = deferModelCall(
    coachModel,
    'summarizeMemory',
  );
  const { closeApp } = await startExchanges(user, 5);
  await started;

  await user.delete('/chat/memory');
  resolveCall('Stale note');
  await closeApp();

  expect(await user.getMemoryNote()).toBeNull();
});

it('never summarizes a message from before a clear', async () => {
  const { user, summarizeMemory } = await createUserWithNote();
  await completeExchanges(user, 3, 'Before');
  await user.delete('/chat/memory');

  await completeExchanges(user, 5, 'After');

  const [{ memoryNote, messages }] = summarizeMemory.mock.calls[0];
  expect(memoryNote).toBeNull();
  expect(listUserTexts(messages)).toEqual(Array(5).fill('After'));
});
