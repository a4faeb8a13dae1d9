import { defineStrings } from '@/services/i18n';

/** Apart from the screens' strings, since these load with Home. */
export const extensionStrings = defineStrings('rotasExtension', {
  en: { chooseZone: 'Choose your zone', tomorrow: 'Tomorrow: {{names}}' },
  fr: { chooseZone: 'Choisissez votre secteur', tomorrow: 'Demain : {{names}}' },
});
