import type { Localized } from '@belfry/core/i18n/language';
import { clipped } from '@belfry/core/text/clipped';
import type { Column } from './columns';

const expectations = {
  number: { en: 'a clear number, such as 1234.5', fr: 'un nombre sans ambiguïté, comme 1234,5' },
  integer: { en: 'a whole number', fr: 'un nombre entier' },
  money: { en: 'a clear sum in euros, such as 12.50', fr: 'un montant en euros sans ambiguïté, comme 12,50' },
  day: { en: 'a date, such as 2027-01-31', fr: 'une date, comme 31/01/2027' },
  time: { en: 'a time, such as 18:30', fr: 'une heure, comme 18:30' },
  boolean: { en: 'yes or no', fr: 'oui ou non' },
  phone: { en: 'a phone number', fr: 'un numéro de téléphone' },
  email: { en: 'an e-mail address', fr: 'une adresse e-mail' },
  webAddress: { en: 'a web address', fr: 'une adresse web' },
  choice: { en: 'a value that Belfry knows', fr: 'une valeur connue de Belfry' },
  position: { en: 'a latitude and a longitude', fr: 'une latitude et une longitude' },
} satisfies Record<string, Localized>;
export type Expected = keyof typeof expectations;

const LONGEST_QUOTE = 60;

export const shortened = (text: string): string => clipped(text, LONGEST_QUOTE);

export const isNot = (expected: Expected, text: string): Localized => ({
  en: `“${shortened(text)}” is not ${expectations[expected].en}.`,
  fr: `« ${shortened(text)} » n’est pas ${expectations[expected].fr}.`,
});

export const blank: Localized = { en: 'the cell is empty.', fr: 'la cellule est vide.' };

export const noPosition: Localized = { en: 'It has no position.', fr: 'La position manque.' };

export const noPositionColumns: Localized = {
  en: `${noPosition.en} No columns were recognised as latitude and longitude, and an address is not enough.`,
  fr: `${noPosition.fr} Aucune colonne n’a été reconnue comme latitude et longitude, et une adresse ne suffit pas.`,
};

export const about = ({ label }: Column, problem: Localized): Localized => ({
  en: `${label.en}: ${problem.en}`,
  fr: `${label.fr} : ${problem.fr}`,
});

export const ignored = (problem: Localized): Localized => ({
  en: `${problem.en} The row comes in without it.`,
  fr: `${problem.fr} La ligne est importée sans cette valeur.`,
});
