import { defineStrings } from '@/services/i18n';

export const staffKitStrings = defineStrings('staffKit', {
  en: {
    chooseImage: 'Choose a picture',
    choosePdf: 'Choose a PDF',
    deleteBody: 'This cannot be undone.',
    deleteTitle: 'Delete “{{name}}”?',
    discardChanges: 'Discard changes',
    discardTitle: 'Discard what you changed?',
    openPdf: 'Open the PDF',
    pickOne: 'Choose an item in the list',
    replace: 'Replace',
    tooLarge: 'This file is too large. The limit is {{size}} MB.',
    unsaved: 'Not saved',
  },
  fr: {
    chooseImage: 'Choisir une image',
    choosePdf: 'Choisir un PDF',
    deleteBody: 'Cette action est définitive.',
    deleteTitle: 'Supprimer « {{name}} » ?',
    discardChanges: 'Abandonner les modifications',
    discardTitle: 'Abandonner vos modifications ?',
    openPdf: 'Ouvrir le PDF',
    pickOne: 'Choisissez un élément dans la liste',
    replace: 'Remplacer',
    tooLarge: 'Ce fichier est trop volumineux. La limite est de {{size}} Mo.',
    unsaved: 'Non enregistré',
  },
});
