import { addDaysToDate } from '../../src/common/dates.ts';

export const FIRST_MONDAY = '2027-01-04';

const UPDATED_AT = '2027-01-04T12:00:00Z';

// Two irregular 28-day schedules with 14 days each and little correlation.
const PRIMARY_SCHEDULE = '1001101000111010011000101101';
const SECONDARY_SCHEDULE = '0101100110010011101010001011';

export function isPrimaryDay(dayIndex) {
  return PRIMARY_SCHEDULE[dayIndex % PRIMARY_SCHEDULE.length] === '1';
}

export function isSecondaryDay(dayIndex) {
  return SECONDARY_SCHEDULE[dayIndex % SECONDARY_SCHEDULE.length] === '1';
}

export function buildScores(score) {
  return { bloating: score, gas: score, pain: score };
}

export function buildDiaryCheckIn(date, { score = 4, tags = [] } = {}) {
  return {
    ...buildScores(score),
    date,
    tags,
    energy: 5,
    stoolType: null,
    hasNoBowelMovement: false,
    mood: 'ok',
    note: '',
    doctorNotice: null,
    updatedAt: UPDATED_AT,
  };
}

export function buildSupplementEntry(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    planItemId: null,
    interventionKey: null,
    name: 'Zinc',
    dose: null,
    slot: 'morning',
    startDate: FIRST_MONDAY,
    endDate: null,
    ...overrides,
  };
}

export function buildDailyLog(
  date,
  { entries = [], planItems = [], isCompleted = true } = {},
) {
  return {
    date,
    supplementLogs: entries.map(({ id, name, dose }) => ({
      entryId: id,
      taken: isCompleted,
      name,
      dose,
      updatedAt: UPDATED_AT,
    })),
    habitLogs: planItems.map(({ id }) => ({
      planItemId: id,
      done: isCompleted,
      updatedAt: UPDATED_AT,
    })),
  };
}

/** By default, symptoms are 2 on days with the habit `walk` and 6 on other days. */
export function buildScheduledDiary({
  dayCount = 28,
  schedules = { walk: isPrimaryDay },
  getScores = dayIndex => buildScores(isPrimaryDay(dayIndex) ? 2 : 6),
} = {}) {
  const keys = Object.keys(schedules);
  return {
    factors: keys.map(key => ({ key, kind: 'habit' })),
    days: Array.from({ length: dayCount }, (_, dayIndex) => ({
      ...getScores(dayIndex),
      date: addDaysToDate(FIRST_MONDAY, dayIndex),
      factorKeys: keys.filter(key => schedules[key](dayIndex)),
    })),
  };
}
