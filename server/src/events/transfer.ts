import { EVENT_TEXT_MAX } from '@belfry/core/events/staffApi';
import { clipped } from '@belfry/core/text/clipped';
import { calendarImporter } from '../imports/calendar/calendarImporter';
import { csvExporter, onTownClocks } from '../imports/exporter';
import { LeftOut } from '../imports/readEach';
import { upsertById } from '../imports/upsert';
import { allEvents, EVENT_FIELDS } from './queries';

/** Text that the editor would refuse is cut. */
const fitted = (field: keyof typeof EVENT_TEXT_MAX, text: string): string =>
  clipped(text, EVENT_TEXT_MAX[field]);

export const eventsImporter = calendarImporter({
  feature: 'events',
  read(event) {
    const { uid, recurrenceId, summary, description, location, categories, position, startsAt, endsAt } =
      event;
    if (event.isPrivate)
      throw new LeftOut({ en: 'It is marked as private.', fr: 'Il est marqué comme privé.' });
    if (!summary) throw new LeftOut({ en: 'It has no title.', fr: 'Il n’a pas de titre.' });
    if (endsAt < startsAt)
      throw new LeftOut({ en: 'It ends before it starts.', fr: 'Il se termine avant de commencer.' });
    return {
      title: fitted('title', summary),
      description: fitted('description', description),
      place: fitted('place', location),
      category: fitted('category', categories[0] ?? ''),
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      startsAt,
      endsAt,
      calendarKey: uid ? `${uid} ${recurrenceId ?? ''}` : null,
    };
  },
  stored: ({ db }) => allEvents(db),
  // Some calendars make up new UIDs at each export, and some give every event the same one.
  identities: [
    ({ calendarKey, title, startsAt }) => [calendarKey, title, startsAt],
    ({ title, startsAt }) => [title, startsAt],
    ({ calendarKey, title }) => (calendarKey ? [calendarKey, title] : null),
    ({ calendarKey }) => (calendarKey ? [calendarKey] : null),
  ],
  unique: true,
  describe: ({ title, startsAt }, { formats }) => `${title} · ${formats.dateTime(startsAt, 'long')}`,
  save: ({ db }, events) => upsertById(db, 'events', [...EVENT_FIELDS, 'calendarKey'], events),
});

export const eventsExporter = csvExporter({
  feature: 'events',
  columns: {
    title: { label: { en: 'Title', fr: 'Titre' } },
    startsAt: { label: { en: 'Start', fr: 'Début' } },
    endsAt: { label: { en: 'End', fr: 'Fin' } },
    place: { label: { en: 'Place', fr: 'Lieu' } },
    category: { label: { en: 'Category', fr: 'Catégorie' } },
    description: { label: { en: 'Description', fr: 'Description' } },
    lat: { label: { en: 'Latitude', fr: 'Latitude' } },
    lng: { label: { en: 'Longitude', fr: 'Longitude' } },
  },
  items: ({ db }) => allEvents(db),
  cells: (event, context) => ({
    startsAt: onTownClocks(event.startsAt, context),
    endsAt: onTownClocks(event.endsAt, context),
  }),
});
