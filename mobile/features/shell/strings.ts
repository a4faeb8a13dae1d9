import { defineStrings } from '@/services/i18n';

export const shellStrings = defineStrings('shell', {
  en: {
    crashHint: 'What you saved is safe. Try again.',
    crashTitle: 'Something went wrong',
    firstStartTitle: 'Connect once to get started',
    notFoundHint: 'The link may be old or mistyped.',
    notFoundTitle: 'This page does not exist',
  },
  fr: {
    crashHint: 'Ce que vous avez enregistré est conservé. Réessayez.',
    crashTitle: 'Un problème est survenu',
    firstStartTitle: 'Une première connexion est nécessaire',
    notFoundHint: 'Le lien est peut-être ancien ou mal saisi.',
    notFoundTitle: 'Cette page n’existe pas',
  },
});
