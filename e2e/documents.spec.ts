import { staffDocuments } from '@belfry/core/documents/staffApi';
import { writePdf } from '@belfry/dev/demo/pdf';
import { button, heading, save, textbox } from './support/controls';
import { chooseFile, download } from './support/files';
import { expect, test } from './support/fixtures';

const link = 'https://town.example/document';

async function openForm({ town, open }, feature, earlier) {
  await town.setFeature(feature, 'on');
  await town.staff.call(staffDocuments.create, { params: { feature }, body: { link, ...earlier } });
  return open(`/staff/${feature}/new`, { as: 'staff' });
}

async function saveAs(page, title) {
  await textbox(page, 'Title').fill(title);
  await save(page, new RegExp(title));
}

test('council: papers are listed by meeting and by year, and a PDF opens', async ({ town, open }) => {
  const staff = await openForm({ town, open }, 'council', { title: 'Old grants', day: '2023-06-01' });
  await staff.getByRole('radio', { name: 'Minutes' }).click();
  await staff.getByLabel('Date of the meeting').fill('2024-03-21');
  await chooseFile(staff, 'Choose a PDF', {
    name: 'a.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await writePdf('Minutes').text()),
  });
  await expect(button(staff, 'Open the PDF')).toBeVisible();
  await saveAs(staff, 'Budget debate');

  const resident = await open('/council');
  await expect(heading(resident, /^Meeting of/)).toHaveText([
    'Meeting of 21 March 2024',
    'Meeting of 1 June 2023',
  ]);
  await resident.getByRole('radio', { name: '2024' }).click();
  await expect(button(resident, /Old grants/)).toBeHidden();
  const pdf = await download(resident, /Budget debate Minutes · PDF/);
  expect(pdf.suggestedFilename()).toBe('Budget debate.pdf');
});

test('publications: the latest comes first, and what was seen of any year can be searched offline', async ({
  town,
  open,
}) => {
  const staff = await openForm({ town, open }, 'publications', { title: 'Winter issue', day: '2024-01-05' });
  await staff.getByLabel('Date of publication').fill('2024-04-05');
  await textbox(staff, 'Or a link').fill(link);
  await saveAs(staff, 'Spring issue');

  const add = (title, day) =>
    town.staff.call(staffDocuments.create, {
      params: { feature: 'publications' },
      body: { title, day, link },
    });
  await Promise.all(Array.from({ length: 70 }, () => add('Newsletter', '2023-06-01')));
  await add('Winter of the flood', '1999-12-01');

  const resident = await open('/publications');
  await expect(button(resident, /issue/)).toHaveText([/Spring issue/, /Winter issue/]);
  await resident.getByRole('radio', { name: '1999' }).click();
  await expect(button(resident, /the flood/)).toBeVisible();
  await resident.context().setOffline(true);
  await resident.getByRole('radio', { name: 'All years' }).click();
  await resident.getByLabel('Search by title or reference').fill('winter');
  await expect(button(resident, /issue|flood/)).toHaveText([/Winter issue/, /the flood/]);
});

test('notice-board: a notice shows only during its display period', async ({ town, open }) => {
  const staff = await openForm({ town, open }, 'notice-board', {
    title: 'Hosepipe ban',
    day: '2024-07-01',
    lastDay: '2024-08-31',
  });
  await expect(button(staff, /Hosepipe ban.*Taken down/)).toBeVisible();
  await staff.getByLabel('First day on display').fill('2024-09-01');
  await staff.getByLabel('Last day on display').fill('2124-09-01');
  await textbox(staff, 'Or a link').fill(link);
  await saveAs(staff, 'Parking ban');

  const resident = await open('/notice-board');
  await expect(button(resident, / ban/)).toHaveText([/On display from 1 September 2024 to 1 September 2124/]);
});
