import { describe, expect, it } from 'vitest';
import { buildChatRequest } from '../coach/chatClient.ts';
import { createSandboxReceipt } from '../fakes/fakeReceiptVerifier.ts';
import { CONSTIPATION_ANSWERS, createPlanUser } from '../plan/planClient.ts';
import { buildAnswers, buildClaim } from '../support/intakeBuilders.ts';
import { createTestServer, generateEmail } from '../support/testServer.ts';
import {
  buildCheckInWrite,
  buildHabitLogWrite,
  buildSupplementLogWrite,
  buildSupplementWrite,
  createSupplement,
} from '../support/trackingBuilders.ts';
import {
  buildVariants,
  listInputRoutes,
  listOutOfRangeValues,
  listReadPaths,
  listUnusualValues,
} from './requestVariants.ts';

const INPUT_ROUTES = listInputRoutes();
/** Replaced in each request, so that the server does not treat a variant as a retry. */
const PLACEHOLDER_ID = crypto.randomUUID();
const DATE_RANGE = { startDate: '2027-01-01', endDate: '2027-01-02' };

const server = await createTestServer();

async function buildValidRequests(user) {
  const plan = await user.getPlan();
  const habitId = plan.habits[0].id;
  const [{ id: entryId, planItemId, name, dose }] =
    await user.listSupplements();
  const now = server.clock.getCurrentTime();
  const email = generateEmail();
  const supplementLog = buildSupplementLogWrite(entryId, {
    entrySnapshot: { name, dose },
  });
  return {
    'POST /auth/request-code': { body: { email } },
    'POST /auth/verify': { body: { email, code: '123456', timezone: 'UTC' } },
    'PATCH /account': { body: { timezone: 'UTC' } },
    'POST /entitlement': {
      body: { receipt: createSandboxReceipt('yearly', now) },
    },
    'POST /intakes/result': { body: { answers: buildAnswers() } },
    'POST /intakes/claim': {
      body: { ...buildClaim(), id: PLACEHOLDER_ID, deviceId: 'phone' },
    },
    'POST /plan/items/{id}/replace': {
      path: { id: habitId },
      body: { reason: 'too_hard' },
    },
    'POST /plan/items/{id}/supplement-entry': { path: { id: planItemId } },
    'GET /plan/versions/{id}': { path: { id: plan.id } },
    'GET /checkins': { query: DATE_RANGE },
    'POST /checkins': {
      body: buildCheckInWrite({ tags: ['stress'], note: '' }),
    },
    'PUT /supplements/{id}': {
      path: { id: entryId },
      body: buildSupplementWrite(),
    },
    'DELETE /supplements/{id}': { path: { id: entryId } },
    'POST /supplements/caution-check': { body: { name } },
    'POST /supplement-logs/sync': { body: { items: [supplementLog] } },
    'GET /daily-logs': { query: DATE_RANGE },
    'POST /habit-logs/sync': { body: { items: [buildHabitLogWrite(habitId)] } },
    'GET /trends/weeks': { query: { beforeDate: '2027-01-04' } },
    'POST /chat': { body: { ...buildChatRequest(), id: PLACEHOLDER_ID } },
    'GET /chat': { query: { before: 2 } },
    'POST /foods/suggestions': { body: { food: 'garlic' } },
    'POST /foods/check': { body: { food: 'garlic' } },
    'PUT /foods/marking': { body: { foodKey: 'garlic', marking: 'bothers' } },
  };
}

function sendRawRequest(
  user,
  route,
  { path = {}, query = {}, body = undefined },
) {
  const [method, template] = route.split(' ');
  const encodedId = String(new URLSearchParams(path)).replace('id=', '');
  return server.app.inject({
    method,
    url: `${template.replace('{id}', encodedId)}?${new URLSearchParams(query)}`,
    payload: JSON.stringify(body)?.replace(PLACEHOLDER_ID, crypto.randomUUID()),
    headers: {
      authorization: `Bearer ${user.token}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
  });
}

/** Returns the status of each variant. A rejected sync item counts as 422. */
async function sendVariants({ route, fields }, listValues) {
  const user = await createPlanUser(server, CONSTIPATION_ANSWERS);
  const validRequest = (await buildValidRequests(user))[route];
  const outcomes = [];
  for (const variant of buildVariants(validRequest, fields, listValues)) {
    const response = await sendRawRequest(user, route, variant.request);
    outcomes.push({
      change: variant.change,
      status: response.body.includes('invalid_item')
        ? 422
        : response.statusCode,
    });
  }
  return outcomes;
}

describe.each(INPUT_ROUTES)('$route', inputRoute => {
  it('answers an unusual value in any field without a server error', async () => {
    const outcomes = await sendVariants(inputRoute, listUnusualValues);

    expect(outcomes.filter(({ status }) => status >= 500)).toEqual([]);
  });

  it('refuses a value past any stated limit', async () => {
    const outcomes = await sendVariants(inputRoute, listOutOfRangeValues);

    expect(outcomes.filter(({ status }) => status !== 422)).toEqual([]);
  });
});

it.each(INPUT_ROUTES.filter(({ route }) => !route.startsWith('GET')))(
  'refuses a body over 128 KiB on $route',
  async ({ route }) => {
    const response = await sendRawRequest(
      await server.createSubscriber(),
      route,
      {
        path: { id: crypto.randomUUID() },
        body: 'a'.repeat(128 * 1024),
      },
    );

    expect(response.statusCode).toBe(413);
  },
);

it.each(['constructor', '__proto__', 'garlic \ud83d', '🧄🧅', '\u0301\u0301'])(
  'reads an account that stores %j in every text field',
  async text => {
    const user = await createPlanUser(server, { goalText: text });
    await user.post('/checkins', buildCheckInWrite({ note: text }));
    await user.post('/chat', buildChatRequest(text));
    await user.post('/foods/check', { food: `${text} pie` });
    await createSupplement(user, { name: text, dose: text });

    const responses = await Promise.all(
      listReadPaths().map(path => user.get(path)),
    );

    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  },
);
