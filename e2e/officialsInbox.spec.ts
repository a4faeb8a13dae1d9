import { followUp } from '@belfry/core/officials/api';
import { addOfficial, INES, lastMailTo, replyByMail, TAREK, writeTo } from '@belfry/dev/testing/messages';
import { button, dialog, heading, save, shown, textbox } from './support/controls';
import { storedBy } from './support/device';
import { DESK, expect, test } from './support/fixtures';
import { attachPlan, RESIDENT, SUBJECT } from './support/officials';

async function choose(page, menu, item) {
  await button(page, menu).click();
  await button(dialog(page), item).click();
}

test('an answer to a conversation that changed is stopped, and its draft is kept on the server', async ({
  open,
  town,
}) => {
  const { id, resident } = await writeTo(town, await addOfficial(town));
  const page = await open('/staff/messages/saved/new', { as: 'staff' });
  await textbox(page, 'Title').fill('Thanks');
  await textbox(page, 'Text').fill('Thank you for telling us.');
  await save(page, /^Thanks/);
  await button(page, 'Back').click();
  await button(page, new RegExp(SUBJECT)).click();
  await choose(page, 'Saved answers', /^Thanks/);
  await expect(shown(page, 'Draft saved')).toBeVisible();
  expect(await storedBy(page)).not.toMatch(/Thank you|Crossing/);
  // A low window moves the composer into the conversation.
  await page.setViewportSize({ ...DESK, height: 600 });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(textbox(page, 'Your answer')).toHaveValue('Thank you for telling us.');
  await page.setViewportSize(DESK);
  await page.reload();
  await expect(textbox(page, 'Your answer')).toHaveValue('Thank you for telling us.');

  await attachPlan(page);
  await resident.call(followUp, { params: { id }, body: { body: 'A child was nearly hit today.' } });
  await button(page, 'Send answer').click();
  await expect(shown(page, 'This conversation changed while you were writing')).toBeVisible();
  await expect(shown(page, 'A child was nearly hit today.')).toBeVisible();
  await expect(textbox(page, 'Your answer')).toHaveValue('Thank you for telling us.');

  await button(page, 'Add team note').click();
  await textbox(page, 'Note').fill('The works team goes on the 11th.');
  await button(dialog(page), 'Save').click();
  await expect(shown(page, 'Team note, never shown to the resident')).toBeVisible();
  await button(page, 'Send answer').click();
  await expect(heading(page, 'Nothing to answer')).toBeVisible();
  const { text } = await lastMailTo(town, RESIDENT);
  expect(text).toMatch(/Thank you for telling us\..*plan\.pdf/s);
  expect(text).not.toContain('works team');
});

test('staff release held mail, assign, transfer, answer by phone, read the figures and block', async ({
  open,
  town,
}) => {
  await writeTo(town, await addOfficial(town));
  await addOfficial(town, TAREK);
  const passedOn = await lastMailTo(town, INES.email);
  await replyByMail(town, passedOn, 'Tarek looks after this.', { from: 'ines@home.example' });

  const page = await open('/staff/messages', { as: 'staff' });
  await button(page, /^Held mail/).click();
  await button(page, /^Open M-/).click();
  const writes = [];
  page.on('request', (request) => request.postData()?.includes('release') && writes.push(request));
  await button(page, 'Release as the official’s answer').dblclick();
  await expect(heading(page, 'Nothing to answer')).toBeVisible();
  expect(writes).toHaveLength(1);

  await choose(page, 'More', /^Transfer/);
  await button(dialog(page), /^Official:/).click();
  await page.getByRole('radio', { name: /Tarek/ }).click();
  await button(dialog(page), 'Transfer').click();
  await button(page, 'Assign').click();
  await dialog(page).getByRole('radio').last().click();
  await expect(page.getByRole('radio', { name: 'Mine 1' })).toBeVisible();
  expect((await town.mailsTo(RESIDENT)).some(({ text }) => text.includes('passed on to Tarek Benali'))).toBe(
    true,
  );

  await choose(page, 'More', /^Answered by phone/);
  await button(dialog(page), 'Save').click();
  await expect(heading(page, 'Nothing to answer')).toBeVisible();
  await choose(page, 'More', /^Trail/);
  await expect(dialog(page)).toContainText(/Answered by phone.*Transferred to Tarek Benali.*Read/);
  await button(dialog(page), 'Close').click();

  await choose(page, 'Tools', /^Figures/);
  await expect(page.getByRole('group', { name: TAREK.name })).toContainText('1Received100%Answered');
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('barrier');
  await button(page, new RegExp(SUBJECT)).click();
  await choose(page, 'More', /^Mark as abuse/);
  await button(page, 'Block the sender').click();
  await choose(page, 'Tools', /^Blocked senders/);
  await expect(heading(page, 'Blocked senders')).toBeVisible();
  await button(page, 'Unblock').click();
  await expect(heading(page, 'Nobody is blocked')).toBeVisible();
});
