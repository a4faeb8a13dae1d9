import type { Alert } from '../alerts/api';
import type { Attributes } from '../attributes/attribute';
import type { FeatureManifest } from '../catalogue/manifest';
import type { Localized } from '../i18n/language';

/** What makes one feature on the Notices engine differ from the others. */
export interface NoticeKind {
  attributes: Attributes;
  /** The engine's optional fields that it uses. `contact` is a link and an e-mail address. */
  parts: readonly ('position' | 'photo' | 'contact')[];
  /** Its names for the engine's fields, for a new notice, and for an empty list. */
  labels: Record<'title' | 'place' | 'startsOn' | 'endsOn' | 'add' | 'empty', Localized>;
  /** A notice's dates as residents read them. */
  period(start: string, end: string): Localized;
  /** The headings of the residents' list. A notice in a phase that has none is not shown. */
  headings: { current: Localized; planned?: Localized; settled?: Localized };
  order: 'startingFirst' | 'endingFirst' | 'newestFirst';
  /** The switch among its attributes that settles a notice before it expires. */
  settledBy?: string;
  /** How long a new notice lasts, unless staff pick another end. Without it, they must pick one. */
  usualDays?: number;
  /** Publishing can alert the residents who follow this topic. */
  alertTopic?: Alert['topic'];
}

export const defineNotices = <const Manifest extends FeatureManifest & NoticeKind & { engine: 'notices' }>(
  manifest: Manifest,
): Manifest => manifest;
