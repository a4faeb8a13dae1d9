import { defineStrings } from '@/services/i18n';

export const homeStrings = defineStrings('home', {
  en: {
    afternoon: 'Good afternoon',
    arrange: 'Arrange',
    arrangeHome: 'Arrange home',
    evening: 'Good evening',
    morning: 'Good morning',
    new: 'New',
    paused: 'Paused',
    preview: 'Preview',
    yourServices: 'Your services',
  },
  fr: {
    afternoon: 'Bonjour',
    arrange: 'Organiser',
    arrangeHome: 'Organiser l’accueil',
    evening: 'Bonsoir',
    morning: 'Bonjour',
    new: 'Nouveau',
    paused: 'En pause',
    preview: 'Aperçu',
    yourServices: 'Vos services',
  },
});
