import type { AttributeValues } from '@belfry/core/attributes/attribute';
import { placeFields, placesManifestOf, type PlaceFields, type PlacesKey } from '@belfry/core/places/api';
import type { PlacesManifest } from '@belfry/core/places/manifest';
import { fold } from '@belfry/core/text/search';
import { line, optional } from '@belfry/core/validation/fields';
import type { Destination, Importer } from '../imports/importer';
import { indexesByKey } from '../imports/keyIndex';
import { mapped } from '../imports/spool';
import type { Row } from '../imports/table/row';
import { streetOf } from '../imports/table/street';
import { tableImporter } from '../imports/table/tableImporter';
import { upsertById } from '../imports/upsert';
import { attributesReader } from './attributeColumns';
import { columnsOf } from './columns';
import { hoursIn, hoursTextFor, type HoursText } from './hoursColumns';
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

/** A shorter identifier is a row number, which another file gives to another place. */
const SHORTEST_IDENTIFIER = 7;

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

function fieldsIn(
  row: Row,
  manifest: PlacesManifest,
  hoursText: HoursText | null,
): ReturnType<typeof rowFields.parse> {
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
    ...(hoursText && hoursIn(row, hoursText(row), manifest)),
  });
}

const markSharedNames: Destination<ImportedPlace>['combine'] = async (places) => {
  const names = await indexesByKey(places, ({ name }) => fold(name ?? ''));
  const sharing = new Set([...names.values()].filter((alike) => alike.length > 1).flat());
  return mapped(places, (place, index) => Object.assign(place, { sharesName: sharing.has(index) }));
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
  return tableImporter<string, ImportedPlace, HoursText | null>({
    feature,
    columns: columnsOf(manifest),
    prepare: (_rows, session) => (manifest.hours === 'none' ? null : hoursTextFor(session)),
    read: (row, hoursText) => Object.assign(fieldsIn(row, manifest, hoursText), readAttributes(row)),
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
