import { z } from 'zod';
import { accountSchema } from '../account/account.schemas.ts';

export const EXPORT_FORMAT_VERSION = 1;

/** Records pass through whole: an object schema would silently strip a field that it does not list. */
const recordSchema = z.unknown();
const recordListSchema = z.array(recordSchema);

export const dataExportSchema = z
  .object({
    formatVersion: z.literal(EXPORT_FORMAT_VERSION),
    exportedAt: z.iso.datetime(),
    user: accountSchema,
    intakes: recordListSchema,
    plans: recordListSchema,
    planItems: recordListSchema,
    planReviews: recordListSchema,
    checkIns: recordListSchema,
    supplementEntries: recordListSchema,
    supplementLogs: recordListSchema,
    habitLogs: recordListSchema,
    weeklyFindings: recordListSchema,
    chatMessages: recordListSchema,
    memoryNote: recordSchema,
    foodChecks: recordListSchema,
    foodMarkings: recordListSchema,
    modelCallCounts: recordListSchema,
    entitlement: recordSchema,
    entitlementPeriods: recordListSchema,
    sessions: recordListSchema,
  })
  .meta({ id: 'DataExport' });

export type DataExport = z.infer<typeof dataExportSchema>;
