import { defineFeature } from '../catalogue/manifest';

export const townInfo = defineFeature({
  key: 'town-info',
  group: 'informed',
  icon: 'information-circle-outline',
  name: { en: 'Town info', fr: 'Infos pratiques' },
  summary: { en: 'Opening hours, services and contacts', fr: 'Horaires, services et contacts' },
  selection: 'basic',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
});
