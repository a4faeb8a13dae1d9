import { listInbox } from '@belfry/core/officials/inboxApi';
import { createMailboxPage } from '@belfry/dev/mailbox/page';
import { addOfficial, INES, lastMailTo, linkIn, replyByMail, TAREK } from '@belfry/dev/testing/messages';
import { listen } from '@belfry/server/server';
import { getRequestListener } from '@hono/node-server';
import sharp from 'sharp';
import { button, dialog, heading, save, shown, textbox } from './support/controls';
import { API, cutOffApi, storedBy } from './support/device';
import { chooseFile } from './support/files';
import { expect, test as base } from './support/fixtures';
import {
  attachPlan,
  BODY,
  fillMessage,
  RESIDENT,
  sendAnswer,
  SUBJECT,
  writeMessage,
} from './support/officials';

const ANSWER = 'Two posts go in during the February holidays.';

const test = base.extend({
  /** Opens the page that `npm run dev` serves, on this town's mail. */
  openMailbox: async ({ open, town }, provide) => {
    const server = await listen(0, '127.0.0.1');
    server.on('request', getRequestListener(createMailboxPage(town.mailbox, town.runtime).fetch));
    await provide(() => town.jobsDone().then(() => open(`http://127.0.0.1:${server.address().port}`)));
    server.close().closeAllConnections();
  },
});

test('11. Message to an official', async ({ open, town }) => {
  await addOfficial(town, TAREK);
  const staff = await open('/staff/officials/new', { as: 'staff' });
  await textbox(staff, /^Name/).fill(INES.name);
  await textbox(staff, 'Role').fill(INES.role);
  await textbox(staff, 'Search keywords').fill('canteen, crèche');
  await save(staff, /Inès Carvalho.*No address/);

  const resident = await open('/officials');
  await resident.getByRole('searchbox').fill('CRECHE');
  await expect(button(resident, /Tarek/)).toHaveCount(0);
  await button(resident, /Inès/).click();
  await expect(shown(resident, 'Read by Inès Carvalho and the town hall team')).toBeVisible();
  await expect(shown(resident, 'Answer expected within 10 working days')).toBeVisible();
  await textbox(resident, 'Message').fill('Too short');
  await button(resident, 'Send message').click();
  await expect(shown(resident, 'Write at least 10 characters.')).toBeVisible();
  await writeMessage(resident);
  await expect(shown(resident, /^M-\d{4}-0001$/)).toBeVisible();

  await button(staff, /^Messages/).click();
  await button(staff, new RegExp(SUBJECT)).click();
  await expect(shown(staff, BODY)).toBeVisible();
  await sendAnswer(staff, ANSWER);
  expect((await lastMailTo(town, RESIDENT)).text).toContain(ANSWER);

  await town.setFeature('officials', 'off');
  await resident.goto('/settings');
  await button(resident, /My messages.*1 new/).click();
  await button(resident, /Answered/).click();
  await expect(shown(resident, ANSWER)).toBeVisible();

  await button(resident, 'Erase my data').click();
  await button(dialog(resident), 'Erase').click();
  await expect(heading(resident, 'No messages yet')).toBeVisible();
  await expect.poll(() => storedBy(resident)).not.toContain(SUBJECT);
});

