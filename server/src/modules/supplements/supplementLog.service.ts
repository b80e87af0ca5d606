import type { UserContext } from '../../common/userContext.ts';
import { syncDailyLogs } from '../dailyLogs/dailyLog.service.ts';
import { mergeLog } from '../dailyLogs/logMerge.ts';
import type {
  SupplementLogSyncResponse,
  SupplementLogWrite,
} from './supplement.schemas.ts';
import { listSupplementEntriesById } from './supplementEntry.repository.ts';

export async function syncSupplementLogs(
  context: UserContext,
  items: (SupplementLogWrite | null)[],
): Promise<SupplementLogSyncResponse> {
  const entries = await listSupplementEntriesById(
    context,
    items.flatMap(item => item?.entryId ?? []),
  );

  return syncDailyLogs(context, items, ({ supplementLogs }, write) => {
    const { entryId, taken, updatedAt } = write;
    const entry = entries.find(({ id }) => id === entryId);
    if (entry === undefined) {
      return null;
    }
    const stored = supplementLogs.find(log => log.entryId === entryId);
    const { name, dose } = write.entrySnapshot ?? stored ?? entry;
    const incoming = { entryId, taken, name, dose, updatedAt };
    return mergeLog(supplementLogs, stored, incoming);
  });
}
