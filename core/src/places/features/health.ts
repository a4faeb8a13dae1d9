import { defineFeature } from '../../catalogue/manifest';

export const health = defineFeature({
  key: 'health',
  engine: 'places',
  group: 'health',
  icon: 'pulse-outline',
  name: { en: 'Health', fr: 'Santé' },
  summary: {
    en: 'Practitioners, and who takes new patients',
    fr: 'Les soignants, et qui prend de nouveaux patients',
  },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
});
