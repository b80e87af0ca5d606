import type { UserContext } from '../../common/userContext.ts';
import { syncDailyLogs } from '../dailyLogs/dailyLog.service.ts';
import { mergeLog } from '../dailyLogs/logMerge.ts';
import { selectHabitIds } from './habit.repository.ts';
import type { HabitLogSyncResponse, HabitLogWrite } from './habit.schemas.ts';

export async function syncHabitLogs(
  context: UserContext,
  items: (HabitLogWrite | null)[],
): Promise<HabitLogSyncResponse> {
  const habitIds = await selectHabitIds(
    context,
    items.flatMap(item => item?.planItemId ?? []),
  );

  return syncDailyLogs(context, items, ({ habitLogs }, write) => {
    const { planItemId, done, updatedAt } = write;
    if (!habitIds.includes(planItemId)) {
      return null;
    }
    const stored = habitLogs.find(log => log.planItemId === planItemId);
    return mergeLog(habitLogs, stored, { planItemId, done, updatedAt });
  });
}
