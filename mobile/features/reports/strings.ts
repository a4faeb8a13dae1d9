import { defineStrings } from '@/services/i18n';

export const myReportsStrings = defineStrings('myReports', {
  en: {
    empty: 'No reports yet',
    emptyHint: 'What you send to the town hall from this device shows here, with its status.',
    follow: 'Follow what you have sent',
    map: 'Map of the report',
    myReports: 'My reports',
    newReport: 'Make a report',
    photo: 'Photo {{number}}',
    reply: 'The town hall’s reply',
    unsent: '{{count}} not sent yet',
  },
  fr: {
    empty: 'Aucun signalement',
    emptyHint: 'Ce que vous envoyez à la mairie depuis cet appareil s’affiche ici, avec son état.',
    follow: 'Suivre vos envois',
    map: 'Carte du signalement',
    myReports: 'Mes signalements',
    newReport: 'Faire un signalement',
    photo: 'Photo {{number}}',
    reply: 'Réponse de la mairie',
    unsent: '{{count}} à envoyer',
  },
});
