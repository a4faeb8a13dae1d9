import type { InputOf } from '@belfry/core/api/endpoint';
import type { RotasKey } from '@belfry/core/rotas/api';
import { staffChanges, staffRotas, staffZones, type StaffRota } from '@belfry/core/rotas/staffApi';
import { weekdayOf } from '@belfry/core/time/days';
import type { Demo } from './demo';

const addRota = (
  { staff }: Demo,
  feature: RotasKey,
  body: InputOf<typeof staffRotas.create, 'body'>,
): Promise<StaffRota> => staff.call(staffRotas.create, { params: { feature }, body });

const zones = {
  'Old Town': 'Place du Beffroi\nRue des Tanneurs\nRue du Marché\nRue Haute\nRue des Remparts',
  Riverside: 'Quai de l’Aure\nRue du Moulin\nAvenue de la Gare\nImpasse des Saules',
  'Les Prés': 'Allée des Tilleuls\nChemin des Prés\nRoute du Stade\nRue des Écoles',
};

async function fillWaste(demo: Demo): Promise<void> {
  const params = { feature: 'waste' } as const;
  for (const [index, [name, streets]] of Object.entries(zones).entries()) {
    const { id: zoneId } = await demo.staff.call(staffZones.create, { params, body: { name, streets } });
    const weekdaysIn = (days: number): number[] => [weekdayOf(demo.day(index + days))];
    await addRota(demo, 'waste', {
      name: 'Yellow bin',
      note: 'All packaging and paper, loose and not in bags.',
      colour: 'yellow',
      zoneId,
      repeats: 'cycle',
      weekdays: weekdaysIn(1),
      firstDay: demo.day(index + 1),
    });
    await addRota(demo, 'waste', {
      name: 'Household waste',
      note: 'In closed bags. Put the bin out after 19:00.',
      zoneId,
      repeats: 'weekly',
      weekdays: weekdaysIn(3),
    });
    await addRota(demo, 'waste', {
      name: 'Garden waste',
      colour: 'green',
      zoneId,
      repeats: index % 2 ? 'oddWeeks' : 'evenWeeks',
      weekdays: weekdaysIn(5),
    });
  }
  await addRota(demo, 'waste', {
    name: 'Bulky items',
    note: 'Furniture and mattresses, up to 1 m³.',
    colour: 'brown',
    repeats: 'monthly',
    weekdays: [3],
    monthWeeks: [1],
  });
  await demo.staff.call(staffChanges.create, {
    params,
    body: { day: demo.day(10), movedTo: demo.day(11), reason: 'Town fair' },
  });
}

const pharmacies = [
  { name: 'Pharmacie du Beffroi', address: '4 place du Beffroi', phone: '01 99 00 31 10' },
  { name: 'Pharmacie de la Gare', address: '22 avenue de la Gare', phone: '01 99 00 31 20' },
  { name: 'Pharmacie des Tilleuls', address: '9 allée des Tilleuls', phone: '01 99 00 31 30' },
];

async function fillDuties(demo: Demo): Promise<void> {
  for (const [index, pharmacy] of pharmacies.entries()) {
    await addRota(demo, 'duty-pharmacy', {
      ...pharmacy,
      note: 'After 22:00, phone first and ring at the side door.',
      startTime: '09:00',
      endTime: '09:00',
      repeats: 'dates',
      dates: Array.from({ length: 20 }, (_, turn) => demo.day(turn * pharmacies.length + index - 1)),
    });
  }
}

export async function fillRotas(demo: Demo): Promise<void> {
  await Promise.all([fillWaste(demo), fillDuties(demo)]);
}
