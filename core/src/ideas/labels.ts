import type { Localized } from '../i18n/language';
import type { Idea } from './api';

export const statusLabels: Record<Idea['status'], Localized> = {
  pending: { en: 'In review', fr: 'En attente' },
  published: { en: 'Published', fr: 'Publiée' },
  rejected: { en: 'Not published', fr: 'Non publiée' },
};
