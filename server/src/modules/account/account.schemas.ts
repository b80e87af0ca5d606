import { z } from 'zod';
import { timezoneSchema } from '../../common/schemas.ts';

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    timezone: z.string(),
    createdAt: z.iso.datetime(),
    consentAt: z.iso.datetime().nullable(),
    hasIntake: z.boolean(),
  })
  .meta({ id: 'Account' });

export const accountUpdateSchema = z
  .object({ timezone: timezoneSchema })
  .meta({ id: 'AccountUpdate' });

export type Account = z.infer<typeof accountSchema>;
