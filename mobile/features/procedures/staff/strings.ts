import { defineStrings } from '@/services/i18n';

export const proceduresStaffStrings = defineStrings('proceduresStaff', {
  en: {
    add: 'Add a procedure',
    appointmentHint: 'Residents get a way to ask for one, while the app takes appointments.',
    checklistHint: 'One item a line. Residents tick them off.',
    description: 'How it works',
    emptyHint: 'Start with what people ask about most at the desk.',
    place: 'Where to go',
    situation: 'Life situation',
    title: 'Title',
    url: 'Link to the online form',
  },
  fr: {
    add: 'Ajouter une démarche',
    appointmentHint: 'Les habitants peuvent en demander un, si l’application propose les rendez-vous.',
    checklistHint: 'Un élément par ligne. Les habitants les cochent au fur et à mesure.',
    description: 'Comment ça se passe',
    emptyHint: 'Commencez par ce que l’on vous demande le plus à l’accueil.',
    place: 'Où s’adresser',
    situation: 'Moment de vie',
    title: 'Titre',
    url: 'Lien vers le formulaire en ligne',
  },
});
