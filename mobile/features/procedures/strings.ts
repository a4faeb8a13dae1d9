import { defineStrings } from '@/services/i18n';

export const proceduresStrings = defineStrings('procedures', {
  en: {
    appointment: 'Ask for an appointment',
    byAppointment: 'By appointment',
    checklist: 'To do and bring',
    empty: 'No procedures yet',
    emptyHint: 'Meanwhile, ask at the town hall.',
    gone: 'This procedure has been removed',
    online: 'Start online',
    progress: '{{done}} of {{all}}',
    remembered: 'Your ticks stay on this device.',
    untick: 'Untick all',
  },
  fr: {
    appointment: 'Demander un rendez-vous',
    byAppointment: 'Sur rendez-vous',
    checklist: 'À faire et à apporter',
    empty: 'Aucune démarche pour l’instant',
    emptyHint: 'En attendant, renseignez-vous en mairie.',
    gone: 'Cette démarche a été retirée',
    online: 'Commencer en ligne',
    progress: '{{done}} sur {{all}}',
    remembered: 'Vos coches restent sur cet appareil.',
    untick: 'Tout décocher',
  },
});
