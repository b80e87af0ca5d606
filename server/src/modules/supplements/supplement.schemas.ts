import { z } from 'zod';
import { SUPPLEMENT_SLOTS } from '../../content/supplementSlots.ts';

export const supplementSlotSchema = z
  .enum(SUPPLEMENT_SLOTS, 'Choose morning, afternoon or evening.')
  .meta({ id: 'SupplementSlot' });

export const supplementEntrySchema = z.object({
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

export type SupplementEntry = z.infer<typeof supplementEntrySchema>;
