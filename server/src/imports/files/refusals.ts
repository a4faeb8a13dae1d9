import { invalidField, type Refusal } from '@belfry/core/api/refusal';
import { locales, type Localized } from '@belfry/core/i18n/language';
import { IMPORT_MAX_ROWS } from '@belfry/core/imports/staffApi';

export const badFile = (text: Localized): Refusal => invalidField('file', text);

export const tooManyRows = (): Refusal =>
  badFile({
    en: `This file has more than ${IMPORT_MAX_ROWS.toLocaleString(locales.en)} rows. Keep only the town’s own, or split it.`,
    fr: `Ce fichier dépasse ${IMPORT_MAX_ROWS.toLocaleString(locales.fr)} lignes. Ne gardez que celles de la commune, ou scindez-le.`,
  });

export const tooManyCells = (): Refusal =>
  badFile({
    en: 'This file holds too many cells. Copy the columns that you need into a new one.',
    fr: 'Ce fichier contient trop de cellules. Copiez les colonnes utiles dans un nouveau fichier.',
  });

export const tooLong = (line: number): Refusal =>
  badFile({
    en: `The item at line ${line} holds more than a million characters. Shorten or remove it.`,
    fr: `L’élément de la ligne ${line} dépasse un million de caractères. Raccourcissez-le ou retirez-le.`,
  });

export const emptyFile = (): Refusal =>
  badFile({
    en: 'There is nothing to import in this file.',
    fr: 'Il n’y a rien à importer dans ce fichier.',
  });

export const unknownFormat = (): Refusal =>
  badFile({
    en: 'This file cannot be read. Save it as XLSX or as CSV in UTF-8, with no password, and try again.',
    fr: 'Ce fichier est illisible. Enregistrez-le en XLSX ou en CSV UTF-8, sans mot de passe, puis réessayez.',
  });
