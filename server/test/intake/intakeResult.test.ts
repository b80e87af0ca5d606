import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { IntakeAnswers } from '../../src/content/intakeAnswers.ts';
import { buildIntakeResult } from '../../src/modules/intake/intakeResult.ts';
import { intakeAnswersArbitrary } from '../support/intakeArbitraries.ts';
import { buildAnswers, type AnswerCase } from '../support/intakeBuilders.ts';

function buildResult(overrides: Partial<IntakeAnswers> = {}) {
  return buildIntakeResult(buildAnswers(overrides));
}

describe('profile', () => {
  it.each<AnswerCase<[string]>>([
    [{ symptoms: ['bloating'] }, 'Easily bloated'],
    [{ symptoms: ['gas'] }, 'Prone to gas'],
    [{ symptoms: ['constipation'] }, 'Slow to move'],
    [{ symptoms: ['loose_stools'] }, 'Fast and unsettled'],
    [{ symptoms: ['heartburn'] }, 'Prone to heartburn'],
    [{ symptoms: ['cramps'] }, 'Tied in knots'],
    [{ symptoms: ['nausea'] }, 'Easily queasy'],
    [{ symptoms: ['bloating'], stoolPattern: 'hard' }, 'Slow and bloated'],
    [{ symptoms: ['heartburn'], stoolPattern: 'mixed' }, 'Prone to heartburn'],
    [{ symptoms: ['constipation', 'loose_stools'] }, 'Stop and go'],
    [{ symptoms: ['constipation'], stoolPattern: 'loose' }, 'Stop and go'],
    [{ symptomTiming: ['under_stress'] }, 'Sensitive to stress'],
  ])('names %j with all scores 0 "%s"', (overrides, expectedName) => {
    const result = buildResult({
      bloating: 0,
      gas: 0,
      pain: 0,
      energy: 0,
      stressLevel: 0,
      ...overrides,
    });

    expect(result.profile.name).toBe(expectedName);
  });

  it('builds the summary from the answers', () => {
    const { profile } = buildResult({
      stoolPattern: 'hard',
      symptomTiming: ['evening'],
      symptomDuration: 'over_2_years',
    });

    expect(profile.summary).toBe(
      'You have been dealing with bloating for more than two years. Your stools tend to be hard, and you feel worse in the evening. A slow gut gives gas time to build, so bloating often eases once things move.',
    );
  });

  it('does not attribute a warning sign to stress', () => {
    const { profile } = buildResult({
      symptomTiming: ['under_stress'],
      warningSigns: ['weight_loss'],
    });

    expect(profile).toMatchObject({
      name: 'Easily bloated',
      summary: expect.stringContaining('needs a doctor'),
    });
  });
});

it.each<AnswerCase<[object]>>([
  [
    { bloating: 7 },
    { key: 'bloating', valueLabel: 'Strong', severity: 'moderate' },
  ],
  [{ gas: 3 }, { key: 'gas', valueLabel: 'Mild', severity: 'low' }],
  [{ energy: 9 }, { key: 'energy', valueLabel: 'Great', severity: 'low' }],
  [{ energy: 1 }, { key: 'energy', valueLabel: 'Very low', severity: 'high' }],
])('describes the score %j', (overrides, expectedScore) => {
  expect(buildResult(overrides).scores).toContainEqual(
    expect.objectContaining(expectedScore),
  );
});

describe('past attempts', () => {
  it('is null when nothing was tried', () => {
    expect(buildResult().pastAttempts).toBeNull();
  });

  it.each<AnswerCase<[string]>>([
    [{}, 'Under four weeks of psyllium is too short to judge.'],
    [{ completedTrials: ['psyllium'] }, 'A month without change'],
    [{ helpfulRemedies: ['psyllium'] }, 'responds well'],
    [{ worseningRemedies: ['psyllium'] }, 'too much for some people'],
  ])('interprets psyllium with %j', (overrides, expectedText) => {
    const { pastAttempts } = buildResult({
      triedRemedies: ['psyllium'],
      ...overrides,
    });

    expect(pastAttempts?.items[0]?.insight).toContain(expectedText);
  });

  it('names the failed remedies that the plan omits', () => {
    const { pastAttempts } = buildResult({
      triedRemedies: ['probiotics', 'psyllium', 'inulin'],
      worseningRemedies: ['inulin'],
      completedTrials: ['probiotics'],
    });

    expect(pastAttempts?.summary).toBe(
      'Your plan leaves out probiotics and inulin.',
    );
  });

  it('refers a helpful remedy to the doctor under a red flag', () => {
    const { pastAttempts } = buildResult({
      triedRemedies: ['ginger'],
      helpfulRemedies: ['ginger'],
      prescriptionMedications: ['anticoagulant'],
    });

    expect(pastAttempts?.summary).toContain('Ask your doctor');
  });

  it.each<AnswerCase<[string]>>([
    [
      { triedRemedies: ['gluten_free'], conditions: ['celiac'] },
      'stay gluten-free',
    ],
    [
      {
        triedRemedies: ['gluten_free'],
        dietaryRestrictions: ['wheat_allergy'],
      },
      'keep avoiding wheat',
    ],
    [
      { triedRemedies: ['dairy_free'], dietaryRestrictions: ['milk_allergy'] },
      'keep avoiding dairy',
    ],
  ])('never dismisses the required diet in %j', (overrides, expectedText) => {
    const { pastAttempts } = buildResult({
      ...overrides,
      completedTrials: overrides.triedRemedies,
    });

    expect(pastAttempts).toMatchObject({
      summary: null,
      items: [{ insight: expect.stringContaining(expectedText) }],
    });
  });
});

