import { defineStrings } from '@/services/i18n';

export const summaryStrings = defineStrings('messageSummary', {
  en: {
    answered: 'Answered',
    closed: 'Closed',
    conversations_one: '{{count}} conversation',
    conversations_other: '{{count}} conversations',
    manyConversations: 'More than {{count}} conversations',
    myMessages: 'My messages',
    passed_on: 'Passed on',
    received: 'Received',
    unread_one: '{{count}} new',
    unread_other: '{{count}} new',
    yourMessage: 'Your message',
  },
  fr: {
    answered: 'Répondu',
    closed: 'Clos',
    conversations_one: '{{count}} conversation',
    conversations_other: '{{count}} conversations',
    manyConversations: 'Plus de {{count}} conversations',
    myMessages: 'Mes messages',
    passed_on: 'Transmis',
    received: 'Reçu',
    unread_one: '{{count}} nouveau',
    unread_other: '{{count}} nouveaux',
    yourMessage: 'Votre message',
  },
});
