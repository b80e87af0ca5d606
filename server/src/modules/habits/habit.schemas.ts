import { z } from 'zod';
import { habitLogSchema } from '../dailyLogs/dailyLog.schemas.ts';
import {
  createSyncItemsSchema,
  queuedWriteSchema,
  storedResultSchema,
  syncRejectionSchema,
} from '../sync/sync.schemas.ts';

const habitLogWriteSchema = queuedWriteSchema
  .extend({ planItemId: z.uuid().toLowerCase(), done: z.boolean() })
  .meta({ id: 'HabitLogWrite' });

export const habitLogSyncRequestSchema = z
  .object({ items: createSyncItemsSchema(habitLogWriteSchema) })
  .meta({ id: 'HabitLogSyncRequest' });

const habitLogSyncResultSchema = z
  .discriminatedUnion('status', [
    storedResultSchema.extend({ log: habitLogSchema }),
    syncRejectionSchema,
  ])
  .meta({ id: 'HabitLogSyncResult' });

export const habitLogSyncResponseSchema = z
  .object({ results: z.array(habitLogSyncResultSchema) })
  .meta({ id: 'HabitLogSyncResponse' });

export type HabitLogWrite = z.infer<typeof habitLogWriteSchema>;
export type HabitLogSyncResponse = z.infer<typeof habitLogSyncResponseSchema>;
