import { defineRequests, requesterData } from '../manifest';

export const appointments = defineRequests({
  key: 'appointments',
  engine: 'requests',
  group: 'townHall',
  icon: 'time-outline',
  name: { en: 'Appointments', fr: 'Rendez-vous' },
  summary: { en: 'Ask for a time at the town hall', fr: 'Demander un rendez-vous en mairie' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: requesterData,
  permissions: ['notifications'],
  kind: 'appointment',
  refPrefix: 'A',
  texts: {
    offers: { en: 'Services', fr: 'Services' },
    noOffers: { en: 'No services take appointments yet', fr: 'Aucun service sur rendez-vous pour l’instant' },
    addOffer: { en: 'Add a service', fr: 'Ajouter un service' },
    ask: { en: 'Ask for an appointment', fr: 'Demander un rendez-vous' },
    instructions: { en: 'What to bring', fr: 'À apporter' },
  },
});
