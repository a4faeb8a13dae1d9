import { listFeatures, publishFeatures, updateTown } from '@belfry/core/config/staffApi';
import * as api from '@belfry/core/officials/api';
import { answerMessage, listInbox } from '@belfry/core/officials/inboxApi';
import { answerByLink } from '@belfry/core/officials/linkApi';
import { drawPicture } from '@belfry/dev/demo/pictures';
import {
  addOfficial,
  INES,
  lastMailTo,
  linkIn,
  MESSAGE,
  replyByMail,
  writeTo,
} from '@belfry/dev/testing/messages';
import { test, townFor } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { createLogger } from '../../log';

test('a message goes to the official, comes back answered, and is followed up, all without a trace in logs or pushes', async () => {
  const logged = [];
  const town = await townFor({ log: createLogger({ write: (line) => logged.push(line) }) });
  await town.setTime('2031-01-06T09:00:00Z');
  await town.staff.call(updateTown, { body: { closedDays: ['2031-01-08'] } });
  const sent = await writeTo(town, await addOfficial(town));
  expect(sent).toMatchObject({ ref: 'M-2031-0001', dueOn: '2031-01-21' });
  expect((await lastMailTo(town, MESSAGE.replyEmail)).text).toMatch(/M-2031-0001[^]*21 January 2031/);
  expect(await sent.asResident()).toMatchObject({ ...MESSAGE, status: 'passed_on', answered: false });

  const toOfficial = await lastMailTo(town, INES.email);
  expect(toOfficial).toMatchObject({ from: 'hall@town.example', envelopeFrom: toOfficial.replyTo });
  expect(toOfficial.text).toContain(MESSAGE.body);
  expect(await replyByMail(town, toOfficial, `Two posts go in.\n\nInès, ${INES.email.toUpperCase()}`)).toBe(
    'answer',
  );
  expect((await lastMailTo(town, INES.email)).text).toMatch(/has been sent[^]*Two posts go in/);
  const answered = await sent.asResident();
  expect(answered).toMatchObject({ status: 'answered', answered: true, unread: true, awaitsRating: true });
  expect(answered.entries[1]).toMatchObject({ authorName: INES.name, body: 'Two posts go in.\n\nInès, […]' });
  await sent.resident.call(api.markMessageRead, sent);

  const toResident = await lastMailTo(town, MESSAGE.replyEmail);
  expect(toResident.text).toContain('Two posts go in.');
  for (const secret of [INES.email, toOfficial.replyTo, '/answer/'])
    expect(toResident.raw).not.toContain(secret);
  expect(await replyByMail(town, toResident, 'And when?')).toBe('follow_up');
  expect((await lastMailTo(town, INES.email)).text).toContain('And when?');
  expect(await sent.asResident()).toMatchObject({ status: 'passed_on', answered: false, unread: false });

  const notifications = await town.db.rows('select title, body, link from notifications');
  expect(notifications).toMatchObject([
    { title: { en: 'Your message has been answered' }, link: `/messages/${sent.id}` },
  ]);
  expect(JSON.stringify([notifications, logged])).not.toMatch(/crossing|Two posts|camille|ines@/i);
});

test('"No" reopens an answered message for the answer time that the town now promises, and tells the official', async ({
  town,
}) => {
  await town.setTime('2031-01-06T09:00:00Z');
  const sent = await writeTo(town, await addOfficial(town));
  const rate = (helpful) => sent.resident.attempt(api.rateAnswer, { ...sent, body: { helpful } });
  expect((await rate(false)).status).toBe(409);
  await town.staff.call(answerMessage, { ...sent, body: { body: 'We will see.' } });
  await town.setTime('2031-02-03T09:00:00Z');
  const { revision } = await town.staff.call(listFeatures);
  const changes = [{ key: 'officials', options: { answerDays: 5 } }];
  await town.staff.call(publishFeatures, { body: { revision, changes } });
  await rate(false);
  expect((await lastMailTo(town, INES.email)).text).toMatch(/did not settle[^]*We will see/);
  expect(await sent.asResident()).toMatchObject({ answered: false, helpful: false, dueOn: '2031-02-10' });
});

test('a message sent twice with one key is stored and mailed once, and many at once get distinct references', async ({
  town,
}) => {
  const params = await addOfficial(town);
  const resident = town.guest();
  const send = (idempotencyKey) => resident.call(api.sendMessage, { params, body: MESSAGE, idempotencyKey });
  const results = await Promise.all(['a', 'a', 'a', 'b', 'c', 'd'].map(send));
  expect(new Set(results.map(({ ref }) => ref)).size).toBe(4);
  expect((await resident.call(api.listMyMessages)).items).toHaveLength(4);
  expect(await town.mailsTo(INES.email)).toHaveLength(4);
});

