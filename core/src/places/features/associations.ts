import { defineFeature } from '../../catalogue/manifest';

export const associations = defineFeature({
  key: 'associations',
  engine: 'places',
  group: 'around',
  icon: 'people-circle-outline',
  name: { en: 'Associations', fr: 'Associations' },
  summary: { en: 'Clubs by theme and audience', fr: 'Les associations par thème et par public' },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
});
