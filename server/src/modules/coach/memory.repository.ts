import { eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../common/userContext.ts';
import { memoryNotes } from '../../database/schema/coach.ts';
import type { MemoryNote } from './coach.schemas.ts';

interface MemoryState {
  note: MemoryNote | null;
  lastExchangeNumber: number;
  revision: number;
}

export async function selectMemoryState({
  database,
  cipher,
  userId,
}: UserContext): Promise<MemoryState> {
  const [row] = await database
    .select()
    .from(memoryNotes)
    .where(eq(memoryNotes.userId, userId));
  if (row === undefined) {
    return { note: null, lastExchangeNumber: 0, revision: 0 };
  }
  const summary = cipher.decrypt(row.summary);
  return {
    note:
      summary === null
        ? null
        : { summary, updatedAt: row.updatedAt.toISOString() },
    lastExchangeNumber: row.lastExchangeNumber,
    revision: row.revision,
  };
}

/** With `expectedRevision`, a row that has another revision is left unchanged. */
export async function upsertMemoryNote(
  { database, cipher, userId, now }: UserContext,
  {
    summary,
    lastExchangeNumber,
  }: { summary: string | null; lastExchangeNumber: number },
  expectedRevision?: number,
): Promise<void> {
  const values = {
    summary: cipher.encrypt(summary),
    lastExchangeNumber,
    updatedAt: now,
  };
  await database
    .insert(memoryNotes)
    .values({ ...values, userId, revision: 1 })
    .onConflictDoUpdate({
      target: memoryNotes.userId,
      set: { ...values, revision: sql`${memoryNotes.revision} + 1` },
      setWhere:
        expectedRevision === undefined
          ? undefined
          : eq(memoryNotes.revision, expectedRevision),
    });
}
