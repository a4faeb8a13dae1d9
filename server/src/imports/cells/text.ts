import { stripVTControlCharacters } from 'node:util';
import { fold } from '@belfry/core/text/search';

/** What a spreadsheet would run as a formula, or shorten as a number. */
const NOT_TAKEN_AS_TEXT = /^'*(?:[=+\-@\t\r]|(?:0\d+|\d{12,})$)/;

/** Puts the apostrophe by which a spreadsheet knows text. `cleanText` takes it off again. */
export const guardText = (text: string): string => (NOT_TAKEN_AS_TEXT.test(text) ? `'${text}` : text);

/** How programs keep Excel from dropping a leading zero: ="0467022160". */
const KEPT_AS_TEXT = /^="([^"]*)"$/;

/** What people and programs write for "nothing". */
const PLACEHOLDER = /^(?:[-–—_/?.]+|#?n\/a|null|#[A-Z/0]+[!?])$/i;

/** A cell as a person reads it: no invisible characters, stray spaces or placeholder. It may span lines. */
export function cleanText(cell: string): string {
  const text = stripVTControlCharacters(cell)
    .normalize('NFC')
    .replace(/[\0-\x08\x0E-\x1F\x7F\u200B\uFEFF]|\p{Surrogate}/gu, '')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim()
    .replace(KEPT_AS_TEXT, '$1');
  if (PLACEHOLDER.test(text)) return '';
  return text.startsWith("'") && NOT_TAKEN_AS_TEXT.test(text) ? text.slice(1) : text;
}

export const oneLine = (text: string): string => text.replace(/\n+/g, ' ');

const SMALL_WORDS = new Set(['de', 'du', 'des', 'd', 'la', 'le', 'les', 'l', 'of', 'the']);

/** The words that carry a name's meaning: "Prénom de l’élu" gives prenom, elu. */
export function wordsOf(name: string): string[] {
  const words = fold(name).match(/[\p{L}\d]+/gu) ?? [];
  return words.length > 1 ? words.filter((word) => !SMALL_WORDS.has(word)) : words;
}

/** The same for "Code postal", "CODE_POSTAL" and "codePostal". */
export const keyword = (name: string): string => wordsOf(name).join('');
