import { staffEvents } from '@belfry/core/events/staffApi';
import { DEMO_TOWN, type Demo } from './demo';

export async function fillEvents({ staff, at }: Demo): Promise<void> {
  const events = [
    {
      title: 'Town band concert',
      category: 'Culture',
      place: 'Community hall',
      startsAt: at(0, '20:00'),
      endsAt: at(0, '22:00'),
      description: 'Film music and old favourites. Entry is free, and doors open at 19:30.',
    },
    {
      title: 'Book and print fair',
      category: 'Culture',
      place: 'Covered market',
      startsAt: at(2, '10:00'),
      endsAt: at(3, '18:00'),
      description: 'Thirty booksellers, a letterpress workshop and readings for children.',
      lat: DEMO_TOWN.lat + 0.001,
      lng: DEMO_TOWN.lng - 0.002,
    },
    {
      title: 'Riverside fun run',
      category: 'Sport',
      place: 'Old mill',
      startsAt: at(3, '09:30'),
      endsAt: at(3, '12:00'),
    },
    {
      title: 'Story time',
      category: 'Family',
      place: 'Library',
      startsAt: at(6, '16:30'),
      endsAt: at(6, '17:15'),
    },
    {
      title: 'Repair café',
      category: 'Family',
      place: 'Community hall',
      startsAt: at(12, '14:00'),
      endsAt: at(12, '18:00'),
    },
    {
      title: 'Pétanque tournament',
      category: 'Sport',
      place: 'Les Prés park',
      startsAt: at(31, '00:00'),
      endsAt: at(32, '00:00'),
    },
  ];
  await Promise.all(events.map((body) => staff.call(staffEvents.create, { body })));
}
