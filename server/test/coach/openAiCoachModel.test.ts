import Fastify from 'fastify';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createOpenAiCoachModel } from '../../src/modules/coach/openAiCoachModel.ts';
import { createApiClient } from '../support/apiClient.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  buildChatRequest,
  createChatUser,
  listMessageKinds,
} from './chatClient.ts';

const REPLY = { urgency: 'none', text: 'A **short** reply.' };
const FOOD = {
  label: 'Bigos',
  category: 'dishes',
  fodmapLevel: 'high',
  fodmaps: ['fructans', 'fructans'],
  irritants: [],
  foodGroups: ['onion_garlic'],
  allergens: [],
  animalProduct: null,
  hazards: [],
};

const handleRequest = vi.fn();
const endpoint = Fastify({ forceCloseConnections: true });
endpoint.post('/v1/chat/completions', (request, reply) =>
  handleRequest(request, reply),
);
const coachModel = createOpenAiCoachModel({
  COACH_BASE_URL: `${await endpoint.listen({ host: '127.0.0.1', port: 0 })}/v1`,
  COACH_API_KEY: 'test-key',
  COACH_MODEL: 'test-model',
});
const server = await createTestServer();
const app = server.buildSecondApp({ coachModel });
const { signal } = new AbortController();

beforeEach(() => void handleRequest.mockReset());
afterAll(() => Promise.all([app.close(), endpoint.close()]));

function buildCompletion(message, finishReason = 'stop') {
  return {
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: { role: 'assistant', ...message },
      },
    ],
  };
}

function buildJsonCompletion(output, finishReason?) {
  return buildCompletion({ content: JSON.stringify(output) }, finishReason);
}

function createErrorHandler(status, retryAfterMs = 1) {
  return (_request, reply) =>
    reply
      .code(status)
      .header('retry-after-ms', retryAfterMs)
      .send({ error: { message: 'Rejected: rhubarb' } });
}

async function sendMessage() {
  const { token } = await createChatUser(server);
  return createApiClient(app, token).post(
    '/chat',
    buildChatRequest('Is rhubarb ok?'),
  );
}

describe('reply', () => {
  it('requests a structured completion from the configured model', async () => {
    handleRequest.mockResolvedValue(buildJsonCompletion(REPLY));

    await sendMessage();

    const [{ headers, body }] = handleRequest.mock.lastCall;
    expect(headers.authorization).toBe('Bearer test-key');
    expect(body).toMatchObject({
      model: 'test-model',
      messages: [
        { role: 'system' },
        {
          role: 'user',
          content: expect.stringContaining(
            '<user_message>"Is rhubarb ok?"</user_message>',
          ),
        },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          strict: true,
          schema: { required: ['urgency', 'text'] },
        },
      },
    });
  });

  it("puts the model's notice before its text", async () => {
    handleRequest.mockResolvedValue(
      buildJsonCompletion({ ...REPLY, urgency: 'doctor' }),
    );

    const { messages } = (await sendMessage()).body;

    expect(listMessageKinds(messages)).toEqual(['user', 'doctor', 'assistant']);
    expect(messages[2].text).toBe('A **short** reply.');
  });

  it.each([429, 500])('recovers from one %i', async status => {
    handleRequest
      .mockImplementationOnce(createErrorHandler(status))
      .mockResolvedValue(buildJsonCompletion(REPLY));

    expect((await sendMessage()).status).toBe(200);
  });

  it.each([
    [429, 2],
    [500, 2],
    [401, 1],
  ])(
    'answers 503 to a persistent %i after %i attempts',
    async (status, attemptCount) => {
      handleRequest.mockImplementation(createErrorHandler(status));

      expect((await sendMessage()).status).toBe(503);
      expect(handleRequest).toHaveBeenCalledTimes(attemptCount);
    },
  );

  it("logs the type of the endpoint's error without its text", async () => {
    handleRequest.mockImplementation(createErrorHandler(400));

    await sendMessage();

    expect(server.logLines.join()).toContain('BadRequestError');
    expect(server.logLines.join()).not.toContain('rhubarb');
  });

  it.each([
    ['a refusal', buildCompletion({ content: null, refusal: 'No.' })],
    ['a truncated reply', buildJsonCompletion(REPLY, 'length')],
    ['a filtered reply', buildJsonCompletion(REPLY, 'content_filter')],
    ['invalid JSON', buildCompletion({ content: '{"text": "Half' })],
    ['a missing field', buildJsonCompletion({ text: 'No urgency.' })],
    ['blank text', buildJsonCompletion({ ...REPLY, text: ' ' })],
    ['no choice', { choices: [] }],
    ['a body that is no completion', '<html>Gateway</html>'],
  ])('reports a busy coach for %s', async (_description, completion) => {
    handleRequest.mockResolvedValue(completion);

    expect((await sendMessage()).body.message).toBe('Coach is busy, try again');
  });
});

describe('abort', () => {
  it.each([
    ['before the headers', () => undefined],
    [
      'in the body',
      (_request, reply) =>
        void reply.raw
          .writeHead(200, { 'content-type': 'application/json' })
          .write('{'),
    ],
    ['in a long Retry-After', createErrorHandler(429, 59_000)],
  ])('ends a call that stalls %s', async (_stage, stallResponse) => {
    const controller = new AbortController();
    handleRequest.mockImplementation((request, reply) => {
      stallResponse(request, reply);
      setTimeout(() => controller.abort(), 50);
    });

    await expect(
      coachModel.estimateFood('bigos', controller.signal),
    ).rejects.toThrow(/abort/i);
    expect(handleRequest).toHaveBeenCalledOnce();
  });
});

it('returns the memory summary', async () => {
  handleRequest.mockResolvedValue(
    buildJsonCompletion({ summary: '- You eat late.' }),
  );

  expect(
    await coachModel.summarizeMemory(
      { memoryNote: null, messages: [] },
      signal,
    ),
  ).toBe('- You eat late.');
});

describe('food estimate', () => {
  function estimateFood(food) {
    handleRequest.mockResolvedValue(buildJsonCompletion({ food }));
    return coachModel.estimateFood('bigos', signal);
  }

  it('has the form of a catalog entry', async () => {
    expect(await estimateFood(FOOD)).toEqual({
      label: 'Bigos',
      category: 'dishes',
      fodmapLevel: 'high',
      fodmaps: ['fructans'],
      foodGroups: ['onion_garlic'],
    });
  });

  it('is null for a non-food', async () => {
    expect(await estimateFood(null)).toBeNull();
  });

  it('lists no FODMAP at a low level', async () => {
    expect(
      (await estimateFood({ ...FOOD, fodmapLevel: 'low' })).fodmaps,
    ).toBeUndefined();
  });

  it.each([{ fodmaps: [] }, { label: ' ' }, { allergens: ['unknown'] }])(
    'rejects %j',
    async traits => {
      await expect(estimateFood({ ...FOOD, ...traits })).rejects.toThrow();
    },
  );
});
