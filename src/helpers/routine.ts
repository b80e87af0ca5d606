import { SUPPLEMENT_SLOTS } from '../constants/supplementSlots';
import type {
  PlanHabit,
  Supplement,
  SupplementSlot,
} from '../types/api.generated';
import type { IsoDate } from './dates';
import { findLog, type LogRecord } from './trackingRecords';

export type LogState = Pick<LogRecord, 'isCompleted' | 'isPending'>;

/** What is expected on one date, each item with the state of its log. */
export interface Routine {
  date: IsoDate;
  supplements: (Supplement & LogState)[];
  habits: (PlanHabit & LogState)[];
}

interface RoutineSources {
  supplements: Supplement[];
  habits: PlanHabit[];
  logs: LogRecord[];
}

function listExpectedItems<Item extends Supplement | PlanHabit>(
  items: Item[],
  logs: LogRecord[],
  date: IsoDate,
): (Item & LogState)[] {
  return items
    .filter(
      ({ startDate, endDate }) =>
        startDate <= date && date <= (endDate ?? date),
    )
    .map(item => {
      const { isCompleted = false, isPending = false } =
        findLog(logs, date, item.id) ?? {};
      return { ...item, isCompleted, isPending };
    });
}

export function buildRoutine(
  { supplements, habits, logs }: RoutineSources,
  date: IsoDate,
): Routine {
  return {
    date,
    supplements: listExpectedItems(supplements, logs, date),
    habits: listExpectedItems(habits, logs, date),
  };
}

export function listRoutineItems({ supplements, habits }: Routine): LogState[] {
  return [...supplements, ...habits];
}

/** Returns "1 of 2". */
export function formatProgress(items: LogState[]): string {
  return `${items.filter(({ isCompleted }) => isCompleted).length} of ${items.length}`;
}

/** Returns the slots that have a supplement, in the order of the day. */
export function groupBySlot<Item extends Supplement>(
  supplements: Item[],
): { slot: SupplementSlot; supplements: Item[] }[] {
  return SUPPLEMENT_SLOTS.map(slot => ({
    slot,
    supplements: supplements.filter(supplement => supplement.slot === slot),
  })).filter(group => group.supplements.length > 0);
}
