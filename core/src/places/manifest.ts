import type { Attributes } from '../attributes/attribute';
import type { FeatureManifest } from '../catalogue/manifest';
import type { Localized } from '../i18n/language';

export type PlaceAction = 'call' | 'directions' | 'website' | 'email' | 'related';

export interface PlacesManifest extends FeatureManifest {
  engine: 'places';
  texts: Record<'add' | 'empty' | 'search', Localized>;
  attributes: Attributes;
  /** `opening` tells whether a place is open now. `sessions` tells when it is next held, soonest first. */
  hours: 'opening' | 'sessions' | 'none';
  /** What residents most often do next. It is a button on each row of the list. */
  mainAction: PlaceAction;
  /** The map is open from the start. */
  startsOnMap?: boolean;
  /** The choice under whose headings the list stands. */
  groupBy?: string;
  /** A place may have neither an address nor a position. */
  mayBeNowhere?: boolean;
  /** The name of an imported place that has none. Without it, such a row is left out. */
  unnamed?: Localized;
  /** A link to another feature, which gets the place's name as `param`. */
  related?: { feature: string; param: string; label: Localized };
}

export const definePlaces = <const Manifest extends PlacesManifest>(manifest: Manifest): Manifest => manifest;
