import { defineFeature } from '../catalogue/manifest';

export const reports = defineFeature({
  key: 'reports',
  group: 'say',
  icon: 'megaphone-outline',
  name: { en: 'Report', fr: 'Signaler' },
  summary: {
    en: 'Report a problem or make a suggestion',
    fr: 'Signaler un problème ou faire une suggestion',
  },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location', 'photos', 'notifications'],
});
