import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Where replies go. It is also the envelope's sender, so that bounces come back the same way. */
  replyTo?: string;
  messageId?: string;
  headers?: Record<string, string>;
}

/** The mail server will never take this mail, however often it is asked. */
export class MailRejected extends Error {}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. From is always the town's. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

/** A 5xx about the recipient or the content is final. One about our login or sender is the operator's to mend. */
function isFinal(error: unknown): boolean {
  const { responseCode = 0, command } = error as { responseCode?: number; command?: string };
  const needsLogin = responseCode === 530;
  return responseCode >= 500 && !needsLogin && (command === 'RCPT TO' || command === 'DATA');
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    pool: true,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 45_000,
  });
  return {
    async send({ to, headers, ...mail }) {
      const { rejected } = await transport
        .sendMail({
          ...mail,
          from: MAIL_FROM,
          to: { name: '', address: to },
          envelope: mail.replyTo ? { from: mail.replyTo, to } : undefined,
          // These ask out-of-office responders to stay quiet.
          headers: {
            'Auto-Submitted': 'auto-generated',
            'X-Auto-Response-Suppress': 'OOF, AutoReply',
            ...headers,
          },
        })
        .catch((error: unknown) => {
          throw isFinal(error) ? new MailRejected() : error;
        });
      if (rejected?.length) throw new MailRejected();
    },
    close: () => transport.close(),
  };
}
