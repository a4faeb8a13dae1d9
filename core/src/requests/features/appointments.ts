import { defineFeature } from '../../catalogue/manifest';

export const appointments = defineFeature({
  key: 'appointments',
  engine: 'requests',
  group: 'townHall',
  icon: 'time-outline',
  name: { en: 'Appointments', fr: 'Rendez-vous' },
  summary: { en: 'Ask for a time at the town hall', fr: 'Demander un rendez-vous en mairie' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['notifications'],
});
