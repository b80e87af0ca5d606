import type { MailMessage } from './mailer.ts';
import { CODE_LIFETIME_MINUTES } from './signInCodeRules.ts';

const INTRODUCTION = 'Enter this code in Lovage to sign in:';
const FOOTNOTE = `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.`;

export function buildSignInMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Lovage code`,
    text: `${INTRODUCTION}\n\n${code}\n\n${FOOTNOTE}\n`,
    html: `<div style="font-family: Georgia, serif; max-width: 28em; margin: auto; padding: 24px">
  <h1 style="color: rgb(27, 116, 64)">Lovage</h1>
  <p>${INTRODUCTION}</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>
  <p>${FOOTNOTE}</p>
</div>`,
  };
}
