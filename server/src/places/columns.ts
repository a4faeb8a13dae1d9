import type { PlacesManifest } from '@belfry/core/places/manifest';
import { column, positionColumns, usualColumns, type Columns } from '../imports/table/columns';
import { streetColumns } from '../imports/table/street';
import { attributeColumns } from './attributeColumns';
import { hoursColumns } from './hoursColumns';

export function columnsOf({ key, name, attributes, hours, unnamed }: PlacesManifest): Columns {
  // A list of shops often heads its names with "Shop".
  const singulars = [name, unnamed ?? {}]
    .flatMap(Object.values<string>)
    .map((plural) => plural.replace(/s$/, ''));
  const names = [
    usualColumns.name.names,
    singulars,
    'enseigne, raison sociale, établissement, praticien, nom d’exercice, nom park, appellation*',
  ];
  const longer = [...singulars, 'établissement', 'lieu', 'structure', 'praticien'].map(
    (thing) => `nom ${thing}*`,
  );
  return {
    name: { ...column('Name', 'Nom', [names, longer].join()), required: !unnamed },
    ...(key === 'health' && { firstName: column('First name', 'Prénom', 'prénom d’exercice') }),
    ...attributeColumns(attributes),
    description: column('Description', 'Description', `${usualColumns.description.names}, objet`),
    ...streetColumns,
    address: column('Address', 'Adresse', `${usualColumns.address.names}, lieu, emplacement`),
    ...positionColumns,
    phone: usualColumns.phone,
    email: usualColumns.email,
    website: usualColumns.website,
    ...(hours !== 'none' && hoursColumns),
    closedOn: column('Closed for good on', 'Fermé définitivement le', 'date disso*'),
    sourceId: column('Identifier', 'Identifiant', 'osm_id, full_id, siret, rna, numéro uai, id'),
  };
}
