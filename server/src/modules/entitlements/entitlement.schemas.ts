import { z } from 'zod';

const MAX_RECEIPT_LENGTH = 32_768;

export const entitlementSchema = z
  .object({
    active: z.boolean(),
    productId: z
      .string()
      .nullable()
      .describe('Null when the user has never subscribed.'),
    expiresAt: z.iso.datetime().nullable(),
    checkedAt: z.iso.datetime().describe('When the server gave this answer.'),
  })
  .meta({ id: 'Entitlement' });

export const receiptSubmissionSchema = z
  .object({
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
    canTransfer: z
      .boolean()
      .optional()
      .describe(
        'Whether to move the purchase from another account. Set on an explicit purchase or restore.',
      ),
  })
  .meta({ id: 'ReceiptSubmission' });

export type Entitlement = z.infer<typeof entitlementSchema>;
export type ReceiptSubmission = z.infer<typeof receiptSubmissionSchema>;
