import type { AttributeValues } from '@belfry/core/attributes/attribute';
import { placeFields, placesManifestOf, type PlaceFields, type PlacesKey } from '@belfry/core/places/api';
import { readHours } from '@belfry/core/places/hoursText';
import type { PlacesManifest } from '@belfry/core/places/manifest';
import { fold } from '@belfry/core/text/search';
import { line, optional } from '@belfry/core/validation/fields';
import type { Destination, Importer } from '../imports/importer';
import type { Row } from '../imports/table/row';
import { streetOf } from '../imports/table/street';
import { tableImporter } from '../imports/table/tableImporter';
import { upsertById } from '../imports/upsert';
import { attributesReader } from './attributeColumns';
import { columnsOf } from './columns';
import { allPlaces } from './queries';

const rowFields = placeFields
  .omit({ attributes: true, closures: true })
  .extend({ name: optional(placeFields.shape.name), sourceId: optional(line(1, 200)) });

interface ImportedPlace extends ReturnType<typeof rowFields.parse> {
  /** Those stored, over which the file's `values` are laid. */
  attributes?: AttributeValues;
  values: AttributeValues;
  unknown: string[];
  /** Other rows have its name, which therefore does not say which place it is. */
  sharesName?: boolean;
}

const LONGEST_HOURS = 2000;
/** A shorter identifier is a row number, which another file gives to another place. */
const SHORTEST_IDENTIFIER = 7;

const TIMES_ALONE = /^(?:[\d\s:,.–h-]|de|à|et|from|to|and|[ap]m)+$/i;

function hoursIn(row: Row, manifest: PlacesManifest): Pick<PlaceFields, 'hours' | 'hoursNote'> {
  const text = `${row.text('days')} ${row.paragraphs('hours')}`.trim();
  // Times alone mean every day, which a market hardly ever is.
  if (manifest.hours === 'sessions' && TIMES_ALONE.test(text.slice(0, LONGEST_HOURS))) {
    row.warn({
      en: 'Its hours name no day, so they are kept as a note. Choose the column that holds the days.',
      fr: 'Ses horaires ne citent aucun jour et sont gardés en précision. Choisissez la colonne des jours.',
    });
    return { hours: [], hoursNote: text.replaceAll('\n', '; ') };
  }
  const { hours, complete } = readHours(text.length > LONGEST_HOURS ? '' : text);
  return {
    hours,
    hoursNote: [...(complete ? [] : text.split('\n')), row.text('hoursNote')].filter(Boolean).join('; '),
  };
}

function whereaboutsIn(row: Row, { mayBeNowhere }: PlacesManifest): Partial<PlaceFields> {
  const street = streetOf(row);
  const hasPositions = row.has('lat') || row.has('position');
  const isLost = !street && !mayBeNowhere;
  if (isLost && !hasPositions)
    row.leaveOut({
      en: 'It has neither an address nor a position.',
      fr: 'L’adresse et la position manquent.',
    });
  const position = isLost ? row.position({ required: true }) : row.position();
  return { address: street, ...position };
}

function fieldsIn(row: Row, manifest: PlacesManifest): ReturnType<typeof rowFields.parse> {
  // The register of associations writes 0001-01-01 for those that go on.
  if (!/^(0001-|$)/.test(row.text('closedOn')) && row.day('closedOn'))
    row.leaveOut({
      en: 'It is marked as closed for good.',
      fr: 'Une date de fermeture définitive est indiquée.',
    });
  const sourceId = row.text('sourceId');
  return row.valid(rowFields, {
    name: row.has('firstName') ? `${row.text('firstName')} ${row.text('name')}` : row.text('name'),
    description: row.paragraphs('description'),
    phone: row.phone('phone'),
    email: row.email('email'),
    website: row.webAddress('website'),
    sourceId: sourceId.length < SHORTEST_IDENTIFIER ? null : sourceId,
    ...whereaboutsIn(row, manifest),
    ...(manifest.hours !== 'none' && hoursIn(row, manifest)),
  });
}

const markSharedNames: Destination<ImportedPlace>['combine'] = (places) => {
  const byName = new Map<string, ImportedPlace>();
  for (const place of places) {
    const name = fold(place.name ?? '');
    const namesake = byName.get(name);
    if (namesake) place.sharesName = namesake.sharesName = true;
    else byName.set(name, place);
  }
  return places;
};

const identitiesOf = ({ unnamed }: PlacesManifest): Destination<ImportedPlace>['identities'] => [
  ({ name, address, lat, lng, sourceId }) => [name, address, lat, lng, sourceId],
  ({ sourceId }) => (sourceId ? [sourceId] : null),
  ({ name, lat, lng }) => (lat === null ? null : [name, lat, lng]),
  // Two doctors share a door, but what may have no name is known by where it stands.
  ({ address, lat, lng }) => (unnamed ? (lat === null ? [address] : [lat, lng]) : null),
  ({ name, address, lat }) => (address || lat === null ? [name, address] : null),
  ({ name, sharesName }) => (name && !sharesName ? [name] : null),
];

export function placesImporter(feature: PlacesKey): Importer {
  const manifest = placesManifestOf(feature);
  const readAttributes = attributesReader(manifest.attributes);
  return tableImporter<string, ImportedPlace>({
    feature,
    columns: columnsOf(manifest),
    read: (row) => Object.assign(fieldsIn(row, manifest), readAttributes(row)),
    combine: markSharedNames,
    stored: ({ db }) => allPlaces(db, feature),
    identities: identitiesOf(manifest),
    describe: ({ name, address, lat, lng }, { language }) =>
      [name ?? manifest.unnamed?.[language], address ?? (lat !== null && `${lat}, ${lng}`)]
        .filter(Boolean)
        .join(' · '),
    save: ({ db, town }, places) =>
      upsertById(
        db,
        'places',
        ['feature', 'attributes', ...rowFields.keyof().options],
        places.map((place) =>
          Object.assign(place, {
            feature,
            name: place.name ?? manifest.unnamed?.[town.language],
            description: place.description ?? (place.unknown.slice(0, 10).join(', ') || null),
            attributes: { ...place.attributes, ...place.values },
          }),
        ),
      ),
  });
}
