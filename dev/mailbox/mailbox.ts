import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  /** From the envelope. */
  to: string;
  envelopeFrom: string;
  from: string;
  replyTo: string | undefined;
  subject: string;
  messageId: string;
  text: string;
  html: string;
  raw: string;
  receivedAt: Date;
}

/** A real SMTP server on the loopback address that keeps every mail and delivers none. */
export interface Mailbox {
  smtpUrl: string;
  port: number;
  mails: CaughtMail[];
  /** Senders and recipients that it refuses with a 550. */
  unknownAddresses: Set<string>;
  close(): Promise<void>;
}

async function parse(raw: Buffer, to: string, envelopeFrom: string): Promise<CaughtMail> {
  const mail = await simpleParser(raw);
  return {
    to,
    envelopeFrom,
    from: mail.from?.value[0]?.address ?? '',
    replyTo: mail.replyTo?.value[0]?.address,
    subject: mail.subject ?? '',
    messageId: mail.messageId ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    raw: raw.toString(),
    receivedAt: new Date(),
  };
}

export async function startMailbox(wantedPort = 0): Promise<Mailbox> {
  const mails: CaughtMail[] = [];
  const unknownAddresses = new Set<string>();
  const refusalOf = (address: string): Error | undefined =>
    unknownAddresses.has(address)
      ? Object.assign(new Error('No such mailbox'), { responseCode: 550 })
      : undefined;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onMailFrom: ({ address }, _session, done) => done(refusalOf(address)),
    onRcptTo: ({ address }, _session, done) => done(refusalOf(address)),
    onData(stream, { envelope: { rcptTo, mailFrom } }, done) {
      buffer(stream)
        .then((raw) => parse(raw, rcptTo[0]?.address ?? '', mailFrom ? mailFrom.address : ''))
        .then((mail) => void mails.push(mail))
        .then(() => done(), done);
    },
  });
  const server = smtp.listen(wantedPort, '127.0.0.1');
  // A sender that is killed mid-mail resets its connection.
  smtp.on('error', () => undefined);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    port,
    mails,
    unknownAddresses,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
