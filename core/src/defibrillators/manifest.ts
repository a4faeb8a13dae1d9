import { defineFeature } from '../catalogue/manifest';

export const defibrillators = defineFeature({
  key: 'defibrillators',
  group: 'health',
  icon: 'fitness-outline',
  name: { en: 'Defibrillators', fr: 'Défibrillateurs' },
  summary: { en: 'The nearest ones, even offline', fr: 'Les plus proches, même hors ligne' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [
    {
      what: {
        en: 'Your position, which stays on your device',
        fr: 'Votre position, qui reste sur votre appareil',
      },
      why: {
        en: 'To show the nearest defibrillators',
        fr: 'Pour afficher les défibrillateurs les plus proches',
      },
    },
    {
      what: {
        en: 'Your fault reports and your device’s identifier',
        fr: 'Vos signalements de panne et l’identifiant de votre appareil',
      },
      why: {
        en: 'To have the defibrillator checked, and to limit repeats',
        fr: 'Pour faire vérifier le défibrillateur et limiter les doublons',
      },
    },
  ],
  permissions: ['location'],
});
