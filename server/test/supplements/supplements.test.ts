import { describe, expect, it } from 'vitest';
import { buildClaim } from '../support/intakeBuilders.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  buildSupplementWrite,
  createSupplement,
  insertPlanItem,
} from '../support/trackingBuilders.ts';

const server = await createTestServer();

const ENTRY_ID = '7b0c5a52-6f0e-4f6b-9d53-0d6f4c1a2b3c';
const ENTRY_URL = `/supplements/${ENTRY_ID}`;
const SUPPLEMENT_ITEM = { kind: 'supplement', interventionKey: 'psyllium' };

function putEntry(user, overrides = {}) {
  return user.put(ENTRY_URL, buildSupplementWrite(overrides));
}

async function createUserWithEntry() {
  const user = await server.createSubscriber();
  await putEntry(user);
  return user;
}

async function fetchSupplements(user) {
  const { body } = await user.get('/supplements');
  return body.supplements;
}

describe('PUT /supplements/:id', () => {
  it("starts a new entry on the user's current date", async () => {
    const user = await server.createSubscriber({
      timezone: 'Pacific/Auckland',
    });

    const { body } = await putEntry(user);

    expect(body).toMatchObject({
      id: ENTRY_ID,
      planItemId: null,
      interventionKey: null,
      name: 'Psyllium',
      dose: '5 g',
      slot: 'morning',
      active: true,
      startDate: '2027-01-02',
      endDate: null,
    });
  });

  it('creates one entry for concurrent repeats', async () => {
    const user = await server.createSubscriber();

    const responses = await Promise.all([putEntry(user), putEntry(user)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await fetchSupplements(user)).toHaveLength(1);
  });

  it('edits an entry in place', async () => {
    const user = await createUserWithEntry();
    await createSupplement(user, { name: 'Zinc' });
    server.clock.advanceTime({ days: 3 });

    await putEntry(user, { name: 'Psyllium husk', slot: 'evening' });

    expect(await fetchSupplements(user)).toMatchObject([
      { name: 'Psyllium husk', slot: 'evening', startDate: '2027-01-01' },
      { name: 'Zinc' },
    ]);
  });

  it.each([undefined, null, '  '])('stores the dose %j as null', async dose => {
    const user = await server.createSubscriber();

    const { body } = await putEntry(user, { dose });

    expect(body.dose).toBeNull();
  });

  it.each([
    [{ name: '  ' }, { name: 'Enter a name.' }],
    [
      { name: 'a'.repeat(61) },
      { name: 'Keep this to 60 characters or fewer.' },
    ],
    [
      { dose: 'a'.repeat(121) },
      { dose: 'Keep this to 120 characters or fewer.' },
    ],
    [{ slot: 'night' }, { slot: 'Choose morning, afternoon or evening.' }],
  ])('refuses invalid input %# by field', async (overrides, fields) => {
    const user = await server.createSubscriber();

    expect(await putEntry(user, overrides)).toMatchObject({
      status: 422,
      body: { fields },
    });
  });

  it('caps concurrent additions at 30 active entries', async () => {
    const user = await server.createSubscriber();

    await Promise.all(Array.from({ length: 33 }, () => createSupplement(user)));

    expect(await fetchSupplements(user)).toHaveLength(30);
  });

  it('does not restore a deleted entry', async () => {
    const user = await createUserWithEntry();
    await user.delete(ENTRY_URL);

    expect(await putEntry(user)).toMatchObject({ status: 409 });
  });

  it("leaves another user's entry with the same id unchanged", async () => {
    const user = await createUserWithEntry();
    const otherUser = await createUserWithEntry();

    await putEntry(otherUser, { name: 'Zinc' });
    await otherUser.delete(ENTRY_URL);

    expect(await fetchSupplements(user)).toMatchObject([
      { name: 'Psyllium', active: true },
    ]);
  });
});

describe('adding a supplement from the plan', () => {
  it('keeps the link to the plan item through an edit', async () => {
    const user = await server.createSubscriber();
    const planItemId = await insertPlanItem(server, user, SUPPLEMENT_ITEM);
    await putEntry(user, { planItemId });

    const { body } = await putEntry(user, { dose: '10 g' });

    expect(body).toMatchObject({ planItemId, interventionKey: 'psyllium' });
  });

  it('refuses a second entry for the same plan item', async () => {
    const user = await server.createSubscriber();
    const planItemId = await insertPlanItem(server, user, SUPPLEMENT_ITEM);
    await createSupplement(user, { planItemId });

    expect(await putEntry(user, { planItemId })).toMatchObject({ status: 409 });
  });

  it.each([
    { kind: 'lifestyle' },
    { kind: 'supplement', endDate: '2027-01-01' },
  ])('refuses the plan item %j', async planItem => {
    const user = await server.createSubscriber();
    const planItemId = await insertPlanItem(server, user, planItem);

    expect(await putEntry(user, { planItemId })).toMatchObject({ status: 404 });
  });

  it("refuses another user's plan item", async () => {
    const planItemId = await insertPlanItem(
      server,
      await server.createSubscriber(),
      SUPPLEMENT_ITEM,
    );
    const otherUser = await server.createSubscriber();

    expect(await putEntry(otherUser, { planItemId })).toMatchObject({
      status: 404,
    });
  });
});

describe('DELETE /supplements/:id', () => {
  async function createUserWithDeletedEntry() {
    const user = await createUserWithEntry();
    server.clock.setTime('2027-01-05T12:00:00Z');
    await user.delete(ENTRY_URL);
    return user;
  }

  it("keeps the entry listed for yesterday's log", async () => {
    const user = await createUserWithDeletedEntry();

    expect(await fetchSupplements(user)).toMatchObject([
      { active: false, endDate: '2027-01-04' },
    ]);
  });

  it('drops the entry from the list on the next day', async () => {
    const user = await createUserWithDeletedEntry();

    server.clock.advanceTime({ days: 1 });

    expect(await fetchSupplements(user)).toEqual([]);
  });

  it('changes nothing when repeated on a later day', async () => {
    const user = await createUserWithDeletedEntry();
    server.clock.advanceTime({ days: 3 });

    expect(await user.delete(ENTRY_URL)).toMatchObject({ status: 204 });
    expect(await fetchSupplements(user)).toEqual([]);
  });

  it('drops an entry that was added today at once', async () => {
    const user = await createUserWithEntry();

    await user.delete(ENTRY_URL);

    expect(await fetchSupplements(user)).toEqual([]);
  });

  it("answers 404 for another user's entry", async () => {
    await createUserWithEntry();
    const otherUser = await server.createSubscriber();

    expect(await otherUser.delete(ENTRY_URL)).toMatchObject({ status: 404 });
  });
});

describe('caution checks', () => {
  const ANTICOAGULANT_ANSWERS = { prescriptionMedications: ['anticoagulant'] };

  it('warns before saving, without a subscription', async () => {
    const user = await server.createMember();
    await user.post('/intakes/claim', buildClaim(ANTICOAGULANT_ANSWERS));

    const { body } = await user.post('/supplements/caution-check', {
      name: 'Turmeric',
    });

    expect(body.status).toBe('caution');
  });

  it('checks a saved entry against answers given later', async () => {
    const user = await server.createSubscriber();
    await putEntry(user, { name: 'Turmeric' });
    await user.post('/intakes/claim', buildClaim(ANTICOAGULANT_ANSWERS));

    const [supplement] = await fetchSupplements(user);

    expect(supplement.cautionCheck.status).toBe('caution');
  });

  it('sets requiresClinician for a red flag in a later intake that kept the plan', async () => {
    const user = await server.createSubscriber();
    await user.post('/intakes/claim', buildClaim());
    await putEntry(user, { name: 'Shilajit' });
    const goalText = 'There is blood in my stool';
    await user.post('/intakes/claim', buildClaim({ goalText }, 'keep'));

    const [supplement] = await fetchSupplements(user);

    expect(supplement.cautionCheck.requiresClinician).toBe(true);
  });

  it.each([
    [{}, false],
    [{ warningSigns: ['weight_loss'] }, true],
    [{ pain: 8 }, true],
  ])(
    'sets requiresClinician for an unlisted supplement, given %j, to %s',
    async (answers, requiresClinician) => {
      const user = await server.createSubscriber();
      await user.post('/intakes/claim', buildClaim(answers));

      const { body } = await putEntry(user, { name: 'Shilajit' });

      expect(body.cautionCheck).toMatchObject({
        status: 'not_checked',
        requiresClinician,
      });
    },
  );
});
