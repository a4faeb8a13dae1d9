import { formatsFor } from '@belfry/core/time/formats';
import { openContext, type Runtime } from '@belfry/server/context';
import { receiveMail } from '@belfry/server/officials/incoming/receive';
import { createTransport, type SendMailOptions } from 'nodemailer';
import type { CaughtMail } from './mailbox';

const composer = createTransport({ streamTransport: true, buffer: true });

export const quoted = (text: string): string => text.replace(/^/gm, '> ');

/** The raw mail that a mail program would send when its recipient replies, the quote included. */
export async function replyTo(
  mail: CaughtMail,
  text: string,
  changes: SendMailOptions = {},
): Promise<Buffer> {
  const sentAt = formatsFor('en', 'UTC').dateTime(mail.receivedAt, 'long');
  const { message } = await composer.sendMail({
    from: mail.to,
    to: mail.replyTo,
    subject: `Re: ${mail.subject}`,
    inReplyTo: mail.messageId,
    text: `${text}\n\nOn ${sentAt}, <${mail.from}> wrote:\n${quoted(mail.text)}`,
    ...changes,
  });
  return message as Buffer;
}

/** Hands a raw mail to the server by the path that IMAP and `admin receive-mail` use. Gives its outcome. */
export const deliver = async (runtime: Runtime, raw: Buffer | string): Promise<string> =>
  receiveMail(await openContext(runtime), Buffer.from(raw));
