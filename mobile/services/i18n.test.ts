import { defineStrings } from './i18n';

test('a French sign never starts a line, and what users wrote is left as it is', () => {
  const strings = defineStrings('signs', {
    en: { ask: 'Delete “{{name}}”?' },
    fr: { ask: 'Supprimer « {{name}} » ?' },
  });
  expect(strings('fr')('ask', { name: 'Où ?' })).toBe('Supprimer «\u00A0Où ?\u00A0»\u00A0?');
});
