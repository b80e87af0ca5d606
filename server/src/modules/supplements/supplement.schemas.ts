import { z } from 'zod';
import { createTextSchema } from '../../common/schemas.ts';
import { SUPPLEMENT_SLOTS } from '../../content/supplementSlots.ts';
import { supplementLogSchema } from '../dailyLogs/dailyLog.schemas.ts';
import {
  createSyncItemsSchema,
  queuedWriteSchema,
  storedResultSchema,
  syncRejectionSchema,
} from '../sync/sync.schemas.ts';

const MAX_NAME_LENGTH = 60;
const MAX_DOSE_LENGTH = 120;

const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');

export const supplementSlotSchema = z
  .enum(SUPPLEMENT_SLOTS, 'Choose morning, afternoon or evening.')
  .meta({ id: 'SupplementSlot' });

const supplementEntrySchema = z.object({
  id: z.uuid(),
  planItemId: z.uuid().nullable(),
  interventionKey: z.string().nullable(),
  name: z.string(),
  dose: z.string().nullable(),
  slot: supplementSlotSchema,
  active: z.boolean(),
  startDate: z.iso.date(),
  endDate: z.iso
    .date()
    .nullable()
    .describe(
      'The last date on which a dose was expected, or null while active. Before `startDate` when none ever was.',
    ),
});

export const cautionCheckSchema = z
  .object({
    status: z
      .enum(['caution', 'nothing_found', 'not_checked'])
      .describe('None of these values means "safe".'),
    message: z.string(),
    requiresClinician: z
      .boolean()
      .describe('True with a caution, and with any red flag in the intake.'),
  })
  .meta({ id: 'CautionCheck' });

export const cautionCheckRequestSchema = z
  .object({ name: nameSchema })
  .meta({ id: 'CautionCheckRequest' });

export const supplementSchema = supplementEntrySchema
  .extend({ cautionCheck: cautionCheckSchema })
  .meta({ id: 'Supplement' });

export const supplementListSchema = z
  .object({ supplements: z.array(supplementSchema) })
  .meta({ id: 'SupplementList' });

export const supplementWriteSchema = z
  .object({
    name: nameSchema,
    dose: createTextSchema(MAX_DOSE_LENGTH).nullable().default(null),
    slot: supplementSlotSchema,
    planItemId: z
      .uuid()
      .toLowerCase()
      .nullable()
      .default(null)
      .describe(
        'The suggested supplement that a new entry follows. An edit ignores it.',
      ),
  })
  .meta({ id: 'SupplementWrite' });

const supplementLogWriteSchema = queuedWriteSchema
  .extend({
    entryId: z.uuid().toLowerCase(),
    taken: z.boolean(),
    entrySnapshot: supplementWriteSchema
      .pick({ name: true, dose: true })
      .optional()
      .describe(
        'The name and dose at the time of entry, since the entry can change before the sync.',
      ),
  })
  .meta({ id: 'SupplementLogWrite' });

export const supplementLogSyncRequestSchema = z
  .object({ items: createSyncItemsSchema(supplementLogWriteSchema) })
  .meta({ id: 'SupplementLogSyncRequest' });

const supplementLogSyncResultSchema = z
  .discriminatedUnion('status', [
    storedResultSchema.extend({ log: supplementLogSchema }),
    syncRejectionSchema,
  ])
  .meta({ id: 'SupplementLogSyncResult' });

export const supplementLogSyncResponseSchema = z
  .object({ results: z.array(supplementLogSyncResultSchema) })
  .meta({ id: 'SupplementLogSyncResponse' });

export type CautionCheck = z.infer<typeof cautionCheckSchema>;
export type Supplement = z.infer<typeof supplementSchema>;
export type SupplementList = z.infer<typeof supplementListSchema>;
export type SupplementWrite = z.infer<typeof supplementWriteSchema>;
export type SupplementLogWrite = z.infer<typeof supplementLogWriteSchema>;
export type SupplementLogSyncResponse = z.infer<
  typeof supplementLogSyncResponseSchema
>;
export type SupplementEntry = z.infer<typeof supplementEntrySchema>;
