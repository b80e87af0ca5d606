import { describe, expect, it } from 'vitest';
import {
  clampUpdatedAt,
  findRejection,
} from '../../src/modules/sync/syncRules.ts';

const ENTITLEMENT_PERIODS = [
  {
    startsAt: new Date('2027-01-01T12:00:00Z'),
    endsAt: new Date('2027-01-31T12:00:00Z'),
  },
  {
    startsAt: new Date('2027-03-01T12:00:00Z'),
    endsAt: new Date('2027-03-31T12:00:00Z'),
  },
];

function getOutcome(write) {
  return findRejection(write, ENTITLEMENT_PERIODS)?.code ?? 'accepted';
}

describe('findRejection', () => {
  it.each([
    ['2027-01-10', '2027-01-10T21:00:00-05:00', 'accepted'],
    ['2027-01-09', '2027-01-10T21:00:00-05:00', 'accepted'],
    ['2027-01-08', '2027-01-10T21:00:00-05:00', 'date_out_of_range'],
    ['2027-01-11', '2027-01-10T21:00:00-05:00', 'date_out_of_range'],
    ['2027-01-11', '2027-01-10T23:58:00-05:00', 'accepted'],
    ['2027-01-09', '2027-01-11T00:15:00-05:00', 'date_out_of_range'],
    ['2027-03-13', '2027-03-14T23:30:00-04:00', 'accepted'],
    ['2027-03-13', '2027-03-15T00:30:00-04:00', 'date_out_of_range'],
  ])(
    'judges %s, entered in New York at %s, as %s',
    (date, updatedAt, expectedOutcome) => {
      expect(
        getOutcome({ date, updatedAt, timezone: 'America/New_York' }),
      ).toBe(expectedOutcome);
    },
  );

  it.each(['2027-01-10', '2027-01-09'])(
    'accepts the form for %s, opened on January 10 at 23:58 and saved at 00:02',
    date => {
      expect(
        getOutcome({
          date,
          updatedAt: '2027-01-11T00:02:00Z',
          timezone: 'UTC',
        }),
      ).toBe('accepted');
    },
  );

  it.each([
    ['2027-01-01', '11:54', 'subscription_required'],
    ['2027-01-01', '11:55', 'accepted'],
    ['2027-01-31', '11:59', 'accepted'],
    ['2027-01-31', '12:00', 'subscription_required'],
    ['2027-02-15', '12:00', 'subscription_required'],
    ['2027-03-02', '12:00', 'accepted'],
  ])(
    'judges the entitlement on %s at %s as %s',
    (date, time, expectedOutcome) => {
      expect(
        getOutcome({ date, updatedAt: `${date}T${time}:00Z`, timezone: 'UTC' }),
      ).toBe(expectedOutcome);
    },
  );
});

describe('clampUpdatedAt', () => {
  it.each([
    ['2027-01-01T20:00:00+09:00', '2027-01-01T11:00:00.000Z'],
    ['2027-01-01T12:00:05Z', '2027-01-01T12:00:05.000Z'],
    ['2027-01-01T12:00:06Z', '2027-01-01T12:00:00.000Z'],
  ])('converts %s at noon UTC to %s', (updatedAt, expectedTime) => {
    const now = new Date('2027-01-01T12:00:00Z');

    expect(clampUpdatedAt({ updatedAt }, now).updatedAt).toBe(expectedTime);
  });
});
