const listFormat = new Intl.ListFormat('en-US');

/** Joins `phrases` as an English list: "a", "a and b", "a, b, and c". */
export function formatList(phrases: readonly string[]): string {
  return listFormat.format(phrases);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Puts a comma between two clauses too, which separates them from the lists inside them. */
export function joinClauses(clauses: string[]): string {
  return clauses.length === 2 ? clauses.join(', and ') : formatList(clauses);
}

export function formatSentence(...clauses: string[]): string {
  return `${capitalizeText(joinClauses(clauses))}.`;
}

/** Lowercases `text` and removes its accents and apostrophes, for matching against content. */
export function normalizeText(text: string): string {
  return text
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();
}

/** Splits `text` into normalized words and numbers. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the same key for "Omega-3" and "omega 3". A `name` with no letter or digit is returned unchanged. */
export function normalizeName(name: string): string {
  return tokenizeText(name).join('') || name;
}
