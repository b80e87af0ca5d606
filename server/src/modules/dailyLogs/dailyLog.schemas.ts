import { z } from 'zod';

export const supplementLogSchema = z
  .object({
    entryId: z.uuid(),
    taken: z.boolean(),
    name: z.string().describe("The entry's name when the dose was logged."),
    dose: z.string().nullable(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'SupplementLog' });

export const habitLogSchema = z
  .object({
    planItemId: z.uuid(),
    done: z.boolean(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'HabitLog' });

const dailyLogSchema = z
  .object({
    date: z.iso.date(),
    supplementLogs: z.array(supplementLogSchema),
    habitLogs: z.array(habitLogSchema),
  })
  .meta({ id: 'DailyLog' });

export const dailyLogListSchema = z
  .object({
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    dailyLogs: z
      .array(dailyLogSchema)
      .describe('The dates that have a log, oldest first.'),
  })
  .meta({ id: 'DailyLogList' });

export type DailyLog = z.infer<typeof dailyLogSchema>;
export type DailyLogList = z.infer<typeof dailyLogListSchema>;
