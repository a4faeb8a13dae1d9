import { defineStrings } from '@/services/i18n';

export const documentsStrings = defineStrings('documents', {
  en: {
    allYears: 'All years',
    atTownHall: 'Ask at the town hall',
    displayedFrom: 'On display since {{day}}',
    displayedUntil: 'On display from {{day}} to {{lastDay}}',
    emptyHint: 'Documents show here as soon as the town publishes them.',
    latest: 'Latest',
    link: 'Website',
    meeting: 'Meeting of {{day}}',
    nextMeeting: 'Coming meeting, {{day}}',
    opening: 'Opening…',
    pdf: 'PDF',
    search: 'Search by title or reference',
    year: 'Year',
  },
  fr: {
    allYears: 'Toutes les années',
    atTownHall: 'À consulter en mairie',
    displayedFrom: 'Affiché depuis le {{day}}',
    displayedUntil: 'Affiché du {{day}} au {{lastDay}}',
    emptyHint: 'Les documents s’affichent ici dès leur publication.',
    latest: 'Dernière parution',
    link: 'Site web',
    meeting: 'Séance du {{day}}',
    nextMeeting: 'Séance à venir, le {{day}}',
    opening: 'Ouverture…',
    pdf: 'PDF',
    search: 'Un titre ou une référence',
    year: 'Année',
  },
});
