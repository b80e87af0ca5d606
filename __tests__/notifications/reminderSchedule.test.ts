import { buildReminderSchedule } from '../../src/notifications/reminderSchedule';
import { buildReminderSettings } from '../support/reminderBuilders';
import { buildSupplement } from '../support/trackingBuilders';

function buildSchedule({
  timeByKind = { morning: '08:00' },
  now = '2027-01-15T06:00Z',
  ...overrides
} = {}) {
  return buildReminderSchedule({
    settings: buildReminderSettings(timeByKind),
    now: new Date(now),
    timezone: 'UTC',
    checkIns: [],
    supplements: [buildSupplement({ id: 'first' })],
    logs: [],
    resumeDate: null,
    ...overrides,
  });
}

function buildLog(overrides = {}) {
  return {
    date: '2027-01-15',
    itemId: 'first',
    isCompleted: true,
    ...overrides,
  };
}

function listTimes(schedule) {
  return schedule.map(({ timestamp }) =>
    new Date(timestamp).toISOString().slice(0, 16),
  );
}

describe('with every reminder enabled', () => {
  const options = {
    timeByKind: {
      morning: '07:15',
      afternoon: '13:00',
      evening: '21:00',
      checkIn: '20:30',
    },
    supplements: ['morning', 'morning', 'afternoon', 'evening'].map(slot =>
      buildSupplement({ slot }),
    ),
  };

  it('schedules each kind once a day at its own time', () => {
    expect(listTimes(buildSchedule(options)).slice(0, 5)).toEqual([
      '2027-01-15T07:15',
      '2027-01-15T13:00',
      '2027-01-15T20:30',
      '2027-01-15T21:00',
      '2027-01-16T07:15',
    ]);
  });

  it('schedules at most 48 reminders', () => {
    expect(buildSchedule(options)).toHaveLength(48);
  });
});

it.each([
  ['every reminder is off', { timeByKind: {} }],
  ['the slot has no supplement', { timeByKind: { evening: '18:00' } }],
  [
    'the supplement has ended',
    { supplements: [buildSupplement({ active: false })] },
  ],
])('schedules nothing when %s', (_title, options) => {
  expect(buildSchedule(options)).toEqual([]);
});

it.each([
  ['the time has come', { now: '2027-01-15T08:00Z' }],
  ['the slot is finished early', { logs: [buildLog()] }],
  [
    'the check-in is finished early',
    { timeByKind: { checkIn: '20:30' }, checkIns: [{ date: '2027-01-15' }] },
  ],
  [
    'the supplement starts tomorrow',
    { supplements: [buildSupplement({ startDate: '2027-01-16' })] },
  ],
])('starts tomorrow when %s', (_title, options) => {
  expect(buildSchedule(options)[0].date).toBe('2027-01-16');
});

it.each([
  ['the log was undone', { logs: [buildLog({ isCompleted: false })] }],
  ['the log is from yesterday', { logs: [buildLog({ date: '2027-01-14' })] }],
  [
    'one of two supplements is logged',
    {
      logs: [buildLog()],
      supplements: ['first', 'second'].map(id => buildSupplement({ id })),
    },
  ],
])('starts today when %s', (_title, options) => {
  expect(buildSchedule(options)[0].date).toBe('2027-01-15');
});

it('silences supplement reminders until a 14-day pause ends', () => {
  expect(buildSchedule({ resumeDate: '2027-01-29' })[0].date).toBe(
    '2027-01-29',
  );
});

it('keeps the check-in reminder during a pause', () => {
  const schedule = buildSchedule({
    timeByKind: { checkIn: '20:30' },
    resumeDate: '2027-01-29',
  });

  expect(schedule[0].date).toBe('2027-01-15');
});

it.each([
  ['starts', '2027-03-13T10:00Z', ['2027-03-13T13:00', '2027-03-14T12:00']],
  ['ends', '2027-11-06T10:00Z', ['2027-11-06T12:00', '2027-11-07T13:00']],
])('keeps 08:00 in New York when DST %s', (_title, now, expected) => {
  const schedule = buildSchedule({ now, timezone: 'America/New_York' });

  expect(listTimes(schedule).slice(0, 2)).toEqual(expected);
});

it.each([
  ['Asia/Tokyo', '2027-02-09', '2027-02-08T23:00Z'],
  ['America/Los_Angeles', '2027-02-08', '2027-02-08T16:00Z'],
])('keeps 08:00 after travel to %s', (timezone, date, time) => {
  const schedule = buildSchedule({ now: '2027-02-08T15:30Z', timezone });

  expect(schedule[0]).toEqual({
    kind: 'morning',
    date,
    timestamp: Date.parse(time),
  });
});
