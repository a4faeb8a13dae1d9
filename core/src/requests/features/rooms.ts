import { defineFeature } from '../../catalogue/manifest';

export const rooms = defineFeature({
  key: 'rooms',
  engine: 'requests',
  group: 'townHall',
  icon: 'key-outline',
  name: { en: 'Hall hire', fr: 'Salles' },
  summary: {
    en: 'See when a hall is free and ask for it',
    fr: 'Voir les disponibilités et demander une salle',
  },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['notifications'],
});
