import { defineFeature } from '../../catalogue/manifest';

export const publications = defineFeature({
  key: 'publications',
  engine: 'documents',
  group: 'informed',
  icon: 'book-outline',
  name: { en: 'Publications', fr: 'Publications' },
  summary: { en: 'The town magazine, latest first', fr: 'Le magazine municipal, dernier numéro en tête' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
