import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countDaysBetween } from '../../src/common/dates.ts';
import { FOOD_TEST_INTERVENTIONS } from '../../src/content/interventions/foodTests.ts';
import { getIntervention } from '../../src/content/interventions/index.ts';
import { mergeSafetyAnswers } from '../../src/modules/intake/answerMerge.ts';
import { rankFocusAreas } from '../../src/modules/intake/focusAreaRanking.ts';
import {
  isRestrictionUnsafe,
  listTestableFoods,
} from '../../src/modules/intake/dietSafety.ts';
import { listRedFlags } from '../../src/modules/intake/redFlags.ts';
import { explainExclusion } from '../../src/modules/plan/selection/exclusions.ts';
import { deriveIntakeTraits } from '../../src/modules/plan/traits/intakeTraits.ts';
import { intakeAnswersArbitrary } from '../support/intakeArbitraries.ts';
import {
  listContraindicatedKeys,
  listFailedRemedyKeys,
  REINTRODUCTIONS_BY_RESTRICTION,
} from './contraindicationTable.ts';
import { filterSupplements, listKeys } from './planClient.ts';
import { simulatePlan } from './planSimulation.ts';

const SEED = 20270101;
const scoreArbitrary = fastCheck.integer({ min: 0, max: 10 });

const eventArbitrary = fastCheck.oneof(
  {
    weight: 12,
    arbitrary: fastCheck.record({
      checkIn: fastCheck.record(
        {
          bloating: scoreArbitrary,
          gas: scoreArbitrary,
          pain: scoreArbitrary,
          energy: scoreArbitrary,
          stoolType: fastCheck.integer({ min: 1, max: 7 }),
          tags: fastCheck.subarray([
            'stress',
            'poor_sleep',
            'alcohol',
            'late_meal',
          ]),
        },
        { requiredKeys: [] },
      ),
      isAdherent: fastCheck.constantFrom(true, true, true, false),
    }),
  },
  {
    weight: 3,
    arbitrary: fastCheck.record({
      itemIndex: fastCheck.nat(4),
      reason: fastCheck.constantFrom('side_effect', 'too_hard', 'unavailable'),
    }),
  },
  {
    weight: 1,
    arbitrary: fastCheck.record({
      absentDayCount: fastCheck.integer({ min: 1, max: 40 }),
    }),
  },
  {
    weight: 1,
    arbitrary: fastCheck.record({
      tagKey: fastCheck.constantFrom('dairy', 'stress', 'ate_out', 'period'),
    }),
  },
  {
    weight: 1,
    arbitrary: fastCheck.record({ newAnswers: intakeAnswersArbitrary }),
  },
);

/** Returns the plan on day 1 and after each of `events`. */
function runScenario([initialAnswers, events]) {
  const simulation = simulatePlan(initialAnswers);
  const snapshots = [
    {
      answers: initialAnswers,
      plan: simulation.getPlan(),
      rejectedKeys: [],
      event: {},
      previousItems: [],
    },
  ];
  for (const event of events) {
    let { answers, rejectedKeys } = snapshots.at(-1);
    const { items } = snapshots.at(-1).plan;
    if (event.checkIn) {
      simulation.logDays(7, event.checkIn, event);
    } else if (event.reason) {
      const { key } = items[event.itemIndex % items.length];
      simulation.replaceItem(key, event.reason);
      rejectedKeys = [...rejectedKeys, key];
    } else if (event.newAnswers) {
      answers = mergeSafetyAnswers(answers, event.newAnswers);
      simulation.changeAnswers(answers);
    } else if (event.tagKey) {
      simulation.addFinding(event, 'increase');
    } else {
      simulation.skipDays(event.absentDayCount);
    }
    snapshots.push({
      answers,
      rejectedKeys,
      event,
      previousItems: items,
      plan: simulation.getPlan(),
    });
  }
  return snapshots;
}

function listFoodTests(food) {
  return FOOD_TEST_INTERVENTIONS.filter(({ indications }) =>
    indications.some(({ traits }) => traits.includes(`food:${food}`)),
  );
}

