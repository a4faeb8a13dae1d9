import { exportList } from '@belfry/core/imports/staffApi';
import { decideHandover, followUp, sendMessage, uploadAttachment } from '@belfry/core/officials/api';
import * as inbox from '@belfry/core/officials/inboxApi';
import {
  answerByLink,
  decideHeldMailByLink,
  getAnswerLink,
  handOverByLink,
  renewAnswerLink,
} from '@belfry/core/officials/linkApi';
import { exportFigures, listOfficialChanges } from '@belfry/core/officials/staffApi';
import { addColleague } from '@belfry/core/team/api';
import {
  addOfficial,
  editOfficial,
  INES,
  lastMailTo,
  linkIn,
  MESSAGE,
  replyByMail,
  TAREK,
  writeTo,
} from '@belfry/dev/testing/messages';
import { test, townFor } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { lockOfficial } from '../directory/queries';

const PRIVATE = /crossing|barrier|camille|Fontaine|plan\.pdf|Friday|other\.example/i;

async function personalMessage(town) {
  const official = await addOfficial(town, { handling: 'personal' });
  const resident = town.guest();
  const file = await resident.call(uploadAttachment, { file: new File(['%PDF-1.4'], 'plan.pdf') });
  const sent = await writeTo(
    town,
    official,
    { senderName: 'Mme Fontaine', attachmentIds: [file.id] },
    resident,
  );
  const mail = await lastMailTo(town, INES.email);
  const decide = async (agree) =>
    resident.call(decideHandover, {
      ...sent,
      body: { agree, handoverId: (await sent.asResident()).handover.id },
    });
  return { official, sent, file, mail, decide, link: linkIn(mail, 'answer') };
}

test('of a personal message, staff get only the reference, official, dates and status, wherever they look', async ({
  town,
}) => {
  const { staff } = town;
  await staff.call(addColleague, { body: { email: 'noor@town.example', mailTopics: ['messages'] } });
  const { sent, file, mail } = await personalMessage(town);
  await sent.confirm();
  await replyByMail(town, mail, 'I will come on Friday.');
  await replyByMail(town, mail, 'Friday at ten.', { from: 'ines@other.example' });

  const seen = await Promise.all([
    sent.asStaff(),
    staff.call(inbox.listInbox),
    staff.call(inbox.listHeldMail),
    staff.call(exportFigures).then(String),
    staff.call(exportList, { params: { featureKey: 'officials' } }).then(String),
    town.mailsTo('noor@town.example'),
  ]);
  expect(JSON.stringify(seen)).not.toMatch(PRIVATE);
  expect(seen[0]).toMatchObject({
    ref: sent.ref,
    officialName: INES.name,
    status: 'answered',
    addressState: null,
  });
  expect(seen[0].trail.map(({ kind }) => kind)).toEqual(['passed_on', 'answered']);
  expect((await staff.call(inbox.getInboxCounts)).held).toBe(0);

  const search = async (q) => (await staff.call(inbox.listInbox, { query: { q } })).items.length;
  expect(
    await Promise.all(
      ['crossing', 'barrier', MESSAGE.replyEmail, 'Fontaine', 'Friday', sent.ref].map(search),
    ),
  ).toEqual([0, 0, 0, 0, 0, 1]);
  expect(
    (await staff.attempt(inbox.getStaffAttachment, { params: { id: sent.id, fileId: file.id } })).status,
  ).toBe(403);
  expect((await staff.fetch(file.url)).status).toBe(404);
  for (const action of [
    inbox.answerMessage,
    inbox.addNote,
    inbox.markAnsweredByPhone,
    inbox.closeMessage,
    inbox.markAbuse,
  ])
    expect((await staff.attempt(action, { ...sent, body: { body: 'Hello' } })).status).toBe(403);
});

test("without a reply address, no reply or bounce brings it to the town's own mailbox", async () => {
  const town = await townFor({ settings: { REPLY_ADDRESS: undefined } });
  const { link } = await personalMessage(town);
  await town.guest().call(renewAnswerLink, { params: link });
  await town.guest().call(answerByLink, { params: link, body: { body: 'I will come on Friday.' } });
  expect((await lastMailTo(town, MESSAGE.replyEmail)).text).toContain('I will come on Friday.');
  const toOfficial = await town.mailsTo(INES.email);
  expect(toOfficial[0].text).toContain(MESSAGE.body);
  expect(toOfficial.map((mail) => mail.subject).join()).not.toMatch(PRIVATE);
  for (const mail of town.mailbox.mails) expect(mail).toMatchObject({ replyTo: mail.to, envelopeFrom: '' });
});

