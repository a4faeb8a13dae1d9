import type { Localized } from '@belfry/core/i18n/language';

/** One thing that an importer reads from a table. */
export interface Column {
  /** Shown in the mapping and written in exports. Both languages count as names, after the others. */
  label: Localized;
  /**
   * What files call it, the best first. Case, accents, punctuation, small words (de, la, of), a remark in brackets
   * and a dBase suffix do not count. A star stands for any letters: "tel*".
   */
  names?: readonly string[];
  /** The file must have it, and a row where it is blank or unreadable is left out. */
  required?: boolean;
}

export type Columns<Key extends string = string> = Readonly<Record<Key, Column>>;

/** `names` are separated by commas. */
export const column = (en: string, fr: string, names = ''): Column => ({
  label: { en, fr },
  names: names.split(',').filter(Boolean),
});

export const required = (optional: Column): Column => ({ ...optional, required: true });

/** Columns that many lists have. */
export const usualColumns = {
  name: column('Name', 'Nom', 'nom, name, libellé, intitulé, dénomination, désignation, titre, title, label'),
  description: column(
    'Description',
    'Description',
    'description, descriptif, détails, commentaire*, remarque*, observation*, comment*, note, notes',
  ),
  address: column(
    'Address',
    'Adresse',
    'adresse, address, adresse postale, adresse complète, adresse 1, street address, rue, voie, street, addr:street, adrs libvoie, libellé voie*, nom voie, nom rue',
  ),
  phone: column(
    'Phone',
    'Téléphone',
    'téléphone, tél, phone, téléphone*, phone*, *téléphone, *phone, tél fixe, n° tél, num tél, portable, mobile',
  ),
  email: column(
    'E-mail',
    'Courriel',
    'e-mail, courriel, mail, mél, *mail, *courriel, e-mail*, courriel*, adresse électronique',
  ),
  website: column('Website', 'Site web', 'site web, site internet, website, *website, web, url, lien, link'),
};

/** Spread these into an importer's columns, and `row.position()` reads whichever the file has. */
export const positionColumns = {
  lat: column(
    'Latitude',
    'Latitude',
    'latitude, lat, *latitude*, y lat, *lat coor*, lat wgs*, y wgs*, geo lat, gps lat, coord y, y coord, coordonnée* y, point y, y',
  ),
  lng: column(
    'Longitude',
    'Longitude',
    'longitude, lng, lon, long, *longitude*, x long, *long coor*, lon* wgs*, x wgs*, geo lon*, gps lon*, coord x, x coord, coordonnée* x, point x, x',
  ),
  position: column(
    'Position in one cell',
    'Position en une cellule',
    'geo point*, geometry, coordonnées gps, coordonnées géo*, coordonnées xy, coordinates, géolocalisation, gps, lat lng, lat lon*, position, coordonnées, the geom, geom, wkt, géométrie',
  ),
};
