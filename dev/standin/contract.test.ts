import { once } from 'node:events';
import { endSession, getMe, requestCode, verifyCode } from '@belfry/core/auth/api';
import { getConfig } from '@belfry/core/config/api';
import { listFeatures } from '@belfry/core/config/staffApi';
import { listDefibrillators, reportFault } from '@belfry/core/defibrillators/api';
import { staffDefibrillators } from '@belfry/core/defibrillators/staffApi';
import { listEvents } from '@belfry/core/events/api';
import { staffEvents } from '@belfry/core/events/staffApi';
import { cancelPayment, getInvoice, listInvoices, payInvoice } from '@belfry/core/family/api';
import { staffInvoices } from '@belfry/core/family/staffApi';
import { listNews } from '@belfry/core/news/api';
import { staffNews } from '@belfry/core/news/staffApi';
import { confirmAddress, getMyConversation, listOfficials, sendMessage } from '@belfry/core/officials/api';
import { staffOfficials } from '@belfry/core/officials/staffApi';
import { castVote, listPolls } from '@belfry/core/polls/api';
import { staffPolls } from '@belfry/core/polls/staffApi';
import { getMyReport, listMyReports, sendReport } from '@belfry/core/reports/api';
import { listInfoPages } from '@belfry/core/town-info/api';
import { staffInfoPages } from '@belfry/core/town-info/staffApi';
import { listen } from '@belfry/server/server';
import { getRequestListener } from '@hono/node-server';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../client';
import { testLogins } from '../logins';
import { createFakeProcessor } from '../payments/fakeProcessor';
import { testCards } from '../payments/testCards';
import { webhookUrlOf } from '../payments/webhookUrl';
import { MESSAGE } from '../testing/messages';
import { townFor } from '../testing/vitest';
import { createStandIn } from './app';
import { inventContent } from './content';

async function inMemory(content) {
  const server = await listen(0, '127.0.0.1');
  onTestFinished(() => once(server.close(), 'close'));
  const mails = [];
  const payments = createFakeProcessor(webhookUrlOf(server));
  const app = createStandIn({ content, payments, sendMail: async (mail) => void mails.push(mail) });
  server.on('request', getRequestListener(app.fetch));
  return {
    payments,
    guest: (headers) => createClient(`http://127.0.0.1:${server.address().port}`, headers),
    mailsTo: async (address) => mails.filter(({ to }) => to === address),
  };
}

async function real(content) {
  const town = await townFor({});
  for (const [{ create }, [item]] of [
    [staffNews, content.news],
    [staffEvents, content.events],
    [staffInfoPages, content.pages],
    [staffDefibrillators, content.defibrillators],
    [staffOfficials, content.officials],
    [staffPolls, content.polls],
    [staffInvoices, content.invoices.map((invoice) => ({ ...invoice, parentEmail: testLogins.parent }))],
  ]) {
    await town.staff.call(create, { body: item });
  }
  return town;
}

const refusal = ({ status, body }) => `${status} ${body.error?.code}`;
const first = async (client, list) => (await client.call(list)).items[0];
const codeMailedTo = async (server, address) =>
  (await server.mailsTo(address)).at(-1).text.match(/^\d{6}$/m)[0];

async function signIn(server, email, role) {
  const guest = server.guest();
  await guest.call(requestCode, { body: { email } });
  const body = { email, code: await codeMailedTo(server, email) };
  const session = await guest.call(verifyCode, { body });
  expect(session.role).toBe(role);
  expect(refusal(await guest.attempt(verifyCode, { body }))).toBe('400 wrong_code');
  return server.guest({ Authorization: `Bearer ${session.token}` });
}

async function reading(server) {
  const guest = server.guest();
  const { features } = await guest.call(getConfig);
  expect(features.flatMap(({ key, enabled }) => (enabled ? key : [])).join(' ')).toBe(
    'news events town-info reports defibrillators family officials polls',
  );
  expect(await first(guest, listNews)).toMatchObject({ title: 'The library reopens', imageUrl: null });
  expect(await first(guest, listEvents)).toMatchObject({ title: 'Book fair', place: 'Market hall' });
  expect(await guest.call(listEvents, { query: { month: '2001-01' } })).toEqual({
    items: [],
    nextCursor: null,
  });
  expect(await first(guest, listInfoPages)).toMatchObject({
    title: 'Opening hours',
    phone: '01 99 00 10 00',
  });
}

