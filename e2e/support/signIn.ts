import { expect } from '@playwright/test';
import { button, textbox } from './controls';

/** Signs in on the Sign-in screen, with the code from the mailbox. */
export async function signInByMail(page, town, email) {
  await textbox(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await expect(textbox(page, 'Six-digit code')).toBeVisible();
  const mails = await town.mailsTo(email.trim().toLowerCase());
  await textbox(page, 'Six-digit code').fill(mails.at(-1).text.match(/\d{6}/)[0]);
  await button(page, 'Sign in').click();
}
