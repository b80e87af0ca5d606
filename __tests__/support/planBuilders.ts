import { addDaysToDate } from '../../src/helpers/dates';

const TODAY = '2027-01-15';

export function buildPlanItem(overrides = {}) {
  return {
    id: 'psyllium-item',
    key: 'psyllium',
    kind: 'supplement',
    title: 'Psyllium husk',
    pictureKey: 'herb',
    summary: 'Because your stools tend to be hard',
    reason: 'Your stools tend to be hard. Psyllium softens them.',
    instructions: 'Stir it into a full glass of water.',
    amount: '1 teaspoon',
    slot: 'morning',
    expectation: 'Softer stools within a week.',
    stopAdvice: 'Stop if it is hard to swallow.',
    skipIf: null,
    evidence: {
      grade: 'moderate',
      label: 'Good evidence',
      sourceName: 'A guideline',
      sourceUrl: null,
    },
    requiresClinician: false,
    isOnToday: true,
    isNew: false,
    startDate: '2027-01-04',
    endDate: null,
    ...overrides,
  };
}

export function buildPlanReview(overrides = {}) {
  return {
    id: 'first-review',
    weekNumber: 1,
    date: '2027-01-11',
    title: 'Your week 1 review',
    summary: 'You checked in 6 times this week.',
    hasEnoughCheckIns: true,
    changes: [],
    ...overrides,
  };
}

export function buildPauseState(overrides = {}) {
  return {
    canPause: true,
    remainingDayCount: 14,
    lastEligiblePlanDay: 14,
    unavailableReason: null,
    resumeDate: null,
    ...overrides,
  };
}

function buildPlanDay(date, planDay) {
  return {
    date,
    planDay,
    phaseKey: 'foundation',
    label: `Day ${planDay} of Foundation`,
    ringDay: planDay,
    ringDayCount: 28,
    isPaused: false,
    canPause: planDay <= 14,
  };
}

/** Day 12 of Foundation, fetched on 2027-01-15. */
export function buildPlan(overrides = {}) {
  const days = Array.from({ length: 16 }, (_, index) =>
    buildPlanDay(addDaysToDate(TODAY, index - 1), 11 + index),
  );
  return {
    id: 'first-plan',
    version: 1,
    status: 'active',
    startDate: '2027-01-04',
    planDay: 12,
    phase: {
      key: 'foundation',
      number: 1,
      title: 'Foundation',
      purpose: 'Steady the basics',
      pictureKey: 'seedling',
      firstPlanDay: 1,
      lastPlanDay: 28,
    },
    today: days[1],
    days,
    weekTheme: 'gentle fiber',
    pause: buildPauseState(),
    doctorNotice: null,
    doctorSuggestion: null,
    items: [buildPlanItem()],
    habits: [],
    workingItems: [],
    excludedItems: [],
    lockedPhases: [],
    latestReview: null,
    safetyRemovals: [],
    ...overrides,
  };
}
