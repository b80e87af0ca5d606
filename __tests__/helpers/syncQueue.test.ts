import {
  addWrite,
  applyResult,
  EMPTY_QUEUE,
  getRetryDelayMs,
  pruneSyncedWrites,
  removeNotice,
} from '../../src/helpers/syncQueue';
import { mergeCheckIns } from '../../src/helpers/trackingRecords';
import {
  buildCheckIn,
  buildCheckInList,
  buildCheckInWrite,
  buildHabitLogWrite,
  NOTE_NOTICE,
} from '../support/trackingBuilders';

function addCheckIn(queue, overrides = {}) {
  return addWrite(
    queue,
    buildCheckInWrite(overrides),
    new Date('2027-01-15T09:00:00Z'),
    'UTC',
  );
}

function storePendingWrite(queue, doctorNotice = null) {
  const [write] = queue.pendingWrites;
  return applyResult(queue, {
    status: 'stored',
    write,
    storedWrite: { ...write, doctorNotice },
    doctorNotice,
  });
}

function rejectWrite(queue, write) {
  return applyResult(queue, {
    status: 'rejected',
    write,
    reason: 'Too late.',
    doctorNotice: null,
  });
}

it('gives an edit in the same millisecond a later updatedAt', () => {
  const queue = addCheckIn(addCheckIn(EMPTY_QUEUE));

  expect(queue.pendingWrites).toMatchObject([
    { updatedAt: '2027-01-15T09:00:00.001Z' },
  ]);
});

it('clears a rejection when its record is written again', () => {
  const queue = addCheckIn(EMPTY_QUEUE);

  expect(
    addCheckIn(rejectWrite(queue, queue.pendingWrites[0])).rejectedWrites,
  ).toEqual([]);
});

it('ignores the rejection of a write that has been edited since', () => {
  const queue = addCheckIn(EMPTY_QUEUE);

  expect(
    rejectWrite(addCheckIn(queue, { pain: 6 }), queue.pendingWrites[0]),
  ).toMatchObject({ pendingWrites: [{ pain: 6 }], rejectedWrites: [] });
});

it('does not repeat an acknowledged notice after an edit', () => {
  const queue = removeNotice(
    storePendingWrite(addCheckIn(EMPTY_QUEUE), NOTE_NOTICE),
    '2027-01-15',
  );

  expect(
    storePendingWrite(addCheckIn(queue), NOTE_NOTICE).unreadNotices,
  ).toEqual([]);
});

it.each([
  ['an older', '2027-01-15T08:00:00.000Z', 6],
  ['a newer', '2027-01-15T10:00:00.000Z', 2],
])(
  'shows the newest of a synced write and %s fetched value',
  (_name, updatedAt, expectedPain) => {
    const queue = storePendingWrite(addCheckIn(EMPTY_QUEUE, { pain: 6 }));
    const list = buildCheckInList([buildCheckIn({ pain: 2, updatedAt })]);

    expect(mergeCheckIns(list, queue).checkIns).toMatchObject([
      { pain: expectedPain, isPending: false },
    ]);
  },
);

it('prunes only the synced writes that no screen shows', () => {
  const syncedWrites = [
    buildCheckInWrite({ date: '2026-11-01' }),
    buildCheckInWrite({ date: '2027-01-01' }),
    buildHabitLogWrite({ date: '2027-01-12' }),
    buildHabitLogWrite({ date: '2027-01-14' }),
  ];

  expect(
    pruneSyncedWrites({ ...EMPTY_QUEUE, syncedWrites }, '2027-01-15')
      .syncedWrites,
  ).toMatchObject([{ date: '2027-01-01' }, { date: '2027-01-14' }]);
});

it.each([
  [0, 2000],
  [1, 4000],
  [4, 32_000],
  [2000, 300_000],
])('delays retry %i by %i ms', (retryIndex, expectedDelayMs) => {
  expect(getRetryDelayMs(retryIndex)).toBe(expectedDelayMs);
});
