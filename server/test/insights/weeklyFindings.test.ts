import { describe, expect, it, vi } from 'vitest';
import { addDaysToDate } from '../../src/common/dates.ts';
import { runWithUserLock } from '../../src/database/userLock.ts';
import { upsertCheckIn } from '../../src/modules/checkIns/checkIn.repository.ts';
import { upsertDailyLog } from '../../src/modules/dailyLogs/dailyLog.repository.ts';
import { listWeeklyFindings } from '../../src/modules/insights/insights.repository.ts';
import { getWeeklyFindings } from '../../src/modules/insights/insights.service.ts';
import {
  insertSupplementEntry,
  updateSupplementEntry,
} from '../../src/modules/supplements/supplementEntry.repository.ts';
import { dumpDatabase } from '../support/databaseDump.ts';
import { createTestServer } from '../support/testServer.ts';
import { loadUserContext } from '../support/trackingBuilders.ts';
import {
  buildDiaryCheckIn,
  buildDailyLog,
  buildSupplementEntry,
  FIRST_MONDAY,
  isPrimaryDay,
} from './builders.ts';

const FIFTH_WEDNESDAY = '2027-02-03';
const ENTRY = buildSupplementEntry({ name: 'Fennel tea' });

const server = await createTestServer();
const { database } = server;

/** Creates a user whose symptoms are 2 on days with `ENTRY` and 6 on other days. */
async function createDiaryContext({
  dayCount = 28,
  today = FIFTH_WEDNESDAY,
} = {}) {
  const context = await loadUserContext(server, await server.createMember());
  await insertSupplementEntry(context, ENTRY);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const date = addDaysToDate(FIRST_MONDAY, dayIndex);
    const isTaken = isPrimaryDay(dayIndex);
    await upsertCheckIn(
      context,
      buildDiaryCheckIn(date, { score: isTaken ? 2 : 6 }),
    );
    await upsertDailyLog(
      context,
      buildDailyLog(date, { entries: [ENTRY], isCompleted: isTaken }),
    );
  }
  return { ...context, today };
}

/** Only a recomputation encrypts. */
async function countRecomputations(context) {
  const encrypt = vi.fn(context.cipher.encrypt);
  await getWeeklyFindings({
    ...context,
    cipher: { ...context.cipher, encrypt },
  });
  return encrypt.mock.calls.length;
}

describe('getWeeklyFindings', () => {
  it('finds a pattern in the stored records', async () => {
    const context = await createDiaryContext();

    expect(await getWeeklyFindings(context)).toMatchObject({
      endDate: '2027-01-31',
      checkInCount: 28,
      findings: [
        {
          factor: { kind: 'supplement', label: 'Fennel tea' },
          direction: 'decrease',
          confidence: 'high',
        },
      ],
    });
  });

  it.each([
    ['2027-01-31', 21],
    ['2027-02-01', 28],
    ['2027-07-11', 28],
    ['2027-07-12', 21],
  ])(
    'on %s analyzes the %i check-ins of the last 26 complete weeks',
    async (today, expectedCount) => {
      const context = await createDiaryContext({ today });

      expect((await getWeeklyFindings(context)).checkInCount).toBe(
        expectedCount,
      );
    },
  );

  it.each([
    [0, '2027-01-04', 'collecting', 15],
    [11, '2027-01-14', 'collecting', 4],
    [15, '2027-01-18', 'scheduled', 0],
    [15, '2027-01-25', 'analyzed', 0],
    [14, '2027-07-05', 'collecting', 8],
  ])(
    'with %i check-ins on %s is %s with %i remaining',
    async (dayCount, today, status, remainingCheckInCount) => {
      const context = await createDiaryContext({ dayCount, today });

      expect((await getWeeklyFindings(context)).progress).toEqual({
        status,
        remainingCheckInCount,
        requiredCheckInCount: 15,
      });
    },
  );

  it('stores no factor label or direction as plaintext', async () => {
    await getWeeklyFindings(await createDiaryContext());

    expect(await dumpDatabase(database)).not.toMatch(/fennel|decrease/i);
  });

  it('stores one row under concurrent locked and unlocked reads', async () => {
    const context = await createDiaryContext();

    await Promise.all([
      getWeeklyFindings(context),
      runWithUserLock(context, getWeeklyFindings),
      getWeeklyFindings(context),
    ]);

    expect(await listWeeklyFindings(context)).toHaveLength(1);
  });
});

describe('the findings cache', () => {
  it('returns the computed result', async () => {
    const context = await createDiaryContext();
    const computedResult = await getWeeklyFindings(context);

    expect(await getWeeklyFindings(context)).toEqual(computedResult);
  });

  it.each([
    ['query', () => vi.spyOn(database.$client, 'query')],
    ['decryption', context => vi.spyOn(context.cipher, 'decrypt')],
  ])('costs one %s', async (_, createSpy) => {
    const context = await createDiaryContext();
    await getWeeklyFindings(context);
    const spy = createSpy(context);

    await getWeeklyFindings(context);

    expect(spy).toHaveBeenCalledOnce();
    spy.mockRestore();
  });

  describe.each([
    [
      'a check-in',
      (context, date) => upsertCheckIn(context, buildDiaryCheckIn(date)),
    ],
    [
      'a daily log',
      (context, date) => upsertDailyLog(context, buildDailyLog(date)),
    ],
    [
      'a supplement entry',
      (context, startDate) =>
        insertSupplementEntry(context, buildSupplementEntry({ startDate })),
    ],
  ])('after %s', (_, writeRecord) => {
    it.each([
      ['today', 0, FIFTH_WEDNESDAY],
      ['an analyzed date', 1, '2027-01-10'],
      ['a missing date in the window', 1, '2027-01-31'],
    ])('for %s has %i recomputations', async (_, expectedCount, date) => {
      const context = await createDiaryContext({ dayCount: 27 });
      await getWeeklyFindings(context);

      await writeRecord(context, date);

      expect(await countRecomputations(context)).toBe(expectedCount);
    });
  });

  it("ignores another user's writes", async () => {
    const context = await createDiaryContext();
    await getWeeklyFindings(context);

    await createDiaryContext();

    expect(await countRecomputations(context)).toBe(0);
  });

  it('shows the new name of a renamed supplement', async () => {
    const context = await createDiaryContext();
    await getWeeklyFindings(context);

    await updateSupplementEntry(context, { ...ENTRY, name: 'Fennel seed tea' });

    const { findings } = await getWeeklyFindings(context);
    expect(findings[0].factor.label).toBe('Fennel seed tea');
  });
});

describe('listWeeklyFindings', () => {
  it('lists every stored week, oldest first', async () => {
    const context = await createDiaryContext();
    await getWeeklyFindings(context);
    await getWeeklyFindings({ ...context, today: '2027-01-12' });

    expect(await listWeeklyFindings(context)).toMatchObject([
      { endDate: '2027-01-10', checkInCount: 7, findings: [] },
      {
        endDate: '2027-01-31',
        checkInCount: 28,
        findings: [{ confidence: 'high' }],
      },
    ]);
  });
});
