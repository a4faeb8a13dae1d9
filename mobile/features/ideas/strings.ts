import { defineStrings } from '@/services/i18n';

export const ideasStrings = defineStrings('ideas', {
  en: {
    answer: 'The town’s answer',
    empty: 'No ideas yet',
    follow: 'See what became of them',
    myIdeas: 'My ideas',
    readMore: 'Read more',
    supports_one: '{{count}} supporter',
    supports_other: '{{count}} supporters',
  },
  fr: {
    answer: 'Réponse de la commune',
    empty: 'Aucune idée pour l’instant',
    follow: 'Voir ce qu’elles sont devenues',
    myIdeas: 'Mes idées',
    readMore: 'Lire la suite',
    supports_one: '{{count}} soutien',
    supports_other: '{{count}} soutiens',
  },
});
