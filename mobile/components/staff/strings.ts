import { defineStrings } from '@/services/i18n';

export const staffKitStrings = defineStrings('staffKit', {
  en: {
    addThisDate: 'Add this date',
    chooseImage: 'Choose a picture',
    choosePdf: 'Choose a PDF',
    deleteBody: 'This cannot be undone.',
    deleteTitle: 'Delete “{{name}}”?',
    notAdded: 'This date counts only once you have added it.',
    openPdf: 'Open the PDF',
    pickOne: 'Choose an item in the list',
    removeDate: 'Remove {{day}}',
    replace: 'Replace',
    showAll: 'Show all {{total}} dates',
    tooLarge: 'This file is too large. The limit is {{size}} MB.',
    unsaved: 'Not saved',
  },
  fr: {
    addThisDate: 'Ajouter cette date',
    chooseImage: 'Choisir une image',
    choosePdf: 'Choisir un PDF',
    deleteBody: 'Cette action est définitive.',
    deleteTitle: 'Supprimer « {{name}} » ?',
    notAdded: 'Cette date ne compte qu’une fois ajoutée.',
    openPdf: 'Ouvrir le PDF',
    pickOne: 'Choisissez un élément dans la liste',
    removeDate: 'Retirer le {{day}}',
    replace: 'Remplacer',
    showAll: 'Afficher les {{total}} dates',
    tooLarge: 'Ce fichier est trop volumineux. La limite est de {{size}} Mo.',
    unsaved: 'Non enregistré',
  },
});
