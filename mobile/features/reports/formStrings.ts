import { defineStrings } from '@/services/i18n';

export const reportFormStrings = defineStrings('reportForm', {
  en: {
    another: 'Make another report',
    category: 'What is it about?',
    contactEmail: 'Your e-mail, for replies',
    location: 'Location',
    photos: 'Photos',
    photosHint: 'Up to 3 photos. Only you and town staff see your report.',
    seeMine: 'See my reports',
    send: 'Send report',
    sent: 'Thank you, your report has been received',
    sentHint: 'You will be told each time its status changes.',
    text: 'Description',
    textHint: 'Say what you saw, and where.',
    textHintSuggestion: 'Say what you would like to see.',
  },
  fr: {
    another: 'Faire un autre signalement',
    category: 'De quoi s’agit-il ?',
    contactEmail: 'Votre e-mail, pour la réponse',
    location: 'Lieu',
    photos: 'Photos',
    photosHint: '3 photos au plus. Seuls vous et la mairie voyez votre signalement.',
    seeMine: 'Voir mes signalements',
    send: 'Envoyer le signalement',
    sent: 'Merci, votre signalement a bien été reçu',
    sentHint: 'Chaque changement d’état vous sera signalé.',
    text: 'Description',
    textHint: 'Dites ce que vous avez constaté, et où.',
    textHintSuggestion: 'Dites ce que vous proposez.',
  },
});
