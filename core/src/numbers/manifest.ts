import { defineFeature } from '../catalogue/manifest';

export const numbers = defineFeature({
  key: 'numbers',
  group: 'health',
  icon: 'call-outline',
  name: { en: 'Useful numbers', fr: 'Numéros utiles' },
  summary: { en: 'Emergencies first, one tap to call', fr: 'Les urgences d’abord, un geste pour appeler' },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
