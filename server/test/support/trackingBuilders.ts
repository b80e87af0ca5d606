import { listDates, type DateRange } from '../../src/common/dates.ts';
import { Keyring } from '../../src/database/keyring.ts';
import { planItems, plans } from '../../src/database/schema/plans.ts';
import { findOrCreateAccount } from '../../src/modules/account/account.service.ts';
import type { CheckIn } from '../../src/modules/checkIns/checkIn.schemas.ts';
import type { DailyLog } from '../../src/modules/dailyLogs/dailyLog.schemas.ts';

const INITIAL_DATE = '2027-01-01';

/** Builds the fields of a write entered at noon UTC on its `date`. */
function buildQueuedWrite({ date = INITIAL_DATE, ...overrides }) {
  return {
    date,
    updatedAt: `${date}T12:00:00.000Z`,
    timezone: 'UTC',
    ...overrides,
  };
}

export function buildCheckInWrite(overrides = {}) {
  return {
    bloating: 5,
    gas: 4,
    pain: 3,
    energy: 6,
    mood: 'ok',
    ...buildQueuedWrite(overrides),
  };
}

export function buildSupplementLogWrite(entryId: string, overrides = {}) {
  return { entryId, taken: true, ...buildQueuedWrite(overrides) };
}

export function buildHabitLogWrite(planItemId: string, overrides = {}) {
  return { planItemId, done: true, ...buildQueuedWrite(overrides) };
}

export function buildSupplementWrite(overrides = {}) {
  return { name: 'Psyllium', dose: '5 g', slot: 'morning', ...overrides };
}

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const { date, updatedAt, bloating, gas, pain, energy } =
    buildCheckInWrite(overrides);
  return {
    id: crypto.randomUUID(),
    date,
    bloating,
    gas,
    pain,
    energy,
    stoolType: null,
    hasNoBowelMovement: false,
    mood: 'ok',
    tags: [],
    note: '',
    doctorNotice: null,
    createdAt: updatedAt,
    updatedAt,
    ...overrides,
  };
}

/** Builds a daily log for each date of `range`, in which all of `entryIds` are taken. */
export function buildTakenLogs(
  entryIds: string[],
  range: DateRange,
): DailyLog[] {
  return listDates(range).map(date => ({
    date,
    supplementLogs: entryIds.map(entryId => ({
      entryId,
      taken: true,
      name: 'Psyllium',
      dose: null,
      updatedAt: `${date}T12:00:00.000Z`,
    })),
    habitLogs: [],
  }));
}

/** Returns the id of the new entry. */
export async function createSupplement(user, overrides = {}) {
  const id = crypto.randomUUID();
  await user.put(`/supplements/${id}`, buildSupplementWrite(overrides));
  return id;
}

export async function syncSupplementLogs(user, ...items) {
  const { body } = await user.post('/supplement-logs/sync', { items });
  return body.results;
}

export async function fetchDailyLog(user, date = INITIAL_DATE) {
  const { body } = await user.get(
    `/daily-logs?startDate=${date}&endDate=${date}`,
  );
  return body.dailyLogs[0];
}

export function loadUserContext({ database, config, clock }, user) {
  const keyring = new Keyring(config.DATA_ENCRYPTION_KEY);
  return findOrCreateAccount({ database, keyring, clock }, user.email, 'UTC');
}

/** Stores a plan with one item, independently of the plan rules, and returns the item's id. */
export async function insertPlanItem(
  server,
  user,
  {
    kind = 'lifestyle',
    interventionKey = 'post_meal_walk',
    endDate = null,
  } = {},
) {
  const { database, cipher, userId, now } = await loadUserContext(server, user);
  const planId = crypto.randomUUID();
  const id = crypto.randomUUID();
  await database.insert(plans).values({
    id: planId,
    userId,
    intakeId: crypto.randomUUID(),
    version: 1,
    startDate: INITIAL_DATE,
    pausedRanges: [],
    state: cipher.encrypt({}),
    generatedAt: now,
  });
  await database.insert(planItems).values({
    id,
    userId,
    planId,
    startDate: INITIAL_DATE,
    endDate,
    details: cipher.encrypt({ kind, interventionKey, title: 'Plan item' }),
  });
  return id;
}
