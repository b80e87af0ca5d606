import { z } from 'zod';
import type { IsoDate } from '../../common/dates.ts';
import {
  isoDateSchema,
  timestampSchema,
  timezoneSchema,
} from '../../common/schemas.ts';

const MAX_SYNC_ITEM_COUNT = 200;

/** The fields of every record that the app can queue offline. */
export const queuedWriteSchema = z.object({
  date: isoDateSchema,
  updatedAt: timestampSchema.describe(
    "The time of entry, corrected by the offset from the server's clock.",
  ),
  timezone: timezoneSchema.describe('The IANA zone at the time of entry.'),
});

export const storedResultSchema = z.object({
  status: z.literal('stored'),
  date: z.iso.date(),
});

export const syncRejectionSchema = z
  .object({
    status: z.literal('rejected'),
    code: z.enum([
      'invalid_item',
      'date_out_of_range',
      'subscription_required',
      'not_found',
    ]),
    message: z.string().describe('Text that the app can show to the user.'),
  })
  .meta({ id: 'SyncRejection' });

export const dateRangeQuerySchema = z.object({
  startDate: isoDateSchema.optional(),
  endDate: isoDateSchema.optional(),
});

/** An item that fails `itemSchema` is parsed as null, so that it is rejected without failing its batch. */
export function createSyncItemsSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodArray<z.ZodCatch<z.ZodNullable<ItemSchema>>> {
  return z
    .array(itemSchema.nullable().catch(null))
    .max(
      MAX_SYNC_ITEM_COUNT,
      `Send up to ${MAX_SYNC_ITEM_COUNT} entries at a time.`,
    );
}

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type SyncRejection = z.infer<typeof syncRejectionSchema>;
export type SyncResult<Log> =
  { status: 'stored'; date: IsoDate; log: Log } | SyncRejection;
