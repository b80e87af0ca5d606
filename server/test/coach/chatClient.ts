import { vi } from 'vitest';
import { modelCallCounts } from '../../src/database/schema/coach.ts';
import { createPlanUser } from '../plan/planClient.ts';

export function buildChatRequest(text = 'What should I focus on?') {
  return { id: crypto.randomUUID(), text };
}

export async function createChatUser(server, answers = {}) {
  const user = await createPlanUser(server, answers);
  const sendMessage = (text?: string) =>
    user.post('/chat', buildChatRequest(text));
  return {
    ...user,
    sendMessage,
    /** Sends "Message 1", "Message 2" and so on, in order. */
    async sendMessages(messageCount: number, prefix = 'Message') {
      for (let number = 1; number <= messageCount; number += 1) {
        await sendMessage(`${prefix} ${number}`);
      }
    },
    listMessages: async (query = '') =>
      (await user.get(`/chat${query}`)).body.messages,
    getMemoryNote: async () => (await user.get('/chat/memory')).body.note,
  };
}

/** Maps each message to "user", "assistant" or the level of its notice. */
export function listMessageKinds(messages) {
  return messages.map(({ role, doctorNotice }) => doctorNotice?.level ?? role);
}

export function listUserTexts(messages) {
  return messages.filter(({ role }) => role === 'user').map(({ text }) => text);
}

/** Holds the next call of `methodName` until the test resolves it. */
export function deferModelCall(coachModel, methodName: string) {
  let resolveCall;
  const result = new Promise(resolve => (resolveCall = resolve));
  const spy = vi.spyOn(coachModel, methodName);
  const started = new Promise(resolve => {
    spy.mockImplementationOnce(() => {
      resolve(undefined);
      return result;
    });
  });
  return { spy, started, resolveCall };
}

export function setModelCallCount(server, { userId }, callCount) {
  return server.database
    .insert(modelCallCounts)
    .values({ userId, date: '2027-01-01', callCount });
}