test('a message goes to the official’s mailbox, comes back by mail reply and is followed up', async ({
  open,
  openMailbox,
  town,
}) => {
  const { id } = await addOfficial(town, INES);
  const phone = await open(`/officials/${id}`);
  await writeMessage(phone);
  await textbox(phone, 'Six-digit code').fill((await lastMailTo(town, RESIDENT)).text.match(/^\d{6}$/m)[0]);
  await button(phone, 'Confirm').click();
  await expect(shown(phone, 'Your address is confirmed')).toBeVisible();

  const mailbox = await openMailbox();
  const passedOn = mailbox.getByRole('article').filter({ hasText: `To ${INES.email}` });
  await expect(passedOn).toContainText('Could a barrier be put there?');
  await button(passedOn, 'Reply').click();
  await textbox(mailbox, 'Your reply').fill(`${ANSWER}\n\n${INES.email}`);
  await button(mailbox, 'Send reply').click();
  await expect(mailbox.getByRole('status')).toContainText('Outcome: answer');

  const tablet = await open(`/messages/open/${linkIn(await lastMailTo(town, RESIDENT), 'open').token}`);
  await button(tablet, 'Open the conversation').click();
  await expect(shown(tablet, ANSWER)).toBeVisible();
  await expect(tablet.getByText(INES.email)).toHaveCount(0);
  await button(tablet, 'No').click();
  await expect(shown(tablet, 'Your message is open again')).toBeVisible();
  await textbox(tablet, 'Write a follow-up').fill('And until February?');
  await button(tablet, 'Send').click();
  await expect(textbox(tablet, 'Write a follow-up')).toHaveValue('');

  const followUp = (await town.mailsTo(INES.email)).find(({ text }) => text.includes('And until February?'));
  await replyByMail(town, followUp, 'An officer will stand there.');
  await button(phone, 'Follow this message').click();
  await expect(shown(phone, 'An officer will stand there.')).toBeVisible();
  await button(phone, 'Yes').click();
  await expect(shown(phone, 'You said that this answered your question')).toBeVisible();
});

test('a personal message is answered by its link, and reaches the team only with consent', async ({
  open,
  town,
}) => {
  const { id } = await addOfficial(town, { ...INES, handling: 'personal' });
  const resident = await open(`/officials/${id}`);
  await expect(shown(resident, 'Read only by Inès Carvalho')).toBeVisible();
  await writeMessage(resident);

  const official = await open(`/answer/${linkIn(await lastMailTo(town, INES.email), 'answer').token}`);
  await expect(shown(official, BODY)).toBeVisible();
  await attachPlan(official);
  await sendAnswer(official, ANSWER);
  await button(official, 'Hand to the town hall team').click();
  await button(dialog(official), 'Hand over').click();
  await expect(shown(official, 'Nothing moves until they do')).toBeVisible();

  const staff = await open('/staff/messages', { as: 'staff' });
  await staff.getByRole('radio', { name: 'All' }).click();
  await button(staff, /Personal message/).click();
  await expect(shown(staff, 'Only Inès Carvalho can read this message')).toBeVisible();
  for (const secret of [SUBJECT, BODY, ANSWER, RESIDENT])
    await expect(staff.getByText(secret)).toHaveCount(0);

  await button(resident, 'Follow this message').click();
  await expect(shown(resident, ANSWER)).toBeVisible();
  await expect(button(resident, 'plan.pdf')).toBeVisible();
  await button(resident, 'Yes, pass it on').click();
  await expect(button(resident, 'Yes, pass it on')).toHaveCount(0);
  await staff.getByRole('radio', { name: 'To answer' }).click();
  await expect(button(staff, new RegExp(SUBJECT))).toBeVisible();
});

test('a draft and its photo survive a restart, wait offline and are sent exactly once', async ({
  open,
  town,
}) => {
  const { id } = await addOfficial(town, INES);
  const page = await open(`/officials/${id}`);
  const buffer = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'grey' } })
    .png()
    .toBuffer();
  await fillMessage(page);
  await chooseFile(page, 'Add a photo or PDF', { name: 'crossing.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove crossing.png')).toBeVisible();

  await cutOffApi(page);
  await page.reload();
  await expect(textbox(page, 'Message')).toHaveValue(BODY);
  await button(page, 'Send message').click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await page.goto('/messages');
  await expect(shown(page, 'Waiting to send')).toBeVisible();

  const loseTheAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route('**/officials/*/messages', loseTheAnswer, { times: 1 });
  const lost = page.waitForEvent('requestfailed', (request) => /officials\/.+\/messages/.test(request.url()));
  await page.unroute(API);
  const reconnect = () =>
    page
      .context()
      .setOffline(true)
      .then(() => page.context().setOffline(false));
  await reconnect();
  await lost;
  await reconnect();

  await button(page, /M-\d{4}-0001/).click();
  await expect(button(page, 'Open crossing.jpg')).toBeVisible();
  expect((await town.staff.call(listInbox)).items.map(({ subject }) => subject)).toEqual([SUBJECT]);
});
