import { defineStrings } from '@/services/i18n';

export const attributeStrings = defineStrings('attributes', {
  en: { every: '{{label}}: all', labelled: '{{label}}: {{value}}' },
  fr: { every: '{{label}} : tout', labelled: '{{label}} : {{value}}' },
});
