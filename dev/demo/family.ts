import {
  staffBookings,
  staffChildren,
  staffInvoices,
  recordCounterPayment,
} from '@belfry/core/family/staffApi';
import { addDays, weekdayOf } from '@belfry/core/time/days';
import { formatsFor } from '@belfry/core/time/formats';
import { testLogins } from '../logins';
import { DEMO_TOWN, type Demo } from './demo';

const NEIGHBOUR = 'r.keller@home.example';

const children = [
  { parentEmail: testLogins.parent, firstName: 'Léa', school: 'Jean-Moulin primary school' },
  { parentEmail: testLogins.parent, firstName: 'Tom', school: 'Les Tilleuls nursery school' },
  { parentEmail: NEIGHBOUR, firstName: 'Maya', school: 'Jean-Moulin primary school' },
];

async function enrol({ staff, day }: Demo): Promise<void> {
  const weekdays = [-3, -2, -1, 0, 1, 2, 3, 4, 5].map(day).filter((date) => weekdayOf(date) <= 5);
  for (const [index, body] of children.entries()) {
    const { id: childId } = await staff.call(staffChildren.create, { body });
    const usual = index === 1 ? 'after_school' : 'canteen';
    await Promise.all(
      weekdays.map((date) => {
        const service = weekdayOf(date) === 3 ? 'holiday_club' : usual;
        const status = index === 1 && date === weekdays.at(-2) ? 'cancelled' : 'booked';
        return staff.call(staffBookings.create, { body: { childId, date, service, status } });
      }),
    );
  }
}

async function bill({ staff, day }: Demo): Promise<void> {
  const midMonth = `${day(0).slice(0, 8)}15`;
  const invoices = [
    [testLogins.parent, 2, 'Canteen, 14 meals', 5320],
    [NEIGHBOUR, 1, 'Canteen, 12 meals', 4560],
    [testLogins.parent, 1, 'Canteen, 11 meals', 4180],
    [testLogins.parent, 1, 'After-school care, 5 evenings', 1250],
  ] as const;
  for (const [parentEmail, monthsAgo, description, amountCents] of invoices) {
    const period = formatsFor('en', DEMO_TOWN.timeZone).day(addDays(midMonth, -30 * monthsAgo), 'month');
    const { id } = await staff.call(staffInvoices.create, {
      body: { parentEmail, period, description, amountCents },
    });
    if (monthsAgo > 1) await staff.call(recordCounterPayment, { params: { id } });
  }
}

export async function fillFamily(demo: Demo): Promise<void> {
  await Promise.all([enrol(demo), bill(demo)]);
}
