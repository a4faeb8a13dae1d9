import { defineFeature } from '../catalogue/manifest';

export const reports = defineFeature({
  key: 'reports',
  group: 'say',
  icon: 'megaphone-outline',
  name: { en: 'Report', fr: 'Signaler' },
  summary: {
    en: 'Report a problem or make a suggestion',
    fr: 'Signaler un problème ou faire une suggestion',
  },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [
    {
      what: {
        en: 'Your text, and the photos and position that you add',
        fr: 'Votre texte, ainsi que les photos et la position que vous ajoutez',
      },
      why: {
        en: 'So that town staff can deal with your report',
        fr: 'Pour que la mairie traite votre signalement',
      },
    },
    {
      what: {
        en: 'Your device’s identifier, and your e-mail address if you give it',
        fr: 'L’identifiant de votre appareil, et votre adresse e-mail si vous l’indiquez',
      },
      why: { en: 'To tell you what becomes of your report', fr: 'Pour vous informer de la suite donnée' },
    },
  ],
  permissions: ['location', 'photos', 'notifications'],
});
