import { defineFeature } from '../catalogue/manifest';

export const polls = defineFeature({
  key: 'polls',
  group: 'say',
  icon: 'stats-chart-outline',
  name: { en: 'Polls', fr: 'Sondages' },
  summary: { en: 'Give your opinion, see the results', fr: 'Donner son avis, voir les résultats' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [
    {
      what: { en: 'Your answers, linked to this device', fr: 'Vos réponses, liées à cet appareil' },
      why: {
        en: 'To count one vote per device. Staff see only the totals.',
        fr: 'Pour compter un seul vote par appareil. La mairie ne voit que les totaux.',
      },
    },
  ],
  permissions: [],
});
