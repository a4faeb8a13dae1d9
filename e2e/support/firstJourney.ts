import { testLogins } from '@belfry/dev/logins';
import { lastMailTo } from '@belfry/dev/testing/messages';
import { button, dialog, heading, shown, textbox } from './controls';
import { chooseFile } from './files';
import { DESK, expect } from './fixtures';
import { RESIDENT, sendAnswer, SUBJECT, writeMessage } from './officials';
import { signInByMail } from './signIn';

const REGISTER = `Code de la commune;Libellé de la commune;Nom de l'élu;Prénom de l'élu;Libellé de la fonction
99001;Valmont-sur-Aure;OSTROWSKI;Paul;
99001;Valmont-sur-Aure;MARCHAIS;Hélène;Maire
99002;Bréville;GARNIER;Luc;Maire`;

/** From an empty database to a resident reading the mayor's answer. */
export async function walkFirstJourney(open, town) {
  const staff = await open('/staff', { viewport: DESK });
  await signInByMail(staff, town, testLogins.staff);
  await textbox(staff, 'Town name').fill('Valmont');
  await textbox(staff, 'Latitude').fill('43.6085');
  await textbox(staff, 'Longitude').fill('3.8797');
  await button(staff, 'Finish the set-up').click();
  await expect(shown(staff, 'Your town is set up')).toBeVisible();

  const menu = staff.getByRole('navigation');
  await button(menu, 'Officials').click();
  await chooseFile(staff, 'Import', {
    name: 'council.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(REGISTER),
  });
  await dialog(staff).getByRole('radio', { name: 'Valmont-sur-Aure' }).click();
  await button(staff, /^Import 2 item/).click();
  await button(staff, 'Done').click();

  const resident = await open('/');
  await button(resident, /^Officials/).click();
  await expect(button(resident, /Marchais|Ostrowski|Garnier/i)).toHaveText([/Hélène/, /Paul/]);
  await button(resident, 'Not sure whom to ask?').click();
  await expect(heading(resident, 'Hélène Marchais')).toBeVisible();
  await writeMessage(resident);

  await button(menu, /^Messages/).click();
  await button(staff, new RegExp(SUBJECT)).click();
  await sendAnswer(staff, 'Two posts go in next month.');

  await resident.goto('/updates');
  await button(resident, /answered/)
    .first()
    .click();
  await expect(shown(resident, 'Two posts go in next month.')).toBeVisible();
  expect((await lastMailTo(town, RESIDENT)).text).toContain('Two posts go in next month.');
}
