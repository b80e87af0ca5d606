import { describe, expect, it } from 'vitest';
import { judgeFoodByKey } from './foodBuilders.ts';

const BLOATING = { symptoms: ['bloating'], bloating: 6 };
const HEARTBURN = { symptoms: ['heartburn'] };
const CONSTIPATION = { symptoms: ['constipation'], stoolPattern: 'hard' };

describe('judgeFood', () => {
  it('explains garlic to a user with bloating who reacted to inulin', () => {
    const judgment = judgeFoodByKey('garlic', {
      ...BLOATING,
      worseningRemedies: ['inulin'],
      recentMeans: { bloating: 37 / 6, gas: 2, pain: 1 },
    });

    expect(judgment).toMatchObject({
      verdict: 'caution',
      reason:
        'Rich in fructans, which ferment quickly. Even part of a clove can be enough to notice.',
      personalReason:
        'Your bloating averaged 6.2 this week, and inulin, also a fructan, made things worse.',
      relatedMetrics: ['bloating'],
      swaps: [{ key: 'garlic_infused_oil' }, { key: 'chives' }],
    });
  });

  it.each([
    ['coffee', 'trigger', HEARTBURN],
    ['coffee', 'fine', CONSTIPATION],
    ['coffee', 'caution', { stoolPattern: 'loose' }],
    ['peppermint_tea', 'caution', HEARTBURN],
    ['peppermint_tea', 'fine', { symptoms: ['cramps'] }],
    ['lentils', 'fine', HEARTBURN],
    ['lentils', 'caution', BLOATING],
    ['lentils', 'trigger', { ...BLOATING, bloating: 7 }],
    [
      'lentils',
      'caution',
      {
        ...BLOATING,
        bloating: 9,
        recentMeans: { bloating: 2, gas: 1, pain: 0 },
      },
    ],
    [
      'lentils',
      'trigger',
      { ...HEARTBURN, recentMeans: { bloating: 1, gas: 8, pain: 0 } },
    ],
    ['lentils', 'trigger', { conditions: ['ibs'] }],
    ['milk', 'trigger', { suspectedFoods: ['dairy'] }],
    ['milk', 'trigger', { helpfulRemedies: ['dairy_free'] }],
    ['ricotta', 'caution', { suspectedFoods: ['dairy'] }],
    ['cheddar', 'fine', { suspectedFoods: ['dairy'] }],
    ['french_fries', 'trigger', { suspectedFoods: ['fatty'] }],
    [
      'ginger_tea',
      'caution',
      { symptoms: ['nausea'], worseningRemedies: ['ginger'] },
    ],
    ['rice', 'fine', { ...BLOATING, bloating: 10 }],
    ['rice', 'trigger', { markings: { rice: 'bothers' } }],
    [
      'onion',
      'fine',
      { ...BLOATING, bloating: 9, markings: { onion: 'agrees' } },
    ],
  ])('judges %s as %s given %j', (key, expectedVerdict, overrides) => {
    expect(judgeFoodByKey(key, overrides).verdict).toBe(expectedVerdict);
  });

  it.each([
    [
      'lentils',
      BLOATING,
      'You rated your bloating 6 out of 10. Galactans can add to it.',
    ],
    [
      'coffee',
      HEARTBURN,
      'Caffeine and acidity can add to the heartburn you told us about.',
    ],
    [
      'kiwifruit',
      CONSTIPATION,
      'This may even help with the constipation you told us about.',
    ],
    [
      'cheddar',
      { suspectedFoods: ['dairy'] },
      'You suspect dairy, but this is one of the easiest kinds to digest.',
    ],
    [
      'milk',
      { suspectedFoods: ['dairy'] },
      'You already suspect dairy. The lactose could be why.',
    ],
    [
      'carrot',
      BLOATING,
      'This has none of the usual triggers for your bloating.',
    ],
  ])('cites only reported answers for %s', (key, overrides, expectedText) => {
    expect(judgeFoodByKey(key, overrides).personalReason).toBe(expectedText);
  });

  it('orders related metrics by score', () => {
    expect(
      judgeFoodByKey('beans', { ...BLOATING, gas: 8 }).relatedMetrics,
    ).toEqual(['gas', 'bloating']);
  });

  it('relates no metric that the food does not affect', () => {
    expect(judgeFoodByKey('tomato', BLOATING).relatedMetrics).toEqual([]);
  });

  it('offers a gentler portion with a caution', () => {
    expect(judgeFoodByKey('almonds', BLOATING).portion).toBe('10 almonds');
  });

  it('gives no advice for a food that is fine', () => {
    expect(judgeFoodByKey('bread', HEARTBURN)).toMatchObject({
      portion: null,
      swaps: [],
      clinicianNote: null,
    });
  });

  it.each([
    [
      { dietaryRestrictions: ['nut_allergy'] },
      ['lactose_free_milk', 'rice_milk'],
    ],
    [{ dietaryRestrictions: ['milk_allergy'] }, ['almond_milk', 'rice_milk']],
    [{ dietaryRestrictions: ['vegan'] }, ['almond_milk', 'rice_milk']],
    [
      { markings: { rice_milk: 'bothers' } },
      ['lactose_free_milk', 'almond_milk'],
    ],
  ])('filters the swaps for milk given %j', (overrides, expectedKeys) => {
    const { swaps } = judgeFoodByKey('milk', { ...BLOATING, ...overrides });

    expect(swaps.map(swap => swap.key)).toEqual(expectedKeys);
  });

  it('omits a swap that is no gentler for this user', () => {
    const { swaps } = judgeFoodByKey('apple', {
      ...BLOATING,
      symptoms: ['bloating', 'heartburn'],
    });

    expect(swaps.map(swap => swap.key)).toEqual(['kiwifruit', 'blueberries']);
  });

  it.each([
    ['honey', 'vegan', 'The usual kind is not vegan.'],
    ['honey', 'vegetarian', null],
    ['fish_sauce', 'vegetarian', 'The usual kind is not vegetarian.'],
    ['marshmallows', 'vegetarian', 'The usual kind is not vegetarian.'],
  ])('sets the diet note of %s for a %s', (key, diet, expectedNote) => {
    expect(judgeFoodByKey(key, { dietaryRestrictions: [diet] }).dietNote).toBe(
      expectedNote,
    );
  });
});