async function reporting(server) {
  const guest = server.guest();
  const body = { kind: 'problem', category: 'road', text: 'A deep hole in Mill Lane.' };
  expect(refusal(await guest.attempt(sendReport, { body: { ...body, text: 'Hole' } }))).toBe('400 invalid');
  const params = await guest.call(sendReport, { body });
  expect(params).toMatchObject({ ref: expect.stringMatching(/^R-\d{4}-0001$/), status: 'received' });
  expect(await first(guest, listMyReports)).toMatchObject({ ...body, ...params, lat: null, photoUrls: [] });
  expect(refusal(await server.guest().attempt(getMyReport, { params }))).toBe('404 not_found');

  await guest.call(reportFault, {
    params: await first(guest, listDefibrillators),
    body: { problem: 'battery' },
  });
  expect(await first(guest, listDefibrillators)).toMatchObject({
    name: 'Sports hall',
    status: 'under_check',
  });
}

async function writing(server) {
  const guest = server.guest();
  const params = await guest.call(sendMessage, { params: await first(guest, listOfficials), body: MESSAGE });
  expect(params).toMatchObject({ ref: expect.stringMatching(/^M-\d{4}-0001$/), addressState: 'unconfirmed' });
  await guest.call(confirmAddress, {
    params,
    body: { code: await codeMailedTo(server, MESSAGE.replyEmail) },
  });
  expect(await guest.call(getMyConversation, { params })).toMatchObject({
    ...MESSAGE,
    officialName: 'Inès Carvalho',
    addressState: 'confirmed',
    answered: false,
    entries: [{ author: 'resident', body: MESSAGE.body }],
  });
  expect(refusal(await server.guest().attempt(getMyConversation, { params }))).toBe('404 not_found');
}

async function voting(server) {
  const guest = server.guest();
  const poll = await first(guest, listPolls);
  const vote = (client, count) =>
    client.attempt(castVote, {
      params: poll,
      body: { optionIds: poll.options.slice(0, count).map(({ id }) => id) },
    });
  expect(refusal(await vote(guest, 3))).toBe('400 invalid');
  await vote(guest, 2);
  expect(refusal(await vote(guest, 1))).toBe('409 already_voted');
  expect((await vote(server.guest(), 1)).body.options.map(({ percent }) => percent)).toEqual([100, 50, 0]);
}

async function paying(server) {
  const parent = await signIn(server, testLogins.parent, 'parent');
  const params = await first(parent, listInvoices);
  const payWith = async (card) => {
    await server.payments.pay((await parent.call(payInvoice, { params })).clientSecret, card);
    return parent.call(getInvoice, { params });
  };
  const { attemptId, amountCents } = await parent.call(payInvoice, { params });
  expect(amountCents).toBe(1250);
  expect(refusal(await parent.attempt(payInvoice, { params }))).toBe('409 payment_under_way');
  await parent.call(cancelPayment, { params: { id: attemptId } });
  expect(await payWith(testCards.declining)).toMatchObject({
    status: 'failed',
    declineReason: 'insufficient_funds',
  });
  expect(await payWith(testCards.succeeding)).toMatchObject({ status: 'paid', declineReason: null });
}

async function access(server) {
  await signIn(server, testLogins.staff, 'staff');
  const newcomer = await signIn(server, 'newcomer@home.example', 'parent');
  expect(await first(newcomer, listInvoices)).toBeUndefined();
  expect(refusal(await newcomer.attempt(listFeatures))).toBe('403 staff_only');
  expect(refusal(await server.guest().attempt(listInvoices))).toBe('401 signed_out');
  await newcomer.call(endSession);
  expect(refusal(await newcomer.attempt(getMe))).toBe('401 signed_out');
}

test.each([
  ['in-memory', inMemory],
  ['real', real],
])('the %s server keeps the contract that the app relies on', async (_name, start) => {
  const server = await start(inventContent(testLogins));
  for (const part of [reading, reporting, writing, voting, paying, access]) await part(server);
});
