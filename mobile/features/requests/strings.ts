import { defineStrings } from '@/services/i18n';

export const requestsStrings = defineStrings('requests', {
  en: {
    accepted: 'Accepted',
    answer: 'The town hall’s answer',
    cancelled: 'Cancelled',
    'cancelledBy.resident': 'Cancelled by the sender.',
    'cancelledBy.town': 'Cancelled by the town hall.',
    declined: 'Declined',
    follow: 'See the answer, or cancel',
    myRequests: 'My requests',
    or: 'Or {{when}}',
    pending: 'Waiting',
    people_one: '{{count}} person',
    people_other: '{{count}} people',
  },
  fr: {
    accepted: 'Acceptée',
    answer: 'Réponse de la mairie',
    cancelled: 'Annulée',
    'cancelledBy.resident': 'Annulée par le demandeur.',
    'cancelledBy.town': 'Annulée par la mairie.',
    declined: 'Refusée',
    follow: 'Voir la réponse, ou annuler',
    myRequests: 'Mes demandes',
    or: 'Ou {{when}}',
    pending: 'En attente',
    people_one: '{{count}} personne',
    people_other: '{{count}} personnes',
  },
});
