import { staffOfficials } from '@belfry/core/officials/staffApi';
import { expect } from '@playwright/test';
import { button, heading, textbox } from './controls';

export const RESIDENT = 'camille@home.example';
export const SUBJECT = 'Crossing in front of the school';
export const BODY = 'Cars park on the crossing at 8:20. Could a barrier be put there?';

export const INES = {
  name: 'Inès Carvalho',
  role: 'First deputy',
  portfolio: 'Schools',
  email: 'ines@council.example',
};
export const TAREK = { name: 'Tarek Benali', role: 'Councillor', email: 'tarek@council.example' };

export const addOfficial = (town, official) => town.staff.call(staffOfficials.create, { body: official });

export const dialog = (page) => page.getByRole('dialog').last();

export async function chooseFile(page, buttonName, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await choosing).setFiles(file);
}

export async function fillMessage(page) {
  await textbox(page, 'Subject').fill(SUBJECT);
  await textbox(page, 'Message').fill(BODY);
  await textbox(page, 'Your e-mail').fill(RESIDENT);
}

/** Writes from an official's screen, and stops at the receipt. */
export async function writeMessage(page) {
  await fillMessage(page);
  await button(page, 'Send message').click();
  await expect(heading(page, 'Message sent')).toBeVisible();
}

export async function sendAnswer(page, text) {
  await textbox(page, 'Your answer').fill(text);
  await button(page, 'Send answer').click();
  await expect(textbox(page, 'Your answer')).toHaveValue('');
}

export const lastMailTo = async (town, address) => (await town.mailsTo(address)).at(-1);

export const linkIn = (mail, page) => mail.text.match(new RegExp(`${page}/[\\w-]+`))[0];
