import { defineFeature } from '../../catalogue/manifest';

export const waste = defineFeature({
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
});
