import type { z } from 'zod';
import type { Language, Localized } from '../i18n/language';

const required: Localized = { en: 'Fill this in.', fr: 'Remplissez ce champ.' };
const invalid: Localized = { en: 'This is not valid.', fr: 'Cette valeur n’est pas valide.' };
const chooseOne: Localized = { en: 'Choose one of the options.', fr: 'Choisissez l’une des options.' };

const formatTexts: Partial<Record<string, Localized>> = {
  email: {
    en: 'Enter an e-mail address, such as name@example.org.',
    fr: 'Saisissez une adresse e-mail, par exemple nom@example.org.',
  },
  url: {
    en: 'Enter a web address that starts with https://.',
    fr: 'Saisissez une adresse web commençant par https://.',
  },
  date: { en: 'Pick a date.', fr: 'Choisissez une date.' },
  datetime: { en: 'Pick a date and a time.', fr: 'Choisissez une date et une heure.' },
  time: { en: 'Pick a time.', fr: 'Choisissez une heure.' },
  guid: chooseOne,
};

const typeTexts: Partial<Record<string, Localized>> = {
  number: { en: 'Enter a number.', fr: 'Saisissez un nombre.' },
  int: { en: 'Enter a whole number.', fr: 'Saisissez un nombre entier.' },
};

function tooSmall({ origin, minimum }: z.core.$ZodIssueTooSmall): Localized {
  if (origin === 'array') return { en: `Give at least ${minimum}.`, fr: `Indiquez-en au moins ${minimum}.` };
  if (origin !== 'string') return { en: `Enter ${minimum} or more.`, fr: `Saisissez ${minimum} ou plus.` };
  if (minimum === 1) return required;
  return { en: `Write at least ${minimum} characters.`, fr: `Écrivez au moins ${minimum} caractères.` };
}

function tooBig({ origin, maximum }: z.core.$ZodIssueTooBig): Localized {
  if (origin === 'array') return { en: `Give at most ${maximum}.`, fr: `Indiquez-en au plus ${maximum}.` };
  if (origin !== 'string') return { en: `Enter ${maximum} or less.`, fr: `Saisissez ${maximum} ou moins.` };
  return { en: `Write at most ${maximum} characters.`, fr: `Écrivez au plus ${maximum} caractères.` };
}

/** A validation issue in plain words. */
export function describeIssue(issue: z.core.$ZodIssue): Localized {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.text as Localized | undefined) ?? invalid;
    case 'invalid_type':
      return typeTexts[issue.expected] ?? required;
    case 'invalid_format':
      return formatTexts[issue.format] ?? invalid;
    case 'invalid_value':
      return chooseOne;
    case 'too_small':
      return tooSmall(issue);
    case 'too_big':
      return tooBig(issue);
    default:
      return invalid;
  }
}

const MOST_ISSUES = 50;

/** Each field's first problem, keyed by its dotted path: the same words in a form and in an API error. */
export function fieldErrors(error: z.ZodError, language: Language): Record<string, string> {
  const lastToFirst = error.issues.slice(0, MOST_ISSUES).reverse();
  return Object.fromEntries(
    lastToFirst.map((issue) => [issue.path.join('.'), describeIssue(issue)[language]]),
  );
}
