import { defineFeature } from '../../catalogue/manifest';

export const council = defineFeature({
  key: 'council',
  engine: 'documents',
  group: 'townHall',
  icon: 'library-outline',
  name: { en: 'Council', fr: 'Conseil municipal' },
  summary: { en: 'Agendas, minutes and decisions', fr: 'Ordres du jour, procès-verbaux et délibérations' },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
