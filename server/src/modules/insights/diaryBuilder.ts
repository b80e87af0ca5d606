import { normalizeName } from '../../common/text.ts';
import {
  CONTEXT_TAG_KEYS,
  CONTEXT_TAGS,
  type ContextTagKey,
} from '../../content/contextTags.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import type { DailyLog } from '../dailyLogs/dailyLog.schemas.ts';
import type { PlanItemDetails } from '../plan/planTypes.ts';
import type { SupplementEntry } from '../supplements/supplement.schemas.ts';
import type { Diary, LabeledFactor } from './diary.ts';

/** `supplementEntries` and `planItems` are ordered oldest first. */
interface TrackingRecords {
  checkIns: CheckIn[];
  dailyLogs: DailyLog[];
  supplementEntries: SupplementEntry[];
  planItems: (PlanItemDetails & { id: string })[];
}

/** Entries with the same intervention or the same normalized name get the same `key`. */
function buildSupplementFactor(
  entry: SupplementEntry,
  entries: SupplementEntry[],
): LabeledFactor {
  const name = normalizeName(entry.name);
  const interventionEntry = [entry, ...entries].find(
    candidate =>
      candidate.interventionKey !== null &&
      normalizeName(candidate.name) === name,
  );
  const interventionKey = interventionEntry?.interventionKey ?? null;
  return {
    key: `supplement:${interventionKey ?? name}`,
    kind: 'supplement',
    label: entry.name,
    interventionKey,
    tagKey: null,
  };
}

function buildHabitFactor({
  interventionKey,
  title,
}: PlanItemDetails): LabeledFactor {
  return {
    key: `habit:${interventionKey}`,
    kind: 'habit',
    label: title,
    interventionKey,
    tagKey: null,
  };
}

function buildTagFactor(tagKey: ContextTagKey): LabeledFactor {
  return {
    key: `tag:${tagKey}`,
    kind: 'tag',
    label: CONTEXT_TAGS[tagKey].label,
    interventionKey: null,
    tagKey,
  };
}

/** Keeps the last factor for each `key`, which has the newest `label`. */
function deduplicateFactors(factors: LabeledFactor[]): LabeledFactor[] {
  return [...new Map(factors.map(factor => [factor.key, factor])).values()];
}

export function buildDiary({
  checkIns,
  dailyLogs,
  supplementEntries,
  planItems,
}: TrackingRecords): Diary<LabeledFactor> {
  const factorByEntryId = new Map(
    supplementEntries.map(entry => [
      entry.id,
      buildSupplementFactor(entry, supplementEntries),
    ]),
  );
  const factorByPlanItemId = new Map(
    planItems
      .filter(item => item.kind !== 'supplement')
      .map(item => [item.id, buildHabitFactor(item)]),
  );

  function listLoggedKeys({ supplementLogs, habitLogs }: DailyLog): string[] {
    const supplements = supplementLogs
      .filter(log => log.taken)
      .flatMap(log => factorByEntryId.get(log.entryId) ?? []);
    const habits = habitLogs
      .filter(log => log.done)
      .flatMap(log => factorByPlanItemId.get(log.planItemId) ?? []);
    return [...supplements, ...habits].map(factor => factor.key);
  }

  const loggedKeysByDate = new Map(
    dailyLogs.map(log => [log.date, listLoggedKeys(log)]),
  );
  return {
    factors: deduplicateFactors([
      ...factorByEntryId.values(),
      ...factorByPlanItemId.values(),
      ...CONTEXT_TAG_KEYS.map(buildTagFactor),
    ]),
    days: checkIns.map(({ date, bloating, gas, pain, tags }) => ({
      date,
      bloating,
      gas,
      pain,
      factorKeys: [
        ...(loggedKeysByDate.get(date) ?? []),
        ...tags.map(tagKey => buildTagFactor(tagKey).key),
      ],
    })),
  };
}
