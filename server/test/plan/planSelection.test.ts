import { describe, expect, it } from 'vitest';
import { evaluateCase } from '../../scripts/evaluators/plans.ts';
import { INTERVENTIONS } from '../../src/content/interventions/index.ts';
import { buildAnswers } from '../support/intakeBuilders.ts';
import { TABLE_INTERVENTION_KEYS } from './contraindicationTable.ts';
import {
  CONSTIPATION_ANSWERS,
  filterSupplements,
  findByKey,
  listKeys,
} from './planClient.ts';
import { simulatePlan } from './planSimulation.ts';

function buildConstipationPlan(answers) {
  return simulatePlan({ ...CONSTIPATION_ANSWERS, ...answers }).getPlan();
}

describe('past attempts', () => {
  it('cites a failed remedy in the reason for its alternative', () => {
    const { items } = buildConstipationPlan({
      triedRemedies: ['inulin'],
      worseningRemedies: ['inulin'],
    });

    expect(items[0].reason).toBe(
      'Your stools tend to be hard, and inulin made things worse. Psyllium softens stools and makes far less gas than most fibers.',
    );
  });

  it('says when a remedy that was stopped early returns', () => {
    const { items } = buildConstipationPlan({ triedRemedies: ['psyllium'] });

    expect(items[0].reason).toContain(
      'You tried psyllium for less than four weeks',
    );
  });

  it.each([
    ['worseningRemedies', 'made things worse'],
    ['completedTrials', 'no help after a fair try'],
  ])('lists a remedy in %s as left out', (questionKey, expected) => {
    const { excludedItems } = buildConstipationPlan({
      triedRemedies: ['psyllium'],
      [questionKey]: ['psyllium'],
    });

    expect(findByKey(excludedItems, 'psyllium').summary).toBe(expected);
  });

  describe('a helpful remedy', () => {
    const { items, workingItems } = buildConstipationPlan({
      triedRemedies: ['psyllium'],
      helpfulRemedies: ['psyllium'],
    });

    it('is listed as already working', () => {
      expect(listKeys(workingItems)).toEqual(['psyllium']);
    });

    it('is not suggested again', () => {
      expect(listKeys(items)).not.toContain('psyllium');
    });
  });

  it('refers a helpful but unsafe remedy to the clinician', () => {
    const { excludedItems } = buildConstipationPlan({
      conditions: ['kidney_disease'],
      triedRemedies: ['magnesium'],
      helpfulRemedies: ['magnesium'],
    });

    expect(findByKey(excludedItems, 'magnesium').summary).toBe(
      'helped, but ask your clinician',
    );
  });

  it('never lists a gluten-free diet as left out with celiac disease', () => {
    const { excludedItems } = buildConstipationPlan({
      conditions: ['celiac'],
      triedRemedies: ['gluten_free'],
      completedTrials: ['gluten_free'],
    });

    expect(listKeys(excludedItems)).not.toContain('gluten_free');
  });
});

it.each([
  ['unavailable', ['partially_hydrolyzed_guar_gum']],
  ['side_effect', []],
])(
  'after psyllium is rejected as %s, the supplements are %j',
  (reason, expected) => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);

    simulation.replaceItem('psyllium', reason);

    expect(listKeys(filterSupplements(simulation.getPlan().items))).toEqual(
      expected,
    );
  },
);

describe('alcohol in pregnancy', () => {
  const answers = {
    symptoms: ['constipation', 'heartburn', 'nausea'],
    pregnancy: 'pregnant',
    lifestyleFactors: ['alcohol'],
  };

  it('is addressed on day 1, even with three other symptoms', () => {
    const { items } = simulatePlan(answers).getPlan();

    expect(findByKey(items, 'alcohol_limit').reason).toBe(
      'You are pregnant and drink alcohol most weeks. No amount is known to be safe in pregnancy, and your doctor can help you stop.',
    );
  });

  it.each([true, false])(
    'stays in the plan for 90 days with isAdherent %s',
    isAdherent => {
      const simulation = simulatePlan(answers);
      simulation.logDays(90, {}, { isAdherent });

      expect(
        findByKey(simulation.getPlan().items, 'alcohol_limit').startDate,
      ).toBe('2027-01-01');
    },
  );
});

it('names a symptom once in a reason', () => {
  const { items } = simulatePlan({ bloating: 3 }).getPlan();

  expect(findByKey(items, 'slow_eating').reason).toMatch(
    /^You have bloating\. /,
  );
});

describe('the plans evaluator', () => {
  const { items } = evaluateCase({
    answers: buildAnswers({ suspectedFoods: ['wheat'] }),
  });

  it('shows a restriction in Rebalance with its reintroduction after it', () => {
    expect(items.filter(({ key }) => key.startsWith('wheat'))).toMatchObject([
      { key: 'wheat_restriction', phase: 'rebalance' },
      { key: 'wheat_reintroduction', phase: 'maintenance' },
    ]);
  });

  it('asks for a celiac test before a wheat reduction', () => {
    expect(findByKey(items, 'wheat_restriction').reason).toContain(
      'celiac test first',
    );
  });
});

describe('the content', () => {
  const keys = listKeys(INTERVENTIONS);

  it('has unique keys', () => {
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual(
      [],
    );
  });

  it('refers to existing interventions only', () => {
    const references = INTERVENTIONS.flatMap(intervention =>
      [
        intervention.incompatibleKeys,
        intervention.variantOfKey,
        intervention.reintroductionKey,
        intervention.unhelpfulReintroductionKey,
      ].flatMap(reference => reference ?? []),
    );

    expect(references.filter(key => !keys.includes(key))).toEqual([]);
  });

  it('has every key of the contraindication table', () => {
    expect(TABLE_INTERVENTION_KEYS.filter(key => !keys.includes(key))).toEqual(
      [],
    );
  });

  it('starts no risk with a pronoun, which would refer to the cited answer', () => {
    const risks = INTERVENTIONS.flatMap(({ contraindications }) =>
      contraindications.map(({ risk }) => risk),
    );

    expect(risks.filter(risk => /^(It|They)\b/.test(risk))).toEqual([]);
  });

  it.each(['slot', 'skipIf'])('gives every supplement a %s', field => {
    expect(
      listKeys(
        INTERVENTIONS.filter(
          intervention =>
            intervention.kind === 'supplement' && !intervention[field],
        ),
      ),
    ).toEqual([]);
  });
});