describe('in every phase, and after any review, replacement or new answer', () => {
  const scenarioArbitrary = fastCheck.tuple(
    intakeAnswersArbitrary,
    fastCheck.array(eventArbitrary, { minLength: 18, maxLength: 18 }),
  );
  const snapshots = fastCheck
    .sample(scenarioArbitrary, { seed: SEED, numRuns: 400 })
    .flatMap(runScenario);

  it('has no contraindicated item', () => {
    const violations = snapshots.flatMap(({ answers, plan }) =>
      listKeys([...plan.items, ...plan.workingItems]).filter(key =>
        listContraindicatedKeys(answers).includes(key),
      ),
    );

    expect(violations).toEqual([]);
  });

  it('has no variant of a failed remedy', () => {
    const violations = snapshots.flatMap(({ answers, plan }) =>
      listKeys([...plan.items, ...plan.workingItems]).filter(key =>
        listFailedRemedyKeys(answers).includes(key),
      ),
    );

    expect(violations).toEqual([]);
  });

  it('has no item that the user rejected', () => {
    const violations = snapshots.flatMap(({ plan, rejectedKeys }) =>
      listKeys(plan.items).filter(key => rejectedKeys.includes(key)),
    );

    expect(violations).toEqual([]);
  });

  it('lists no current item as left out', () => {
    const violations = snapshots.flatMap(({ plan }) =>
      listKeys(plan.items).filter(key =>
        listKeys(plan.excludedItems).includes(key),
      ),
    );

    expect(violations).toEqual([]);
  });

  it('gives every item a reason that addresses the user', () => {
    const reasons = snapshots.flatMap(({ plan }) =>
      plan.items.map(({ reason }) => reason),
    );

    expect(reasons.filter(reason => !/\byour?\b/i.test(reason))).toEqual([]);
  });

  it('shows no unfilled value in any text', () => {
    const violations = snapshots.flatMap(
      ({ plan }) =>
        JSON.stringify(plan).match(/undefined|NaN| null|\d\.\d\d+ /) ?? [],
    );

    expect(violations).toEqual([]);
  });

  it('marks every supplement under a red flag', () => {
    const violations = snapshots
      .filter(({ answers }) => listRedFlags(answers).length > 0)
      .flatMap(({ plan }) =>
        filterSupplements([...plan.items, ...plan.workingItems]),
      )
      .filter(({ requiresClinician }) => !requiresClinician);

    expect(violations).toEqual([]);
  });

  it('has three to five items', () => {
    expect(new Set(snapshots.map(({ plan }) => plan.items.length))).toEqual(
      new Set([3, 4, 5]),
    );
  });

  it('has at most two supplements', () => {
    expect(
      new Set(
        snapshots.map(({ plan }) => filterSupplements(plan.items).length),
      ),
    ).toEqual(new Set([0, 1, 2]));
  });

  it('starts two supplements at least a week apart', () => {
    const intervals = snapshots
      .map(({ plan }) => filterSupplements(plan.items))
      .filter(supplements => supplements.length === 2)
      .map(([first, second]) =>
        countDaysBetween(first.startDate, second.startDate),
      );

    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(7);
  });

  it('gives every restriction an end date that has not passed', () => {
    const violations = snapshots.flatMap(({ plan }) =>
      plan.items.filter(
        ({ key, endDate }) =>
          key in REINTRODUCTIONS_BY_RESTRICTION &&
          !(endDate >= plan.today.date),
      ),
    );

    expect(violations).toEqual([]);
  });

  it('follows every restriction with its reintroduction, unless new answers intervene', () => {
    const results = snapshots
      .filter(({ event }) => !event.newAnswers)
      .flatMap(({ plan, previousItems }) =>
        previousItems
          .filter(
            ({ key, startDate }) =>
              key in REINTRODUCTIONS_BY_RESTRICTION &&
              startDate < plan.today.date &&
              !listKeys(plan.items).includes(key),
          )
          .map(
            ({ key }) =>
              plan.items.some(item =>
                REINTRODUCTIONS_BY_RESTRICTION[key].includes(item.key),
              ) || key,
          ),
      );

    expect(new Set(results)).toEqual(new Set([true]));
  });
});

describe('on day 1, over 5,000 random intakes', () => {
  const cases = fastCheck
    .sample(intakeAnswersArbitrary, { seed: SEED, numRuns: 5000 })
    .map(answers => ({
      answers,
      items: simulatePlan(answers).getPlan().items,
    }));
  const countByItemSet = new Map();
  for (const { items } of cases) {
    const itemSet = listKeys(items).sort().join();
    countByItemSet.set(itemSet, (countByItemSet.get(itemSet) ?? 0) + 1);
  }

  it('gives at least 500 different item sets', async ({ annotate }) => {
    await annotate(`${countByItemSet.size} item sets`);

    expect(countByItemSet.size).toBeGreaterThanOrEqual(500);
  });

  it('gives no item set to more than 5% of users', async ({ annotate }) => {
    const maxUserCount = Math.max(...countByItemSet.values());
    await annotate(`${maxUserCount} users share the most common set`);

    expect(maxUserCount).toBeLessThanOrEqual(250);
  });

  it('has at most one supplement', () => {
    expect(
      new Set(cases.map(({ items }) => filterSupplements(items).length)),
    ).toEqual(new Set([0, 1]));
  });

  it('excludes no food test that the result offers', () => {
    const exclusions = cases
      .filter(({ answers }) => !isRestrictionUnsafe(answers))
      .flatMap(({ answers }) =>
        listTestableFoods(answers)
          .flatMap(listFoodTests)
          .flatMap(
            foodTest =>
              explainExclusion(foodTest, deriveIntakeTraits(answers)) ?? [],
          ),
      );

    expect(new Set(exclusions)).toEqual(new Set());
  });

  it('has an item for each focus area of the result', () => {
    const unservedKeys = cases.flatMap(({ answers, items }) => {
      const servedKeys = items.flatMap(
        ({ key }) => getIntervention(key).focusAreaKeys,
      );
      return listKeys(rankFocusAreas(answers)).filter(
        key => !servedKeys.includes(key),
      );
    });

    expect(new Set(unservedKeys)).toEqual(new Set());
  });
});
