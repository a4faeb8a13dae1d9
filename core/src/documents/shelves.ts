import { featuresOn, type ManifestOn } from '../catalogue/catalogue';
import type { Localized } from '../i18n/language';
import type { Day } from '../time/days';
import type { Shelf } from './manifest';

export type DocumentsKey = ManifestOn<'documents'>['key'];

const shelves = new Map<DocumentsKey, Shelf>(featuresOn('documents').map(({ key, shelf }) => [key, shelf]));

export const documentsKeys = [...shelves.keys()];

export const shelfOf = (feature: DocumentsKey): Shelf => shelves.get(feature) as Shelf;

export const dayLabels: Record<Shelf['datedBy'], Localized> = {
  meeting: { en: 'Date of the meeting', fr: 'Date de la séance' },
  issue: { en: 'Date of publication', fr: 'Date de parution' },
  display: { en: 'First day on display', fr: 'Début d’affichage' },
};

export const lastDayLabel: Localized = { en: 'Last day on display', fr: 'Fin d’affichage' };

/** Residents see only what is `shown`. */
export function standingOf(
  { day, lastDay }: { day: Day; lastDay: Day | null },
  { datedBy }: Shelf,
  today: Day,
): 'scheduled' | 'shown' | 'ended' {
  if (datedBy !== 'meeting' && today < day) return 'scheduled';
  return lastDay !== null && lastDay < today ? 'ended' : 'shown';
}
