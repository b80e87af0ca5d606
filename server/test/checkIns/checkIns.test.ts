import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/databaseDump.ts';
import { createTestServer } from '../support/testServer.ts';
import { buildCheckInWrite } from '../support/trackingBuilders.ts';

const server = await createTestServer();

const SEVERE_NOTE = 'There was blood in my stool';
const EARLIER_TIME = '2027-01-01T11:59:00.000Z';

function postCheckIn(user, overrides = {}) {
  return user.post('/checkins', buildCheckInWrite(overrides));
}

describe('POST /checkins', () => {
  it('fills in the omitted fields', async () => {
    const user = await server.createSubscriber();

    const { body } = await postCheckIn(user);

    expect(body).toEqual({
      id: expect.any(String),
      date: '2027-01-01',
      bloating: 5,
      gas: 4,
      pain: 3,
      energy: 6,
      stoolType: null,
      hasNoBowelMovement: false,
      mood: 'ok',
      tags: [],
      note: '',
      doctorNotice: null,
      createdAt: '2027-01-01T12:00:00.000Z',
      updatedAt: '2027-01-01T12:00:00.000Z',
    });
  });

  it.each([
    { stoolType: 4 },
    { hasNoBowelMovement: true },
    { tags: ['stress', 'dairy'] },
    { note: 'Crème brûlée 🍮\n"; drop table check_ins; --' },
  ])('stores %j', async values => {
    const user = await server.createSubscriber();
    await postCheckIn(user, values);

    const { body } = await user.get('/checkins');

    expect(body.checkIns).toMatchObject([values]);
  });

  it('stores a repeated tag once', async () => {
    const user = await server.createSubscriber();

    const { body } = await postCheckIn(user, { tags: ['dairy', 'dairy'] });

    expect(body.tags).toEqual(['dairy']);
  });

  it('clears an optional field that an edit omits', async () => {
    const user = await server.createSubscriber();
    await postCheckIn(user, { stoolType: 4, updatedAt: EARLIER_TIME });

    const { body } = await postCheckIn(user);

    expect(body.stoolType).toBeNull();
  });

  it('keeps the identity of an edited check-in', async () => {
    const user = await server.createSubscriber();
    const original = await postCheckIn(user, { updatedAt: EARLIER_TIME });

    const { body } = await postCheckIn(user, { pain: 6 });

    expect(body).toMatchObject({
      id: original.body.id,
      createdAt: '2027-01-01T11:59:00.000Z',
    });
  });

  it.each([
    [{ pain: 11 }, { pain: 'Choose a whole number from 0 to 10.' }],
    [{ gas: -1 }, { gas: 'Choose a whole number from 0 to 10.' }],
    [{ bloating: 2.5 }, { bloating: 'Choose a whole number from 0 to 10.' }],
    [{ energy: null }, { energy: 'Choose a whole number from 0 to 10.' }],
    [{ stoolType: 0 }, { stoolType: 'Choose a stool type from 1 to 7.' }],
    [{ stoolType: 8 }, { stoolType: 'Choose a stool type from 1 to 7.' }],
    [
      { stoolType: 4, hasNoBowelMovement: true },
      { stoolType: 'Choose a stool type or "No bowel movement", not both.' },
    ],
    [{ mood: 'great' }, { mood: 'Choose a mood.' }],
    [{ tags: ['rain'] }, { 'tags.0': 'Choose tags from the list.' }],
    [
      { note: 'a'.repeat(501) },
      { note: 'Keep this to 500 characters or fewer.' },
    ],
    [
      { date: '2027-02-30', updatedAt: EARLIER_TIME },
      { date: 'Enter a valid date.' },
    ],
    [
      { date: '2026-12-30', updatedAt: EARLIER_TIME },
      { date: 'You can log today or yesterday only.' },
    ],
    [{ date: '2027-01-02' }, { date: 'You can log today or yesterday only.' }],
    [{ updatedAt: 'noon' }, { updatedAt: 'Enter a valid date and time.' }],
    [
      { timezone: 'Mars/Olympus' },
      { timezone: 'We do not recognize this time zone.' },
    ],
  ])('refuses invalid input %# by field', async (overrides, fields) => {
    const user = await server.createSubscriber();

    const response = await postCheckIn(user, overrides);

    expect(response.status).toBe(422);
    expect(response.body.fields).toEqual(fields);
  });

  it('writes no answer to the database or the log as plain text', async () => {
    const user = await server.createSubscriber();
    await postCheckIn(user, { note: 'lentil soup', tags: ['poor_sleep'] });

    const output = [await dumpDatabase(server.database), ...server.logLines];

    expect(output.join()).not.toMatch(/lentil|poor_sleep|bloating/);
  });
});

