import { defineFeature } from '../catalogue/manifest';

export const canteen = defineFeature({
  key: 'canteen',
  group: 'families',
  icon: 'restaurant-outline',
  name: { en: 'Canteen menus', fr: 'Cantine' },
  summary: { en: 'Today first, with allergens', fr: 'Le menu du jour, avec les allergènes' },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
