import type { PlacesManifest } from '@belfry/core/places/manifest';
import { column, positionColumns, usualColumns, type Columns } from '../imports/table/columns';
import { attributeColumns } from './attributeColumns';

const hoursColumns = {
  hours: column(
    'Hours',
    'Horaires',
    'opening_hours, horaires, horaires d’ouverture, heures d’ouverture, jours et horaires, ouverture, horaire*',
  ),
  hoursNote: column('Note on the hours', 'Précision sur les horaires'),
};

export function columnsOf({ name, attributes, hours, unnamed }: PlacesManifest): Columns {
  // A list of shops often heads its names with "Shop".
  const singulars = Object.values(name).map((plural) => plural.replace(/s$/, ''));
  const names = [
    usualColumns.name.names,
    singulars,
    'enseigne, raison sociale, établissement, praticien, appellation*',
  ];
  const longer = [...singulars, 'établissement', 'lieu', 'structure', 'praticien'].map(
    (thing) => `nom ${thing}`,
  );
  return {
    name: { ...column('Name', 'Nom', [names, longer].join()), required: !unnamed },
    ...attributeColumns(attributes),
    description: column('Description', 'Description', `${usualColumns.description.names}, objet`),
    houseNumber: column('Street number', 'Numéro de voie', 'addr:housenumber, num voie, numéro de rue'),
    address: usualColumns.address,
    ...positionColumns,
    phone: usualColumns.phone,
    email: usualColumns.email,
    website: usualColumns.website,
    ...(hours !== 'none' && hoursColumns),
    sourceId: column('Identifier', 'Identifiant', 'osm_id, full_id, siret, rna, numéro uai, id'),
  };
}
