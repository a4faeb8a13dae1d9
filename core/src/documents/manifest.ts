import type { FeatureManifest } from '../catalogue/manifest';
import type { Localized } from '../i18n/language';

/** What sets one feature of the Documents engine apart. */
export interface Shelf {
  /**
   * What a document's day means:
   * - `meeting`: documents are grouped by it, and show even before it;
   * - `issue`: they show from it on, with a cover;
   * - `display`: they show from it to their last day.
   */
  datedBy: 'meeting' | 'issue' | 'display';
  /** An imported document is of the last kind unless its file says otherwise. */
  kinds?: Readonly<Record<string, Localized>>;
  empty: Localized;
}

export const defineShelf = <const Manifest extends FeatureManifest & { engine: 'documents'; shelf: Shelf }>(
  manifest: Manifest,
): Manifest => manifest;
