import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { users } from '../../src/database/schema/users.ts';
import { createApiClient } from '../support/apiClient.ts';
import { dumpDatabase } from '../support/databaseDump.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  buildChatRequest,
  createChatUser,
  deferModelCall,
  listMessageKinds,
  listUserTexts,
  setModelCallCount,
} from './chatClient.ts';

const SEVERE_TEXT = 'There is blood in my stool';
const REPLY = { text: 'A reply.', urgency: 'none' as const };

const server = await createTestServer();
const { coachModel } = server;

afterEach(() => vi.restoreAllMocks());

function mockReply(reply) {
  return vi
    .spyOn(coachModel, 'generateReply')
    .mockResolvedValue({ ...REPLY, ...reply });
}

describe('sending', () => {
  it('returns the messages that it adds to the thread', async () => {
    const user = await createChatUser(server);

    const { body } = await user.sendMessage();

    expect(listMessageKinds(body.messages)).toEqual(['user', 'assistant']);
    expect(await user.listMessages()).toEqual(body.messages);
  });

  it.each([
    [' \n ', 'Type a message first.'],
    ['a'.repeat(2001), 'Keep this to 2,000 characters or fewer.'],
  ])('rejects invalid text %#', async (text, message) => {
    const user = await createChatUser(server);

    const { body } = await user.sendMessage(text);

    expect(body.fields).toEqual({ text: message });
  });

  it('accepts 2,000 characters', async () => {
    const user = await createChatUser(server);

    expect((await user.sendMessage('a'.repeat(2000))).status).toBe(200);
  });

  it('requires a subscription', async () => {
    const member = await server.createMember();

    expect((await member.post('/chat', buildChatRequest())).status).toBe(402);
  });

  it('keeps the text out of the database dump and the log', async () => {
    const user = await createChatUser(server);

    await user.sendMessage('Is rhubarb ok?');

    expect(
      (await dumpDatabase(server.database)) + server.logLines.join(),
    ).not.toMatch(/rhubarb/i);
  });

  it('holds no database connection while the model runs', async () => {
    const user = await createChatUser(server);
    const { started, resolveCall } = deferModelCall(
      coachModel,
      'generateReply',
    );
    const pool = server.database.$client;

    const response = user.sendMessage();
    await started;

    expect(pool.totalCount - pool.idleCount).toBe(0);
    resolveCall(REPLY);
    await response;
  });

  it('answers 401 when the account is deleted while the model runs', async () => {
    const user = await createChatUser(server);
    const { started, resolveCall } = deferModelCall(
      coachModel,
      'generateReply',
    );
    const response = user.sendMessage();
    await started;

    await server.database.delete(users).where(eq(users.id, user.userId));
    resolveCall(REPLY);

    expect((await response).status).toBe(401);
  });
});

describe('food mentions', () => {
  it('lists three foods of the reply, starting with the one asked about and its swap', async () => {
    const user = await createChatUser(server);
    mockReply({ text: 'Try rice, carrots or chives in place of **garlic**.' });

    const { body } = await user.sendMessage('is garlic ok?');

    expect(body.messages[1].foodMentions).toMatchObject([
      { name: 'garlic', pictureKey: 'garlic' },
      { name: 'chives' },
      { name: 'rice' },
    ]);
  });

  it('skips a FODMAP that only explains a food', async () => {
    const user = await createChatUser(server);
    mockReply({ text: 'Honey is rich in fructose.' });

    const { body } = await user.sendMessage();

    expect(body.messages[1].foodMentions).toMatchObject([{ name: 'honey' }]);
  });

  it('lists no food under an emergency notice', async () => {
    const user = await createChatUser(server);
    mockReply({ text: 'This is not about the garlic.', urgency: 'emergency' });

    const { body } = await user.sendMessage();

    expect(body.messages.at(-1).foodMentions).toEqual([]);
  });
});

