import { defineFeature } from '../catalogue/manifest';

export const events = defineFeature({
  key: 'events',
  group: 'informed',
  icon: 'calendar-outline',
  name: { en: 'Events', fr: 'Agenda' },
  summary: { en: 'The calendar, with reminders', fr: 'Les événements, avec rappels' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['notifications'],
});
