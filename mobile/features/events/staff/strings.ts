import { defineStrings } from '@/services/i18n';

export const eventStaffStrings = defineStrings('eventsStaff', {
  en: {
    add: 'New event',
    category: 'Category',
    categoryHint: 'Such as Culture, Sport or Family. Residents can filter by it.',
    deleteWarning: 'Residents’ reminders are cancelled when they next open the app. This cannot be undone.',
    description: 'Description',
    empty: 'No events yet',
    emptyHint: 'Add one, or import the town’s calendar (.ics).',
    endsAt: 'End',
    past: 'Past',
    place: 'Place',
    position: 'Position, for directions',
    startsAt: 'Start',
    title: 'Title',
  },
  fr: {
    add: 'Nouvel événement',
    category: 'Catégorie',
    categoryHint: 'Par exemple Culture, Sport ou Famille. Les habitants peuvent filtrer par catégorie.',
    deleteWarning:
      'Les rappels des habitants seront annulés à leur prochaine ouverture de l’application. Cette action est définitive.',
    description: 'Description',
    empty: 'Aucun événement pour le moment',
    emptyHint: 'Ajoutez-en un, ou importez le calendrier de la commune (.ics).',
    endsAt: 'Fin',
    past: 'Passé',
    place: 'Lieu',
    position: 'Position, pour l’itinéraire',
    startsAt: 'Début',
    title: 'Titre',
  },
});
