import { defineFeature } from '../catalogue/manifest';

export const defibrillators = defineFeature({
  key: 'defibrillators',
  group: 'health',
  icon: 'fitness-outline',
  name: { en: 'Defibrillators', fr: 'Défibrillateurs' },
  summary: { en: 'The nearest ones, even offline', fr: 'Les plus proches, même hors ligne' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
});
