import type { Localized } from '../i18n/language';
import type { TownRequest } from './api';

export const statusLabels: Record<TownRequest['status'], Localized> = {
  pending: { en: 'Waiting', fr: 'En attente' },
  accepted: { en: 'Accepted', fr: 'Acceptée' },
  declined: { en: 'Declined', fr: 'Refusée' },
  cancelled: { en: 'Cancelled', fr: 'Annulée' },
};
