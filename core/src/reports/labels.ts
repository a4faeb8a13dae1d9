import type { Localized } from '../i18n/language';
import type { Report, ReportCategory, ReportStatus } from './api';

export const statusLabels: Record<ReportStatus, Localized> = {
  received: { en: 'Received', fr: 'Reçu' },
  in_progress: { en: 'In progress', fr: 'En cours' },
  resolved: { en: 'Resolved', fr: 'Résolu' },
  rejected: { en: 'Rejected', fr: 'Sans suite' },
};

export const categoryLabels: Record<ReportCategory, Localized> = {
  road: { en: 'Road', fr: 'Voirie' },
  lighting: { en: 'Lighting', fr: 'Éclairage' },
  cleanliness: { en: 'Cleanliness', fr: 'Propreté' },
  noise: { en: 'Noise', fr: 'Bruit' },
  other: { en: 'Other', fr: 'Autre' },
  suggestion: { en: 'Suggestion', fr: 'Suggestion' },
};

/** An outside client may give a suggestion a category too. It must not then pass for a problem. */
export const labelOf = ({ kind, category }: Pick<Report, 'kind' | 'category'>): Localized =>
  categoryLabels[kind === 'suggestion' ? kind : category];
