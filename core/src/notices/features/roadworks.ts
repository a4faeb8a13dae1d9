import { defineFeature } from '../../catalogue/manifest';

export const roadworks = defineFeature({
  key: 'roadworks',
  engine: 'notices',
  group: 'everyday',
  icon: 'construct-outline',
  name: { en: 'Roadworks', fr: 'Travaux' },
  summary: { en: 'Current and planned works', fr: 'Chantiers en cours et à venir' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