describe('next step', () => {
  it('fits the tip to the answers', () => {
    const { nextStep } = buildResult({
      symptoms: ['heartburn'],
      lifestyleFactors: ['late_meals'],
    });

    expect(nextStep).toMatchObject({
      kind: 'try_today',
      title: 'Have dinner a little earlier',
    });
  });

  it('lists what to tell the doctor, warning signs first', () => {
    const { nextStep } = buildResult({
      warningSigns: ['blood_in_stool'],
      prescriptionMedications: ['anticoagulant'],
      triedRemedies: ['inulin'],
      worseningRemedies: ['inulin'],
    });

    expect(nextStep.talkingPoints).toEqual([
      'I have noticed blood in my stool.',
      'I have had bloating for at least six months.',
      'I take a blood thinner.',
      'Inulin made things worse.',
      'Do I need any tests before I change my diet?',
    ]);
  });
});

describe('goalTextNotice', () => {
  it('names goalText alone', () => {
    const { goalTextNotice } = buildResult({
      goalText: 'I have a fever',
      pregnancy: 'pregnant',
    });

    expect(goalTextNotice?.message).toContain('fever');
    expect(goalTextNotice?.message).not.toContain('pregnant');
  });

  it('is null when another answer raised the banner', () => {
    expect(buildResult({ pain: 9 }).goalTextNotice).toBeNull();
  });
});

it('previews only the headers of the phases', () => {
  expect(buildResult().phases.map(phase => Object.keys(phase))).toEqual(
    Array(3).fill(['key', 'title', 'purpose', 'pictureKey']),
  );
});

it.each<AnswerCase<[string]>>([
  [{ symptomTiming: ['evening'] }, 'Your plan for calmer evenings is ready'],
  [
    { symptomTiming: ['evening'], pain: 9 },
    'Your plan will be here when you are ready',
  ],
])('fits the paywall headline to %j', (overrides, expectedHeadline) => {
  expect(buildResult(overrides).paywallHeadline).toBe(expectedHeadline);
});

describe('2,000 random intakes', () => {
  const results = fastCheck
    .sample(intakeAnswersArbitrary, { seed: 1, numRuns: 2000 })
    .map(buildIntakeResult);
  const focusAreaSets = results.map(result =>
    result.focusAreas.map(focusArea => focusArea.key).sort(),
  );

  it('raise exactly the eleven red flags', () => {
    expect(new Set(results.flatMap(result => result.redFlags))).toEqual(
      new Set([
        'blood_in_stool',
        'weight_loss',
        'night_pain',
        'difficulty_swallowing',
        'over_50_new_symptoms',
        'pregnancy',
        'prescription_medications',
        'chronic_condition',
        'breastfeeding',
        'severe_pain',
        'severe_symptom_text',
      ]),
    );
  });

  it('each have three different focus areas', () => {
    expect(focusAreaSets.filter(keys => new Set(keys).size !== 3)).toEqual([]);
  });

  it('give at least 40 different sets of focus areas', () => {
    expect(new Set(focusAreaSets.map(String)).size).toBeGreaterThanOrEqual(40);
  });

  it('use all 16 focus areas', () => {
    expect(new Set(focusAreaSets.flat()).size).toBe(16);
  });

  it('give at least 8 different profiles', () => {
    expect(
      new Set(results.map(result => result.profile.name)).size,
    ).toBeGreaterThanOrEqual(8);
  });

  it('cite an answer for every focus area', () => {
    const focusAreas = results.flatMap(result => result.focusAreas);

    expect(
      focusAreas.filter(focusArea => focusArea.answerLabels.length === 0),
    ).toEqual([]);
  });

  it('get a tip only without a red flag', () => {
    const mismatches = results.filter(
      result =>
        (result.nextStep.kind === 'try_today') !==
        (result.redFlags.length === 0),
    );

    expect(mismatches).toEqual([]);
  });

  it('have no sentence with an empty term', () => {
    const malformedResults = results.filter(result =>
      /undefined| [,.]| {2}/.test(JSON.stringify(result)),
    );

    expect(malformedResults).toEqual([]);
  });
});
