import nodemailer from 'nodemailer';
import { isLoopbackUrl } from '../../common/loopback.ts';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** Creates a mailer that requires TLS unless `smtpUrl` names a loopback host. */
export function createSmtpMailer(
  smtpUrl: string,
  senderAddress: string,
): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: !isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: senderAddress });
    },
  };
}
