import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/databaseDump.ts';
import { buildAnswers, buildClaim } from '../support/intakeBuilders.ts';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();

function requestResult(overrides: object = {}) {
  return server.visitor.post('/intakes/result', {
    answers: { ...buildAnswers(), ...overrides },
  });
}

describe('result for a visitor', () => {
  it('leaves the database unchanged', async () => {
    const initialDump = await dumpDatabase(server.database);

    const response = await requestResult();

    expect(response.status).toBe(200);
    expect(await dumpDatabase(server.database)).toBe(initialDump);
  });

  it.each([2, 11])('logs no answer when pain is %i', async pain => {
    await requestResult({
      pain,
      conditions: ['celiac'],
      goalText: 'Enjoy Lisbon',
    });

    expect(server.logLines.join('')).not.toMatch(/celiac|Lisbon|bloating/);
  });

  it('equals the result that is saved after sign-up', async () => {
    const claim = buildClaim({ warningSigns: ['blood_in_stool'] });
    const member = await server.createMember();

    const savedIntake = (await member.post('/intakes/claim', claim)).body;

    expect(savedIntake.result).toEqual(
      (await requestResult(claim.answers)).body,
    );
  });

  it('ignores duplicates and the order of options', async () => {
    const cleanResponse = await requestResult({ symptoms: ['gas', 'nausea'] });

    const response = await requestResult({
      symptoms: ['nausea', 'gas', 'nausea'],
    });

    expect(response.body).toEqual(cleanResponse.body);
  });

  it('accepts answers without the skipped and optional questions', async () => {
    const response = await requestResult({
      helpfulRemedies: undefined,
      worseningRemedies: undefined,
      completedTrials: undefined,
      goalText: undefined,
    });

    expect(response.status).toBe(200);
  });

  it('accepts a completed trial of a helpful remedy', async () => {
    const response = await requestResult({
      triedRemedies: ['ginger'],
      helpfulRemedies: ['ginger'],
      completedTrials: ['ginger'],
    });

    expect(response.body.pastAttempts.items[0].outcome).toBe('helped');
  });
});

describe('validation', () => {
  it.each([
    ['symptoms', []],
    ['symptoms', ['hiccups']],
    ['symptoms', 'gas'],
    ['symptoms', null],
    ['bloating', 11],
    ['gas', -1],
    ['pain', 2.5],
    ['energy', '5'],
    ['stressLevel', undefined],
    ['stoolPattern', ['hard']],
    ['warningSigns', undefined],
    ['ageBand', 'under_18'],
    ['triedRemedies', 7],
    ['helpfulRemedies', ['ginger']],
    ['worseningRemedies', ['ginger']],
    ['completedTrials', ['ginger']],
    ['completedTrials', null],
    ['goalText', 'Eat\u0000out'],
  ])('names %s when it is %j', async (questionKey, value) => {
    const response = await requestResult({ [questionKey]: value });

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fields)).toContain(
      `answers.${questionKey}`,
    );
  });

  it.each([
    ['goalText', 'a'.repeat(201)],
    ['symptoms', Array(41).fill('gas')],
    ['conditions', Array(60_000).fill(0)],
  ])('names %s when it is oversized', async (questionKey, value) => {
    const response = await requestResult({ [questionKey]: value });

    expect(Object.keys(response.body.fields)).toEqual([
      `answers.${questionKey}`,
    ]);
  });

  it('rejects a remedy that both helped and worsened', async () => {
    const response = await requestResult({
      triedRemedies: ['ginger'],
      helpfulRemedies: ['ginger'],
      worseningRemedies: ['ginger'],
    });

    expect(Object.keys(response.body.fields)).toEqual([
      'answers.worseningRemedies',
    ]);
  });
});
