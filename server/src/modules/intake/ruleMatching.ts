import type { AnswerRule } from '../../content/answerRules.ts';
import type { AnswerSignals } from './answerSignals.ts';

export function listMatchingRules<Rule extends AnswerRule>(
  rules: Rule[],
  { labelsBySignal }: AnswerSignals,
): Rule[] {
  return rules.filter(
    ({ requires, excludes = [] }) =>
      requires.every(key => labelsBySignal.has(key)) &&
      !excludes.some(key => labelsBySignal.has(key)),
  );
}

/** Returns the first match in `rules`, which must cover every valid intake. */
export function getFirstMatchingRule<Rule extends AnswerRule>(
  rules: Rule[],
  signals: AnswerSignals,
): Rule {
  const [rule] = listMatchingRules(rules, signals);
  if (rule === undefined) {
    throw new Error(
      `Expected a match among ${rules.length} rules, received none`,
    );
  }
  return rule;
}

export function renderRuleText(
  { text }: AnswerRule,
  { terms }: AnswerSignals,
): string {
  return typeof text === 'string' ? text : text(terms);
}
