import { defineStrings } from '@/services/i18n';

export const requestsStrings = defineStrings('requests', {
  en: {
    answer: 'The town hall’s answer',
    'cancelledBy.resident': 'Cancelled by the sender.',
    'cancelledBy.town': 'Cancelled by the town hall.',
    follow: 'See the answer, or cancel',
    myRequests: 'My requests',
    or: 'Or {{when}}',
    people_one: '{{count}} person',
    people_other: '{{count}} people',
  },
  fr: {
    answer: 'Réponse de la mairie',
    'cancelledBy.resident': 'Annulée par le demandeur.',
    'cancelledBy.town': 'Annulée par la mairie.',
    follow: 'Voir la réponse, ou annuler',
    myRequests: 'Mes demandes',
    or: 'Ou {{when}}',
    people_one: '{{count}} personne',
    people_other: '{{count}} personnes',
  },
});
