import { buildPlan } from './planBuilders';

const TODAY = '2027-01-15';

export const NOTE_NOTICE = {
  level: 'doctor',
  title: 'See a doctor',
  message: 'You mentioned blood.',
};

export function buildCheckInWrite(overrides = {}) {
  return {
    kind: 'checkIn',
    date: TODAY,
    bloating: 4,
    gas: 3,
    pain: 1,
    energy: 7,
    stoolType: null,
    hasNoBowelMovement: false,
    mood: 'good',
    tags: [],
    note: '',
    ...overrides,
  };
}

export function buildSupplementLogWrite(overrides = {}) {
  return {
    kind: 'supplementLog',
    date: TODAY,
    entryId: 'psyllium-entry',
    taken: true,
    entrySnapshot: { name: 'Psyllium husk', dose: '1 teaspoon' },
    ...overrides,
  };
}

export function buildHabitLogWrite(overrides = {}) {
  return {
    kind: 'habitLog',
    date: TODAY,
    planItemId: 'walk-item',
    done: true,
    title: 'Walk after dinner',
    ...overrides,
  };
}

export function buildCheckIn(overrides = {}) {
  return buildCheckInWrite({
    doctorNotice: null,
    updatedAt: '2027-01-15T08:00:00.000Z',
    ...overrides,
  });
}

export function buildCheckInList(checkIns = [], overrides = {}) {
  return {
    startDate: '2026-12-05',
    endDate: '2027-01-16',
    checkIns,
    precedingStreakStartDate: null,
    ...overrides,
  };
}

export function buildSupplement(overrides = {}) {
  return {
    id: 'psyllium-entry',
    planItemId: 'psyllium-item',
    interventionKey: 'psyllium',
    name: 'Psyllium husk',
    dose: '1 teaspoon',
    slot: 'morning',
    active: true,
    startDate: '2027-01-04',
    endDate: null,
    cautionCheck: {
      status: 'nothing_found',
      message: 'Our list is incomplete.',
      requiresClinician: false,
    },
    ...overrides,
  };
}

/** The reads behind Today: one supplement, one habit and no records. Writes fail as a lost connection. */
export function buildTodayHandlers(overrides = {}) {
  const habit = {
    id: 'walk-item',
    title: 'Walk after dinner',
    amount: '10 minutes',
    pictureKey: 'running-shoe',
    startDate: '2027-01-04',
    endDate: null,
  };
  return {
    'GET /plan': buildPlan({ habits: [habit] }),
    'GET /checkins': buildCheckInList(),
    'GET /supplements': { supplements: [buildSupplement()] },
    'GET /daily-logs': { dailyLogs: [] },
    ...overrides,
  };
}
