import { defineStrings } from '@/services/i18n';

export const newsStaffStrings = defineStrings('newsStaff', {
  en: {
    add: 'New item',
    body: 'Text',
    emptyHint: 'Add the first item. Residents see it as soon as you save.',
    image: 'Picture',
    publishedAt: 'Published',
    publishedAtHint: 'Leave it empty to publish now, or pick a later time.',
    scheduled: 'Scheduled',
    title: 'Title',
  },
  fr: {
    add: 'Nouvelle actualité',
    body: 'Texte',
    emptyHint: 'Ajoutez la première. Les habitants la voient dès qu’elle est enregistrée.',
    image: 'Image',
    publishedAt: 'Publication',
    publishedAtHint: 'Laissez vide pour publier maintenant, ou choisissez une date à venir.',
    scheduled: 'Programmée',
    title: 'Titre',
  },
});
