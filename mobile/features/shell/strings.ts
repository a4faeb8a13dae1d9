import { defineStrings } from '@/services/i18n';

export const shellStrings = defineStrings('shell', {
  en: {
    crashHint: 'What you saved is safe. Try again.',
    crashTitle: 'Something went wrong',
    firstStartTitle: 'Connect once to get started',
    notFoundHint: 'The link may be old or mistyped.',
    notFoundTitle: 'This page does not exist',
    offHint: 'The town does not offer it at the moment.',
    offTitle: 'This service is not available',
    pausedTitle: 'This service is paused',
  },
  fr: {
    crashHint: 'Ce que vous avez enregistré est conservé. Réessayez.',
    crashTitle: 'Un problème est survenu',
    firstStartTitle: 'Une première connexion est nécessaire',
    notFoundHint: 'Le lien est peut-être ancien ou mal saisi.',
    notFoundTitle: 'Cette page n’existe pas',
    offHint: 'La commune ne le propose pas pour le moment.',
    offTitle: 'Ce service n’est pas disponible',
    pausedTitle: 'Ce service est en pause',
  },
});
