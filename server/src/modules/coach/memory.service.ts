import type { UserContext } from '../../common/userContext.ts';
import { runWithUserLock } from '../../database/userLock.ts';
import {
  getLastExchangeNumber,
  listExchangesAfter,
} from './chat.repository.ts';
import { listTurns } from './chatExchange.ts';
import type { MemoryNote } from './coach.schemas.ts';
import type { CoachModel } from './coachModel.ts';
import { selectMemoryState, upsertMemoryNote } from './memory.repository.ts';
import { callCoachModel } from './modelCall.service.ts';

const REFRESH_MESSAGE_COUNT = 10;
/** Bounds the prompt after repeated failures. The next refresh continues with the remainder. */
const MAX_SUMMARIZED_EXCHANGE_COUNT = 20;
const MAX_SUMMARY_LENGTH = 2000;

/** Cuts at the end of a line or sentence where there is one, since half a sentence can reverse its meaning. */
function truncateSummary(summary: string): string {
  if (summary.length <= MAX_SUMMARY_LENGTH) {
    return summary;
  }
  const prefix = summary.slice(0, MAX_SUMMARY_LENGTH);
  const boundaryIndex = Math.max(
    prefix.lastIndexOf('\n'),
    prefix.lastIndexOf('. '),
  );
  return boundaryIndex === -1
    ? prefix
    : prefix.slice(0, boundaryIndex + 1).trimEnd();
}

export async function findMemoryNote(
  context: UserContext,
): Promise<MemoryNote | null> {
  return (await selectMemoryState(context)).note;
}

/** Erases the note and excludes every message sent so far from later refreshes. */
export function clearMemoryNote(context: UserContext): Promise<void> {
  return runWithUserLock(context, async lockedContext =>
    upsertMemoryNote(lockedContext, {
      summary: null,
      lastExchangeNumber: await getLastExchangeNumber(lockedContext),
    }),
  );
}

/**
 * Summarizes the messages that the note does not cover, once there are enough. A failure changes
 * nothing, so the next call tries again. The result is discarded if the note changed meanwhile.
 */
export async function refreshMemoryNote(
  context: UserContext,
  coachModel: CoachModel,
): Promise<void> {
  const { note, lastExchangeNumber, revision } =
    await selectMemoryState(context);
  const exchanges = await listExchangesAfter(
    context,
    lastExchangeNumber,
    MAX_SUMMARIZED_EXCHANGE_COUNT,
  );
  const messages = listTurns(exchanges);
  if (messages.length < REFRESH_MESSAGE_COUNT) {
    return;
  }
  const memoryNote = note?.summary ?? null;
  const output = await callCoachModel(context, signal =>
    coachModel.summarizeMemory({ memoryNote, messages }, signal),
  );
  const summary = truncateSummary(output.trim());
  await upsertMemoryNote(
    context,
    {
      summary: summary === '' ? memoryNote : summary,
      lastExchangeNumber: lastExchangeNumber + exchanges.length,
    },
    revision,
  );
}
