import { defineStrings } from '@/services/i18n';

export const ideasStrings = defineStrings('ideas', {
  en: {
    answer: 'The town’s answer',
    empty: 'No ideas yet',
    follow: 'See what became of them',
    myIdeas: 'My ideas',
    pending: 'In review',
    published: 'Published',
    readMore: 'Read more',
    rejected: 'Not published',
    supports_one: '{{count}} supporter',
    supports_other: '{{count}} supporters',
  },
  fr: {
    answer: 'Réponse de la commune',
    empty: 'Aucune idée pour l’instant',
    follow: 'Voir ce qu’elles sont devenues',
    myIdeas: 'Mes idées',
    pending: 'En attente',
    published: 'Publiée',
    readMore: 'Lire la suite',
    rejected: 'Non publiée',
    supports_one: '{{count}} soutien',
    supports_other: '{{count}} soutiens',
  },
});
