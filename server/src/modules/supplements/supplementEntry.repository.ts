import {
  and,
  eq,
  gte,
  inArray,
  isNull,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { DateRange, IsoDate } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import { currentIntake } from '../../database/currentIntake.ts';
import type { RecordCipher } from '../../database/encryption.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { getOnlyRow } from '../../database/rows.ts';
import { supplementEntries } from '../../database/schema/supplements.ts';
import type { IntakeProfile } from '../intake/redFlags.ts';
import type { SupplementEntry } from './supplement.schemas.ts';

type EntryRow = Omit<
  typeof supplementEntries.$inferSelect,
  'userId' | 'sequenceNumber'
>;

/** `active` is derived from `endDate`. */
type EntryValues = Omit<SupplementEntry, 'active'>;

const RANGE_CONDITION = and(
  eq(supplementEntries.userId, sql.placeholder('userId')),
  lte(supplementEntries.startDate, sql.placeholder('endDate')),
  or(
    isNull(supplementEntries.endDate),
    gte(supplementEntries.endDate, sql.placeholder('startDate')),
  ),
);

const getRangeQuery = definePreparedQuery(database =>
  database
    .select()
    .from(supplementEntries)
    .where(RANGE_CONDITION)
    .orderBy(supplementEntries.sequenceNumber)
    .prepare('select_supplement_entries_in_range'),
);

const getRangeWithProfileQuery = definePreparedQuery(database =>
  database
    .select({
      id: supplementEntries.id,
      planItemId: supplementEntries.planItemId,
      details: supplementEntries.details,
      startDate: supplementEntries.startDate,
      endDate: supplementEntries.endDate,
      profile: currentIntake.profile,
    })
    .from(supplementEntries)
    .leftJoin(currentIntake, sql`true`)
    .where(RANGE_CONDITION)
    .orderBy(supplementEntries.sequenceNumber)
    .prepare('select_supplement_entries_with_profile'),
);

function buildEntryCondition(userId: string, id: string): SQL | undefined {
  return and(
    eq(supplementEntries.userId, userId),
    eq(supplementEntries.id, id),
  );
}

function encryptEntry(cipher: RecordCipher, entry: EntryValues): EntryRow {
  const { interventionKey, name, dose, slot } = entry;
  return {
    id: entry.id,
    planItemId: entry.planItemId,
    details: cipher.encrypt({ interventionKey, name, dose, slot }),
    startDate: entry.startDate,
    endDate: entry.endDate,
  };
}

function decryptEntry(cipher: RecordCipher, row: EntryRow): SupplementEntry {
  return {
    id: row.id,
    planItemId: row.planItemId,
    ...cipher.decrypt(row.details),
    active: row.endDate === null,
    startDate: row.startDate,
    endDate: row.endDate,
  };
}

async function selectEntries(
  { database, cipher, userId }: UserContext,
  condition?: SQL,
): Promise<SupplementEntry[]> {
  const rows = await database
    .select()
    .from(supplementEntries)
    .where(and(eq(supplementEntries.userId, userId), condition))
    .orderBy(supplementEntries.sequenceNumber);
  return rows.map(row => decryptEntry(cipher, row));
}

/** Returns the entries that were active on any date of `range`, in insertion order. */
export async function listSupplementEntries(
  { database, cipher, userId }: UserContext,
  range: DateRange,
): Promise<SupplementEntry[]> {
  const rows = await getRangeQuery(database).execute({ ...range, userId });
  return rows.map(row => decryptEntry(cipher, row));
}

/** Adds the current intake's `profile` to `listSupplementEntries`. It is null without an intake or an entry. */
export async function selectEntriesWithProfile(
  { database, cipher, userId }: UserContext,
  range: DateRange,
): Promise<{ entries: SupplementEntry[]; profile: IntakeProfile | null }> {
  const rows = await getRangeWithProfileQuery(database).execute({
    ...range,
    userId,
  });
  const profile = rows[0]?.profile;
  return {
    entries: rows.map(row => decryptEntry(cipher, row)),
    profile: profile ? cipher.decrypt(profile) : null,
  };
}

export function listActiveSupplementEntries(
  context: UserContext,
): Promise<SupplementEntry[]> {
  return selectEntries(context, isNull(supplementEntries.endDate));
}

/** Includes ended entries. */
export function listSupplementEntriesById(
  context: UserContext,
  ids: string[],
): Promise<SupplementEntry[]> {
  return selectEntries(context, inArray(supplementEntries.id, ids));
}

export function listAllSupplementEntries(
  context: UserContext,
): Promise<SupplementEntry[]> {
  return selectEntries(context);
}

export async function insertSupplementEntry(
  { database, cipher, userId }: UserContext,
  entry: EntryValues,
): Promise<SupplementEntry> {
  const rows = await database
    .insert(supplementEntries)
    .values({ ...encryptEntry(cipher, entry), userId })
    .returning();
  return decryptEntry(cipher, getOnlyRow(rows));
}

/** Replaces every value of the existing entry `entry.id`. */
export async function updateSupplementEntry(
  { database, cipher, userId }: UserContext,
  entry: EntryValues,
): Promise<SupplementEntry> {
  const rows = await database
    .update(supplementEntries)
    .set(encryptEntry(cipher, entry))
    .where(buildEntryCondition(userId, entry.id))
    .returning();
  return decryptEntry(cipher, getOnlyRow(rows));
}

/** Sets the last expected date of entry `id` and keeps its logs. An unknown or ended entry is ignored. */
export async function endSupplementEntry(
  { database, userId }: UserContext,
  id: string,
  endDate: IsoDate,
): Promise<void> {
  await database
    .update(supplementEntries)
    .set({ endDate })
    .where(
      and(buildEntryCondition(userId, id), isNull(supplementEntries.endDate)),
    );
}
