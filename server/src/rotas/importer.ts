import { randomUUID } from 'node:crypto';
import { binColours, rotaDetails, type BinColour, type RotasKey } from '@belfry/core/rotas/api';
import { MOST_DATES } from '@belfry/core/rotas/staffApi';
import { fold } from '@belfry/core/text/search';
import { dayOf, type Day } from '@belfry/core/time/days';
import type { Db } from '../db/database';
import { calendarImporter } from '../imports/calendar/calendarImporter';
import type { Occurrence } from '../imports/calendar/occurrences';
import type { Importer } from '../imports/importer';
import { LeftOut } from '../imports/session';
import { upsertById } from '../imports/upsert';
import { askZone, type ZoneFinder } from './importZone';
import { allRotas } from './rotas';
import { ensureZones } from './zones';

/** One bin on one day. */
interface Collection {
  zoneName: string | null;
  sourceName: string;
  day: Day;
}

const colourWords: Record<BinColour, RegExp> = {
  grey: /\b(gr[ae]y|gris)/,
  yellow: /\b(yellow|jaune|gelb)/,
  green: /\b(green|vert)/,
  blue: /\b(blue|bleu)/,
  brown: /\b(brown|marron|brun|bio)/,
  red: /\b(red\b|rouge|grenat|bordeaux)/,
  black: /\b(black|noir)/,
};

const colourIn = (name: string): BinColour =>
  binColours.find((colour) => colourWords[colour].test(fold(name))) ?? 'grey';

const binOf = ({ zoneName, sourceName }: Omit<Collection, 'day'>): string =>
  `${zoneName ?? ''}\n${fold(sourceName)}`;

function readCollection(occurrence: Occurrence, zoneOf: ZoneFinder): Collection {
  const sourceName = rotaDetails.shape.name.safeParse(occurrence.summary).data;
  if (!sourceName) {
    throw new LeftOut({
      en: 'Its title, which names the bin, is missing or too long.',
      fr: 'Son titre, qui nomme le bac, est absent ou trop long.',
    });
  }
  return { zoneName: zoneOf(occurrence), sourceName, day: occurrence.day };
}

/** One rota for each bin. Over the period that the file covers, its dates replace the old ones: a day may have moved. */
async function saveCollections(db: Db, feature: RotasKey, collections: readonly Collection[]): Promise<void> {
  const days = collections.map(({ day }) => day).sort();
  const isBeyondFile = (day: Day): boolean => day < (days[0] ?? '') || day > (days.at(-1) ?? '');
  const bins = new Map<string, Collection & { days: Day[] }>();
  for (const collection of collections) {
    const bin = bins.get(binOf(collection)) ?? { ...collection, days: [] };
    bin.days.push(collection.day);
    bins.set(binOf(collection), bin);
  }

  const zoneIds = await ensureZones(
    db,
    feature,
    [...bins.values()].flatMap(({ zoneName }) => zoneName ?? []),
  );
  const stored = new Map((await allRotas(db, feature)).map((rota) => [binOf(rota), rota]));
  const rotas = [...bins].map(([key, { zoneName, sourceName, days: imported }]) => {
    const rota = stored.get(key) ?? {
      id: randomUUID(),
      name: sourceName,
      colour: colourIn(sourceName),
      dates: [],
    };
    const dates = [...rota.dates.filter(isBeyondFile), ...imported].sort().slice(-MOST_DATES);
    return { ...rota, feature, zoneId: zoneIds.get(zoneName), sourceName, repeats: 'dates', dates };
  });
  await upsertById(
    db,
    'rotas',
    ['feature', 'zoneId', 'name', 'sourceName', 'colour', 'repeats', 'dates'],
    rotas,
  );
}

const allPast = {
  en: 'This calendar has no date still to come, so residents will see none of it.',
  fr: 'Ce calendrier n’a aucune date à venir : les habitants n’en verront rien.',
};

export const roundsImporter = (feature: RotasKey): Importer =>
  calendarImporter<Collection, ZoneFinder>({
    feature,
    prepare(occurrences, session, calendarName) {
      const today = dayOf(session.now, session.town.timeZone);
      if (occurrences.every(({ day }) => day < today)) session.note(allPast);
      return askZone(session, feature, occurrences, calendarName);
    },
    read: readCollection,
    stored: async ({ db }) =>
      (await allRotas(db, feature)).flatMap(({ id, zoneName, sourceName, dates }) =>
        dates.map((day) => ({ id, zoneName, sourceName, day })),
      ),
    identities: [({ zoneName, sourceName, day }) => [zoneName, sourceName, day]],
    unique: true,
    describe: ({ sourceName, day }, { formats }) => `${sourceName} · ${formats.day(day)}`,
    save: ({ db }, collections) => saveCollections(db, feature, collections),
    batchSize: Infinity,
  });
