import { zoneFields, type RotasKey } from '@belfry/core/rotas/api';
import { fold } from '@belfry/core/text/search';
import type { Occurrence } from '../imports/calendar/occurrences';
import type { Session } from '../imports/session';
import { allZoneNames } from './zones';

const WHOLE_TOWN = '*town';
const BY_LOCATION = '*location';

const labels = {
  [WHOLE_TOWN]: { en: 'The whole town', fr: 'Toute la commune' },
  [BY_LOCATION]: {
    en: 'One zone for each place in the file',
    fr: 'Un secteur par lieu cité dans le fichier',
  },
};

/** Gives the name of an occurrence's zone, or null for the whole town. */
export type ZoneFinder = (occurrence: Occurrence) => string | null;

/** Collectors publish one calendar for each zone, under the zone's name: that is the suggested answer. */
export async function askZone(
  session: Session,
  feature: RotasKey,
  occurrences: AsyncIterable<Occurrence>,
  calendarName: string,
): Promise<ZoneFinder> {
  const zones = await allZoneNames(session.db, feature);
  const known = new Map([
    ...zones.map(({ name, sourceName }) => [fold(sourceName ?? name), name] as const),
    ...zones.map(({ name }) => [fold(name), name] as const),
  ]);
  function zoneCalled(text: string): string | null {
    const name = known.get(fold(text)) ?? zoneFields.shape.name.safeParse(text).data;
    if (name) known.set(fold(text), name);
    return name ?? null;
  }

  const locations = new Set<string>();
  for await (const { location } of occurrences) if (location && locations.add(location).size > 1) break;
  const [firstLocation = ''] = locations;
  const general = locations.size > 1 ? ([WHOLE_TOWN, BY_LOCATION] as const) : ([WHOLE_TOWN] as const);
  const own = zoneCalled(calendarName || firstLocation);
  const answer = session.ask({
    key: 'zone',
    text: { en: 'Which zone is this calendar for?', fr: 'À quel secteur ce calendrier s’applique-t-il ?' },
    choices: [
      ...general.map((value) => ({ value, label: labels[value][session.language] })),
      ...[...new Set(known.values())].map((name) => ({ value: name, label: name })),
    ],
    suggested: locations.size > 1 ? BY_LOCATION : (own ?? WHOLE_TOWN),
  });
  return ({ location }) =>
    answer === BY_LOCATION ? zoneCalled(location) : answer === WHOLE_TOWN ? null : answer;
}