test('its official releases its held mail by link, and neither staff nor another link can', async ({
  town,
}) => {
  const { sent, mail, link } = await personalMessage(town);
  expect(
    await replyByMail(town, mail, 'Friday, from ines@other.example', { from: 'ines@other.example' }),
  ).toBe('held');
  expect((await lastMailTo(town, INES.email)).text).toContain('has been held back');
  const [{ id }] = (await town.guest().call(getAnswerLink, { params: link })).conversation.heldMail;
  const body = { decision: 'release' };
  await writeTo(town, await addOfficial(town, TAREK));
  const otherLink = linkIn(await lastMailTo(town, TAREK.email), 'answer');
  expect((await town.staff.attempt(inbox.decideHeldMail, { params: { id }, body })).status).toBe(403);
  expect(
    (await town.guest().attempt(decideHeldMailByLink, { params: { ...otherLink, id }, body })).status,
  ).toBe(404);
  await town.guest().call(decideHeldMailByLink, { params: { ...link, id }, body });
  expect((await sent.asResident()).entries[1].body).toBe('Friday, from […]');
});

test("quoted by mistake in a reply to a team message, it does not show in the team's held mail", async ({
  town,
}) => {
  const { official, mail } = await personalMessage(town);
  await writeTo(town, official, { handling: 'team' });
  const { replyTo } = await lastMailTo(town, INES.email);
  expect(await replyByMail(town, mail, 'Agreed.', { to: replyTo })).toBe('held');
  expect((await town.staff.call(inbox.listHeldMail)).items).toMatchObject([
    { reason: 'token', body: 'Agreed.' },
  ]);
});

test('a message keeps the handling that its sender was shown', async ({ town }) => {
  const official = await addOfficial(town);
  const asPersonal = { params: official, body: { ...MESSAGE, handling: 'personal' } };
  expect((await town.guest().attempt(sendMessage, asPersonal)).body.error.code).toBe('handling_changed');
  await editOfficial(town, official, { handling: 'personal' });
  const [shownTeam, earlier] = [
    await writeTo(town, official, { handling: 'team' }),
    await writeTo(town, official),
  ];
  await editOfficial(town, official, { handling: 'team' });
  expect((await lastMailTo(town, INES.email)).text).toContain('the town hall team reads new messages');
  const writtenOffline = await writeTo(town, official, { handling: 'personal' });
  const subjects = await Promise.all(
    [shownTeam, earlier, writtenOffline].map(async (sent) => (await sent.asStaff()).subject),
  );
  expect(subjects).toEqual([MESSAGE.subject, null, null]);
  await editOfficial(town, official, { email: null });
  expect((await town.guest().attempt(sendMessage, asPersonal)).body.error.code).toBe('handling_changed');
});

test('a transfer waits for consent to that very reader, and the message stays personal', async ({ town }) => {
  const { sent, link, decide } = await personalMessage(town);
  const tarek = await addOfficial(town, TAREK);
  await town.guest().call(handOverByLink, { params: link, body: {} });
  const superseded = { agree: true, handoverId: (await sent.asResident()).handover.id };
  expect(await town.staff.call(inbox.transferMessage, { ...sent, body: { officialId: tarek.id } })).toEqual({
    outcome: 'consent_asked',
  });
  expect((await sent.resident.attempt(decideHandover, { ...sent, body: superseded })).status).toBe(409);
  expect(await town.mailsTo(TAREK.email)).toEqual([]);

  await decide(true);
  expect((await lastMailTo(town, TAREK.email)).text).toContain(MESSAGE.body);
  expect(await sent.asStaff()).toMatchObject({ officialName: TAREK.name, handling: 'personal', body: null });
  expect(await town.guest().call(getAnswerLink, { params: link })).toEqual({
    state: 'revoked',
    conversation: null,
  });
});

