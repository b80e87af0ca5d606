import { capitalizeText, formatList } from '../../common/text.ts';

/** Puts a comma between two clauses too, which separates them from the lists inside them. */
export function joinClauses(clauses: string[]): string {
  return clauses.length === 2 ? clauses.join(', and ') : formatList(clauses);
}

export function formatSentence(...clauses: string[]): string {
  return `${capitalizeText(joinClauses(clauses))}.`;
}
