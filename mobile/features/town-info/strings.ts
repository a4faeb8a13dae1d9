import { defineStrings } from '@/services/i18n';

export const townInfoStrings = defineStrings('townInfo', {
  en: {
    call: 'Call {{phone}}',
    empty: 'No information yet',
    emptyHint: 'Opening hours, services and useful contacts will show here.',
  },
  fr: {
    call: 'Appeler le {{phone}}',
    empty: 'Pas encore d’informations',
    emptyHint: 'Les horaires, les services et les contacts utiles s’afficheront ici.',
  },
});
