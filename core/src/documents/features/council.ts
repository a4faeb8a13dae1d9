import { defineShelf } from '../manifest';

export const council = defineShelf({
  key: 'council',
  engine: 'documents',
  group: 'townHall',
  icon: 'library-outline',
  name: { en: 'Council', fr: 'Conseil municipal' },
  summary: { en: 'Agendas, minutes and decisions', fr: 'Ordres du jour, procès-verbaux et délibérations' },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
  shelf: {
    datedBy: 'meeting',
    kinds: {
      agenda: { en: 'Agenda', fr: 'Ordre du jour' },
      minutes: { en: 'Minutes', fr: 'Procès-verbal' },
      decision: { en: 'Decision', fr: 'Délibération' },
    },
    empty: { en: 'No council papers yet', fr: 'Aucun document du conseil pour l’instant' },
  },
});
