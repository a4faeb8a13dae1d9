import { defineFeature } from '../../catalogue/manifest';

export const facilities = defineFeature({
  key: 'facilities',
  engine: 'places',
  group: 'around',
  icon: 'business-outline',
  name: { en: 'Facilities', fr: 'Équipements' },
  summary: {
    en: 'Pools, libraries and parks, with hours',
    fr: 'Piscines, bibliothèques et parcs, avec horaires',
  },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
});
