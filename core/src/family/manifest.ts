import { defineFeature } from '../catalogue/manifest';

export const family = defineFeature({
  key: 'family',
  group: 'families',
  icon: 'people-outline',
  name: { en: 'Family', fr: 'Famille' },
  summary: { en: 'Bookings, invoices and payment', fr: 'Réservations, factures et paiement' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
