import { defineFeature } from '../../catalogue/manifest';

export const jobs = defineFeature({
  key: 'jobs',
  engine: 'notices',
  group: 'townHall',
  icon: 'briefcase-outline',
  name: { en: 'Jobs', fr: 'Emplois' },
  summary: { en: 'Vacancies and how to apply', fr: 'Les offres et comment postuler' },
  selection: 'city',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
