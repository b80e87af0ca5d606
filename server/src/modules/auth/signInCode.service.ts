import { randomInt, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../common/errors.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  deleteStaleCodes,
  deleteUnattemptedCode,
  insertCode,
  listRecentCodes,
  recordAttempt,
  runWithEmailLock,
} from './signInCode.repository.ts';
import {
  assertCanSendCode,
  assertCodeIsUsable,
  CODE_DIGIT_COUNT,
} from './signInCodeRules.ts';
import { buildSignInMail } from './signInMail.ts';

function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(
    CODE_DIGIT_COUNT,
    '0',
  );
}

/** Stores and mails a new code. The result does not depend on whether `email` has an account. */
export async function sendSignInCode(
  { database, keyring, clock, mailer }: Dependencies,
  email: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  const code = generateCode();
  const emailHash = keyring.hashEmail(email);
  const codeHash = keyring.hashSignInCode(email, code);

  await deleteStaleCodes(database, now);
  await runWithEmailLock(database, emailHash, async transaction => {
    assertCanSendCode(await listRecentCodes(transaction, emailHash, now), now);
    await insertCode(transaction, { emailHash, codeHash, createdAt: now });
  });

  try {
    await mailer.sendMail(buildSignInMail(email, code));
  } catch (cause) {
    await deleteUnattemptedCode(database, emailHash, codeHash);
    throw new ApiError(
      'mail_unavailable',
      'We could not send the email. Check the address and try again.',
      { cause },
    );
  }
}

/** Marks the newest code for `email` as used when `code` matches it, and throws otherwise. */
export async function consumeSignInCode(
  { database, keyring, clock }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  const emailHash = keyring.hashEmail(email);

  const isAccepted = await runWithEmailLock(
    database,
    emailHash,
    async transaction => {
      const [latestCode] = await listRecentCodes(transaction, emailHash, now);
      assertCodeIsUsable(latestCode, now);
      const isCorrect = timingSafeEqual(
        latestCode.codeHash,
        keyring.hashSignInCode(email, code),
      );
      await recordAttempt(transaction, latestCode, isCorrect);
      return isCorrect;
    },
  );

  // Thrown after the commit: a rollback would discard the failed attempt.
  if (!isAccepted) {
    throw new ApiError(
      'code_invalid',
      'That code is not right. Check the newest email and try again.',
    );
  }
}
