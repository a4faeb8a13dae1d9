import { defineStrings } from '@/services/i18n';

export const menusEditorStrings = defineStrings('menusEditor', {
  en: {
    add: 'Add a menu',
    addDish: 'Add a dish',
    allergens: 'Allergens',
    allergensOf: 'Allergens: {{dish}}',
    allSchools: 'All schools',
    day: 'Day',
    dish: 'Dish {{number}}',
    dishesHint: 'A dish left blank is not shown.',
    empty: 'No menus yet',
    emptyHint:
      'Import the caterer’s spreadsheet, with a row for each day or for each dish, or add a menu by hand.',
    note: 'Note',
    school: 'School',
    schoolHint: 'Leave it blank for all schools. A school’s own menu replaces that one for the day.',
  },
  fr: {
    add: 'Ajouter un menu',
    addDish: 'Ajouter un plat',
    allergens: 'Allergènes',
    allergensOf: 'Allergènes : {{dish}}',
    allSchools: 'Toutes les écoles',
    day: 'Jour',
    dish: 'Plat {{number}}',
    dishesHint: 'Un plat laissé vide n’est pas affiché.',
    empty: 'Aucun menu pour l’instant',
    emptyHint:
      'Importez le tableau du prestataire, avec une ligne par jour ou par plat, ou saisissez un menu.',
    note: 'Remarque',
    school: 'École',
    schoolHint:
      'Laissez vide pour toutes les écoles. Le menu propre à une école remplace le menu commun ce jour-là.',
  },
});
