import { expect, onTestFinished, test } from 'vitest';
import { replyTo } from '../mailbox/reply';
import { addOfficial, INES, lastMailTo, writeTo } from '../testing/messages';
import { townFor } from '../testing/vitest';
import { startDovecot } from './dovecot';

test('two servers take each reply once, opened or not, delete it, leave other mail alone, and reconnect', async () => {
  const dovecot = await startDovecot();
  onTestFinished(dovecot.remove);
  const town = await townFor({ settings: { IMAP_URL: dovecot.imapUrl } });
  const { DATABASE_URL, SMTP_URL, IMAP_URL } = town.runtime.settings;
  await townFor({ settings: { DATABASE_URL, SMTP_URL, IMAP_URL } });

  const sent = await writeTo(town, await addOfficial(town));
  const mail = await lastMailTo(town, INES.email);
  const arrive = (raw, flags) => dovecot.inInbox((client) => client.append('INBOX', raw, flags));
  const answers = async () =>
    (await sent.asResident()).entries
      .slice(1)
      .map(({ body }) => body)
      .sort();
  const mailbox = async () =>
    (await dovecot.inInbox((client) => client.fetchAll('1:*', { envelope: true, flags: true }))).map(
      ({ envelope, flags }) => ({ subject: envelope?.subject, opened: flags.has('\\Seen') }),
    );

  const unopened = await replyTo(mail, 'Unopened.');
  await arrive(await replyTo(mail, '', { subject: 'Newsletter', to: 'replies@town.example' }));
  await arrive(await replyTo(mail, 'Opened.'), ['\\Seen']);
  await arrive(unopened);
  await arrive(unopened);
  await arrive(
    await replyTo(mail, '', { subject: 'Unknown token', to: `replies+k${'0'.repeat(32)}@town.example` }),
  );
  const notOurs = ['Newsletter', 'Unknown token'].map((subject) => ({ subject, opened: false }));
  await expect.poll(mailbox, { interval: 300 }).toEqual(notOurs);
  await expect.poll(answers).toEqual(['Opened.', 'Unopened.']);

  await dovecot.restart();
  await arrive(await replyTo(mail, 'After the restart.'));
  await expect.poll(mailbox, { interval: 300 }).toEqual(notOurs);
  await expect.poll(answers).toEqual(['After the restart.', 'Opened.', 'Unopened.']);
});
