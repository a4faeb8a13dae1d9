import { MESSAGE } from '@belfry/dev/testing/messages';
import { expect } from '@playwright/test';
import { button, heading, textbox } from './controls';
import { chooseFile } from './files';

export const { subject: SUBJECT, body: BODY, replyEmail: RESIDENT } = MESSAGE;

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

export async function attachPlan(page) {
  await chooseFile(page, 'Add a photo or PDF', {
    name: 'plan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await expect(button(page, 'Remove plan.pdf')).toBeVisible();
}
