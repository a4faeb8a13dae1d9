import type { InputOf } from '@belfry/core/api/endpoint';
import { sendRequest } from '@belfry/core/requests/api';
import type { RequestsKey } from '@belfry/core/requests/features';
import { decideRequest, staffOffers } from '@belfry/core/requests/staffApi';
import { testLogins } from '../logins';
import type { Demo } from './demo';

type Asked = InputOf<typeof sendRequest, 'body'> & { decision?: InputOf<typeof decideRequest, 'body'> };

const camille = { name: 'Camille Roy', email: testLogins.parent, phone: '01 99 00 12 34' };
const rosa = { name: 'Rosa Keller', email: 'r.keller@home.example' };
const choir = { name: 'Aure Valley Choir', email: 'choir@clubs.example', phone: '01 99 00 45 67' };

async function offer(
  demo: Demo,
  feature: RequestsKey,
  offered: InputOf<typeof staffOffers.create, 'body'>,
  requests: readonly Asked[] = [],
): Promise<void> {
  const { id } = await demo.staff.call(staffOffers.create, { params: { feature }, body: offered });
  for (const { decision, ...body } of requests) {
    const device = body.email === camille.email ? demo.parent : demo.guest();
    const request = await device.call(sendRequest, { params: { feature, id }, body });
    if (decision)
      await demo.staff.call(decideRequest, { params: { feature, id: request.id }, body: decision });
  }
}

async function fillAppointments(demo: Demo): Promise<void> {
  const { at } = demo;
  const passports = {
    name: 'Passport or identity card',
    description: 'Apply for a first passport or card, or renew one. Allow 20 minutes for each person.',
    place: 'Town hall, desk 2',
    hours: 'Monday to Saturday, 9:00–12:00',
    instructions: 'A photo less than six months old\nProof of address\nYour old passport or card',
  };
  await offer(demo, 'appointments', passports, [
    {
      ...camille,
      startsAt: at(5, '09:30'),
      note: 'A first passport for my daughter.',
      decision: { status: 'accepted', answer: 'Your daughter needs to come with you.' },
    },
    { ...rosa, startsAt: at(6, '10:00'), otherTimes: [at(7, '11:30')], note: 'My card expires next month.' },
  ]);
  await offer(demo, 'appointments', {
    name: 'Planning advice',
    place: 'Town hall, first floor',
    hours: 'Tuesday and Thursday, 14:00–17:00',
    instructions: 'Your plot number, and a sketch of the work',
  });
  await offer(demo, 'appointments', {
    name: 'Social services',
    place: '4 rue des Tanneurs',
    hours: 'Weekday mornings',
  });
}

async function fillRooms(demo: Demo): Promise<void> {
  const period = (day: number, from: string, to: string): { startsAt: string; endsAt: string } => ({
    startsAt: demo.at(day, from),
    endsAt: demo.at(day, to),
  });
  const festivalHall = {
    name: 'Festival hall',
    description: 'A stage, a fitted kitchen, and tables and chairs for everyone. Step-free throughout.',
    place: '2 place du Marché',
    hours: 'Every day, 8:00–2:00',
    price: '€180 a day; free for the town’s associations',
    instructions: 'A certificate of insurance and a €500 deposit, when you collect the keys.',
    capacity: 180,
  };
  const accepted = { status: 'accepted' } as const;
  await offer(demo, 'rooms', festivalHall, [
    { ...rosa, ...period(9, '18:00', '23:00'), attendees: 45, note: 'A retirement party.' },
    { ...choir, ...period(9, '14:00', '22:00'), attendees: 150, note: 'Our concert.', decision: accepted },
    { ...choir, ...period(16, '18:30', '21:00'), attendees: 35, note: 'A rehearsal.', decision: accepted },
    { ...camille, ...period(23, '14:00', '18:00'), attendees: 25, note: 'A ninth birthday party.' },
  ]);
  await offer(demo, 'rooms', {
    name: 'Old mill meeting room',
    place: '11 quai de l’Aure',
    price: '€12 an hour',
    capacity: 24,
  });
}

export async function fillRequests(demo: Demo): Promise<void> {
  await Promise.all([fillAppointments(demo), fillRooms(demo)]);
}
