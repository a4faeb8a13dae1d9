import { defineFeature } from '../catalogue/manifest';

export const procedures = defineFeature({
  key: 'procedures',
  group: 'townHall',
  icon: 'clipboard-outline',
  name: { en: 'Procedures', fr: 'Démarches' },
  summary: { en: 'What to do and bring, step by step', fr: 'Quoi faire et quoi apporter, pas à pas' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
