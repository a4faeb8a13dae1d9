import { defineStrings } from '@/services/i18n';

export const privacyStrings = defineStrings('privacy', {
  en: {
    alerts: 'Town alerts',
    always: 'The app itself',
    collected: 'What is collected, and why',
    deleteAccount: 'Delete my account',
    deleteBody:
      'Deletes the account {{email}} and signs it out everywhere. The town keeps the records that it must, such as invoices.',
    deleteTitle: 'Delete your account for good?',
    deleted: 'Your account has been deleted',
    erase: 'Erase my data',
    eraseBody:
      'Removes your personal data from all that you sent from this device. Drafts, anything still waiting to be sent, reminders and your arrangement of Home go too.',
    eraseTitle: 'Erase your data for good?',
    erased: 'Your data has been erased',
    kept_one: 'Personal data in closed messages and reports is removed after {{count}} month.',
    kept_other: 'Personal data in closed messages and reports is removed after {{count}} months.',
    permissions: 'Permissions',
    permissionsHint: 'Each is asked for only when you use a service that needs it. You can refuse.',
    rights: 'Erasing',
    title: 'Privacy',
  },
  fr: {
    alerts: 'Alertes de la commune',
    always: 'L’application elle-même',
    collected: 'Ce qui est collecté, et pourquoi',
    deleteAccount: 'Supprimer mon compte',
    deleteBody:
      'Supprime le compte {{email}} et le déconnecte partout. La commune garde les pièces qu’elle doit conserver, comme les factures.',
    deleteTitle: 'Supprimer définitivement votre compte ?',
    deleted: 'Votre compte a été supprimé',
    erase: 'Effacer mes données',
    eraseBody:
      'Retire vos données personnelles de tout ce que vous avez envoyé depuis cet appareil. Les brouillons, les envois en attente, les rappels et l’organisation de votre accueil disparaissent aussi.',
    eraseTitle: 'Effacer définitivement vos données ?',
    erased: 'Vos données ont été effacées',
    kept_one:
      'Les données personnelles des messages et signalements clos sont retirées après {{count}} mois.',
    kept_other:
      'Les données personnelles des messages et signalements clos sont retirées après {{count}} mois.',
    permissions: 'Autorisations',
    permissionsHint:
      'Chacune n’est demandée que lorsque vous utilisez un service qui en a besoin. Vous pouvez refuser.',
    rights: 'Effacement',
    title: 'Vie privée',
  },
});
