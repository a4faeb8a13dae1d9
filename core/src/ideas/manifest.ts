import { defineFeature } from '../catalogue/manifest';

export const ideas = defineFeature({
  key: 'ideas',
  group: 'say',
  icon: 'bulb-outline',
  name: { en: 'Ideas', fr: 'Idées' },
  summary: { en: 'Residents propose, the town replies', fr: 'Les habitants proposent, la commune répond' },
  selection: 'city',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['notifications'],
});
