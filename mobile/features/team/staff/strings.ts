import { defineStrings } from '@/services/i18n';

export const teamStrings = defineStrings('team', {
  en: {
    add: 'Add a colleague',
    defibrillators: 'Defibrillator faults',
    deleteWarning: 'They lose access to the console at once. What they wrote stays.',
    email: 'E-mail address',
    emailHint: 'They sign in with a code sent to this address.',
    empty: 'No colleagues yet',
    mailTopics: 'Send an e-mail about new',
    messages: 'Messages',
    name: 'Name',
    reports: 'Reports',
    requests: 'Requests and ideas',
    you: 'You',
  },
  fr: {
    add: 'Ajouter un collègue',
    defibrillators: 'Pannes de défibrillateur',
    deleteWarning: 'Cette personne perd aussitôt l’accès à la console. Ce qu’elle a écrit est conservé.',
    email: 'Adresse e-mail',
    emailHint: 'La connexion se fait avec un code envoyé à cette adresse.',
    empty: 'Aucun collègue pour l’instant',
    mailTopics: 'Prévenir par e-mail pour',
    messages: 'Messages',
    name: 'Nom',
    reports: 'Signalements',
    requests: 'Demandes et idées',
    you: 'Vous',
  },
});
