import { button, shown, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('ideas: a resident’s idea shows once staff publish it, with the town’s answer, and takes their support', async ({
  open,
  town,
}) => {
  await town.setFeature('ideas', 'on');
  const page = await open('/ideas');
  await button(page, 'Propose an idea').click();
  await textbox(page, 'Your idea in a few words').fill('More benches');
  await textbox(page, 'What it would change').fill('There is nowhere to sit by the river.');
  await button(page, 'Send my idea').click();
  await expect(shown(page, 'In review')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'No ideas yet')).toBeVisible();

  const desk = await open('/staff/ideas', { as: 'staff' });
  await button(desk, /More benches/).click();
  await textbox(desk, 'The town’s answer').fill('Four go in this spring.');
  await button(desk, 'Save').click();
  await expect(shown(desk, 'No ideas to review')).toBeVisible();

  await page.reload();
  const idea = page.getByRole('article', { name: 'More benches' });
  await expect(idea).toContainText('Four go in this spring.');
  await idea.getByRole('checkbox', { name: 'Support' }).click();
  await expect(idea).toContainText('1 supporter');
  await expect(idea.getByRole('checkbox')).toBeChecked();
});
