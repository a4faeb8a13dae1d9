import { defineShelf } from '../manifest';

export const publications = defineShelf({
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
  shelf: {
    datedBy: 'issue',
    empty: { en: 'No publications yet', fr: 'Aucune publication pour l’instant' },
  },
});
