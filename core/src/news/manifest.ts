import { defineFeature } from '../catalogue/manifest';

export const news = defineFeature({
  key: 'news',
  group: 'informed',
  icon: 'newspaper-outline',
  name: { en: 'News', fr: 'Actualités' },
  summary: { en: 'What is happening in town', fr: 'Ce qui se passe dans la commune' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
