import { describe, expect, it } from 'vitest';
import { Keyring } from '../../src/database/keyring.ts';
import { findOrCreateAccount } from '../../src/modules/account/account.service.ts';
import { listIntakes } from '../../src/modules/intake/intake.service.ts';
import { dumpDatabase } from '../support/databaseDump.ts';
import { buildClaim } from '../support/intakeBuilders.ts';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();

async function listStoredIntakes(email: string) {
  const keyring = new Keyring(server.config.DATA_ENCRYPTION_KEY);
  return listIntakes(
    await findOrCreateAccount({ ...server, keyring }, email, 'UTC'),
  );
}

async function createMemberWithClaims(...claims: object[]) {
  const member = await server.createMember();
  for (const claim of claims) {
    await member.post('/intakes/claim', claim);
  }
  return member;
}

async function getIntakeAfterClaims(...claims: object[]) {
  const member = await createMemberWithClaims(...claims);
  return (await member.get('/intakes/current')).body;
}

describe('first claim', () => {
  it('links the intake to a member with no subscription', async () => {
    const claim = buildClaim();

    expect(await getIntakeAfterClaims(claim)).toMatchObject({
      id: claim.id,
      completedAt: '2027-01-01T12:00:00.000Z',
      answers: claim.answers,
    });
  });

  it('responds with the current intake', async () => {
    const member = await server.createMember();

    const response = await member.post('/intakes/claim', buildClaim());

    expect(response.status).toBe(200);
    expect(response.body).toEqual((await member.get('/intakes/current')).body);
  });

  it('starts a plan even when planChoice is keep', async () => {
    const claim = buildClaim({}, 'keep');

    expect((await getIntakeAfterClaims(claim)).id).toBe(claim.id);
  });

  it('rejects a visitor', async () => {
    const response = await server.visitor.post('/intakes/claim', buildClaim());

    expect(response.status).toBe(401);
  });

  it('is required before the current intake can be read', async () => {
    expect((await getIntakeAfterClaims()).code).toBe('intake_required');
  });

  it('stores no answer as plaintext', async () => {
    await createMemberWithClaims(
      buildClaim({ conditions: ['celiac'], goalText: 'Enjoy Lisbon' }),
    );

    expect(await dumpDatabase(server.database)).not.toMatch(
      /celiac|Lisbon|bloating/,
    );
  });
});

describe('repeated claim', () => {
  it('stores one intake for concurrent requests', async () => {
    const member = await server.createMember();
    const claim = buildClaim();

    const responses = await Promise.all(
      [1, 2, 3].map(() => member.post('/intakes/claim', claim)),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
    expect(await listStoredIntakes(member.email)).toHaveLength(1);
  });

  it('does not restore an intake that was replaced since', async () => {
    const [first, second] = [buildClaim(), buildClaim()];

    expect((await getIntakeAfterClaims(first, second, first)).id).toBe(
      second.id,
    );
  });

  it('reports a conflict when the id is reused for other answers', async () => {
    const claim = buildClaim();
    const member = await createMemberWithClaims(claim);

    const response = await member.post('/intakes/claim', {
      ...buildClaim({ pain: 9 }),
      id: claim.id,
    });

    expect(response.body.code).toBe('conflict');
  });

  it('keeps the intakes of two users with the same id apart', async () => {
    const claim = buildClaim({ gas: 1 });
    const firstMember = await createMemberWithClaims(claim);

    const secondIntake = await getIntakeAfterClaims({
      ...buildClaim({ gas: 9 }),
      id: claim.id,
    });

    expect(secondIntake.answers.gas).toBe(9);
    expect((await firstMember.get('/intakes/current')).body.answers.gas).toBe(
      1,
    );
  });
});

describe('later claim', () => {
  it('replaces the current intake by default', async () => {
    const second = buildClaim({ symptoms: ['gas'] });

    expect(await getIntakeAfterClaims(buildClaim(), second)).toMatchObject({
      id: second.id,
      answers: second.answers,
    });
  });

  it('adds only safety answers to a kept intake', async () => {
    const first = buildClaim({ bloating: 6 });
    const second = buildClaim({ bloating: 1, pregnancy: 'pregnant' }, 'keep');

    expect(await getIntakeAfterClaims(first, second)).toMatchObject({
      id: first.id,
      answers: { bloating: 6, pregnancy: 'pregnant' },
    });
  });

  it('merges concurrent claims that keep the plan', async () => {
    const member = await createMemberWithClaims(buildClaim());

    await Promise.all([
      member.post(
        '/intakes/claim',
        buildClaim({ conditions: ['ibs'] }, 'keep'),
      ),
      member.post(
        '/intakes/claim',
        buildClaim({ conditions: ['celiac'] }, 'keep'),
      ),
    ]);

    expect(
      (await member.get('/intakes/current')).body.answers.conditions,
    ).toEqual(['ibs', 'celiac']);
  });

  it('drops merged answers when the plan is replaced', async () => {
    const intake = await getIntakeAfterClaims(
      buildClaim(),
      buildClaim({ pregnancy: 'pregnant' }, 'keep'),
      buildClaim({}, 'replace'),
    );

    expect(intake.answers.pregnancy).toBe('no');
  });

  it('leaves every intake as submitted for the export', async () => {
    const member = await createMemberWithClaims(
      { ...buildClaim(), deviceId: 'device-1', maxStepShown: 22 },
      buildClaim({ conditions: ['ibs'] }, 'keep'),
    );

    expect(await listStoredIntakes(member.email)).toMatchObject([
      {
        answers: { conditions: [] },
        redFlags: [],
        deviceId: 'device-1',
        maxStepShown: 22,
        isPlanStart: true,
      },
      {
        answers: { conditions: ['ibs'] },
        redFlags: ['chronic_condition'],
        isPlanStart: false,
      },
    ]);
  });
});

describe('consent', () => {
  it.each([
    ['2027-01-01T11:55:00Z', '2027-01-01T11:55:00.000Z'],
    ['2027-01-01T13:00:00Z', '2027-01-01T12:00:00.000Z'],
    [undefined, '2027-01-01T12:00:00.000Z'],
  ])('stores consentAt %s as %s', async (consentAt, expected) => {
    const member = await createMemberWithClaims({ ...buildClaim(), consentAt });

    expect((await member.get('/account')).body.consentAt).toBe(expected);
  });

  it('keeps the first consent time', async () => {
    const member = await createMemberWithClaims(
      { ...buildClaim(), consentAt: '2027-01-01T10:00:00Z' },
      { ...buildClaim(), consentAt: '2027-01-01T11:00:00Z' },
    );

    expect((await member.get('/account')).body.consentAt).toBe(
      '2027-01-01T10:00:00.000Z',
    );
  });
});
