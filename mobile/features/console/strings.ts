import { defineStrings } from '@/services/i18n';

export const consoleStrings = defineStrings('console', {
  en: {
    handle: 'To handle',
    leave: 'Back to the app',
    publish: 'Publish',
    setUp: 'Set up',
    title: 'Staff console',
  },
  fr: {
    handle: 'À traiter',
    leave: 'Retour à l’application',
    publish: 'Publier',
    setUp: 'Configurer',
    title: 'Console de la mairie',
  },
});
