import { defineFeature } from '../../catalogue/manifest';

export const markets = defineFeature({
  key: 'markets',
  engine: 'places',
  group: 'everyday',
  icon: 'basket-outline',
  name: { en: 'Markets', fr: 'Marchés' },
  summary: { en: 'Days, places and the next market', fr: 'Jours, lieux et prochain marché' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
});
