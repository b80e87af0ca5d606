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

export const dailyLogSchema = z
  .object({
    date: z.iso.date(),
    supplementLogs: z.array(supplementLogSchema),
    habitLogs: z.array(habitLogSchema),
  })
  .meta({ id: 'DailyLog' });

export type DailyLog = z.infer<typeof dailyLogSchema>;
