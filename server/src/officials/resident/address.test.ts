import {
  confirmAddress,
  correctAddress,
  getMyConversation,
  listMyMessages,
} from '@belfry/core/officials/api';
import { answerMessage, transferMessage } from '@belfry/core/officials/inboxApi';
import {
  getAnswerLink,
  getNotMeLink,
  getResidentLink,
  openOnThisDevice,
  stopMail,
} from '@belfry/core/officials/linkApi';
import { after, DAY } from '@belfry/core/time/days';
import {
  addOfficial,
  INES,
  lastMailTo,
  linkIn,
  MESSAGE,
  replyByMail,
  TAREK,
  writeTo,
} from '@belfry/dev/testing/messages';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const { replyEmail } = MESSAGE;

test("an unconfirmed address gets the answer, but none of the sender's text and no way into the conversation", async ({
  town,
}) => {
  const sent = await writeTo(town, await addOfficial(town), { senderName: 'Mme Fontaine' });
  await town.staff.call(transferMessage, {
    ...sent,
    body: { officialId: (await addOfficial(town, TAREK)).id },
  });
  await replyByMail(town, await lastMailTo(town, TAREK.email), 'It will be done.');
  const mails = await town.mailsTo(replyEmail);
  expect(mails.at(-1).text).toContain('It will be done.');
  for (const { subject, text, html } of mails)
    expect(subject + text + html).not.toMatch(new RegExp(`crossing|barrier|Fontaine|/open/|${sent.id}`, 'i'));
  expect((await town.guest().attempt(openOnThisDevice, { params: linkIn(mails[0], 'not-me') })).status).toBe(
    404,
  );
});

test('the code confirms the address for staff, the official and later messages, and a link then opens it elsewhere', async ({
  town,
}) => {
  const official = await addOfficial(town);
  const sent = await writeTo(town, official);
  const toOfficial = await lastMailTo(town, INES.email);
  expect(toOfficial.text).toContain('address not confirmed');
  await sent.confirm();
  expect((await sent.asStaff()).addressState).toBe('confirmed');
  const page = await town.guest().call(getAnswerLink, { params: linkIn(toOfficial, 'answer') });
  expect(page.conversation.addressState).toBe('confirmed');

  const params = linkIn(await lastMailTo(town, replyEmail), 'open');
  const laptop = town.guest();
  expect(await laptop.call(getResidentLink, { params })).toEqual({ ref: sent.ref, officialName: INES.name });
  expect((await laptop.attempt(getMyConversation, sent)).status).toBe(404);
  await laptop.call(openOnThisDevice, { params });
  expect((await laptop.call(listMyMessages)).items).toMatchObject([{ id: sent.id }]);

  expect((await writeTo(town, official, {}, sent.resident)).addressState).toBe('confirmed');
  expect((await writeTo(town, official)).addressState).toBe('unconfirmed');
  await town.setTime(after(new Date(), 91 * DAY));
  expect((await town.guest().attempt(openOnThisDevice, { params })).status).toBe(410);
});

test('a code allows five tries, and a new one can be asked for', async ({ town }) => {
  const sent = await writeTo(town, await addOfficial(town));
  const code = (await lastMailTo(town, replyEmail)).text.includes('\n111111\n') ? '222222' : '111111';
  for (let tries = 0; tries < 5; tries++)
    await sent.resident.attempt(confirmAddress, { ...sent, body: { code } });
  await expect(sent.confirm()).rejects.toThrow('too many tries');
  await sent.resident.call(correctAddress, { ...sent, body: { replyEmail } });
  await sent.confirm();
  expect((await sent.asResident()).addressState).toBe('confirmed');
});

test('a corrected address gets the answer, and the mistyped one loses its code and its voice', async ({
  town,
}) => {
  const sent = await writeTo(town, await addOfficial(town), { replyEmail: 'camile@home.example' });
  const astray = await lastMailTo(town, 'camile@home.example');
  await town.staff.call(answerMessage, { ...sent, body: { body: 'It will be done.' } });
  await sent.resident.call(correctAddress, { ...sent, body: { replyEmail } });
  expect((await town.mailsTo(replyEmail)).map(({ text }) => text).join()).toContain('It will be done.');

  const [code] = astray.text.match(/^\d{6}$/m);
  expect((await sent.resident.attempt(confirmAddress, { ...sent, body: { code } })).status).toBe(400);
  expect(await replyByMail(town, astray, 'Who is this?')).toBe('held');
  await town.guest().call(stopMail, { params: linkIn(astray, 'not-me') });
  await sent.confirm();
  expect(
    (await sent.resident.attempt(correctAddress, { ...sent, body: { replyEmail: 'x@home.example' } })).status,
  ).toBe(400);
});

test("a stranger's reply does not hand their code to whoever typed their address", async ({ town }) => {
  const sent = await writeTo(town, await addOfficial(town));
  await replyByMail(town, await lastMailTo(town, replyEmail), 'Who is this?');
  expect((await sent.asResident()).entries[1].body).toBe('Who is this?');
});

test('"This wasn\'t me" stops all mail to that address from that sender, but only once it is pressed', async ({
  town,
}) => {
  const official = await addOfficial(town);
  const sent = await writeTo(town, official);
  const params = linkIn(await lastMailTo(town, replyEmail), 'not-me');
  expect(await town.guest().call(getNotMeLink, { params })).toEqual({ ref: sent.ref, stopped: false });
  expect((await sent.asStaff()).addressState).toBe('unconfirmed');

  await town.guest().call(stopMail, { params });
  await town.staff.call(answerMessage, { ...sent, body: { body: 'It will be done.' } });
  await writeTo(town, official, {}, sent.resident);
  expect((await sent.resident.attempt(correctAddress, { ...sent, body: { replyEmail } })).status).toBe(400);
  expect(await town.mailsTo(replyEmail)).toHaveLength(1);
  expect(await sent.asResident()).toMatchObject({ addressState: 'stopped', answered: true });
});

test("the sender and staff are shown when the sender's address does not exist", async ({ town }) => {
  town.mailbox.unknownAddresses.add(replyEmail);
  const sent = await writeTo(town, await addOfficial(town));
  expect((await sent.asResident()).senderBounced).toBe(true);
  expect(await sent.asStaff()).toMatchObject({ senderBounced: true, bounced: false });
});
