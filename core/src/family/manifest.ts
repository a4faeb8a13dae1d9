import { defineFeature } from '../catalogue/manifest';

export const family = defineFeature({
  key: 'family',
  group: 'families',
  icon: 'people-outline',
  name: { en: 'Family', fr: 'Famille' },
  summary: { en: 'Bookings, invoices and payment', fr: 'Réservations, factures et paiement' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [
    {
      what: {
        en: 'Your children’s first names, schools and bookings',
        fr: 'Les prénoms, écoles et réservations de vos enfants',
      },
      why: {
        en: 'To show them to you. They are deleted with your account.',
        fr: 'Pour vous les montrer. Ils sont supprimés avec votre compte.',
      },
    },
    {
      what: {
        en: 'Your e-mail address, invoices and payments, never your card number',
        fr: 'Votre adresse e-mail, vos factures et paiements, jamais votre numéro de carte',
      },
      why: {
        en: 'For the town’s accounts, which keep them even if you delete yours.',
        fr: 'Pour la comptabilité de la commune, qui les conserve même si vous supprimez votre compte.',
      },
    },
  ],
  permissions: [],
});
