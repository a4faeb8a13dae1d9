import { decideHeldMail, listHeldMail } from '@belfry/core/officials/inboxApi';
import { deliver, replyTo } from '@belfry/dev/mailbox/reply';
import { addOfficial, INES, lastMailTo, replyByMail, writeTo } from '@belfry/dev/testing/messages';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

async function mailedMessage(town) {
  const sent = await writeTo(town, await addOfficial(town));
  return { sent, mail: await lastMailTo(town, INES.email) };
}

test('a mail is taken once, even from two sources at once, and one without our token is left alone', async ({
  town,
}) => {
  const { sent, mail } = await mailedMessage(town);
  const raw = await replyTo(mail, 'Yes.', {
    to: mail.replyTo.toUpperCase(),
    from: 'Inès <INES@council.example>',
  });
  expect((await Promise.all([raw, raw].map((copy) => deliver(town.runtime, copy)))).sort()).toEqual([
    'answer',
    'duplicate',
  ]);
  for (const to of ['replies@town.example', `replies+k${'0'.repeat(32)}@town.example`])
    expect(await replyByMail(town, mail, 'No.', { to })).toBe('ignored');
  expect(await deliver(town.runtime, '\0 not a mail')).toBe('ignored');
  expect((await sent.asResident()).entries).toHaveLength(2);
  expect(await town.db.rows('select raw from incoming_mail')).toEqual([{ raw: null }]);
});

test('a mail is stored first, so a fault while sorting it only delays it', async ({ town }) => {
  const { sent, mail } = await mailedMessage(town);
  await town.db.run(`alter table conversation_entries add constraint fault check (kind <> 'answer')`);
  expect(await replyByMail(town, mail, 'Yes.')).toBe('stored');
  await town.db.run(`alter table conversation_entries drop constraint fault`);
  await expect.poll(async () => (await sent.asResident()).answered).toBe(true);
});

test('a mail that can never be parsed gets an outcome, and so holds up no other', async ({ town }) => {
  const { mail } = await mailedMessage(town);
  const tooManyHeaders = `${'X-Filler: filler\r\n'.repeat(70_000)}\r\nYes.`;
  const tooManyParts = `Content-Type: multipart/mixed; boundary=b\r\n\r\n${'--b\r\n\r\nYes.\r\n'.repeat(1100)}--b--`;
  const send = (rest) => deliver(town.runtime, `From: ${INES.email}\r\nTo: ${mail.replyTo}\r\n${rest}`);
  expect([await send(tooManyHeaders), await send(tooManyParts)]).toEqual(['ignored', 'refused']);
  expect((await lastMailTo(town, INES.email)).text).toContain('Nothing was sent');
});

test('an out-of-office reply, a delay and a bounce are not answers and get none, and only the bounce is flagged', async ({
  town,
}) => {
  const { sent, mail } = await mailedMessage(town);
  const from = 'mailer-daemon@mx.example';
  expect(await replyByMail(town, mail, 'I am away.', { headers: { 'Auto-Submitted': 'auto-replied' } })).toBe(
    'automatic',
  );
  expect(await replyByMail(town, mail, 'Still trying.', { from, subject: 'Delayed mail' })).toBe('delay');
  expect((await sent.asStaff()).bounced).toBe(false);
  expect(await replyByMail(town, mail, 'No such mailbox.', { from, subject: 'Undelivered mail' })).toBe(
    'bounce',
  );
  await town.jobsDone();
  expect(await sent.asStaff()).toMatchObject({
    bounced: true,
    answered: false,
    entries: [{ kind: 'message' }],
  });
  expect(town.mailbox.mails).toHaveLength(2);
});

test('mail from an unexpected sender, or with a surviving token, waits for staff to release or discard it', async ({
  town,
}) => {
  const { sent, mail } = await mailedMessage(town);
  const [link] = mail.text.match(/http\S+/);
  const everyLetterEncoded = Buffer.from(link).toString('hex').replace(/../g, '%25$&');
  await replyByMail(town, mail, 'From home.', { from: 'ines@other.example' });
  for (const leak of [link, mail.replyTo, `https://safe.example/?u=${everyLetterEncoded}`])
    expect(await replyByMail(town, mail, `See ${leak} for more.`)).toBe('held');
  expect((await sent.asResident()).entries).toHaveLength(1);

  const { items } = await town.staff.call(listHeldMail);
  expect(items).toMatchObject([
    { reason: 'unexpected_sender', from: 'ines@other.example', body: 'From home.', ref: sent.ref },
    ...Array(3).fill({ reason: 'token', body: 'See […] for more.' }),
  ]);
  const decide = (held, decision) => town.staff.attempt(decideHeldMail, { params: held, body: { decision } });
  await decide(items[0], 'discard');
  await decide(items[1], 'release');
  expect((await decide(items[1], 'release')).status).toBe(404);
  expect((await sent.asResident()).entries.slice(1)).toMatchObject([
    { body: 'See […] for more.', authorName: INES.name },
  ]);
});

test('a PDF is passed on, and the official is told of a file or a mail that could not be', async ({
  town,
}) => {
  const { sent, mail } = await mailedMessage(town);
  for (const [text, outcome] of [
    ['', 'empty'],
    ['word '.repeat(50_000), 'refused'],
  ]) {
    expect(await replyByMail(town, mail, text)).toBe(outcome);
    expect((await lastMailTo(town, INES.email)).text).toContain('Nothing was sent');
  }
  const attachments = [
    { filename: 'arrêté n°12.pdf', content: '%PDF-1.4' },
    { filename: 'budget.xlsx', content: 'PK' },
  ];
  await replyByMail(town, mail, 'Here\0 it is.', { attachments });
  expect((await sent.asResident()).entries.slice(1)).toMatchObject([
    { body: 'Here it is.', attachments: [{ name: 'arrêté n°12.pdf' }] },
  ]);
  expect((await lastMailTo(town, INES.email)).text).toMatch(/Not sent.*budget.xlsx/);
});

test('a responder that answers every receipt is stopped after twenty', async ({ town }) => {
  const { mail } = await mailedMessage(town);
  const outcomes = [];
  while (outcomes.length < 21) outcomes.push(await replyByMail(town, mail, 'Thank you for your mail.'));
  expect(outcomes.slice(-2)).toEqual(['answer', 'held']);
});
