import type { FeatureManifest, Permission } from '../catalogue/manifest';
import type { Localized } from '../i18n/language';

/** What the app collects whichever features are on. Each feature declares the rest in its manifest. */
export const alwaysCollected: FeatureManifest['personalData'] = [
  {
    what: { en: 'A random number for this device', fr: 'Un numéro aléatoire propre à cet appareil' },
    why: {
      en: 'To show you, and nobody else, what you sent. Opening a service only adds one to a daily total.',
      fr: 'Pour vous montrer, à vous seul, ce que vous avez envoyé. Les visites d’un service sont seulement comptées, par jour et sans ce numéro.',
    },
  },
  {
    what: {
      en: 'This device’s notification address, topics, language, app version and account',
      fr: 'L’adresse de notification de cet appareil, ses thèmes, sa langue, sa version et son compte',
    },
    why: {
      en: 'To send you the alerts that you chose. Notifications are kept for 90 days.',
      fr: 'Pour vous envoyer les alertes choisies. Les notifications sont conservées 90 jours.',
    },
  },
  {
    what: { en: 'Your e-mail address, if you sign in', fr: 'Votre adresse e-mail, si vous vous connectez' },
    why: {
      en: 'To send your code and keep your account.',
      fr: 'Pour vous envoyer votre code et tenir votre compte.',
    },
  },
  {
    what: { en: 'Diagnostics, if the app crashes', fr: 'Des diagnostics, si l’application plante' },
    why: {
      en: 'To mend the fault. They go to Bugsnag, without anything that you wrote.',
      fr: 'Pour corriger la panne. Ils sont transmis à Bugsnag, sans rien de ce que vous avez écrit.',
    },
  },
];

export const permissionNames: Record<Permission, Localized> = {
  location: { en: 'Location', fr: 'Position' },
  photos: { en: 'Camera and photos', fr: 'Appareil photo et photos' },
  notifications: { en: 'Notifications', fr: 'Notifications' },
};
