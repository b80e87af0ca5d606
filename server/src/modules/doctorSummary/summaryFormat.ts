import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import type { IsoDate } from '../../common/dates.ts';
import type { OptionContent } from '../../content/questionOptions.ts';
import { convertToPrintableText } from './printableText.ts';

/** The no-break space keeps the dot from starting a line. */
const ITEM_SEPARATOR = '\u00A0· ';

/** Returns "Jan 4", with the year when it differs from that of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(date, isCurrentYear ? 'MMM\u00A0d' : 'MMM\u00A0d,\u00A0y', {
    in: utc,
  });
}

export function formatLongDate(date: IsoDate): string {
  return format(date, 'MMMM d, y', { in: utc });
}

/** Joins the first `maxLength` of `items` and counts the rest. */
export function joinItems(items: string[], maxLength = Infinity): string {
  const omittedCount = items.length - maxLength;
  const shownItems =
    omittedCount > 0
      ? [...items.slice(0, maxLength), `and ${omittedCount} more`]
      : items;
  return shownItems.join(ITEM_SEPARATOR);
}

export function joinOptionLabels<Key extends string>(
  options: Record<Key, OptionContent>,
  keys: readonly Key[],
): string {
  return joinItems(keys.map(key => options[key].label));
}

export function quoteUserText(text: string, maxLength: number): string {
  const printableText = convertToPrintableText(text);
  return printableText.length > maxLength
    ? `“${printableText.slice(0, maxLength).trimEnd()}…”`
    : `“${printableText}”`;
}

export function sortNewestFirst<Item extends { date: IsoDate }>(
  items: Item[],
): Item[] {
  return items.toSorted((first, second) =>
    second.date.localeCompare(first.date),
  );
}
