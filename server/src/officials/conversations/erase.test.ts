import { updateTown } from '@belfry/core/config/staffApi';
import {
  eraseMyConversation,
  getMyConversation,
  listMyMessages,
  uploadAttachment,
} from '@belfry/core/officials/api';
import { addNote, answerMessage, closeMessage, saveDraft } from '@belfry/core/officials/inboxApi';
import { getAnswerLink, openOnThisDevice } from '@belfry/core/officials/linkApi';
import { getFigures } from '@belfry/core/officials/staffApi';
import { eraseMyData } from '@belfry/core/privacy/api';
import { after, DAY } from '@belfry/core/time/days';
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
import { tablesHolding } from '@belfry/dev/testing/tables';
import { test } from '@belfry/dev/testing/vitest';
import { expect, vi } from 'vitest';

test('erasing leaves nothing of the sender in the database, stored and queued mail included', async ({
  town,
}) => {
  const resident = town.guest();
  const file = await resident.call(uploadAttachment, {
    file: new File(['%PDF-1.4 crossing'], 'fontaine.pdf'),
    idempotencyKey: 'file',
  });
  const sent = await writeTo(
    town,
    await addOfficial(town),
    { senderName: 'Fontaine', attachmentIds: [file.id] },
    resident,
  );
  await sent.confirm();
  const mail = await lastMailTo(town, INES.email);
  await replyByMail(town, mail, 'Dear Mme Fontaine', { from: 'ines@other.example' });
  vi.spyOn(town.runtime.mailer, 'send').mockRejectedValue(new Error('The mail server is down.'));
  for (const action of [addNote, answerMessage, saveDraft])
    await town.staff.call(action, { ...sent, body: { body: 'About Mme Fontaine' }, idempotencyKey: 'once' });
  await town.jobsDone();
  const personalData = 'crossing|camille|fontaine';
  expect(await tablesHolding(town.db, personalData)).toEqual(
    expect.arrayContaining(['outgoing_mail', 'incoming_mail', 'files']),
  );

  await resident.call(eraseMyConversation, sent);
  expect(await replyByMail(town, mail, 'Dear Mme Fontaine, again')).toBe('refused');
  expect(await tablesHolding(town.db, personalData)).toEqual([]);
  expect((await resident.attempt(getMyConversation, sent)).status).toBe(404);
  expect((await town.guest().call(getAnswerLink, { params: linkIn(mail, 'answer') })).state).toBe('revoked');
  expect((await town.staff.call(getFigures)).items).toMatchObject([{ received: 1, answeredPercent: 100 }]);
});

test('"Erase my data" erases what this device sent, and only forgets what it opened by link', async ({
  town,
}) => {
  const sent = await writeTo(town, await addOfficial(town));
  await sent.confirm();
  const laptop = town.guest();
  await laptop.call(openOnThisDevice, { params: linkIn(await lastMailTo(town, MESSAGE.replyEmail), 'open') });
  await laptop.call(eraseMyData);
  expect((await laptop.call(listMyMessages)).items).toEqual([]);
  expect((await sent.asResident()).subject).toBe(MESSAGE.subject);
  await sent.resident.call(eraseMyData);
  expect(await tablesHolding(town.db, 'crossing|camille')).toEqual([]);
});

test("after the town's retention time, finished conversations are anonymised and waiting ones are not", async ({
  town,
}) => {
  await town.staff.call(updateTown, { body: { retentionMonths: 3 } });
  const official = await addOfficial(town);
  const all = [await writeTo(town, official), await writeTo(town, official), await writeTo(town, official)];
  await town.staff.call(answerMessage, { ...all[0], body: { body: 'Done.' } });
  await town.staff.call(closeMessage, all[1]);
  const erasedAfter = async (days) => {
    await town.jobsDone();
    await town.setTime(after(new Date(), days * DAY));
    await town.runJob('anonymise-old-messages');
    return Promise.all(all.map(async (sent) => (await sent.asStaff()).erased));
  };
  expect(await erasedAfter(85)).toEqual([false, false, false]);
  expect(await erasedAfter(95)).toEqual([true, true, false]);
});

test('a personal message left without a reader is closed after a month of silence', async ({ town }) => {
  const official = await addOfficial(town, { handling: 'personal' });
  const sent = await writeTo(town, official);
  await editOfficial(town, official, { active: false });
  town.mailbox.unknownAddresses.add(TAREK.email);
  const undeliverable = await writeTo(town, await addOfficial(town, { ...TAREK, handling: 'personal' }));
  await town.setTime(after(new Date(), 31 * DAY));
  await town.runJob('anonymise-old-messages');
  for (const message of [sent, undeliverable])
    expect(await message.asStaff()).toMatchObject({ status: 'closed', body: null });
});