test('a transfer that meets a change of address goes to the new one', async ({ town }) => {
  const { official, sent, decide } = await personalMessage(town);
  const forTeam = await writeTo(town, official, { handling: 'team' });
  const body = { officialId: (await addOfficial(town, TAREK)).id };
  await town.staff.call(inbox.transferMessage, { ...sent, body });

  let transfers;
  await town.db.transaction(async (db) => {
    await lockOfficial(db, body.officialId);
    await db.run(`update officials set email = 'new@council.example' where id = $1`, [body.officialId]);
    transfers = [decide(true), town.staff.call(inbox.transferMessage, { ...forTeam, body })];
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => town.db.run(waiting)).toBe(2);
  });
  await Promise.all(transfers);
  expect(await town.mailsTo(TAREK.email)).toEqual([]);
  expect(await town.mailsTo('new@council.example')).toHaveLength(2);
});

test('handed to the team, it stays closed to them if its sender refuses, and opens if they agree', async ({
  town,
}) => {
  const { sent, link, decide } = await personalMessage(town);
  await town.guest().call(handOverByLink, { params: link, body: {} });
  await decide(false);
  expect((await lastMailTo(town, INES.email)).text).toContain('it stays with you');
  expect(JSON.stringify(await sent.asStaff())).not.toMatch(PRIVATE);
  await town.guest().call(handOverByLink, { params: link, body: {} });
  await decide(true);
  expect((await town.staff.call(inbox.listInbox, { query: { q: 'barrier' } })).items).toMatchObject([
    { ...MESSAGE, withTeam: true },
  ]);
});

test('a new address is logged and told to the old one, and gets nothing of an earlier personal message unless its sender agrees', async ({
  town,
}) => {
  const { official, sent, mail, link, decide } = await personalMessage(town);
  await editOfficial(town, official, { email: 'new@council.example' });
  expect((await lastMailTo(town, INES.email)).text).toMatch(
    /now go to new@council.example[^]*clerk@town.example/,
  );
  expect((await town.staff.call(listOfficialChanges, { params: official })).items).toMatchObject([
    { field: 'email', before: INES.email, after: 'new@council.example', actorName: 'clerk@town.example' },
  ]);

  await sent.resident.call(followUp, { ...sent, body: { body: 'Any news?' } });
  expect((await town.guest().attempt(renewAnswerLink, { params: link })).status).toBe(410);
  expect(await replyByMail(town, mail, 'Friday.')).toBe('held');
  await town.setTime(`${sent.dueOn}T12:00:00Z`);
  await town.runJob('remind-officials');
  expect(await town.mailsTo('new@council.example')).toEqual([]);

  await decide(true);
  expect((await lastMailTo(town, 'new@council.example')).text).toMatch(/Cars park[^]*Any news/);
});

test('when its official leaves office its sender is asked, and a refusal closes it unread', async ({
  town,
}) => {
  const { official, sent, decide } = await personalMessage(town);
  await editOfficial(town, official, { active: false, successorId: (await addOfficial(town, TAREK)).id });
  expect((await lastMailTo(town, MESSAGE.replyEmail)).text).toMatch(
    /has left office[^]*sent to Tarek Benali/,
  );
  await decide(false);
  expect(await town.mailsTo(TAREK.email)).toEqual([]);
  expect(await sent.asStaff()).toMatchObject({ status: 'closed', body: null });
  await sent.resident.call(followUp, { ...sent, body: { body: 'I still need an answer.' } });
  expect((await sent.asResident()).handover).toMatchObject({ reason: 'departure', handling: 'team' });
});

test('one that cannot be delivered is told to its sender, and is not "passed on"', async ({ town }) => {
  town.mailbox.unknownAddresses.add(INES.email);
  const sent = await writeTo(town, await addOfficial(town, { handling: 'personal' }));
  expect((await town.mailsTo(MESSAGE.replyEmail)).map(({ text }) => text).join()).toContain(
    'could not be delivered',
  );
  expect(await sent.asResident()).toMatchObject({
    status: 'received',
    handover: { reason: 'undeliverable' },
  });
  expect(await sent.asStaff()).toMatchObject({ bounced: true, body: null });
});

test('once the mailbox works again, a follow-up brings along the message that bounced', async ({ town }) => {
  town.mailbox.unknownAddresses.add(INES.email);
  const sent = await writeTo(town, await addOfficial(town, { handling: 'personal' }));
  town.mailbox.unknownAddresses.clear();
  await sent.resident.call(followUp, { ...sent, body: { body: 'Any news?' } });
  expect((await lastMailTo(town, INES.email)).text).toMatch(/Cars park[^]*Any news/);
});
