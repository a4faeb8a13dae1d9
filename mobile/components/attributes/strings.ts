import { defineStrings } from '@/services/i18n';

export const attributeStrings = defineStrings('attributes', {
  en: { every: '{{label}}: all', labelled: '{{label}}: {{value}}', no: 'No', yes: 'Yes' },
  fr: { every: '{{label}} : tout', labelled: '{{label}} : {{value}}', no: 'Non', yes: 'Oui' },
});
