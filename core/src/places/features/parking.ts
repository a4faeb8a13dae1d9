import { defineFeature } from '../../catalogue/manifest';

export const parking = defineFeature({
  key: 'parking',
  engine: 'places',
  group: 'everyday',
  icon: 'car-outline',
  name: { en: 'Parking', fr: 'Stationnement' },
  summary: { en: 'Car parks, nearest first', fr: 'Les parkings, du plus proche au plus loin' },
  selection: 'city',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
});
