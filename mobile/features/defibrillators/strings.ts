import { defineStrings } from '@/services/i18n';

export const defibrillatorStrings = defineStrings('defibrillators', {
  en: {
    byName: 'By name',
    call: 'Emergency: call\u00A0112',
    empty: 'No defibrillators listed yet',
    emptyHint: 'In an emergency, call 112: the operator will guide you.',
    gone: 'This defibrillator is no longer listed',
    map: 'Map of the defibrillators',
    nearest: 'Nearest to you',
    noHours: 'Access hours not declared',
    out_of_order: 'This defibrillator is out of order, and the town hall knows. Go to another one.',
    reportFaulty: 'Report faulty',
    saved: 'This list was saved {{age}}. Statuses may have changed since.',
    under_check: 'A fault was reported and is being checked. This defibrillator may not work.',
  },
  fr: {
    byName: 'Par nom',
    call: 'Urgence\u00A0: appeler le\u00A0112',
    empty: 'Aucun défibrillateur recensé',
    emptyHint: 'En cas d’urgence, appelez le 112 : l’opérateur vous guidera.',
    gone: 'Ce défibrillateur n’est plus recensé',
    map: 'Carte des défibrillateurs',
    nearest: 'Les plus proches',
    noHours: 'Horaires d’accès non déclarés',
    out_of_order: 'Ce défibrillateur est hors service et la mairie le sait. Utilisez-en un autre.',
    reportFaulty: 'Signaler une panne',
    saved: 'Cette liste a été enregistrée {{age}}. Les états ont pu changer depuis.',
    under_check: 'Une panne a été signalée et va être vérifiée. Ce défibrillateur peut ne pas fonctionner.',
  },
});
