import { defineRequests, requesterData } from '../manifest';

export const rooms = defineRequests({
  key: 'rooms',
  engine: 'requests',
  group: 'townHall',
  icon: 'key-outline',
  name: { en: 'Hall hire', fr: 'Salles' },
  summary: {
    en: 'See when a hall is free and ask for it',
    fr: 'Voir les disponibilités et demander une salle',
  },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: requesterData,
  permissions: ['notifications'],
  kind: 'hire',
  refPrefix: 'H',
  texts: {
    offers: { en: 'Halls', fr: 'Salles' },
    noOffers: { en: 'No halls for hire yet', fr: 'Aucune salle à louer pour l’instant' },
    addOffer: { en: 'Add a hall', fr: 'Ajouter une salle' },
    ask: { en: 'Ask for this hall', fr: 'Demander cette salle' },
    instructions: { en: 'Conditions', fr: 'Conditions' },
  },
});
