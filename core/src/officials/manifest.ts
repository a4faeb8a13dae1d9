import { defineFeature } from '../catalogue/manifest';

export const officials = defineFeature({
  key: 'officials',
  group: 'say',
  icon: 'ribbon-outline',
  name: { en: 'Officials', fr: 'Élus' },
  summary: { en: 'Write to the council, get an answer', fr: 'Écrire aux élus, recevoir une réponse' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [
    {
      what: { en: 'Your messages and their attachments', fr: 'Vos messages et leurs pièces jointes' },
      why: {
        en: 'To pass them on to the official, and to the town hall team unless they are personal',
        fr: 'Pour les transmettre à l’élu, et à l’équipe de la mairie s’ils ne sont pas personnels',
      },
    },
    {
      what: {
        en: 'Your e-mail address, and your name if you give it',
        fr: 'Votre adresse e-mail, et votre nom si vous le donnez',
      },
      why: { en: 'To send you the answer', fr: 'Pour vous envoyer la réponse' },
    },
  ],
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
