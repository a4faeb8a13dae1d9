import { defineRotas } from '../manifest';

export const waste = defineRotas({
  key: 'waste',
  engine: 'rotas',
  group: 'everyday',
  icon: 'trash-outline',
  name: { en: 'Waste', fr: 'Déchets' },
  summary: { en: 'Bin days by zone, with reminders', fr: 'Jours de collecte par secteur, avec rappels' },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['notifications'],
  options: {
    reminderHour: {
      type: 'number',
      default: 19,
      min: 12,
      max: 22,
      label: { en: 'Hour of the reminder, the day before', fr: 'Heure du rappel, la veille' },
    },
  },
  shape: 'rounds',
  texts: {
    rotas: { en: 'Collections', fr: 'Collectes' },
    add: { en: 'New collection', fr: 'Nouvelle collecte' },
    name: { en: 'Bin', fr: 'Bac' },
    next: { en: 'Next collection', fr: 'Prochaine collecte' },
    empty: { en: 'No collection days yet', fr: 'Aucun jour de collecte pour le moment' },
  },
});