describe('note screening', () => {
  it('keeps the notice of a severe note with the check-in', async () => {
    const user = await server.createSubscriber();
    await postCheckIn(user, { note: SEVERE_NOTE });

    const { body } = await user.get('/checkins');

    expect(body.checkIns[0].doctorNotice.level).toBe('doctor');
  });

  it('screens the note again after an edit', async () => {
    const user = await server.createSubscriber();
    await postCheckIn(user, { note: SEVERE_NOTE, updatedAt: EARLIER_TIME });

    const { body } = await postCheckIn(user, { note: 'A calm day' });

    expect(body.doctorNotice).toBeNull();
  });

  it.each([
    ['A calm day', 'doctor'],
    ['I have chest pain', 'emergency'],
  ])(
    'answers a severe note that "%s" supersedes at level %s',
    async (note, level) => {
      const user = await server.createSubscriber();
      await postCheckIn(user, { note });

      const { body } = await postCheckIn(user, {
        note: SEVERE_NOTE,
        updatedAt: EARLIER_TIME,
      });

      expect(body).toMatchObject({ note, doctorNotice: { level } });
    },
  );

  it.each([
    [402, { updatedAt: '2027-01-01T09:00:00Z' }],
    [422, { date: '2027-01-02' }],
  ])('includes the warning in a %i refusal', async (status, overrides) => {
    const user = await server.createSubscriber();

    const response = await postCheckIn(user, {
      ...overrides,
      note: SEVERE_NOTE,
    });

    expect(response.status).toBe(status);
    expect(response.body.doctorNotice.level).toBe('doctor');
  });
});

describe('GET /checkins', () => {
  async function createUserWithCheckIns(dates) {
    const user = await server.createSubscriber();
    server.clock.setTime('2027-02-01T12:00:00Z');
    for (const date of dates) {
      await postCheckIn(user, { date });
    }
    return user;
  }

  it('defaults to the last 28 days through tomorrow', async () => {
    const user = await createUserWithCheckIns([
      '2027-02-01',
      '2027-01-04',
      '2027-01-05',
    ]);

    const { body } = await user.get('/checkins');

    expect(body).toMatchObject({
      startDate: '2027-01-05',
      endDate: '2027-02-02',
      checkIns: [{ date: '2027-01-05' }, { date: '2027-02-01' }],
    });
  });

  it.each([
    ['startDate=2027-01-01&endDate=2027-04-02', 200],
    ['startDate=2027-01-01&endDate=2027-04-03', 422],
    ['startDate=2027-01-02&endDate=2027-01-01', 422],
    ['startDate=yesterday', 422],
    ['endDate=2026-06-01', 200],
  ])('answers ?%s with %i', async (query, status) => {
    const user = await server.createSubscriber();

    const response = await user.get(`/checkins?${query}`);

    expect(response.status).toBe(status);
  });

  it("omits another user's records", async () => {
    await createUserWithCheckIns(['2027-01-04', '2027-01-05']);
    const user = await server.createSubscriber();

    const { body } = await user.get('/checkins');

    expect(body).toMatchObject({
      checkIns: [],
      precedingStreakStartDate: null,
    });
  });

  it.each([
    [[1, 2, 3, 4], '2027-01-01'],
    [[4, 3, 2, 1], '2027-01-01'],
    [[1, 3, 4, 2], '2027-01-01'],
    [[1, 2, 3, 4, 2], '2027-01-01'],
    [[1, 3, 4], '2027-01-03'],
    [[1, 2, 3, 5], null],
  ])(
    'starts the streak before January 5, given days %j, on %s',
    async (days, expectedDate) => {
      const user = await createUserWithCheckIns(
        days.map(day => `2027-01-0${day}`),
      );

      const { body } = await user.get('/checkins');

      expect(body.precedingStreakStartDate).toBe(expectedDate);
    },
  );

  it('keeps every check-in of a week when they arrive concurrently', async () => {
    const user = await createUserWithCheckIns([]);
    await Promise.all(
      [7, 4, 9, 5].map(day =>
        postCheckIn(user, { date: `2027-01-0${day}`, pain: day }),
      ),
    );

    const { body } = await user.get('/checkins?startDate=2027-01-04');

    expect(body.checkIns.map(({ pain }) => pain)).toEqual([4, 5, 7, 9]);
  });

  it('omits the dates of a week that are outside the range', async () => {
    const user = await createUserWithCheckIns([
      '2027-01-09',
      '2027-01-10',
      '2027-01-11',
      '2027-01-12',
    ]);

    const { body } = await user.get(
      '/checkins?startDate=2027-01-10&endDate=2027-01-11',
    );

    expect(body.checkIns).toMatchObject([
      { date: '2027-01-10' },
      { date: '2027-01-11' },
    ]);
  });

  it("does not extend a streak with another account's check-in", async () => {
    const user = await server.createSubscriber();
    const otherUser = await server.createSubscriber();
    server.clock.setTime('2027-01-03T12:00:00Z');
    await postCheckIn(user, { date: '2027-01-02' });

    await postCheckIn(otherUser, { date: '2027-01-01' });

    const { body } = await user.get('/checkins?startDate=2027-01-03');
    expect(body.precedingStreakStartDate).toBe('2027-01-02');
  });

  it('joins a streak whose check-ins arrive concurrently', async () => {
    const user = await createUserWithCheckIns([]);
    await Promise.all(
      [5, 2, 8, 1, 7, 4, 9, 3, 6].map(day =>
        postCheckIn(user, { date: `2027-01-0${day}` }),
      ),
    );

    const { body } = await user.get('/checkins?startDate=2027-01-10');

    expect(body.precedingStreakStartDate).toBe('2027-01-01');
  });
});