test('each field past its limit is named', async ({ town }) => {
  const params = await addOfficial(town);
  const send = (fields) => town.guest().attempt(api.sendMessage, { params, body: { ...MESSAGE, ...fields } });
  const bad = {
    subject: 'x'.repeat(151),
    body: 'Too short',
    replyEmail: 'nobody',
    attachmentIds: Array(4).fill(params.id),
  };
  expect(Object.keys((await send(bad)).body.error.fields).sort()).toEqual(Object.keys(bad).sort());
  expect((await send({ body: 'x'.repeat(5001) })).status).toBe(400);
  expect((await send({ subject: 'x'.repeat(150), body: 'x'.repeat(5000) })).status).toBe(200);
});

test('attachments reach the official as links, and another device gets nothing of a conversation', async ({
  town,
}) => {
  const official = await addOfficial(town);
  const [resident, other] = [town.guest(), town.guest()];
  const photo = await resident.call(api.uploadAttachment, { file: await drawPicture(1) });
  const sent = await writeTo(town, official, { attachmentIds: [photo.id], senderName: 'Camille' }, resident);
  const [link] = (await lastMailTo(town, INES.email)).text.match(/http\S+\/files\/\S+/);
  expect((await fetch(link)).headers.get('content-type')).toBe('image/jpeg');
  const { url } = (await sent.asResident()).entries[0].attachments[0];
  expect((await resident.fetch(url)).status).toBe(200);
  expect(String(await resident.call(api.exportMyConversation, sent))).toMatch(
    /Camille[^]*Cars park[^]*picture-1.jpg/,
  );

  const theirs = await writeTo(town, official, {}, other);
  const refusals = await Promise.all([
    other.fetch(url),
    other.attempt(api.getMyAttachment, { params: { id: theirs.id, fileId: photo.id } }),
    other.attempt(api.followUp, { ...sent, body: { body: 'Me too' } }),
    ...[api.getMyConversation, api.exportMyConversation, api.eraseMyConversation].map((route) =>
      other.attempt(route, sent),
    ),
  ]);
  expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
  expect(
    (await other.attempt(api.followUp, { ...theirs, body: { body: 'Mine', attachmentIds: [photo.id] } }))
      .status,
  ).toBe(400);
});

test('one device or address is stopped after twenty messages, and their network only after six hundred', async ({
  town,
}) => {
  const params = await addOfficial(town, { email: null });
  const countAccepted = async (send) =>
    (await Promise.all(Array.from({ length: 22 }, (_, index) => send(index)))).filter(
      ({ status }) => status === 200,
    ).length;
  const send = (device, replyEmail) =>
    device.attempt(api.sendMessage, { params, body: { ...MESSAGE, replyEmail } });
  const flooder = town.guest();
  expect(await countAccepted((index) => send(flooder, `alias${index}@home.example`))).toBe(20);
  expect(await countAccepted(() => send(town.guest(), 'target@home.example'))).toBe(20);
  expect(await countAccepted((index) => send(town.guest(), `parent${index}@home.example`))).toBe(22);

  await town.db.run(`update rate_limits set points = 595 where key like 'messages-network:%'`);
  expect(await countAccepted((index) => send(town.guest(), `crowd${index}@home.example`))).toBe(5);
});

test('with the feature off nobody can write, but open messages are still answered, read and erased', async ({
  town,
}) => {
  const official = await addOfficial(town);
  const sent = await writeTo(town, official);
  const mail = await lastMailTo(town, INES.email);
  await town.setFeature('officials', 'off');
  expect(
    (await sent.resident.attempt(api.sendMessage, { params: official, body: MESSAGE })).body.error.code,
  ).toBe('feature_off');

  await replyByMail(town, mail, 'By mail.');
  await town.guest().call(answerByLink, { params: linkIn(mail, 'answer'), body: { body: 'By link.' } });
  await town.staff.call(answerMessage, { ...sent, body: { body: 'By staff.' } });
  const mailed = (await town.mailsTo(MESSAGE.replyEmail)).flatMap(({ text }) => text.match(/^By \w+/m) ?? []);
  expect(mailed.sort()).toEqual(['By link', 'By mail', 'By staff']);
  expect((await sent.asResident()).entries).toHaveLength(4);
  expect((await sent.resident.attempt(api.eraseMyConversation, sent)).status).toBe(200);
  expect((await town.staff.call(listInbox)).items).toMatchObject([{ ref: sent.ref, erased: true }]);
});

test("without a reply address, mails ask for the link, each in its reader's language", async () => {
  const town = await townFor({ settings: { REPLY_ADDRESS: undefined } });
  const sent = await writeTo(town, await addOfficial(town), {}, town.guest({ 'Accept-Language': 'fr' }));
  const mail = await lastMailTo(town, INES.email);
  expect(mail.replyTo).toBeUndefined();
  expect(mail.text).toContain('Do not reply to this e-mail');
  await town.guest().call(answerByLink, { params: linkIn(mail, 'answer'), body: { body: 'Oui.' } });
  expect((await lastMailTo(town, MESSAGE.replyEmail)).text).toContain(
    `a répondu à votre message ${sent.ref}`,
  );
});
