import { invalidField } from '@belfry/core/api/refusal';
import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { BookingsQuery } from '@belfry/core/family/api';
import type { BookingInput, StaffBooking } from '@belfry/core/family/staffApi';
import type { Day } from '@belfry/core/time/days';
import { onViolation } from '../db/constraints';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

const withChild = (source: string): string =>
  `select booking.id, child_id, service, date, status, first_name, parent_email
   from ${source} as booking join children on children.id = child_id`;

const sameDay = onViolation('one_booking_a_day', () =>
  invalidField('date', {
    en: 'This child already has this booking on this day.',
    fr: 'Cet enfant a déjà cette réservation ce jour-là.',
  }),
);

export const selectBookingsOf = (
  db: Db,
  email: string,
  today: Day,
  query: BookingsQuery,
): Promise<Page<StaffBooking>> =>
  selectPage(
    db,
    {
      sql: `${withChild('bookings')} where parent_email = $1 and ($2::text is null or ($2 = 'past') = (date < $3))`,
      values: [email, query.when, today],
      orderBy: ['date', 'first_name', 'id'],
      descending: query.when !== 'upcoming',
    },
    query,
  );

export const searchBookings = (db: Db, query: SearchQuery): Promise<Page<StaffBooking>> =>
  selectPage(
    db,
    {
      sql: `${withChild('bookings')} where contains_search(concat_ws(' ', first_name, parent_email), $1)`,
      values: [query.q],
      orderBy: ['date', 'id'],
      descending: true,
    },
    query,
  );

export const findBooking = (db: Db, id: string): Promise<StaffBooking | undefined> =>
  db.first(`${withChild('bookings')} where booking.id = $1`, [id]);

export const insertBooking = (db: Db, booking: BookingInput): Promise<StaffBooking> =>
  db
    .one<StaffBooking>(
      `with saved as (
         insert into bookings (child_id, service, date, status, status_set_by_staff)
         values ($1, $2, $3, $4, $4 = 'cancelled') returning *
       ) ${withChild('saved')}`,
      [booking.childId, booking.service, booking.date, booking.status],
    )
    .catch(sameDay);

export const updateBooking = (db: Db, id: string, booking: BookingInput): Promise<StaffBooking | undefined> =>
  db
    .first<StaffBooking>(
      `with saved as (
         update bookings set child_id = $2, service = $3, date = $4, status = $5,
           status_set_by_staff = status_set_by_staff or status <> $5
         where id = $1 returning *
       ) ${withChild('saved')}`,
      [id, booking.childId, booking.service, booking.date, booking.status],
    )
    .catch(sameDay);

export const deleteBooking = (db: Db, id: string): Promise<number> =>
  db.run(`delete from bookings where id = $1`, [id]);

export const allBookings = (db: Db): AsyncIterable<StaffBooking> =>
  cursor(db, `${withChild('bookings')} order by date, service, first_name`);
