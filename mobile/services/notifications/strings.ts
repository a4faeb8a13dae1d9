import { defineStrings } from '../i18n';

export const notificationStrings = defineStrings('notifications', {
  en: {
    allow: 'Allow notifications',
    channel: 'Alerts and reminders',
    dismiss: 'Dismiss the notification',
    notification: 'Notification',
    onlyWhileOpen: 'In a browser, a reminder shows only while this page is open.',
    openSettings: 'Open system settings',
    remindersOff: 'Notifications are off for this app, so the reminder cannot show.',
    view: 'View the notification',
  },
  fr: {
    allow: 'Autoriser les notifications',
    channel: 'Alertes et rappels',
    dismiss: 'Fermer la notification',
    notification: 'Notification',
    onlyWhileOpen: 'Dans un navigateur, un rappel ne s’affiche que si cette page est ouverte.',
    openSettings: 'Ouvrir les réglages système',
    remindersOff:
      'Les notifications de cette application sont désactivées : le rappel ne peut pas s’afficher.',
    view: 'Voir la notification',
  },
});