describe('doctor-first reply', () => {
  it.each([
    ['The bowl was red', 'none', ['user', 'doctor', 'assistant']],
    ['I have chest pain', 'none', ['user', 'emergency', 'assistant']],
    ['I am pregnant', 'none', ['user', 'precaution', 'assistant']],
    ['Is blood orange ok?', 'none', ['user', 'assistant']],
    ['Something feels off', 'doctor', ['user', 'doctor', 'assistant']],
    ['I am pregnant', 'doctor', ['user', 'doctor', 'assistant']],
    [SEVERE_TEXT, 'emergency', ['user', 'emergency', 'assistant']],
    ['I have chest pain', 'doctor', ['user', 'emergency', 'assistant']],
  ])(
    'answers "%s" with model urgency %s as %j',
    async (text, urgency, expected) => {
      const user = await createChatUser(server);
      mockReply({ urgency });

      const { body } = await user.sendMessage(text);

      expect(listMessageKinds(body.messages)).toEqual(expected);
    },
  );

  it('is in the thread while the model runs', async () => {
    const user = await createChatUser(server);
    const { started, resolveCall } = deferModelCall(
      coachModel,
      'generateReply',
    );

    const response = user.sendMessage(SEVERE_TEXT);
    await started;

    expect(listMessageKinds(await user.listMessages())).toEqual([
      'user',
      'doctor',
    ]);
    resolveCall(REPLY);
    await response;
  });

  it.each([
    ['a model failure', 503, () => (coachModel.mode = 'failing')],
    ['the daily limit', 429, user => setModelCallCount(server, user, 100)],
  ])('survives %s', async (_cause, status, arrangeFailure) => {
    const user = await createChatUser(server);
    await arrangeFailure(user);

    const response = await user.sendMessage(SEVERE_TEXT);

    expect(response.status).toBe(status);
    expect(listMessageKinds(await user.listMessages())).toEqual([
      'user',
      'doctor',
    ]);
  });

  it('survives the 30-second timeout', async () => {
    const user = await createChatUser(server);
    coachModel.mode = 'slow';
    const shortSignal = AbortSignal.timeout(100);
    const createSignal = vi
      .spyOn(AbortSignal, 'timeout')
      .mockReturnValue(shortSignal);

    const { body } = await user.sendMessage(SEVERE_TEXT);

    expect(createSignal).toHaveBeenCalledWith(30_000);
    expect(body).toEqual({
      code: 'coach_unavailable',
      message: 'Coach is busy, try again',
    });
    expect(listMessageKinds(await user.listMessages())).toEqual([
      'user',
      'doctor',
    ]);
  });
});

describe('retries', () => {
  it('adds only the reply after a failure', async () => {
    const user = await createChatUser(server);
    const request = buildChatRequest(SEVERE_TEXT);
    coachModel.mode = 'failing';
    await user.post('/chat', request);
    coachModel.mode = 'normal';

    await user.post('/chat', request);

    expect(listMessageKinds(await user.listMessages())).toEqual([
      'user',
      'doctor',
      'assistant',
    ]);
  });

  it('calls the model once for concurrent and later retries', async () => {
    const user = await createChatUser(server);
    const request = buildChatRequest();
    const generateReply = mockReply({});

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => user.post('/chat', request)),
    );
    responses.push(await user.post('/chat', request));

    const messages = await user.listMessages();
    expect(responses.map(({ body }) => body)).toEqual(
      Array(6).fill({ messages }),
    );
    expect(generateReply).toHaveBeenCalledOnce();
  });

  it('keeps the first reply when two servers answer the same message', async () => {
    const user = await createChatUser(server);
    const request = buildChatRequest();
    const secondApp = server.buildSecondApp();
    const { started, resolveCall } = deferModelCall(
      coachModel,
      'generateReply',
    );
    const slowResponse = user.post('/chat', request);
    await started;

    const fastResponse = await createApiClient(secondApp, user.token).post(
      '/chat',
      request,
    );
    resolveCall(REPLY);

    expect((await slowResponse).body).toEqual(fastResponse.body);
    await secondApp.close();
  });

  it('rejects a used id with other text', async () => {
    const user = await createChatUser(server);
    const request = buildChatRequest();
    await user.post('/chat', request);

    expect(
      (await user.post('/chat', { ...request, text: SEVERE_TEXT })).status,
    ).toBe(409);
  });

  it('keeps two users with the same message id apart', async () => {
    const [first, second] = [
      await createChatUser(server),
      await createChatUser(server),
    ];
    const request = buildChatRequest('First');
    await first.post('/chat', request);

    await second.post('/chat', { ...request, text: 'Second' });

    expect(listUserTexts(await first.listMessages())).toEqual(['First']);
    expect(listUserTexts(await second.listMessages())).toEqual(['Second']);
  });
});

describe('daily limit', () => {
  it('admits exactly the remaining calls under concurrency', async () => {
    const user = await createChatUser(server);
    await setModelCallCount(server, user, 98);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => user.sendMessage()),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 429, 429, 429,
    ]);
  });

  it('resets on the next day', async () => {
    const user = await createChatUser(server);
    await setModelCallCount(server, user, 100);

    server.clock.advanceTime({ days: 1 });

    expect((await user.sendMessage()).status).toBe(200);
  });
});

describe('pages', () => {
  it('returns the last ten exchanges by default', async () => {
    const user = await createChatUser(server);
    await user.sendMessages(12);

    const messages = await user.listMessages();

    expect(messages).toHaveLength(20);
    expect(messages[0]).toMatchObject({ exchangeNumber: 3, text: 'Message 3' });
  });

  it('returns the exchanges before a number', async () => {
    const user = await createChatUser(server);
    await user.sendMessages(3);

    expect(listUserTexts(await user.listMessages('?before=3'))).toEqual([
      'Message 1',
      'Message 2',
    ]);
  });

  it.each(['0', '1.5', 'first', '99999999999'])(
    'rejects before=%s',
    async before => {
      const user = await server.createSubscriber();

      expect((await user.get(`/chat?before=${before}`)).status).toBe(422);
    },
  );
});
