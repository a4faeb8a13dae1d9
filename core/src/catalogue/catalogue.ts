import { canteen } from '../canteen/manifest';
import { defibrillators } from '../defibrillators/manifest';
import { council } from '../documents/features/council';
import { noticeBoard } from '../documents/features/noticeBoard';
import { publications } from '../documents/features/publications';
import { events } from '../events/manifest';
import { family } from '../family/manifest';
import { ideas } from '../ideas/manifest';
import { news } from '../news/manifest';
import { jobs } from '../notices/features/jobs';
import { lostFound } from '../notices/features/lostFound';
import { roadworks } from '../notices/features/roadworks';
import { numbers } from '../numbers/manifest';
import { officials } from '../officials/manifest';
import { associations } from '../places/features/associations';
import { facilities } from '../places/features/facilities';
import { health } from '../places/features/health';
import { markets } from '../places/features/markets';
import { parking } from '../places/features/parking';
import { recycling } from '../places/features/recycling';
import { schools } from '../places/features/schools';
import { shops } from '../places/features/shops';
import { polls } from '../polls/manifest';
import { procedures } from '../procedures/manifest';
import { reports } from '../reports/manifest';
import { appointments } from '../requests/features/appointments';
import { rooms } from '../requests/features/rooms';
import { dutyPharmacy } from '../rotas/features/dutyPharmacy';
import { waste } from '../rotas/features/waste';
import { townInfo } from '../town-info/manifest';
import { selections, type Engine, type FeatureManifest, type Selection } from './manifest';

/** Every optional feature, in the order that a new town starts with. */
export const catalogue = [
  news,
  events,
  townInfo,
  reports,
  defibrillators,
  family,
  officials,
  polls,
  waste,
  roadworks,
  canteen,
  procedures,
  numbers,
  dutyPharmacy,
  appointments,
  rooms,
  ideas,
  council,
  publications,
  noticeBoard,
  jobs,
  lostFound,
  facilities,
  shops,
  associations,
  health,
  schools,
  parking,
  recycling,
  markets,
] as const;

type Manifest = (typeof catalogue)[number];
export type FeatureKey = Manifest['key'];

/** The manifests of one engine's features. */
export type ManifestOn<Name extends Engine> = Extract<Manifest, { engine: Name }>;

export type OptionsOf<Key extends FeatureKey> =
  Extract<Manifest, { key: Key }> extends { options: infer Options }
    ? { [Name in keyof Options]: Options[Name] extends { type: 'number' } ? number : boolean }
    : Record<string, never>;

export const featureKeys: readonly FeatureKey[] = catalogue.map((manifest) => manifest.key);

const byKey = new Map<string, FeatureManifest>(catalogue.map((manifest) => [manifest.key, manifest]));

export const isFeatureKey = (key: string): key is FeatureKey => byKey.has(key);

export const manifestOf = (key: FeatureKey): FeatureManifest => byKey.get(key) as FeatureManifest;

export const featuresOn = <Name extends Engine>(engine: Name): ManifestOn<Name>[] =>
  catalogue.filter(
    (manifest): manifest is ManifestOn<Name> => 'engine' in manifest && manifest.engine === engine,
  );

/** The features that a town starts with when it picks this selection. */
export const featuresIn = (selection: Selection): FeatureManifest[] =>
  catalogue.filter((manifest) => selections.indexOf(manifest.selection) <= selections.indexOf(selection));
