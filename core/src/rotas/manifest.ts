import type { FeatureManifest } from '../catalogue/manifest';
import type { Localized } from '../i18n/language';

export interface RotasManifest extends FeatureManifest {
  engine: 'rotas';
  /** `rounds` come to a resident's zone on some days. On a `duty`, places take turns to be open. */
  shape: 'rounds' | 'duty';
  texts: Record<
    /** What staff call the rotas, a new one, and its name's field. */
    | 'rotas'
    | 'add'
    | 'name'
    /** What residents read above the next turn, and when there is none. */
    | 'next'
    | 'empty',
    Localized
  >;
}

export const defineRotas = <const Manifest extends RotasManifest>(manifest: Manifest): Manifest => manifest;
