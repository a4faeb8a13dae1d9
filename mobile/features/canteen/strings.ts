import { defineStrings } from '@/services/i18n';

export const canteenStrings = defineStrings('canteen', {
  en: {
    allergens: 'Allergens: {{list}}',
    allergyAdvice:
      'Menus can change, and a dish may hold allergens that are not listed. If your child has an allergy, check with the school.',
    chooseSchool: 'Choose your school',
    chooseSchoolHint: 'It is remembered on this device.',
    empty: 'No menus yet',
    emptyHint: 'The next ones will show here as soon as the town publishes them.',
    otherSchools: 'Other schools',
    school: 'School',
    today: 'Today',
    todaysMenu: 'Today’s menu',
    tomorrow: 'Tomorrow',
  },
  fr: {
    allergens: 'Allergènes : {{list}}',
    allergyAdvice:
      'Les menus peuvent changer et un plat peut contenir des allergènes non indiqués. Si votre enfant est allergique, vérifiez auprès de l’école.',
    chooseSchool: 'Choisissez votre école',
    chooseSchoolHint: 'Votre choix est mémorisé sur cet appareil.',
    empty: 'Aucun menu pour l’instant',
    emptyHint: 'Les prochains s’afficheront ici dès leur publication.',
    otherSchools: 'Autres écoles',
    school: 'École',
    today: 'Aujourd’hui',
    todaysMenu: 'Menu du jour',
    tomorrow: 'Demain',
  },
});
