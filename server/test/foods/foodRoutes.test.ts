import { describe, expect, it, vi } from 'vitest';
import { createPlanUser } from '../plan/planClient.ts';
import { createTestServer } from '../support/testServer.ts';
import { buildCheckInWrite } from '../support/trackingBuilders.ts';

const server = await createTestServer();

async function checkFood(user, food, options = {}) {
  return (await user.post('/foods/check', { food, ...options })).body;
}

describe('POST /foods/check', () => {
  it('gives a catalog food a verdict', async () => {
    const { result } = await checkFood(
      await createPlanUser(server),
      '  GARLIC ',
    );

    expect(result).toMatchObject({
      label: 'Garlic',
      verdict: 'caution',
      isEstimate: false,
    });
  });

  it.each([
    ['heartburn', 'trigger'],
    ['constipation', 'fine'],
  ])(
    'judges coffee for a user with %s as %s',
    async (symptom, expectedVerdict) => {
      const user = await createPlanUser(server, {
        symptoms: [symptom],
        bloating: 0,
      });

      expect((await checkFood(user, 'coffee')).result.verdict).toBe(
        expectedVerdict,
      );
    },
  );

  it("cites the user's recent check-ins", async () => {
    const user = await createPlanUser(server);
    await user.post('/checkins', buildCheckInWrite({ bloating: 9 }));

    expect((await checkFood(user, 'garlic')).result.personalReason).toContain(
      'bloating averaged 9',
    );
  });

  it('answers a typo with suggestions instead of a verdict', async () => {
    const { result, suggestions } = await checkFood(
      await createPlanUser(server),
      'garlik',
    );

    expect([result, suggestions[0].label]).toEqual([null, 'Garlic']);
  });

  it('estimates a name that looks like a typo once its spelling is confirmed', async () => {
    const { result } = await checkFood(await createPlanUser(server), 'salak', {
      isSpellingConfirmed: true,
    });

    expect(result).toMatchObject({ label: 'Salak', isEstimate: true });
  });

  it("applies the user's allergy to an estimated food", async () => {
    const user = await createPlanUser(server, {
      dietaryRestrictions: ['egg_allergy'],
    });

    expect((await checkFood(user, 'khachapuri')).result).toMatchObject({
      isEstimate: true,
      verdict: 'trigger',
    });
  });

  it('estimates an unlisted combination of catalog foods', async () => {
    const { result } = await checkFood(
      await createPlanUser(server),
      'salmon with asparagus',
    );

    expect(result).toMatchObject({ isEstimate: true, verdict: 'caution' });
  });

  it('repeats a recent estimate without the model', async () => {
    const user = await createPlanUser(server);
    await checkFood(user, 'khachapuri');
    server.coachModel.mode = 'failing';

    expect((await checkFood(user, 'KHACHAPURI')).result.label).toBe(
      'Khachapuri',
    );
  });

  it('does not reuse the estimate of one emoji for another', async () => {
    const user = await createPlanUser(server);
    vi.spyOn(server.coachModel, 'estimateFood').mockResolvedValueOnce({
      label: 'Rice',
      category: 'grains',
      fodmapLevel: 'low',
    });
    await checkFood(user, '🍚🍚');
    server.coachModel.mode = 'failing';

    expect((await checkFood(user, '🥜🥜')).code).toBe('coach_unavailable');
  });

  it('gives a non-food no verdict', async () => {
    expect(await checkFood(await createPlanUser(server), 'lawn mower')).toEqual(
      {
        result: null,
        suggestions: [],
        notice: null,
      },
    );
  });

  it('reports an unavailable model for an unlisted food', async () => {
    server.coachModel.mode = 'failing';

    expect(
      (await checkFood(await createPlanUser(server), 'khachapuri')).code,
    ).toBe('coach_unavailable');
  });

  it('raises the notice for a severe symptom while the model is down', async () => {
    server.coachModel.mode = 'failing';

    expect(
      (
        await checkFood(
          await createPlanUser(server),
          'vomiting blood after pizza',
        )
      ).notice.level,
    ).toBe('emergency');
  });

  it.each([
    [' a ', 'Type at least 2 characters.'],
    ['a'.repeat(61), 'Keep this to 60 characters or fewer.'],
  ])('refuses %j by field', async (food, expectedMessage) => {
    expect(
      (await checkFood(await createPlanUser(server), food)).fields,
    ).toEqual({
      food: expectedMessage,
    });
  });
});

describe('PUT /foods/marking', () => {
  it('changes the verdict', async () => {
    const user = await createPlanUser(server);
    await user.put('/foods/marking', { foodKey: 'garlic', marking: 'agrees' });

    expect((await checkFood(user, 'garlic')).result).toMatchObject({
      verdict: 'fine',
      marking: 'agrees',
    });
  });

  it('clears a marking', async () => {
    const user = await createPlanUser(server);
    await user.put('/foods/marking', { foodKey: 'garlic', marking: 'agrees' });
    await user.put('/foods/marking', { foodKey: 'garlic', marking: null });

    expect((await checkFood(user, 'garlic')).result.verdict).toBe('caution');
  });

  it('does not override an allergy', async () => {
    const user = await createPlanUser(server, {
      dietaryRestrictions: ['milk_allergy'],
    });
    await user.put('/foods/marking', { foodKey: 'milk', marking: 'agrees' });

    expect((await checkFood(user, 'milk')).result).toMatchObject({
      verdict: 'trigger',
      isAllergen: true,
      canMark: false,
    });
  });

  it('refuses a key outside the catalog', async () => {
    const user = await createPlanUser(server);

    expect(
      (
        await user.put('/foods/marking', {
          foodKey: 'unknown',
          marking: 'agrees',
        })
      ).status,
    ).toBe(422);
  });
});

describe('GET /foods/recent', () => {
  it('lists each checked food once, newest first', async () => {
    const user = await createPlanUser(server);
    for (const food of ['garlic', 'rice', 'coffee', 'garlic']) {
      await checkFood(user, food);
    }

    expect(
      (await user.get('/foods/recent')).body.map(({ label }) => label),
    ).toEqual(['Garlic', 'Coffee', 'Rice']);
  });

  it('reflects a marking made after the check', async () => {
    const user = await createPlanUser(server);
    await checkFood(user, 'rice');
    await user.put('/foods/marking', { foodKey: 'rice', marking: 'bothers' });

    expect((await user.get('/foods/recent')).body).toEqual([
      { label: 'Rice', pictureKey: 'cooked-rice', verdict: 'trigger' },
    ]);
  });
});
