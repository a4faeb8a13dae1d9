import { column, positionColumns, usualColumns } from '../imports/table/columns';
import { streetColumns } from '../imports/table/street';

/** Names that start with c_ are those of Géo'DAE, France's national register. */
export const columns = {
  name: column(
    'Name',
    'Nom',
    `${usualColumns.name.names}, c_nom, site, lieu, établissement, bâtiment, nom site, nom dae, nom établissement`,
  ),
  ...streetColumns,
  address: column('Address', 'Adresse', `${usualColumns.address.names}, c_adr_voie, adr_voie`),
  town: column('Town', 'Commune', 'c_com_nom, com_nom, ville, city'),
  ...positionColumns,
  accessHours: column(
    'Access hours',
    'Horaires d’accès',
    'c_dispo_horaires, dispo_horaires, opening_hours, horaires, hours, disponibilité, horaire*',
  ),
  hoursNote: column('Note on the hours', 'Précision sur les horaires', 'c_disp_complt, disp_complt'),
  indoors: column('Indoors or outdoors', 'Intérieur ou extérieur', 'c_acc, acc'),
  floor: column('Floor', 'Étage', 'c_acc_etg, acc_etg, level, niveau'),
  locationNote: column(
    'Where exactly',
    'Emplacement précis',
    `c_acc_complt, acc_complt, location note, defibrillator:location, emplacement, localisation, implantation, accès, ${usualColumns.description.names}`,
  ),
  status: column('Status', 'État', 'c_etat_fonct, etat_fonct, état de fonctionnement, statut'),
  record: column('State of the record', 'État de la fiche', 'c_etat'),
  duplicate: column('Duplicate', 'Doublon', 'c_doublon'),
  mobile: column('Mobile device', 'Appareil mobile', 'c_dae_mobile, dae_mobile'),
};
export type ColumnKey = keyof typeof columns;
