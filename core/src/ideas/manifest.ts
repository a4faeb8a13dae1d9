import { defineFeature } from '../catalogue/manifest';

export const ideas = defineFeature({
  key: 'ideas',
  group: 'say',
  icon: 'bulb-outline',
  name: { en: 'Ideas', fr: 'Idées' },
  summary: { en: 'Residents propose, the town replies', fr: 'Les habitants proposent, la commune répond' },
  selection: 'city',
  sinceAppVersion: '1.0.0',
  personalData: [
    {
      what: {
        en: 'The ideas that you propose or support, without your name',
        fr: 'Les idées que vous proposez ou soutenez, sans votre nom',
      },
      why: {
        en: 'To publish them, count each support once and tell you the town’s answer',
        fr: 'Pour les publier, ne compter chaque soutien qu’une fois et vous signaler la réponse de la commune',
      },
    },
  ],
  permissions: ['notifications'],
});
