import { randomUUID } from 'node:crypto';
import { binColours, rotaDetails, type BinColour, type RotasKey } from '@belfry/core/rotas/api';
import { MOST_DATES } from '@belfry/core/rotas/staffApi';
import { fold } from '@belfry/core/text/search';
import { todayIn, type Day } from '@belfry/core/time/days';
import { calendarImporter } from '../imports/calendar/calendarImporter';
import type { Occurrence } from '../imports/calendar/occurrences';
import type { Importer } from '../imports/importer';
import { indexesByKey } from '../imports/keyIndex';
import { LeftOut } from '../imports/readEach';
import type { Session } from '../imports/session';
import type { List } from '../imports/spool';
import { inBatches, some } from '../imports/turns';
import { upsertById } from '../imports/upsert';
import { askZone, type ZoneFinder } from './importZone';
import { eachRota, type SourcedRota } from './rotas';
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
async function saveCollections(
  { db, newSpool }: Session,
  feature: RotasKey,
  collections: List<Collection>,
): Promise<void> {
  const listed = newSpool<Collection>();
  let [first, last] = ['9999', ''];
  const alike = await indexesByKey(collections, (collection) => {
    const { day } = collection;
    [first, last] = [day < first ? day : first, day > last ? day : last];
    listed.push(collection);
    return binOf(collection);
  });
  const isBeyondFile = (day: Day): boolean => day < first || day > last;

  const stored = await newSpool<SourcedRota>().fill(eachRota(db, feature));
  const storedByBin = await indexesByKey(stored, binOf);
  for await (const bins of inBatches(alike.values())) {
    const batch = bins.map((indexes) => ({
      days: indexes.map((index) => listed.at(index).day),
      ...listed.at(indexes[0]),
    }));
    const zoneIds = await ensureZones(
      db,
      feature,
      batch.flatMap(({ zoneName }) => zoneName ?? []),
    );
    const rotas = batch.map(({ zoneName, sourceName, days }) => {
      const index = storedByBin.get(binOf({ zoneName, sourceName }))?.at(-1);
      const {
        id,
        name,
        colour,
        dates: before,
      } = index === undefined
        ? { id: randomUUID(), name: sourceName, colour: colourIn(sourceName), dates: [] }
        : stored.at(index);
      const dates = [...before.filter(isBeyondFile), ...days].sort().slice(-MOST_DATES);
      return {
        id,
        name,
        colour,
        feature,
        zoneId: zoneIds.get(zoneName),
        sourceName,
        repeats: 'dates',
        dates,
      };
    });
    await upsertById(
      db,
      'rotas',
      ['feature', 'zoneId', 'name', 'sourceName', 'colour', 'repeats', 'dates'],
      rotas,
    );
  }
}

const allPast = {
  en: 'This calendar has no date still to come, so residents will see none of it.',
  fr: 'Ce calendrier n’a aucune date à venir : les habitants n’en verront rien.',
};

export const roundsImporter = (feature: RotasKey): Importer =>
  calendarImporter<Collection, ZoneFinder>({
    feature,
    async prepare(occurrences, session, calendarName) {
      const today = todayIn(session);
      if (!(await some(occurrences, ({ day }) => day >= today))) session.note(allPast);
      return askZone(session, feature, occurrences, calendarName);
    },
    read: readCollection,
    async *stored({ db }) {
      for await (const { id, zoneName, sourceName, dates } of eachRota(db, feature))
        yield* dates.map((day) => ({ id, zoneName, sourceName, day }));
    },
    identities: [({ zoneName, sourceName, day }) => [zoneName, sourceName, day]],
    unique: true,
    describe: ({ sourceName, day }, { formats }) => `${sourceName} · ${formats.day(day)}`,
    saveAll: (session, collections) => saveCollections(session, feature, collections),
  });
