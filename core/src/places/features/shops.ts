import { defineFeature } from '../../catalogue/manifest';

export const shops = defineFeature({
  key: 'shops',
  engine: 'places',
  group: 'around',
  icon: 'storefront-outline',
  name: { en: 'Shops', fr: 'Commerces' },
  summary: { en: 'Local shops, by trade', fr: 'Les commerces, par activité' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
});
