import { startMailbox } from '@belfry/dev/mailbox/mailbox';
import { expect, onTestFinished, test } from 'vitest';
import { composeMail } from './compose';
import { createSmtpMailer, MailRejected } from './mailer';

test('a confidential mail still leaves through a server that insists on a sender', async () => {
  const [to, from] = ['ines@council.example', 'hall@town.example'];
  const mailbox = await startMailbox();
  const mailer = createSmtpMailer({ SMTP_URL: mailbox.smtpUrl, MAIL_FROM: from });
  onTestFinished(() => Promise.all([mailer.close(), mailbox.close()]));
  const mail = { ...composeMail(to, 'Hello', ['Hello']), confidential: true };

  mailbox.unknownAddresses.add('');
  await mailer.send(mail);
  expect(mailbox.mails).toMatchObject([{ envelopeFrom: from, replyTo: to }]);
  mailbox.unknownAddresses.add(to);
  await expect(mailer.send(mail)).rejects.toThrow(MailRejected);
});
