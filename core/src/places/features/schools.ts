import { defineFeature } from '../../catalogue/manifest';

export const schools = defineFeature({
  key: 'schools',
  engine: 'places',
  group: 'families',
  icon: 'school-outline',
  name: { en: 'Schools', fr: 'Écoles' },
  summary: { en: 'Schools by level, with their menus', fr: 'Les écoles par niveau, avec leurs menus' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
});
