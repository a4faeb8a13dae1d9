import { defineStrings } from '@/services/i18n';

export const townInfoStaffStrings = defineStrings('townInfoStaff', {
  en: {
    add: 'New page',
    body: 'Text',
    emptyHint: 'Start with the town hall’s opening hours.',
    order: 'Change the order',
    orderHint: 'Drag a page, or use its arrows. Each move is saved at once.',
    phone: 'Phone number',
    phoneHint: 'Residents get a button that calls it.',
    title: 'Title',
  },
  fr: {
    add: 'Nouvelle page',
    body: 'Texte',
    emptyHint: 'Commencez par les horaires de la mairie.',
    order: 'Modifier l’ordre',
    orderHint:
      'Faites glisser une page, ou utilisez ses flèches. Chaque déplacement est aussitôt enregistré.',
    phone: 'Numéro de téléphone',
    phoneHint: 'Les habitants auront un bouton pour l’appeler.',
    title: 'Titre',
  },
});
