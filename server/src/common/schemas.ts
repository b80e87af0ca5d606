import { z } from 'zod';
import { MAX_SCORE } from '../content/metrics.ts';
import { PICTURE_KEYS } from '../content/pictures.ts';

const SUPPORTED_YEAR_PATTERN = /^2\d{3}-/;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r])\p{Cc}/u;

function isIanaTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function hasSupportedYear(text: string): boolean {
  return SUPPORTED_YEAR_PATTERN.test(text);
}

export const isoDateSchema = z.iso
  .date('Enter a valid date.')
  .refine(hasSupportedYear, 'Enter a valid date.');

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time.' })
  .refine(hasSupportedYear, 'Enter a valid date and time.');

export const timezoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine(isIanaTimezone, 'We do not recognize this time zone.');

export const scoreSchema = z
  .int('Choose a whole number from 0 to 10.')
  .min(0)
  .max(MAX_SCORE);

export const pictureKeySchema = z.enum(PICTURE_KEYS).meta({ id: 'PictureKey' });

export const idParamsSchema = z.object({ id: z.uuid() });

export const noContentSchema = z.undefined().describe('No content');

export const doctorNoticeSchema = z
  .object({
    level: z
      .enum(['emergency', 'doctor', 'precaution'])
      .describe(
        'Get emergency care, see a doctor soon, or check before changing the routine.',
      ),
    title: z.string(),
    message: z.string(),
  })
  .meta({ id: 'DoctorNotice' });

export type DoctorNotice = z.infer<typeof doctorNoticeSchema>;

/** Creates a schema for text that a user types. The output is trimmed and NFC-normalized. */
export function createTextSchema(maxLength: number): z.ZodString {
  const lengthCheck = z.maxLength(maxLength, {
    abort: true,
    error: `Keep this to ${maxLength.toLocaleString('en-US')} characters or fewer.`,
  });
  // The length is checked twice: normalization is slow on long input, and can lengthen text.
  return z
    .string()
    .trim()
    .check(lengthCheck)
    .normalize()
    .check(lengthCheck)
    .refine(
      text => !CONTROL_CHARACTER_PATTERN.test(text),
      'This contains a hidden character that we cannot save. Try typing it again.',
    );
}
