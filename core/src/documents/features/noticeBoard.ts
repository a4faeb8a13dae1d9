import { defineShelf } from '../manifest';

export const noticeBoard = defineShelf({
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
  shelf: {
    datedBy: 'display',
    kinds: {
      order: { en: 'Order', fr: 'Arrêté' },
      planning: { en: 'Planning', fr: 'Urbanisme' },
      inquiry: { en: 'Public inquiry', fr: 'Enquête publique' },
      notice: { en: 'Notice', fr: 'Avis' },
    },
    empty: { en: 'No notices on display', fr: 'Aucun avis affiché' },
  },
});
