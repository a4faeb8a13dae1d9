import { defineStrings } from '@/services/i18n';

export const homeScreenStrings = defineStrings('homeScreens', {
  en: {
    arrangeHint: 'Drag a service or use its arrows. Those you hide stay under Services.',
    hidden: 'Hidden from Home',
    noServices: 'No services yet',
    noServicesHint: 'They appear here as soon as the town switches them on.',
    notSetUp: 'The town hall has not set this app up yet. Its staff can sign in under Settings.',
    notSetUpStaff: 'Give the app its town and choose its features. It takes two minutes.',
    reset: 'Reset',
    resetBody: 'Every service shows again, in the town’s order.',
    resetTitle: 'Reset your home page?',
    search: 'Search services',
    setUp: 'Set up the town',
    show: 'Show {{name}}',
  },
  fr: {
    arrangeHint:
      'Faites glisser un service ou utilisez ses flèches. Ceux que vous masquez restent dans Services.',
    hidden: 'Masqué sur l’accueil',
    noServices: 'Aucun service pour le moment',
    noServicesHint: 'Ils apparaîtront ici dès que la commune les activera.',
    notSetUp:
      'La mairie n’a pas encore configuré l’application. Ses agents peuvent se connecter dans Réglages.',
    notSetUpStaff: 'Présentez votre commune et choisissez ses services. Deux minutes suffisent.',
    reset: 'Réinitialiser',
    resetBody: 'Tous les services réapparaissent, dans l’ordre choisi par la commune.',
    resetTitle: 'Réinitialiser votre accueil ?',
    search: 'Rechercher un service',
    setUp: 'Configurer la commune',
    show: 'Afficher {{name}}',
  },
});
