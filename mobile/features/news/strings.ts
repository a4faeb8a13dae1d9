import { defineStrings } from '@/services/i18n';

export const newsStrings = defineStrings('news', {
  en: { empty: 'No news yet', emptyHint: 'What the town hall publishes will show here.', share: 'Share' },
  fr: {
    empty: 'Pas encore d’actualités',
    emptyHint: 'Les publications de la mairie s’afficheront ici.',
    share: 'Partager',
  },
});
