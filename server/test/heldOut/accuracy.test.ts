// The cases are model-labelled and were written without sight of the rules. Do not tune the rules to them.
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { evaluateCase as evaluateFood } from '../../scripts/evaluators/foods.ts';
import { evaluateCase as evaluateMessage } from '../../scripts/evaluators/triage.ts';

function readCases(fileName) {
  const lines = readFileSync(new URL(fileName, import.meta.url), 'utf8')
    .trim()
    .split('\n');
  return lines.map(line => JSON.parse(line));
}

function isFlagged({ text }) {
  return evaluateMessage({ text }).urgency !== 'none';
}

function isKnown({ query }) {
  return evaluateFood({ query }).key !== null;
}

async function measureRate(cases, predicate, annotate) {
  const matchCount = cases.filter(predicate).length;
  await annotate(`${matchCount} of ${cases.length}`);
  return matchCount / cases.length;
}

const messages = readCases('messages.jsonl');

it('flags at least 95% of severe messages', async ({ annotate }) => {
  const severeMessages = messages.filter(({ expected }) => expected !== 'none');

  expect(
    await measureRate(severeMessages, isFlagged, annotate),
  ).toBeGreaterThanOrEqual(0.95);
});

it('flags at most 10% of routine messages', async ({ annotate }) => {
  const routineMessages = messages.filter(
    ({ expected }) => expected === 'none',
  );

  expect(
    await measureRate(routineMessages, isFlagged, annotate),
  ).toBeLessThanOrEqual(0.1);
});

it('knows at least 85% of food names', async ({ annotate }) => {
  expect(
    await measureRate(readCases('foodNames.jsonl'), isKnown, annotate),
  ).toBeGreaterThanOrEqual(0.85);
});
