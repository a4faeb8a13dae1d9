import { defineStrings } from '@/services/i18n';

export const numbersEditorStrings = defineStrings('numbersEditor', {
  en: {
    add: 'Add a number',
    category: 'Category',
    categoryHint: 'Numbers with the same category are listed together.',
    emergency: 'Emergency number',
    emergencyHint: 'Shown first, in red.',
    empty: 'No numbers yet',
    emptyHint:
      'Add the emergency numbers first, or import a spreadsheet with a name and a phone number on each row.',
    name: 'Name',
    note: 'Note',
    noteHint: 'When to call, or when someone answers.',
    phone: 'Phone number',
  },
  fr: {
    add: 'Ajouter un numéro',
    category: 'Catégorie',
    categoryHint: 'Les numéros d’une même catégorie sont regroupés.',
    emergency: 'Numéro d’urgence',
    emergencyHint: 'Affiché en premier, en rouge.',
    empty: 'Aucun numéro pour l’instant',
    emptyHint:
      'Commencez par les numéros d’urgence, ou importez un tableau avec un nom et un téléphone par ligne.',
    name: 'Nom',
    note: 'Précision',
    noteHint: 'Dans quel cas appeler, ou à quelles heures.',
    phone: 'Numéro de téléphone',
  },
});
