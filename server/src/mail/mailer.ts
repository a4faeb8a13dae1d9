import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Settings } from '../settings';
import { isFinal, isRefusal, type SmtpError } from './smtpErrors';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Where replies go. It is also the envelope's sender, so that bounces come back the same way. */
  replyTo?: string;
  /** Without `replyTo`, keeps replies and bounces, which quote the mail, out of the town's own mailbox. */
  confidential?: boolean;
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

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    pool: true,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 45_000,
  });
  const submit = (
    { to, headers, ...mail }: Mail,
    routing?: SendMailOptions,
  ): Promise<{ rejected?: unknown[] }> =>
    transport.sendMail({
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
      ...routing,
    });

  /** A reply goes back to its own writer, and a mail with no envelope sender never bounces. */
  function submitOneWay(mail: Mail): ReturnType<typeof submit> {
    const { to } = mail;
    const routing = { replyTo: to, dsn: { return: 'headers' } } as const;
    return submit(mail, { ...routing, envelope: { from: '', to } }).catch((error: SmtpError) => {
      // Some servers insist on a sender. They are still asked to put only headers in a bounce.
      if (isRefusal(error)) return submit(mail, routing);
      throw error;
    });
  }

  return {
    async send(mail) {
      const sending = mail.confidential && !mail.replyTo ? submitOneWay(mail) : submit(mail);
      const { rejected } = await sending.catch((error: SmtpError) => {
        throw isFinal(error) ? new MailRejected() : error;
      });
      if (rejected?.length) throw new MailRejected();
    },
    close: () => transport.close(),
  };
}
