import { followUp, sendMessage } from '@belfry/core/officials/api';
import { addNote } from '@belfry/core/officials/inboxApi';
import * as api from '@belfry/core/officials/linkApi';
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

async function messageAndLink(town) {
  const official = await addOfficial(town);
  const sent = await writeTo(town, official);
  return { official, sent, page: town.guest(), params: linkIn(await lastMailTo(town, INES.email), 'answer') };
}

test('opening the link changes nothing and shows no team note, and the page answers with an attachment', async ({
  town,
}) => {
  const { sent, page, params } = await messageAndLink(town);
  await town.staff.call(addNote, { ...sent, body: { body: 'Writes every week.' } });
  const before = await sent.asStaff();
  const { conversation } = await page.call(api.getAnswerLink, { params });
  expect(conversation.entries).toMatchObject([{ body: MESSAGE.body }]);
  expect(await sent.asStaff()).toEqual(before);

  const file = await page.call(api.uploadLinkAttachment, {
    params,
    file: new File(['%PDF-1.4'], 'order.pdf'),
  });
  const body = {
    body: `Signed. Write to ${INES.email}`,
    attachmentIds: [file.id],
    version: conversation.version,
  };
  await page.call(api.answerByLink, { params, body });
  expect((await page.attempt(api.answerByLink, { params, body })).body.error.code).toBe(
    'conversation_changed',
  );
  const [, answer] = (await sent.asResident()).entries;
  expect(answer.body).toBe('Signed. Write to […]');
  expect(String((await sent.resident.fetch(answer.attachments[0].url)).body)).toBe('%PDF-1.4');
  expect((await lastMailTo(town, INES.email)).text).toMatch(/has been sent[^]*Signed[^]*order.pdf/);
});

test('an expired link shows nothing, and mails a fresh one to the official', async ({ town }) => {
  const { page, params } = await messageAndLink(town);
  await town.setTime(after(new Date(), 31 * DAY));
  expect(await page.call(api.getAnswerLink, { params })).toEqual({ state: 'expired', conversation: null });
  expect((await page.attempt(api.answerByLink, { params, body: { body: 'Late.' } })).status).toBe(410);
  await page.call(api.renewAnswerLink, { params });
  const fresh = linkIn(await lastMailTo(town, INES.email), 'answer');
  expect((await page.call(api.getAnswerLink, { params: fresh })).state).toBe('open');
});

test('handed to the team, it no longer troubles the official; handed to a colleague, their link stops', async ({
  town,
}) => {
  const { sent, page, params } = await messageAndLink(town);
  await page.call(api.handOverByLink, { params, body: {} });
  await sent.resident.call(followUp, { ...sent, body: { body: 'Any news?' } });
  expect((await sent.asStaff()).withTeam).toBe(true);
  expect(await town.mailsTo(INES.email)).toHaveLength(1);

  await page.call(api.handOverByLink, { params, body: { officialId: (await addOfficial(town, TAREK)).id } });
  expect((await lastMailTo(town, TAREK.email)).text).toMatch(/Cars park[^]*Any news/);
  expect((await lastMailTo(town, MESSAGE.replyEmail)).text).toContain('passed on to Tarek Benali');
  expect((await page.call(api.getAnswerLink, { params })).state).toBe('revoked');
});

test("an official's block keeps a sender from them, and from nobody else", async ({ town }) => {
  const { official, sent, page, params } = await messageAndLink(town);
  await page.call(api.blockByLink, { params });
  const writeAgain = async (to) =>
    (await sent.resident.attempt(sendMessage, { params: to, body: MESSAGE })).status;
  expect([await writeAgain(official), await writeAgain(await addOfficial(town, TAREK))]).toEqual([403, 200]);
  expect(await sent.asResident()).toMatchObject({ status: 'closed', canFollowUp: false });
});

test('the official is reminded before the due date and after it, in one mail for all that waits', async ({
  town,
}) => {
  await town.setTime('2031-01-06T09:00:00Z');
  const { official, sent, page } = await messageAndLink(town);
  await town.setTime('2031-01-13T09:00:00Z');
  const later = await writeTo(town, official);
  const remindersAt = async (time) => {
    const before = (await town.mailsTo(INES.email)).length;
    await town.setTime(`2031-01-${time}:00+01:00`);
    await town.runJob('remind-officials');
    return (await town.mailsTo(INES.email)).slice(before);
  };
  expect([await remindersAt('15T09:00'), await remindersAt('16T03:00')]).toEqual([[], []]);
  expect(await remindersAt('16T09:00')).toMatchObject([
    { text: expect.stringMatching(`${sent.ref}, due 20 January[^]*${later.ref}`) },
  ]);
  expect([await remindersAt('16T10:00'), await remindersAt('20T09:00')]).toEqual([[], []]);
  const [late] = await remindersAt('21T09:00');
  expect(late.text).toContain(`${sent.ref}, late`);
  await page.call(api.answerByLink, {
    params: linkIn(late, 'answer'),
    body: { body: 'Sorry for the wait.' },
  });

  const [single] = await remindersAt('23T09:00');
  expect(await replyByMail(town, single, 'Yes.')).toBe('answer');
  expect((await later.asResident()).entries[1].body).toBe('Yes.');
  expect(await remindersAt('30T09:00')).toEqual([]);
});
