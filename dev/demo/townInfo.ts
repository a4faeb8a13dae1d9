import { staffInfoPages } from '@belfry/core/town-info/staffApi';
import type { Demo } from './demo';

const pages = [
  {
    title: 'Town hall opening hours',
    body: '1 place du Beffroi\n\nMonday to Friday: 8:30 to 12:00 and 13:30 to 17:00\nSaturday: 9:00 to 12:00, for civil records only',
    phone: '01 99 00 10 00',
  },
  {
    title: 'Municipal police',
    body: 'For neighbourhood problems, parking, and watching your home while you are away.\n\nMonday to Saturday: 8:00 to 19:00. In an emergency, call 17.',
    phone: '01 99 00 10 17',
  },
  {
    title: 'Social services',
    body: 'Help with housing, meals at home and paperwork. Visits are by appointment, at the town hall or at your home.',
    phone: '01 99 00 10 24',
  },
  {
    title: 'New in town',
    body: 'Welcome! Call in at the town hall with a proof of address to get your bins, your recycling centre card and a year’s free library membership.',
  },
];

export async function fillTownInfo({ staff }: Demo): Promise<void> {
  for (const body of pages) await staff.call(staffInfoPages.create, { body });
}
