import { randomUUID as id } from 'node:crypto';
import type { Alert } from '@belfry/core/alerts/api';
import type { Role, User } from '@belfry/core/auth/api';
import { resolveSettings, type FeatureSetting } from '@belfry/core/config/featureSetting';
import type { Town } from '@belfry/core/config/town';
import type { Defibrillator } from '@belfry/core/defibrillators/api';
import type { TownEvent } from '@belfry/core/events/api';
import type { Booking, Child, Invoice } from '@belfry/core/family/api';
import type { NewsItem } from '@belfry/core/news/api';
import type { Official } from '@belfry/core/officials/api';
import type { Poll } from '@belfry/core/polls/api';
import { after, DAY, dayOf } from '@belfry/core/time/days';
import type { InfoPage } from '@belfry/core/town-info/api';
import { newUser } from './signIn';

/** What staff would have entered. */
export interface Content {
  town: Town;
  features: FeatureSetting[];
  users: User[];
  alerts: Alert[];
  news: NewsItem[];
  events: TownEvent[];
  pages: InfoPage[];
  defibrillators: Defibrillator[];
  officials: Official[];
  polls: Poll[];
  children: Child[];
  bookings: Booking[];
  invoices: Invoice[];
}

/** One item behind each tile. */
export function inventContent(logins: Record<Role, string>): Content {
  const now = new Date();
  const inDays = (count: number): string => after(now, count * DAY).toISOString();
  const [lat, lng, timeZone] = [43.61, 3.88, 'Europe/Paris'];
  const parent = newUser(logins.parent, 'parent');
  const child = { id: id(), parentId: parent.id, firstName: 'Léa', school: 'Riverside School' };
  const alertId = id();
  return {
    town: {
      name: 'Aure-le-Petit',
      setUp: true,
      lat,
      lng,
      timeZone,
      language: 'en',
      crestUrl: null,
      colour: '#0B6FB8',
      retentionMonths: 24,
      closedWeekdays: [6, 7],
      closedDays: [],
    },
    features: resolveSettings({}),
    users: [parent, newUser(logins.staff, 'staff')],
    alerts: [
      {
        id: alertId,
        topic: 'weather',
        title: 'Strong winds tonight',
        body: 'The parks close at 18:00.',
        link: `/alerts/${alertId}`,
        sentAt: inDays(0),
        endsAt: inDays(1),
        withdrawn: false,
      },
    ],
    news: [
      {
        id: id(),
        title: 'The library reopens',
        body: 'Its new roof is finished.',
        imageUrl: null,
        publishedAt: inDays(-1),
      },
    ],
    events: [
      {
        id: id(),
        title: 'Book fair',
        description: 'Thirty stalls, and readings for children.',
        place: 'Market hall',
        lat,
        lng,
        startsAt: inDays(3),
        endsAt: inDays(3.125),
        category: 'Culture',
      },
    ],
    pages: [
      { id: id(), title: 'Opening hours', body: 'Weekdays, 9 to 5.', phone: '01 99 00 10 00', sortOrder: 0 },
    ],
    defibrillators: [
      {
        id: id(),
        name: 'Sports hall',
        lat,
        lng,
        address: '2 Mill Lane',
        accessHours: 'Day and night',
        locationNote: 'Left of the main door',
        status: 'working',
        updatedAt: inDays(-30),
      },
    ],
    officials: [
      {
        id: id(),
        name: 'Inès Carvalho',
        role: 'Mayor',
        portfolio: 'Schools',
        photoUrl: null,
        active: true,
        handling: 'team',
        keywords: '',
        neighbourhoods: [],
        meetsResidents: null,
        awayFrom: null,
        awayUntil: null,
        coverId: null,
        firstContact: true,
      },
    ],
    polls: [
      {
        id: id(),
        question: 'What does the square need most?',
        options: ['Trees', 'Benches', 'A fountain'].map((label) => ({ id: id(), label })),
        maxChoices: 2,
        opensAt: inDays(-1),
        closesAt: inDays(14),
      },
    ],
    children: [child],
    bookings: [
      {
        id: id(),
        childId: child.id,
        firstName: child.firstName,
        service: 'canteen',
        date: dayOf(inDays(2), timeZone),
        status: 'booked',
      },
    ],
    invoices: [
      {
        id: id(),
        parentId: parent.id,
        ref: `F-${now.getFullYear()}-0001`,
        period: 'Last month',
        description: 'Three canteen meals',
        amountCents: 1250,
        currency: 'EUR',
        status: 'unpaid',
        declineReason: null,
        attemptId: null,
        paymentMethod: null,
        paymentRef: null,
        paidAt: null,
        createdAt: inDays(-2),
      },
    ],
  };
}
