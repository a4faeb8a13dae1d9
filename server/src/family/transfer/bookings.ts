import { bookingStatusLabels, serviceLabels } from '@belfry/core/family/labels';
import { bookingInput, type ChildInput } from '@belfry/core/family/staffApi';
import { fold } from '@belfry/core/text/search';
import { inTransaction, type Context } from '../../context';
import { csvExporter } from '../../imports/exporter';
import { indexesByKey } from '../../imports/keyIndex';
import type { Session } from '../../imports/session';
import { column, required } from '../../imports/table/columns';
import { tableImporter } from '../../imports/table/tableImporter';
import { allBookings } from '../bookings';
import { allChildren } from './children';
import { firstName, parentEmail, wordsFor } from './columns';

const columns = {
  date: required(column('Date', 'Date', 'date, date réservation, date présence, booking date, jour, day')),
  service: required(column('Service', 'Prestation', 'service, prestation, activité, activity, type')),
  firstName,
  parentEmail,
  status: column('Status', 'Statut', 'état'),
};

const serviceWords = wordsFor(serviceLabels, {
  canteen: ['restauration', 'restauration scolaire', 'restaurant scolaire', 'repas', 'lunch'],
  after_school: [
    'garderie',
    'garderie du soir',
    'accueil périscolaire',
    'accueil du soir',
    'étude',
    'after-school club',
  ],
  holiday_club: ['ALSH', 'accueil de loisirs', 'centre aéré', 'vacances', 'extrascolaire'],
});
const statusWords = wordsFor(bookingStatusLabels, {
  booked: ['réservée', 'confirmé', 'confirmée', 'inscrit', 'confirmed'],
  cancelled: ['annulée', 'canceled'],
});

const childKey = (email: string | null, name: string): string => `${email} ${fold(name)}`;

/** Makes the function that gives a child's id from its `childKey`. */
async function childFinder(session: Session): Promise<(key: string) => string | undefined> {
  const children = await session.newSpool<ChildInput & { id: string }>().fill(allChildren(session));
  const keys = await indexesByKey(children, (child) => childKey(child.parentEmail, child.firstName));
  return (key) =>
    keys
      .get(key)
      ?.map((index) => children.at(index).id)
      .at(-1);
}

const unknownChild = {
  en: 'This parent has no child of this name. Import or add the children first.',
  fr: 'Ce parent n’a pas d’enfant de ce prénom. Importez ou ajoutez d’abord les enfants.',
};

const whatAndWhen = bookingInput.omit({ status: true });

const saveBookings = ({ db }: Context, bookings: readonly object[]): Promise<number> =>
  db.run(
    `insert into bookings (child_id, service, date, status)
       select "childId", service, date, coalesce(status, 'booked')
       from jsonb_to_recordset($1) as given ("childId" uuid, service text, date date, status text)
       on conflict (child_id, date, service) do update set status = excluded.status
       where not bookings.status_set_by_staff`,
    [JSON.stringify(bookings)],
  );

export const bookingsImporter = tableImporter({
  feature: 'family',
  kind: { key: 'bookings', label: { en: 'Bookings', fr: 'Réservations' } },
  columns,
  prepare: (_rows, session) => inTransaction(session, childFinder),
  read: (row, findChild) => ({
    firstName: row.text('firstName'),
    ...row.valid(whatAndWhen, {
      childId:
        findChild(childKey(row.email('parentEmail'), row.text('firstName'))) ?? row.leaveOut(unknownChild),
      service: row.choice('service', serviceWords),
      date: row.day('date'),
    }),
    status: row.choice('status', statusWords),
  }),
  stored: ({ db }) => allBookings(db),
  identities: [({ childId, date, service }) => [childId, date, service]],
  unique: true,
  describe: (booking, { formats, language }) =>
    `${booking.firstName} · ${serviceLabels[booking.service][language]} · ${formats.day(booking.date)}`,
  save: saveBookings,
});

export const bookingsExporter = csvExporter({
  feature: 'family',
  kind: 'bookings',
  columns,
  items: ({ db }) => allBookings(db),
  cells: (booking, { language }) => ({
    service: serviceLabels[booking.service][language],
    status: bookingStatusLabels[booking.status][language],
  }),
});
