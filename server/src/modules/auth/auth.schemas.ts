import { z } from 'zod';
import { timezoneSchema } from '../../common/schemas.ts';
import { accountSchema } from '../account/account.schemas.ts';
import { CODE_DIGIT_COUNT } from './signInCodeRules.ts';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE =
  'Enter an email address like name@example.com, without spaces or accents.';
const CODE_MESSAGE = `Enter the ${CODE_DIGIT_COUNT} digits from the email.`;

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, {
    abort: true,
    error: 'That email address is too long.',
  })
  .check(z.email(EMAIL_MESSAGE));

const codeSchema = z
  .string(CODE_MESSAGE)
  .normalize('NFKC')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .refine(
    code => code.length === CODE_DIGIT_COUNT && /^\d+$/.test(code),
    CODE_MESSAGE,
  );

export const codeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CodeRequest' });

export const codeResponseSchema = z
  .object({ resendAfterSeconds: z.int() })
  .meta({ id: 'CodeResponse' });

export const signInRequestSchema = z
  .object({ email: emailSchema, code: codeSchema, timezone: timezoneSchema })
  .meta({ id: 'SignInRequest' });

export const signInResponseSchema = z
  .object({
    token: z.string(),
    account: accountSchema,
  })
  .meta({ id: 'SignInResponse' });

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
