import { expect, it } from 'vitest';
import { SYMPTOM_CONCEPTS } from '../../src/content/triage/concepts.ts';
import { VOCABULARIES } from '../../src/content/triage/vocabularies.ts';
import {
  listSymbols,
  splitList,
} from '../../src/modules/triage/phraseMatcher.ts';

const phraseLists = [
  ...Object.values(VOCABULARIES),
  ...SYMPTOM_CONCEPTS.flatMap(concept => concept.rules).flatMap(rule =>
    rule.groups.concat(rule.unless ?? []),
  ),
];
const conceptKeys = SYMPTOM_CONCEPTS.map(concept => concept.key);

it('defines every vocabulary that a phrase refers to', () => {
  const references = listSymbols(phraseLists).filter(symbol =>
    symbol.startsWith('@'),
  );

  expect(references.filter(symbol => !(symbol in VOCABULARIES))).toEqual([]);
});

it('has no phrase that is empty, or starts or ends with a gap', () => {
  const phrases = phraseLists.flatMap(splitList);

  expect(phrases.filter(phrase => /^$|^\.{3}|\.{3}$/.test(phrase))).toEqual([]);
});

it('gives each concept its own key', () => {
  expect(conceptKeys).toEqual([...new Set(conceptKeys)]);
});

it('refers only to existing concepts', () => {
  const references = SYMPTOM_CONCEPTS.flatMap(
    ({ alongside = [], includedIn = [] }) => [...alongside, ...includedIn],
  );

  expect(conceptKeys).toEqual(expect.arrayContaining(references));
});

it('orders the concepts from most to least urgent', () => {
  const tiers = SYMPTOM_CONCEPTS.map(concept => concept.tier);

  expect(tiers.filter((tier, index) => tier !== tiers[index - 1])).toEqual([
    'emergency',
    'sameDay',
    'doctor',
    'precaution',
  ]);
});
