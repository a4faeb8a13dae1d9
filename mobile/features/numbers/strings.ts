import { defineStrings } from '@/services/i18n';

export const numbersStrings = defineStrings('numbers', {
  en: {
    call: 'Call {{name}}, {{phone}}',
    emergency: 'In an emergency',
    empty: 'No numbers yet',
    emptyHint: 'In an emergency, call 112.',
    others: 'Other numbers',
    text: 'Text {{name}}, {{phone}}',
  },
  fr: {
    call: 'Appeler {{name}}, {{phone}}',
    emergency: 'En cas d’urgence',
    empty: 'Aucun numéro pour l’instant',
    emptyHint: 'En cas d’urgence, appelez le 112.',
    others: 'Autres numéros',
    text: 'Écrire à {{name}}, {{phone}}',
  },
});
