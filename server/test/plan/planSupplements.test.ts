import { describe, expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';
import { createSupplement } from '../support/trackingBuilders.ts';
import {
  CONSTIPATION_ANSWERS,
  createPlanUser,
  findByKey,
  listKeys,
} from './planClient.ts';

const server = await createTestServer();

async function createPsylliumUser(answers = {}) {
  const user = await createPlanUser(server, {
    ...CONSTIPATION_ANSWERS,
    ...answers,
  });
  const item = findByKey((await user.getPlan()).items, 'psyllium');
  const [entry] = await user.listSupplements();
  return { user, item, entry };
}

describe('a suggested supplement', () => {
  it('is on Today from day 1', async () => {
    const { user, item } = await createPsylliumUser();

    expect(await user.listSupplements()).toMatchObject([
      { planItemId: item.id, name: 'Psyllium husk', slot: 'morning' },
    ]);
  });

  it('is marked as on Today in the plan', async () => {
    const { item } = await createPsylliumUser();

    expect(item.isOnToday).toBe(true);
  });

  it('stays off Today under a red flag', async () => {
    const { item } = await createPsylliumUser({ conditions: ['ibs'] });

    expect(item).toMatchObject({ requiresClinician: true, isOnToday: false });
  });

  it('gets one entry when the user adds it twice', async () => {
    const { user, item } = await createPsylliumUser({ conditions: ['ibs'] });
    const url = `/plan/items/${item.id}/supplement-entry`;

    await Promise.all([user.post(url), user.post(url)]);

    expect(await user.listSupplements()).toHaveLength(1);
  });

  it('reuses an entry that the user created under the same name', async () => {
    const user = await createPlanUser(server, CONSTIPATION_ANSWERS);
    const id = await createSupplement(user, { name: 'psyllium HUSK' });

    await user.getPlan();

    expect(await user.listSupplements()).toMatchObject([
      { id, interventionKey: 'psyllium' },
    ]);
  });

  it('is not put back after the user deletes its entry', async () => {
    const { user, entry } = await createPsylliumUser();
    await user.delete(`/supplements/${entry.id}`);

    await user.logDays(8);

    expect(await user.listSupplements()).toEqual([]);
  });

  it('gets the increased dose on Today after a step up', async () => {
    const { user } = await createPsylliumUser();

    await user.logDays(8, { stoolType: 1 });

    expect(await user.listSupplements()).toMatchObject([
      { dose: '2 teaspoons in a large glass of water' },
    ]);
  });

  it('keeps an edited dose through a step up', async () => {
    const { user, entry } = await createPsylliumUser();
    await user.put(`/supplements/${entry.id}`, {
      name: entry.name,
      dose: 'Half a teaspoon',
      slot: 'morning',
    });

    await user.logDays(8, { stoolType: 1 });

    expect(await user.listSupplements()).toMatchObject([
      { dose: 'Half a teaspoon' },
    ]);
  });

  it('keeps its entry through a phase change', async () => {
    const { user, entry } = await createPsylliumUser();
    server.clock.advanceTime({ days: 28 });

    await user.getPlan();

    expect(await user.listSupplements()).toEqual([entry]);
  });

  it.each([
    ['is suggested again', {}],
    [
      'is now reported as helpful',
      { triedRemedies: ['psyllium'], helpfulRemedies: ['psyllium'] },
    ],
  ])('keeps its entry in a new version when it %s', async (_, answers) => {
    const { user, entry } = await createPsylliumUser();
    await user.claimIntake({ ...CONSTIPATION_ANSWERS, ...answers });

    await user.getPlan();

    const entries = (await user.listSupplements()).filter(
      ({ name }) => name === 'Psyllium husk',
    );
    expect(entries).toMatchObject([{ id: entry.id }]);
  });

  it('leaves Today after a side effect', async () => {
    const { user, item } = await createPsylliumUser();

    await user.post(`/plan/items/${item.id}/replace`, {
      reason: 'side_effect',
    });

    expect(await user.listSupplements()).toEqual([]);
  });
});

describe('new answers with "Keep my plan"', () => {
  async function addThyroidMedicine() {
    const { user } = await createPsylliumUser();
    await user.claimIntake({ prescriptionMedications: ['thyroid'] }, 'keep');
    return { user, plan: await user.getPlan() };
  }

  it('remove a contraindicated supplement from the plan', async () => {
    const { plan } = await addThyroidMedicine();

    expect(listKeys(plan.items)).not.toContain('psyllium');
  });

  it('remove a contraindicated supplement from Today', async () => {
    const { user } = await addThyroidMedicine();

    expect(await user.listSupplements()).toEqual([]);
  });

  it('explain a removal in the same version', async () => {
    const { plan } = await addThyroidMedicine();

    expect(plan).toMatchObject({
      version: 1,
      safetyRemovals: [
        {
          title: 'Psyllium husk',
          explanation:
            'You take thyroid medicine. Psyllium can change how much of your medicine you absorb. We have taken this out of your plan.',
        },
      ],
    });
  });

  it('remove a contraindicated already-working supplement from Today', async () => {
    const user = await createPlanUser(server, {
      conditions: ['ibs'],
      triedRemedies: ['ginger'],
      helpfulRemedies: ['ginger'],
    });
    const [ginger] = (await user.getPlan()).workingItems;
    const { body } = await user.post(
      `/plan/items/${ginger.id}/supplement-entry`,
    );
    await user.claimIntake(
      { prescriptionMedications: ['anticoagulant'] },
      'keep',
    );

    await user.getPlan();

    expect(body.workingItems).toMatchObject([{ isOnToday: true }]);
    expect(await user.listSupplements()).toEqual([]);
  });

  it('mark a supplement for a new red flag', async () => {
    const { user } = await createPsylliumUser();
    await user.claimIntake({ pregnancy: 'pregnant' }, 'keep');

    expect(
      findByKey((await user.getPlan()).items, 'psyllium').requiresClinician,
    ).toBe(true);
  });
});

it('does not add a habit to the supplements', async () => {
  const { user } = await createPsylliumUser();
  const [habit] = (await user.getPlan()).habits;

  expect(
    (await user.post(`/plan/items/${habit.id}/supplement-entry`)).status,
  ).toBe(404);
});

it('starts no supplement when the intake is redone within a week of a side effect', async () => {
  const user = await createPlanUser(server, CONSTIPATION_ANSWERS);
  const { id } = findByKey((await user.getPlan()).items, 'psyllium');
  await user.post(`/plan/items/${id}/replace`, { reason: 'side_effect' });
  server.clock.advanceTime({ days: 6 });

  await user.claimIntake(CONSTIPATION_ANSWERS);

  const { items } = await user.getPlan();
  expect(items.filter(({ kind }) => kind === 'supplement')).toEqual([]);
});
