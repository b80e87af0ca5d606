import { z } from 'zod';
import { doctorNoticeSchema } from '../../common/schemas.ts';
import { CONTEXT_TAG_KEYS } from '../../content/contextTags.ts';

const moodSchema = z
  .enum(['low', 'ok', 'good'], 'Choose a mood.')
  .meta({ id: 'Mood' });

const contextTagKeySchema = z
  .enum(CONTEXT_TAG_KEYS, 'Choose tags from the list.')
  .meta({ id: 'ContextTagKey' });

export const checkInSchema = z
  .object({
    id: z.uuid(),
    date: z.iso.date(),
    bloating: z.int(),
    gas: z.int(),
    pain: z.int(),
    energy: z.int(),
    stoolType: z.int().nullable().describe('Bristol type, 1 to 7.'),
    hasNoBowelMovement: z.boolean(),
    mood: moodSchema,
    tags: z.array(contextTagKeySchema),
    note: z.string(),
    doctorNotice: doctorNoticeSchema
      .nullable()
      .describe('The result of screening `note` when it was saved.'),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'CheckIn' });

export type CheckIn = z.infer<typeof checkInSchema>;

/** The encrypted payload of a stored check-in. */
export type CheckInDetails = Omit<
  CheckIn,
  'id' | 'date' | 'createdAt' | 'updatedAt'
>;
