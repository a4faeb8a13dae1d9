import { defineFeature } from '../../catalogue/manifest';

export const recycling = defineFeature({
  key: 'recycling',
  engine: 'places',
  group: 'everyday',
  icon: 'leaf-outline',
  name: { en: 'Recycling', fr: 'Points de tri' },
  summary: { en: 'Where to take each material', fr: 'Où déposer chaque matériau' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
});
