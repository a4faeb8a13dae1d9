import type { Localized } from '../i18n/language';
import type { DefibrillatorStatus, NewFault } from './api';

export const statusLabels: Record<DefibrillatorStatus, Localized> = {
  working: { en: 'Working', fr: 'En service' },
  out_of_order: { en: 'Out of order', fr: 'Hors service' },
  under_check: { en: 'Under check', fr: 'En vérification' },
};

export const problemLabels: Record<NewFault['problem'], Localized> = {
  missing: { en: 'Missing', fr: 'Absent' },
  damaged: { en: 'Damaged', fr: 'Endommagé' },
  battery: { en: 'Battery', fr: 'Batterie' },
  inaccessible: { en: 'Inaccessible', fr: 'Inaccessible' },
  other: { en: 'Other', fr: 'Autre' },
};
