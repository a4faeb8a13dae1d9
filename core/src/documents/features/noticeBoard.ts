import { defineFeature } from '../../catalogue/manifest';

export const noticeBoard = defineFeature({
  key: 'notice-board',
  engine: 'documents',
  group: 'townHall',
  icon: 'document-text-outline',
  name: { en: 'Notice board', fr: 'Affichage légal' },
  summary: { en: 'Official notices on display', fr: 'Les avis officiels en cours d’affichage' },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
