import { defineFeature } from '../../catalogue/manifest';

export const lostFound = defineFeature({
  key: 'lost-found',
  engine: 'notices',
  group: 'everyday',
  icon: 'umbrella-outline',
  name: { en: 'Lost and found', fr: 'Objets trouvés' },
  summary: { en: 'What was found and where to collect it', fr: 'Ce qui a été trouvé et où le récupérer' },
  selection: 'city',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
