import { beforeAll, describe, expect, it } from 'vitest';
import { buildClaim } from '../support/intakeBuilders.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  buildCheckInWrite,
  buildHabitLogWrite,
  buildSupplementLogWrite,
  buildSupplementWrite,
} from '../support/trackingBuilders.ts';
import {
  createPopulatedAccount,
  PRIVATE_TEXTS,
  readTables,
} from './populatedAccount.ts';
import { listPrivateRoutes, sendRequest } from './routeList.ts';

const server = await createTestServer();
const owner = await createPopulatedAccount(server);
const ownerTables = await readTables(server.database, owner.userId);
const { intakeId, planId, habitId, entryId, messageId } = owner.recordIds;
const ownerTexts = [
  ...Object.values(PRIVATE_TEXTS),
  owner.email,
  owner.userId,
  planId,
];
const date = '2027-01-19';

/** Valid requests that name the owner's records. A new route with an id or a body fails until it is listed. */
const REQUEST_BY_ROUTE = {
  'DELETE /supplements/:id': { id: entryId },
  'GET /plan/versions/:id': { id: planId },
  'PATCH /account': { body: { id: owner.userId, timezone: 'Asia/Tokyo' } },
  'POST /chat': { body: { id: messageId, text: 'What did I ask before?' } },
  'POST /checkins': { body: buildCheckInWrite({ date, userId: owner.userId }) },
  'POST /entitlement': { body: { receipt: owner.receipt } },
  'POST /foods/check': { body: { food: 'garlic' } },
  'POST /foods/suggestions': { body: { food: 'gar' } },
  'POST /habit-logs/sync': {
    body: { items: [buildHabitLogWrite(habitId, { date, done: false })] },
  },
  'POST /intakes/claim': { body: { ...buildClaim(), id: intakeId } },
  'POST /plan/items/:id/replace': { id: habitId, body: { reason: 'too_hard' } },
  'POST /plan/items/:id/supplement-entry': { id: habitId },
  'POST /supplement-logs/sync': {
    body: { items: [buildSupplementLogWrite(entryId, { date, taken: false })] },
  },
  'POST /supplements/caution-check': { body: { name: 'Turmeric' } },
  'PUT /foods/marking': { body: { foodKey: 'garlic', marking: null } },
  'PUT /supplements/:id': { id: entryId, body: buildSupplementWrite() },
};

const privateRoutes = await listPrivateRoutes(server);

it("has one of the owner's ids for every route with a parameter", () => {
  const unlistedRoutes = privateRoutes.filter(
    route => route.includes(':') && !REQUEST_BY_ROUTE[route]?.id,
  );

  expect(unlistedRoutes).toEqual([]);
});

describe.each(privateRoutes)('%s from another account', route => {
  let response;

  beforeAll(async () => {
    server.clock.setTime(`${date}T12:00:00Z`);
    const subscriber = await server.createSubscriber();
    await subscriber.post('/intakes/claim', buildClaim());
    response = await sendRequest(subscriber, route, REQUEST_BY_ROUTE[route]);
  });

  // Selecting one of the owner's encrypted rows would fail its decryption, with a 500.
  it('reaches the handler without a server error', () => {
    expect(response.status).toBeOneOf([200, 204, 404, 409]);
  });

  it("returns none of the owner's data", () => {
    const responseText = JSON.stringify(response.body);

    expect(ownerTexts.filter(text => responseText.includes(text))).toEqual([]);
  });

  it("changes none of the owner's rows", async () => {
    expect(await readTables(server.database, owner.userId)).toEqual(
      ownerTables,
    );
  });
});
