import { defineStrings } from '@/services/i18n';

export const staffNoticeStrings = defineStrings('staffNotices', {
  en: {
    alerted: 'Residents were alerted on {{when}}.',
    body: 'Details',
    email: 'E-mail address',
    emptyHint: 'Choose Add to publish one. It leaves the app by itself after its last day.',
    expired: 'Expired',
    link: 'Web address',
    photo: 'Photo',
    photoHint: 'Everyone can see it, so keep names and numbers out of the picture.',
    planned: 'Planned',
    position: 'Position on the map',
    sendAlert: 'Alert residents',
    sendAlertHint: 'Saving notifies everyone who follows these alerts. It is sent only once.',
    settled: 'Closed',
  },
  fr: {
    alerted: 'Les habitants ont été alertés le {{when}}.',
    body: 'Détails',
    email: 'Adresse e-mail',
    emptyHint:
      'Choisissez Ajouter pour publier une annonce. Elle disparaît d’elle-même après son dernier jour.',
    expired: 'Expiré',
    link: 'Adresse web',
    photo: 'Photo',
    photoHint: 'Elle est publique : n’y laissez ni nom ni numéro.',
    planned: 'À venir',
    position: 'Position sur la carte',
    sendAlert: 'Alerter les habitants',
    sendAlertHint:
      'L’enregistrement prévient tous ceux qui suivent ces alertes. L’envoi n’a lieu qu’une fois.',
    settled: 'Clos',
  },
});
