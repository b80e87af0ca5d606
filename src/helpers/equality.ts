import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares plain objects and arrays by content, and any other value by identity. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}
