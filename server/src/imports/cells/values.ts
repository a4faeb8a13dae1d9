import { email, phone, webAddress } from '@belfry/core/validation/fields';
import { checked } from './checked';
import { keyword } from './text';

const YES = new Set(['yes', 'y', 'true', 't', 'oui', 'o', 'vrai', 'x', '1']);
const NO = new Set(['no', 'n', 'false', 'f', 'non', 'faux', '0']);

export function readBoolean(text: string): boolean | undefined {
  const word = keyword(text.replace(/[.,]0+$/, ''));
  return YES.has(word) || (NO.has(word) ? false : undefined);
}

const FRENCH_NUMBER = /^(?:0|\+33[ .]?(?:\(0\) ?)?)[1-9](?:[ .-]?\d){8}(?!\d)/;

/** The first of the numbers in a cell. A spreadsheet drops the 0 of 0467022160 and the + of +33, which are put back. */
export function readPhone(text: string): string | undefined {
  const [first = ''] = text
    .normalize('NFKC')
    .replace(/^t[eé]l[a-zé]*[ .:]*/i, '')
    .split(/[/;]|, | ou | or | \(\D|(?<=^ ?\d{2,4}) - (?=\d{2,4}$)/);
  const number = first
    .trim()
    .replace(/^([1-9]\d{8})(?:[.,]0)?$/, '0$1')
    .replace(/^33\d{9}$/, '+$&');
  return checked(phone, FRENCH_NUMBER.exec(number)?.[0] ?? number).value;
}

/** The first of the addresses in a cell, also from "Name <name@example.org>". */
export const readEmail = (text: string): string | undefined =>
  checked(email, /<([^<>]+)>/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '').split(/(?<=@\S+)[;,/ ]/)[0])
    .value;

export const readWebAddress = (text: string): string | undefined =>
  checked(webAddress, /^[\w-]+(?:\.[\w-]+)+(?<!\.pdf|\.docx?)(?:\/|$)/i.test(text) ? `https://${text}` : text)
    .value;
