import { defineFeature } from '../catalogue/manifest';

export const officials = defineFeature({
  key: 'officials',
  group: 'say',
  icon: 'ribbon-outline',
  name: { en: 'Officials', fr: 'Élus' },
  summary: { en: 'Write to the council, get an answer', fr: 'Écrire aux élus, recevoir une réponse' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['photos', 'notifications'],
  options: {
    answerDays: {
      type: 'number',
      label: { en: 'Answer time, in working days', fr: 'Délai de réponse, en jours ouvrés' },
      default: 10,
      min: 1,
      max: 60,
    },
  },
});
