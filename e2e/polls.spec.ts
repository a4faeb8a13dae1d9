import { button, checkbox, heading, save, shown, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('7. Poll choice limit', async ({ open, town }) => {
  await town.setFeature('polls', 'on');
  const [page, staff] = await Promise.all([open('/polls'), open('/staff/polls/new', { as: 'staff' })]);
  await expect(heading(page, 'No open polls')).toBeVisible();

  await textbox(staff, 'Question').fill('What should the park have?');
  await button(staff, 'Add an answer').click();
  for (const [index, label] of ['Swings', 'Gardens', 'A pond'].entries())
    await textbox(staff, `Answer ${index + 1}`).fill(label);
  await textbox(staff, 'How many answers').fill('4');
  await button(staff, 'Save').click();
  await expect(shown(staff, 'This is more than the number of answers.')).toBeVisible();
  await textbox(staff, 'How many answers').fill('2');
  await save(staff, /What should the park have/);

  await button(page, 'Back').click();
  await button(page, /^Polls/).click();
  await button(page, /What should the park have/).click();
  await checkbox(page, 'Swings').click();
  await checkbox(page, 'Gardens').click();
  await checkbox(page, 'A pond').click({ force: true });
  await expect(checkbox(page, 'A pond')).toBeDisabled();
  await expect(checkbox(page, 'A pond')).not.toBeChecked();

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await checkbox(secondTab, 'A pond').click();

  await button(page, 'Submit my vote').click();
  await expect(page.getByRole('group', { name: 'Swings' })).toHaveText(/100%1 voteYour choice/);
  await expect(shown(page, /Percentages are of voters.*informal/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await button(secondTab, 'Submit my vote').click();
  await expect(secondTab.getByRole('alert')).toContainText('already voted');
  await expect(secondTab.getByRole('group', { name: 'A pond' })).toHaveText('A pond0%0 votes');
});
