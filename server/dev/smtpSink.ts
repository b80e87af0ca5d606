import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = /\b\d{6}\b/;

export interface ReceivedMail {
  email: string | undefined;
  code: string | undefined;
}

export interface SmtpSink {
  url: string;
  /** Oldest first. */
  messages: ReceivedMail[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps each message's recipient and sign-in code. */
export async function startSmtpSink(): Promise<SmtpSink> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        messages.push({
          email: session.envelope.rcptTo[0]?.address,
          code: mail.text?.match(CODE_PATTERN)?.[0],
        });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
