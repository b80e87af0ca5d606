import { z } from 'zod';
import {
  createTextSchema,
  doctorNoticeSchema,
  scoreSchema,
} from '../../common/schemas.ts';
import { CONTEXT_TAG_KEYS } from '../../content/contextTags.ts';
import { queuedWriteSchema } from '../sync/sync.schemas.ts';

const MAX_NOTE_LENGTH = 500;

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

export const checkInListSchema = z
  .object({
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    checkIns: z.array(checkInSchema).describe('Oldest first.'),
    precedingStreakStartDate: z.iso
      .date()
      .nullable()
      .describe(
        'The first date of the consecutive check-ins that reach the day before `startDate`, or null when that day has none.',
      ),
  })
  .meta({ id: 'CheckInList' });

export const checkInWriteSchema = queuedWriteSchema
  .extend({
    bloating: scoreSchema,
    gas: scoreSchema,
    pain: scoreSchema,
    energy: scoreSchema,
    stoolType: z
      .int('Choose a stool type from 1 to 7.')
      .min(1)
      .max(7)
      .nullable()
      .default(null),
    hasNoBowelMovement: z.boolean().default(false),
    mood: moodSchema,
    tags: z
      .array(contextTagKeySchema)
      .max(CONTEXT_TAG_KEYS.length, 'Choose each tag once.')
      .default([]),
    note: createTextSchema(MAX_NOTE_LENGTH).default(''),
  })
  .refine(write => write.stoolType === null || !write.hasNoBowelMovement, {
    path: ['stoolType'],
    error: 'Choose a stool type or "No bowel movement", not both.',
  })
  .meta({ id: 'CheckInWrite' });

export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckInList = z.infer<typeof checkInListSchema>;
export type CheckInWrite = z.infer<typeof checkInWriteSchema>;
