import { column } from './columns';
import type { Row } from './row';

/** Registers cut an address into cells. These go before a column `address`. */
export const streetColumns = {
  streetNumber: column(
    'Street number',
    'Numéro de voie',
    'addr:housenumber, house number, *adr num, *num voie, numéro voie*, n° voie, numéro de rue, n° rue',
  ),
  streetType: column('Kind of street', 'Type de voie', '*type voie*'),
};

/** The street's cell often holds its number and its kind already. */
export function streetOf(row: Pick<Row<keyof typeof streetColumns | 'address'>, 'text'>): string {
  const [street, type] = [row.text('address'), row.text('streetType')];
  if (/^(\d|$)/.test(street)) return street;
  const namesType = street.toLowerCase().startsWith(`${type.toLowerCase()} `);
  return [row.text('streetNumber'), !namesType && type, street].filter(Boolean).join(' ');
}
