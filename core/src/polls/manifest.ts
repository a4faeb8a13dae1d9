import { defineFeature } from '../catalogue/manifest';

export const polls = defineFeature({
  key: 'polls',
  group: 'say',
  icon: 'stats-chart-outline',
  name: { en: 'Polls', fr: 'Sondages' },
  summary: { en: 'Give your opinion, see the results', fr: 'Donner son avis, voir les résultats' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
