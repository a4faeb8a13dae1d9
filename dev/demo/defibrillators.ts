import { reportFault } from '@belfry/core/defibrillators/api';
import { setDefibrillatorStatus, staffDefibrillators } from '@belfry/core/defibrillators/staffApi';
import type { Demo } from './demo';

const ALWAYS = 'Day and night, every day';

const sites = [
  [
    'Town hall',
    '1 place de la Mairie',
    43.6088,
    3.8809,
    ALWAYS,
    'Outside, under the arcade, right of the main door',
  ],
  [
    'Covered market',
    '4 place des Halles',
    43.6071,
    3.8772,
    'Tuesday to Sunday, 7:00–13:30',
    'By the north entrance, next to the lift',
  ],
  [
    'Library',
    '12 rue des Tanneurs',
    43.6105,
    3.8768,
    'Tuesday to Saturday, 10:00–18:00',
    'Ground floor, behind the loans desk',
  ],
  [
    'Railway station',
    'Place de la Gare',
    43.6061,
    3.8831,
    'Every day, 5:30–23:00',
    'Ticket hall, left of the machines',
  ],
  [
    'Les Prés sports hall',
    '30 avenue des Prés',
    43.6106,
    3.8828,
    'When the hall is open',
    'Corridor to the changing rooms',
  ],
  [
    'Les Prés swimming pool',
    '32 avenue des Prés',
    43.6109,
    3.8835,
    'Every day, 9:00–20:00',
    'Lifeguards’ room',
  ],
  ['Riverside school', '8 quai de l’Aure', 43.6086, 3.8741, ALWAYS, 'Outside, on the wall by the gate'],
  ['Stadium', 'Chemin du Moulin', 43.6172, 3.8915, '', 'Club house'],
] as const;

export async function fillDefibrillators({ staff, guest }: Demo): Promise<void> {
  for (const [name, address, lat, lng, accessHours, locationNote] of sites) {
    const params = await staff.call(staffDefibrillators.create, {
      body: { name, address, lat, lng, accessHours, locationNote },
    });
    if (name === 'Library')
      await staff.call(setDefibrillatorStatus, { params, body: { status: 'out_of_order' } });
    if (name === 'Railway station') {
      const comment = 'It beeps every minute and the light is red.';
      await guest().call(reportFault, { params, body: { problem: 'battery', comment } });
    }
  }
}
